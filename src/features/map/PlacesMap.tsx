import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { panCamera } from '../../domain/map/camera';
import type { MapPoint } from '../../domain/map/MapPoint';
import { toScreenPoint, type Size } from '../../domain/map/projection';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useServices } from '../../hooks/useServices';
import { radii } from '../../styles/tokens';
import { MapCanvas } from './MapCanvas';
import { SELECTED_PIN_SIZE } from './markerSizes';
import { MiniCards } from './MiniCards';
import { useFittedCamera } from './useFittedCamera';

/** Points between a selected pin and its mini card, which fit the pin's label. */
const LABEL_CLEARANCE = 28;
/** The highest tip that keeps a selected pin clear of the header's corners. */
const MIN_PIN_Y = radii.hero + SELECTED_PIN_SIZE.height;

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
  const userPosition = useStore(
    useServices().position.store,
    state => state.coordinates,
  );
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

  // In a short window, a full mini card and the controls would leave no room for the pin.
  const isCompact = useIsShortWindow();

  function panAboveMiniCards(cardTop: number) {
    const [point] = selectedPoints;
    const maxPinY = Math.max(cardTop - LABEL_CLEARANCE, MIN_PIN_Y);
    const overlap = point
      ? toScreenPoint(point, { camera, size }).y - maxPinY
      : 0;
    if (overlap > 0) {
      setCamera(panCamera(camera, { x: 0, y: -overlap }));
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
        userPosition={userPosition ?? undefined}
        camera={camera}
        isInteractive
        topInset={radii.hero}
        areControlsHidden={isCompact && selectedPoints.length > 0}
        onCameraChange={setCamera}
        onSelect={setSelectedIds}
      />
      {selectedPoints.length > 0 && (
        <MiniCards
          // A new selection is laid out again, also when its card has the same height.
          key={selectedIds.join()}
          isCompact={isCompact}
          onTopChange={panAboveMiniCards}
          placeIds={selectedPoints.map(point => point.id)}
          onClose={() => setSelectedIds([])}
        />
      )}
    </>
  );
}
