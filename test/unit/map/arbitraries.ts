import fc from 'fast-check';
import { MAX_ZOOM, MIN_ZOOM } from '../../../src/domain/map/camera';

export const SIZE = { width: 390, height: 520 };
export const PROPERTY_OPTIONS = { seed: 7, numRuns: 60 };

const getRange = (min: number, max: number) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map(value => value / 1e4);

export const anyPosition = fc.record({
  lat: getRange(5, 19),
  lng: getRange(118, 126),
});

export const anyCamera = fc.record({
  center: anyPosition,
  zoom: getRange(MIN_ZOOM, MAX_ZOOM),
});
