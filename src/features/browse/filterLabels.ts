import type { TFunction } from 'i18next';
import type { BrowseFilters } from '../../services/browseService';

/** Names the active filters that are set in the filter sheet. */
export function getSheetFilterLabels(
  t: TFunction,
  { city, badges, hours }: BrowseFilters,
): string[] {
  return [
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
    ...(category ? [t(`common.categories.${category}`)] : []),
    ...(province ? [province] : []),
    ...getSheetFilterLabels(t, filters),
  ];
}
