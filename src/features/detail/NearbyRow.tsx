import { useTranslation } from 'react-i18next';
import { PlaceSummary } from '../../components/PlaceSummary';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDistance } from '../../domain/distance';
import { findHalalBadge } from '../../domain/placeClaims';
import type { Place } from '../../domain/types';
import { useHasLargeText } from '../../hooks/useHasLargeText';

interface Props {
  place: Place;
  meters: number;
  onPress(): void;
}

export function NearbyRow({ place, meters, onPress }: Props) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const badge = findHalalBadge(place);
  const locality = place.city || place.province;
  const caption = badge
    ? `${t(`common.badges.${badge}`)} · ${locality}`
    : locality;
  const distance = formatDistance(meters);
  return (
    <Touchable
      aria-label={`${place.name}, ${caption}, ${distance}`}
      onPress={() => onPress()}
    >
      <PlaceSummary
        category={place.category}
        name={place.name}
        caption={hasLargeText ? `${distance} · ${caption}` : caption}
        trailing={
          !hasLargeText && (
            <Text variant="label" color="accent">
              {distance}
            </Text>
          )
        }
      />
    </Touchable>
  );
}
