import { useMemo, useState } from 'react';
import { panCamera } from '../../domain/map/camera';
import type { MapPoint } from '../../domain/map/MapPoint';
import { toScreenPoint, type Size } from '../../domain/map/projection';
import { radii } from '../../styles/tokens';
import { MapCanvas } from './MapCanvas';
import { MiniCards } from './MiniCards';
import { useFittedCamera } from './useFittedCamera';

/** Points at the bottom of the map that one mini card can cover. */
const MINI_CARD_CLEARANCE = 170;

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

  function selectPoints(ids: string[]) {
    setSelectedIds(ids);
    const [point] = findPoints(points, ids);
    if (point) {
      const { y } = toScreenPoint(point, { camera, size });
      const clearY = Math.max(
        size.height - MINI_CARD_CLEARANCE,
        size.height / 3,
      );
      const lowestY = ids.length > 1 ? size.height / 3 : clearY;
      if (y > lowestY) {
        setCamera(panCamera(camera, { x: 0, y: lowestY - y }));
      }
    }
  }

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
