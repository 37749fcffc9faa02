import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import {
  calculatePrayerTimes,
  calculateQiblaBearing,
  getCalculationMethod,
} from '../../domain/iqamah/prayerTimes';
import type { DayNumber } from '../../domain/manilaTime';
import type { Place } from '../../domain/types';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { formatClockTime } from '../../i18n/formatter';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { QiblaDial } from './QiblaDial';

const TIME_NAMES = [
  'fajr',
  'sunrise',
  'dhuhr',
  'asr',
  'maghrib',
  'isha',
] as const;

interface Props {
  place: Place;
  day: DayNumber;
}

export function CalculatedTimesCard({ place, day }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const times = calculatePrayerTimes(place, day);
  const method = t(`iqamah.calculated.${getCalculationMethod(place.province)}`);
  const degrees = Math.round(calculateQiblaBearing(place));

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="rowTitle">
          {t('iqamah.calculated.title')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('iqamah.calculated.note')}
        </Text>
      </View>
      <View style={styles.grid}>
        {TIME_NAMES.map(name => (
          <View
            key={name}
            accessible
            style={[styles.cell, hasLargeText && styles.wideCell]}
          >
            <Text variant="caption" color="secondaryText" align="center">
              {name === 'sunrise'
                ? t('iqamah.calculated.sunrise')
                : t(`common.prayers.${name}`)}
            </Text>
            <Text variant="label" align="center">
              {formatClockTime(times[name])}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="secondaryText">
        {t('iqamah.calculated.method', { method })}
      </Text>
      <Divider />
      <View style={styles.qibla}>
        <QiblaDial degrees={degrees} />
        <View style={styles.qiblaTexts}>
          <Text variant="rowTitle">{t('iqamah.qibla.title', { degrees })}</Text>
          <Text variant="caption" color="secondaryText">
            {t('iqamah.qibla.note')}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    flexBasis: '30%',
    flexGrow: 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  wideCell: { flexBasis: '45%' },
  qibla: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  qiblaTexts: { flex: 1 },
}));
