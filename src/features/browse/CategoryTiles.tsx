import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CATEGORIES } from '../../domain/types';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../styles/theme';
import { radii, shadows, sizes, spacing } from '../../styles/tokens';
import { getCategoryLabel } from './filterLabels';
import { useBrowseFilters } from './useBrowseQuery';

const OPTIONS = [undefined, ...CATEGORIES];

export function CategoryTiles() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { browse } = useServices();
  const filters = useBrowseFilters();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('browse.categoryLabel')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {OPTIONS.map(category => {
        const isSelected = category === filters.category;
        const color = isSelected ? 'onText' : 'secondaryText';
        const label = getCategoryLabel(t, category);
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            hasHaptic
            onPress={() => browse.setFilters({ category })}
            style={[styles.tile, isSelected && styles.selected]}
          >
            {category ? (
              <CategoryIcon category={category} color={color} />
            ) : (
              <Icon name="grid" size={22} color={color} />
            )}
            <Text
              variant={isSelected ? 'captionBold' : 'caption'}
              color={color}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrollView: { flexGrow: 0 },
  // The vertical padding keeps the shadows inside the scroll view.
  row: {
    flexGrow: 1,
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  tile: {
    flexGrow: 1,
    minWidth: 52,
    minHeight: sizes.categoryTile,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm - 2,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { backgroundColor: colors.text },
}));
