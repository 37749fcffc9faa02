import { daysInYear } from 'date-fns/constants';
import { getDayNumber, parseIsoDate } from './manilaTime';
import type { Badge, Place } from './types';

/** "Muslim-owned" and "Vegetarian" say nothing about halal food. */
const HALAL_BADGES: Badge[] = ['all_halal', 'halal_options'];

export function findHalalBadge(
  place: Pick<Place, 'badges'>,
): Badge | undefined {
  return place.badges.find(badge => HALAL_BADGES.includes(badge));
}

export function hasHalalClaim(place: Place): boolean {
  return Boolean(place.halalStatement || findHalalBadge(place));
}

/** Reports whether the source was last checked over a year before `now`. */
export function isSourceStale(place: Place, now: number): boolean {
  return getDayNumber(now) - parseIsoDate(place.sourceCheckedAt) > daysInYear;
}
