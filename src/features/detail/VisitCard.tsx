import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { useExternalActions } from '../../components/useExternalActions';
import type { Place } from '../../domain/types';
import { spacing } from '../../styles/tokens';
import { OpeningHours } from '../hours/OpeningHours';
import { MiniMap } from '../map/MiniMap';
import { InfoRow } from './InfoRow';
import { formatAddress, humanizeTag } from './placeLabels';

interface Props {
  place: Place;
}

/** Hours, cuisine and other tags, address and mini map. */
export function VisitCard({ place }: Props) {
  const { t } = useTranslation();
  const { copyText } = useExternalActions();
  const address = formatAddress(place);
  const hasHoursRow = place.category !== 'mosque' || Boolean(place.hoursText);
  return (
    <ListCard>
      {hasHoursRow && (
        <InfoRow icon="clock">
          <OpeningHours place={place} />
        </InfoRow>
      )}
      {place.tags.length > 0 && (
        <InfoRow icon="tag">
          <Text>{place.tags.map(humanizeTag).join(' · ')}</Text>
        </InfoRow>
      )}
      <View style={styles.location}>
        <InfoRow
          icon="map-pin"
          button={
            <IconButton
              variant="plain"
              icon={<Icon name="copy" size={18} color="accent" />}
              label={t('detail.copyAddress')}
              onPress={() => copyText(address)}
            />
          }
        >
          <Text selectable>{address}</Text>
        </InfoRow>
        <MiniMap place={place} />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  location: { paddingBottom: spacing.md },
});
