import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { getDayNumber, getWeekday } from '../../domain/manilaTime';
import { groupEqualDays } from '../../domain/openingHours/dayGroups';
import { getOpenState } from '../../domain/openingHours/openState';
import { parseOpeningHours } from '../../domain/openingHours/parseOpeningHours';
import type { Place } from '../../domain/types';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../styles/tokens';
import { formatDaySpan, formatRanges } from './hoursLabels';
import { OpenStatus } from './OpenStatus';

interface Props {
  place: Pick<Place, 'hoursText'>;
}

/** The current state and the week, or the text as written if it is not understood. */
export function OpeningHours({ place }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const hours = parseOpeningHours(place.hoursText);
  if (!hours) {
    return place.hoursText ? (
      <Text>{place.hoursText}</Text>
    ) : (
      <Text color="secondaryText">{t('hours.notListed')}</Text>
    );
  }
  const isPermanent = getOpenState(hours, now).nextChangeAt === undefined;
  const groups = isPermanent ? [] : groupEqualDays(hours);
  const today = getWeekday(getDayNumber(now));
  return (
    <View style={styles.week}>
      <OpenStatus place={place} isLarge />
      {groups.map(({ weekdays, ranges }) => {
        const isHighlighted = groups.length > 1 && weekdays.includes(today);
        const variant = isHighlighted ? 'label' : 'body';
        const color = isHighlighted ? 'text' : 'secondaryText';
        return (
          <View key={weekdays[0]} accessible style={styles.row}>
            <Text variant={variant} color={color}>
              {formatDaySpan(t, weekdays)}
            </Text>
            <Text
              variant={variant}
              color={color}
              align="right"
              style={styles.ranges}
            >
              {formatRanges(t, ranges)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.xs + 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  ranges: { flexGrow: 1, flexShrink: 1 },
});
