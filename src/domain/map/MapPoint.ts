import type { Coordinates, Place, Province } from '../types';

/** The fields of a place that a map needs. */
export type MapPoint = Pick<
  Place,
  'id' | 'name' | 'category' | 'city' | 'lat' | 'lng'
>;

/** A city or municipality, located at the mean position of its places. */
export interface Town extends Coordinates {
  name: string;
  province: Province;
  placeCount: number;
}

/** A listed place, or a pin placed in the form before a category is chosen. */
export type PinPoint = Omit<MapPoint, 'category'> &
  Partial<Pick<MapPoint, 'category'>>;
