import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ClaimBadge } from '../../components/ClaimBadge';
import { GeometricPattern } from '../../components/GeometricPattern';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { formatLocality } from '../../domain/locality';
import type { Place } from '../../domain/types';
import { useDistanceText } from '../../hooks/useDistanceText';
import { useColors } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { formatSubcategory } from './placeLabels';

const LONG_NAME_LENGTH = 48;
const NO_BREAK_SPACE = '\u00A0';

interface Props {
  place: Place;
}

export function PlaceHero({ place }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const distanceText = useDistanceText(place);
  const tint = `${place.category}Tint` as const;
  const captionParts = [
    formatSubcategory(t, place),
    formatLocality(place),
    distanceText?.replace(' ', NO_BREAK_SPACE),
  ];
  return (
    <View style={[styles.hero, { backgroundColor: colors[tint] }]}>
      <GeometricPattern color={place.category} background={tint} />
      <IconTile background="surface" size={52}>
        <CategoryIcon category={place.category} size={26} />
      </IconTile>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={
            place.name.length > LONG_NAME_LENGTH ? 'subheading' : 'heading'
          }
        >
          {place.name}
        </Text>
        <Text color="secondaryText">
          {captionParts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {place.badges.length > 0 && (
        <View style={styles.badges}>
          {place.badges.map(badge => (
            <ClaimBadge key={badge} badge={badge} background="surface" />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  texts: { gap: 2, marginTop: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
});
