import type { TFunction } from 'i18next';
import type { Category } from '../../domain/types';
import type { BrowseFilters } from '../../services/browseService';

export function getCategoryLabel(t: TFunction, category?: Category): string {
  return category
    ? t(`common.categories.${category}`)
    : t('browse.allCategories');
}

/** Names the active filters that are set in the filter sheet. */
export function getSheetFilterLabels(
  t: TFunction,
  { category, city, badges, hours }: BrowseFilters,
  includesCategory: boolean,
): string[] {
  return [
    ...(category && includesCategory ? [getCategoryLabel(t, category)] : []),
    ...(city ? [city] : []),
    ...badges.map(badge => t(`common.badges.${badge}`)),
    ...(hours === 'any' ? [] : [t(`browse.hours.${hours}`)]),
  ];
}

export function getAllFilterLabels(
  t: TFunction,
  filters: BrowseFilters,
): string[] {
  const { category, province } = filters;
  return [
    ...(category ? [getCategoryLabel(t, category)] : []),
    ...(province ? [province] : []),
    ...getSheetFilterLabels(t, filters, false),
  ];
}
