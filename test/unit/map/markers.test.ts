import fc from 'fast-check';
import { fitPositions } from '../../../src/domain/map/camera';
import type { Town } from '../../../src/domain/map/MapPoint';
import {
  getVisibleBounds,
  isWithinBounds,
  type Viewport,
} from '../../../src/domain/map/projection';
import { createClusterIndex } from '../../../src/features/map/offline/clusterIndex';
import { layOutLabels } from '../../../src/features/map/offline/labels';
import { findMarkers } from '../../../src/features/map/offline/markers';
import { buildPlace } from '../../factories/directory';
import { anyPosition, PROPERTY_OPTIONS, SIZE } from './arbitraries';

const MARAWI: Town = {
  name: 'Marawi',
  province: 'Lanao del Sur',
  lat: 8.0034,
  lng: 124.2839,
  placeCount: 1,
};
const MOSQUE = buildPlace({
  name: 'Masjid An-Nur',
  city: 'Marawi',
  lat: MARAWI.lat,
  lng: MARAWI.lng,
});
const anyPositions = fc.array(anyPosition, {
  minLength: 1,
  maxLength: 80,
  size: 'max',
});

function getViewport(zoom: number): Viewport {
  return { camera: { center: MARAWI, zoom }, size: SIZE };
}

function getLabelTexts(viewport: Viewport, towns: Town[]): string[] {
  const markers = findMarkers(createClusterIndex([MOSQUE]), viewport);
  return layOutLabels({ viewport, markers, towns }).map(label => label.text);
}

describe('findMarkers', () => {
  it('accounts for every fitted point exactly once', () => {
    fc.assert(
      fc.property(anyPositions, positions => {
        const index = createClusterIndex(positions.map(buildPlace));
        const camera = fitPositions(positions, SIZE);
        const pointCount = findMarkers(index, { camera, size: SIZE })
          .map(marker => (marker.kind === 'pin' ? 1 : marker.pointCount))
          .reduce((sum, count) => sum + count);
        expect(pointCount).toBe(positions.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('draws the selected point once, above the others', () => {
    const southernPlace = buildPlace({ lat: 7.9, lng: 124.28 });
    const index = createClusterIndex([MOSQUE, southernPlace]);

    expect(findMarkers(index, getViewport(10), MOSQUE)).toMatchObject([
      { point: southernPlace },
      { point: MOSQUE },
    ]);
  });
});

describe('a set of 3,000 points', () => {
  // Two points at each spot of a grid with a spacing of about 2 km.
  const points = Array.from({ length: 3000 }, (_item, index) =>
    buildPlace({
      lat: 7.5 + Math.floor(index / 100) * 0.02,
      lng: 124 + (index % 50) * 0.02,
    }),
  );
  const clusterIndex = createClusterIndex(points);
  const getStreetViewport = (lat: number, lng: number) => ({
    camera: { center: { lat, lng }, zoom: 13 },
    size: SIZE,
  });

  it('shows the points of each area that the camera visits', () => {
    for (const viewport of [
      getStreetViewport(7.5, 124),
      getStreetViewport(8, 124.9),
    ]) {
      const bounds = getVisibleBounds(viewport);
      const shownIds = findMarkers(clusterIndex, viewport).flatMap(marker =>
        marker.kind === 'pin' ? marker.point.id : marker.getPointIds(),
      );
      const expectedIds = points
        .filter(point => isWithinBounds(point, bounds))
        .map(({ id }) => id);
      expect(expectedIds).not.toEqual([]);
      expect(shownIds.sort()).toEqual(expectedIds.sort());
    }
  });

  it('does not cluster again for a pan within an area', () => {
    const { tree } = clusterIndex.getTree(getStreetViewport(7.8, 124.5));
    expect(clusterIndex.getTree(getStreetViewport(7.85, 124.55)).tree).toBe(
      tree,
    );
  });
});

describe('layOutLabels', () => {
  it('puts no other town’s name next to a pin', () => {
    const towns = [{ ...MARAWI, name: 'Saguiaran' }];
    expect(getLabelTexts(getViewport(8), towns)).toEqual([]);
  });

  it('never overlaps two labels', () => {
    fc.assert(
      fc.property(anyPositions, positions => {
        const viewport = { camera: fitPositions(positions, SIZE), size: SIZE };
        const towns = positions.map((position, index) => ({
          ...MARAWI,
          ...position,
          name: `Town ${index}`,
        }));
        const boxes = layOutLabels({ viewport, markers: [], towns }).map(
          label => label.box,
        );
        return boxes.every((box, index) =>
          boxes
            .slice(index + 1)
            .every(
              other =>
                Math.abs(box.y - other.y) >= box.height ||
                box.x + box.width <= other.x ||
                other.x + other.width <= box.x,
            ),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('names the selected pin’s town before any other', () => {
    const viewport = getViewport(8);
    const markers = findMarkers(createClusterIndex([]), viewport, MOSQUE);
    const towns = [{ ...MARAWI, name: 'Marantao', lat: 7.98 }, MARAWI];

    const labels = layOutLabels({
      viewport,
      markers,
      towns,
      selectedPointId: MOSQUE.id,
    });

    expect(labels.map(label => label.text)).toEqual(['Marawi']);
  });

  it('keeps the earlier of two towns that collide', () => {
    const towns = [MARAWI, { ...MARAWI, name: 'Saguiaran' }];
    expect(getLabelTexts(getViewport(8), towns)).toEqual(['Marawi']);
  });

  it('moves a town name below the pin that would cover it', () => {
    const viewport = getViewport(8);
    const markers = findMarkers(createClusterIndex([MOSQUE]), viewport);

    const [label] = layOutLabels({ viewport, markers, towns: [MARAWI] });

    expect(label?.box.y).toBeGreaterThan(SIZE.height / 2);
  });

  it('names a pin and its town when zoomed in far from the town centre', () => {
    const towns = [{ ...MARAWI, lat: 8.2 }];
    expect(getLabelTexts(getViewport(15), towns).sort()).toEqual([
      'Marawi',
      'Masjid An-Nur',
    ]);
  });
});
