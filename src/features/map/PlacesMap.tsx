import { useCallback, useMemo, useState } from 'react';
import { fitPositions, panCamera } from '../../domain/map/camera';
import type { MapPoint } from '../../domain/map/MapPoint';
import {
  toScreenPoint,
  type Camera,
  type Size,
  type Viewport,
} from '../../domain/map/projection';
import { radii } from '../../styles/tokens';
import { MapCanvas } from './MapCanvas';
import { MiniCards } from './MiniCards';
import { useFittedCamera } from './useFittedCamera';

/** Points at the bottom of the map that one mini card can cover. */
const MINI_CARD_CLEARANCE = 170;
/** Points at the top that keep a selected pin below the tiles notice. */
const CONTROLS_CLEARANCE = 130;

interface Props {
  points: MapPoint[];
  /** A new value fits the camera to `points` and clears the selection. */
  filterKey: string;
  size: Size;
}

function findPoints(points: MapPoint[], ids: string[]): MapPoint[] {
  const idSet = new Set(ids);
  return ids.length === 0 ? [] : points.filter(({ id }) => idSet.has(id));
}

/** Returns undefined when the mini cards will not cover `selection`. */
function panAboveMiniCards(
  selection: MapPoint[],
  viewport: Viewport,
): Camera | undefined {
  const [point] = selection;
  const { height } = viewport.size;
  const clearance = selection.length > 1 ? height : MINI_CARD_CLEARANCE;
  const lowestY = Math.max(height - clearance, CONTROLS_CLEARANCE);
  const overlap = point ? toScreenPoint(point, viewport).y - lowestY : 0;
  return overlap > 0
    ? panCamera(viewport.camera, { x: 0, y: -overlap })
    : undefined;
}

/** Browse's map, whose top lies under the rounded corners of the header. */
export function PlacesMap({ points, filterKey, size }: Props) {
  const { camera, setCamera } = useFittedCamera(points, size);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [shownFilterKey, setShownFilterKey] = useState(filterKey);
  if (filterKey !== shownFilterKey) {
    setShownFilterKey(filterKey);
    setCamera(undefined);
    setSelectedIds([]);
  }
  const selectedPoints = useMemo(
    () => findPoints(points, selectedIds),
    [points, selectedIds],
  );

  const selectPoints = useCallback(
    (ids: string[]) => {
      setSelectedIds(ids);
      const selection = findPoints(points, ids);
      setCamera(
        movedCamera =>
          panAboveMiniCards(selection, {
            camera: movedCamera ?? fitPositions(points, size),
            size,
          }) ?? movedCamera,
      );
    },
    [points, size, setCamera],
  );

  return (
    <>
      <MapCanvas
        size={size}
        points={points}
        selectedPoint={
          selectedPoints.length === 1 ? selectedPoints[0] : undefined
        }
        camera={camera}
        isInteractive
        topInset={radii.hero}
        onCameraChange={setCamera}
        onSelect={selectPoints}
      />
      {selectedPoints.length > 0 && (
        <MiniCards
          placeIds={selectedPoints.map(point => point.id)}
          onClose={() => setSelectedIds([])}
        />
      )}
    </>
  );
}
