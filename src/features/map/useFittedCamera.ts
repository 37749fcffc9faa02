import { useCallback, useMemo, useState } from 'react';
import { fitPositions } from '../../domain/map/camera';
import type { Camera, Size } from '../../domain/map/projection';
import type { Coordinates } from '../../domain/types';

/** Fits `positions`, and then follows the user until `positions` changes. */
export function useFittedCamera(positions: Coordinates[], size: Size) {
  const fittedCamera = useMemo(
    () => fitPositions(positions, size),
    [positions, size],
  );
  const [move, setMove] = useState<{
    positions: Coordinates[];
    camera: Camera;
  }>();
  if (move && move.positions !== positions) {
    setMove(undefined);
  }
  const setCamera = useCallback(
    (camera: Camera) => setMove({ positions, camera }),
    [positions],
  );
  return { camera: move?.camera ?? fittedCamera, setCamera };
}
