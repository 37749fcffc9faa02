import { useMemo, useState } from 'react';
import { fitPositions } from '../../domain/map/camera';
import type { Camera, Size } from '../../domain/map/projection';
import type { Coordinates } from '../../domain/types';
import { zoomOutToCoast } from './offline/coastline';
import { useHasTileSource } from './useBaseMap';

const EMPTY_SIZE = { width: 0, height: 0 };

/** Fits `positions` until `setCamera` receives a camera; undefined fits again. */
export function useFittedCamera(
  positions: Coordinates[],
  size: Size = EMPTY_SIZE,
  initialCamera?: Camera,
) {
  const fittedCamera = useMemo(
    () => fitPositions(positions, size),
    [positions, size],
  );
  // Without tiles, the streets around a single position are an empty grid.
  const needsCoast =
    !useHasTileSource(fittedCamera.center) && positions.length === 1;
  const startCamera = useMemo(
    () =>
      needsCoast
        ? zoomOutToCoast({ camera: fittedCamera, size })
        : fittedCamera,
    [needsCoast, fittedCamera, size],
  );
  const [movedCamera, setCamera] = useState(initialCamera);
  return { camera: movedCamera ?? startCamera, setCamera };
}
