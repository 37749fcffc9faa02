import type {
  Badge,
  Category,
  Coordinates,
  DirectoryVersion,
  Place,
  Province,
} from './types';

export interface DirectoryMeta extends DirectoryVersion {
  /** ISO 8601 date-time. */
  downloadedAt: string;
}

/** Places that are open at a timestamp, or places whose hours are unknown. */
export type HoursFilter = { openAt: number } | 'unknown';

/** Every given condition must hold. */
export interface PlaceFilter {
  category?: Category;
  province?: Province;
  city?: string;
  /** A place needs all of them. `all_halal` satisfies `halal_options`. */
  badges?: readonly Badge[];
  hours?: HoursFilter;
}

export interface PlaceQuery extends PlaceFilter {
  text?: string;
  /** Orders by distance from this point instead of by relevance and name. */
  origin?: Coordinates;
}

export interface PageRange {
  offset: number;
  limit: number;
}

export interface PlacePage {
  places: Place[];
  /** Number of matches on all pages. */
  totalCount: number;
  /** Set when `text` matched nothing and this text was searched instead. */
  correctedText?: string;
}

/** Identifies what the user chose: the time of "Open now" advances by itself. */
export function getQueryKey(query: PlaceQuery): string {
  const hours = typeof query.hours === 'object' ? 'open' : query.hours;
  return JSON.stringify({ ...query, hours });
}
