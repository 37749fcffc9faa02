import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles, useColors } from '../../styles/theme';
import { radii, shadows, sizes, spacing } from '../../styles/tokens';
import { useBrowseFilters } from './useBrowseQuery';
import { ViewToggle } from './ViewToggle';

interface Props {
  onProvincePress(): void;
  onNearMePress(): void;
}

export function ActionRow({ onProvincePress, onNearMePress }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { coordinates, isLocating } = useStore(useServices().position.store);
  const province = useBrowseFilters().province ?? t('browse.province.all');
  const hasNearMeLabel = !useIsNarrowWindow();
  const isNearMeOn = coordinates !== null;
  const nearMeColor = isNearMeOn ? 'onHighlight' : 'text';
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('browse.province.button', { province })}
        onPress={onProvincePress}
        style={[styles.pill, styles.province]}
      >
        <Text variant="label" numberOfLines={2} style={styles.provinceLabel}>
          {province}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <View style={styles.group}>
        <Touchable
          role="switch"
          aria-checked={isNearMeOn}
          aria-busy={isLocating}
          aria-label={t('browse.nearMe.label')}
          hasHaptic
          onPress={onNearMePress}
          style={[styles.pill, isNearMeOn && styles.highlighted]}
        >
          {isLocating ? (
            <ActivityIndicator
              aria-hidden
              color={colors[nearMeColor]}
              style={styles.spinner}
            />
          ) : (
            <Icon name="navigation" size={16} color={nearMeColor} />
          )}
          {hasNearMeLabel && (
            <Text variant="label" color={nearMeColor}>
              {t('browse.nearMe.label')}
            </Text>
          )}
        </Touchable>
        <ViewToggle />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.lg,
  },
  group: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm - 2 },
  pill: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  // It takes the free width, and a line of its own where less than this is left.
  province: { flexGrow: 100, flexBasis: 120 },
  // Two lines fit in the pill, so "del Norte" and "del Sur" are never cut off.
  provinceLabel: { flex: 1, paddingLeft: spacing.xs, lineHeight: 17 },
  highlighted: { backgroundColor: colors.highlight },
  spinner: { width: 16 },
}));
