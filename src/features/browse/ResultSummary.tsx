import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { sizes, spacing } from '../../styles/tokens';
import { getSheetFilterLabels } from './filterLabels';
import { useBrowseFilters } from './useBrowseQuery';
import { useHasCategoryTiles } from './useHasCategoryTiles';

interface Props {
  totalCount: number | undefined;
  onFiltersPress(): void;
}

/** The count, what narrows and orders it, and the button of the filter sheet. */
export function ResultSummary({ totalCount, onFiltersPress }: Props) {
  const { t } = useTranslation();
  const { browse, position } = useServices();
  const { coordinates, isApproximate } = useStore(position.store);
  const isList = useStore(browse.store, state => state.view === 'list');
  const includesCategory = !useHasCategoryTiles();
  const filterLabels = getSheetFilterLabels(
    t,
    useBrowseFilters(),
    includesCategory,
  );
  const orderLabel = t(
    `browse.order.${isApproximate ? 'approximate' : 'nearest'}`,
  );
  const details =
    coordinates && isList ? [...filterLabels, orderLabel] : filterLabels;
  const activeCount = filterLabels.length;
  const buttonLabel = activeCount
    ? t('browse.filters.titleWithCount', { activeCount })
    : t('browse.filters.title');
  const buttonColor = activeCount ? 'accent' : 'text';
  return (
    <View style={styles.row}>
      <Text
        aria-live="polite"
        variant="caption"
        color="secondaryText"
        style={styles.summary}
      >
        {totalCount !== undefined && (
          <Text variant="captionBold">
            {t('common.placeCount', { count: totalCount })}
          </Text>
        )}
        {details.map(detail => ` · ${detail}`).join('')}
      </Text>
      <Touchable
        aria-label={buttonLabel}
        onPress={onFiltersPress}
        style={styles.button}
      >
        <Icon name="sliders" size={15} color={buttonColor} />
        <Text variant="captionBold" color={buttonColor}>
          {buttonLabel}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
  summary: { flex: 1, paddingVertical: spacing.xs },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
  },
});
