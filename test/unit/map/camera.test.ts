import fc from 'fast-check';
import {
  COUNTRY_BOUNDS,
  fitPositions,
  interpolateCamera,
  MAX_ZOOM,
  panCamera,
  zoomAroundPoint,
} from '../../../src/domain/map/camera';
import {
  getVisibleBounds,
  isWithinBounds,
  toCoordinates,
  toScreenPoint,
} from '../../../src/domain/map/projection';
import { getDistanceMeters } from '../../../src/domain/distance';
import {
  addOverscan,
  getLayerTransform,
} from '../../../src/features/map/offline/layerTransform';
import { getScaleBar } from '../../../src/features/map/offline/scale';
import { anyCamera, anyPosition, PROPERTY_OPTIONS, SIZE } from './arbitraries';

const MARAWI = { lat: 8.0034, lng: 124.2839 };
const CAMERA = { center: MARAWI, zoom: 10 };

describe('fitPositions', () => {
  it('brings every position into view', () => {
    fc.assert(
      fc.property(fc.array(anyPosition, { minLength: 1 }), positions => {
        const camera = fitPositions(positions, SIZE);
        const bounds = getVisibleBounds({ camera, size: SIZE });
        return positions.every(position => isWithinBounds(position, bounds));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the surroundings of a single position in view', () => {
    expect(fitPositions([MARAWI], SIZE).zoom).toBe(14);
  });

  it('shows the country when there is no position', () => {
    const camera = fitPositions([], SIZE);
    const bounds = getVisibleBounds({ camera, size: SIZE });
    expect(bounds.north).toBeGreaterThan(COUNTRY_BOUNDS.north);
    expect(bounds.south).toBeLessThan(COUNTRY_BOUNDS.south);
  });

  it('returns a finite zoom for a view smaller than its padding', () => {
    expect(fitPositions([], { width: 20, height: 20 }).zoom).toBe(3);
  });
});

describe('panCamera', () => {
  it('moves the content with the finger', () => {
    const camera = panCamera(CAMERA, { x: 40, y: -25 });
    expect(toScreenPoint(MARAWI, { camera, size: SIZE })).toEqual({
      x: expect.closeTo(SIZE.width / 2 + 40),
      y: expect.closeTo(SIZE.height / 2 - 25),
    });
  });

  it('stops at the coordinates that the API accepts', () => {
    const { center } = panCamera(CAMERA, { x: -1e5, y: -1e5 });
    expect(center).toEqual({ lat: 4, lng: 127 });
  });
});

describe('zoomAroundPoint', () => {
  const focus = { x: 60, y: 400 };

  it('keeps the focus in place', () => {
    const viewport = { camera: CAMERA, size: SIZE };
    const camera = zoomAroundPoint(viewport, 1.5, focus);
    const focusPosition = toCoordinates(focus, viewport);
    expect(toScreenPoint(focusPosition, { camera, size: SIZE })).toEqual({
      x: expect.closeTo(focus.x),
      y: expect.closeTo(focus.y),
    });
  });

  it('does not drift at the maximum zoom', () => {
    const camera = { center: MARAWI, zoom: MAX_ZOOM };
    const { center } = zoomAroundPoint({ camera, size: SIZE }, 1, focus);
    expect(getDistanceMeters(center, MARAWI)).toBeLessThan(0.01);
  });
});

it('keeps the target on screen throughout a long zoom', () => {
  const start = { center: { lat: 12, lng: 122 }, zoom: 4.5 };
  for (const progress of [0.1, 0.3, 0.5, 0.9]) {
    const camera = interpolateCamera(start, { ...CAMERA, zoom: 16 }, progress);
    const bounds = getVisibleBounds({ camera, size: SIZE });
    expect(isWithinBounds(MARAWI, bounds)).toBe(true);
  }
});

describe('getLayerTransform', () => {
  it('puts a drawn position where the live camera shows it', () => {
    const live = { center: { lat: 8.01, lng: 124.3 }, zoom: 10.4 };
    const viewport = { camera: live, size: SIZE };
    const layerSize = addOverscan(SIZE);
    const position = { lat: 7.95, lng: 124.25 };
    const drawn = toScreenPoint(position, { camera: CAMERA, size: layerSize });

    const { translateX, translateY, scale } = getLayerTransform(
      CAMERA,
      viewport,
    );

    expect(toScreenPoint(position, viewport)).toEqual({
      x: expect.closeTo(
        (drawn.x - layerSize.width / 2) * scale + translateX + SIZE.width / 2,
      ),
      y: expect.closeTo(
        (drawn.y - layerSize.height / 2) * scale + translateY + SIZE.height / 2,
      ),
    });
  });

  it.each([
    ['a short drag', panCamera(CAMERA, { x: 90, y: 0 }), false],
    ['a drag past the overscan', panCamera(CAMERA, { x: 0, y: 100 }), true],
    ['a slight zoom out', { ...CAMERA, zoom: 9.8 }, false],
    ['a zoom out past the overscan', { ...CAMERA, zoom: 9.4 }, true],
    ['a zoom in by over one level', { ...CAMERA, zoom: 11.1 }, true],
  ])('decides whether %s needs a redraw', (_name, camera, expected) => {
    const { needsRedraw } = getLayerTransform(CAMERA, { camera, size: SIZE });
    expect(needsRedraw).toBe(expected);
  });
});

it('draws a scale bar as long as the distance that it names', () => {
  fc.assert(
    fc.property(anyCamera, camera => {
      const { width, text } = getScaleBar(camera);
      const end = toCoordinates(
        { x: SIZE.width / 2 + width, y: SIZE.height / 2 },
        { camera, size: SIZE },
      );
      const meters = parseInt(text, 10) * (text.endsWith('km') ? 1000 : 1);
      expect(getDistanceMeters(camera.center, end) / meters).toBeCloseTo(1, 2);
    }),
    PROPERTY_OPTIONS,
  );
});
