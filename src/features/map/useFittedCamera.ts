import { useMemo, useState } from 'react';
import { fitPositions } from '../../domain/map/camera';
import type { Camera, Size } from '../../domain/map/projection';
import type { Coordinates } from '../../domain/types';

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
  const [movedCamera, setCamera] = useState(initialCamera);
  return { camera: movedCamera ?? fittedCamera, setCamera };
}
