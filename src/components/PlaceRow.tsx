import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatLocality } from '../domain/locality';
import { hasHalalClaim } from '../domain/placeClaims';
import type { Place } from '../domain/types';
import { OpenStatus } from '../features/hours/OpenStatus';
import { NextIqamahBadge } from '../features/iqamah/NextIqamahBadge';
import { useDistanceText } from '../hooks/useDistanceText';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { createThemedStyles } from '../styles/theme';
import { radii, shadows, spacing } from '../styles/tokens';
import { Badge } from './Badge';
import { CategoryTile } from './CategoryTile';
import { ClaimBadge } from './ClaimBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TILE_SIZE = 52;

interface Props {
  place: Place;
  onPress(): void;
  /** Omits the tile and the hours, and keeps each text on one line. */
  isCompact?: boolean;
}

/** A place as a card. Screen readers take its label from its texts. */
export function PlaceRow({ place, onPress, isCompact }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const distanceText = useDistanceText(place);
  return (
    <Touchable testID="place-row" onPress={() => onPress()} style={styles.card}>
      {!isCompact && (
        <CategoryTile category={place.category} size={TILE_SIZE} />
      )}
      <View style={styles.content}>
        <View style={!hasLargeText && styles.titleRow}>
          <Text
            variant="rowTitle"
            numberOfLines={isCompact ? 1 : 3}
            style={!hasLargeText && styles.name}
          >
            {place.name}
          </Text>
          {distanceText && (
            <Text variant="label" color="accent">
              {distanceText}
            </Text>
          )}
        </View>
        <Text
          variant="caption"
          color="secondaryText"
          numberOfLines={isCompact ? 1 : undefined}
        >
          {formatLocality(place)}
        </Text>
        {!isCompact && <OpenStatus place={place} />}
        <View style={styles.badges}>
          {/* Being listed must not read as a claim. */}
          {place.category === 'food' && !hasHalalClaim(place) && (
            <Badge label={t('detail.noClaim')} />
          )}
          {place.badges.map(badge => (
            <ClaimBadge key={badge} badge={badge} />
          ))}
          {place.category === 'mosque' && <NextIqamahBadge place={place} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  content: { flex: 1, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs + 2,
    marginTop: spacing.xs,
  },
}));
