import type { TFunction } from 'i18next';
import { parseIsoDate } from '../../domain/manilaTime';
import { findHalalBadge, hasHalalClaim } from '../../domain/placeClaims';
import { buildMapUrl } from '../../domain/placeLinks';
import type { Place } from '../../domain/types';
import { formatDate } from '../../i18n/formatter';

/** Formats "ice_cream" as "Ice cream". */
export function humanizeTag(tag: string): string {
  const words = tag.replace(/_/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function formatSubcategory(t: TFunction, place: Place): string {
  const labels = t('detail.subcategories', { returnObjects: true });
  return (
    new Map(Object.entries(labels)).get(place.subcategory) ??
    (humanizeTag(place.subcategory) || t(`common.category.${place.category}`))
  );
}

/** Appends the city and the province, each unless the address already names it. */
export function formatAddress({ address, city, province }: Place): string {
  const addressParts = address
    .split(',')
    .map(part => part.trim().toLowerCase());
  const isNamed = (name: string) => addressParts.includes(name.toLowerCase());
  const isCityNamed = [city, `${city} City`, `City of ${city}`].some(isNamed);
  return [address, !isCityNamed && city, !isNamed(province) && province]
    .filter(Boolean)
    .join(', ');
}

export function formatSource(t: TFunction, place: Place): string {
  return t('detail.source', {
    label: place.sourceLabel,
    date: formatDate(t, parseIsoDate(place.sourceCheckedAt)),
  });
}

/** Returns the source's own words, a sentence for a bare badge, or undefined. */
export function getStatement(t: TFunction, place: Place): string | undefined {
  const badge = findHalalBadge(place);
  return (
    place.halalStatement ||
    (badge && t('detail.badgeOnly', { badge: t(`common.badges.${badge}`) }))
  );
}

function buildClaimLines(t: TFunction, place: Place): string[] {
  const badgeLabels = place.badges.map(badge => t(`common.badges.${badge}`));
  return [
    badgeLabels.join(' · '),
    place.halalStatement ? `“${place.halalStatement}”` : '',
    hasHalalClaim(place) ? '' : t('detail.noClaim'),
    formatSource(t, place),
    t('detail.footer'),
  ];
}

export function buildShareText(t: TFunction, place: Place): string {
  const claimLines =
    place.category === 'mosque'
      ? [formatSource(t, place)]
      : buildClaimLines(t, place);
  return [place.name, formatAddress(place), ...claimLines, buildMapUrl(place)]
    .filter(Boolean)
    .join('\n');
}
