import type { Camera as MapboxCamera, MapState } from '@rnmapbox/maps';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { clampCamera } from '../../domain/map/camera';
import { parsePosition } from '../../domain/map/clustering';
import type { Camera } from '../../domain/map/projection';
import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';

const ANIMATION_MS = 380;
/** Camera events stop for this long when a gesture and its momentum end. */
const DEBOUNCE_MS = 120;

function toCameraStop({ center, zoom }: Camera) {
  return { centerCoordinate: [center.lng, center.lat], zoomLevel: zoom };
}

/** Moves Mapbox to each new `camera`, and reports where it comes to rest. */
export function useMapboxCamera(
  camera: Camera,
  onCameraChange: (camera: Camera) => void,
) {
  const isReducedMotion = useIsReducedMotion();
  const cameraRef = useRef<ComponentRef<typeof MapboxCamera>>(null);
  const [initialStop] = useState(() => toCameraStop(camera));
  const shownCamera = useRef(camera);
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (camera !== shownCamera.current) {
      shownCamera.current = camera;
      clearTimeout(debounceTimer.current);
      cameraRef.current?.setCamera({
        ...toCameraStop(camera),
        animationMode: 'easeTo',
        animationDuration: isReducedMotion ? 0 : ANIMATION_MS,
      });
    }
  }, [camera, isReducedMotion]);

  useEffect(() => () => clearTimeout(debounceTimer.current), []);

  // onMapIdle would be simpler, but it waits for tiles that may never arrive.
  function handleCameraChanged({ properties }: MapState) {
    clearTimeout(debounceTimer.current);
    debounceTimer.current = setTimeout(() => {
      const center = parsePosition(properties.center);
      shownCamera.current = clampCamera({ center, zoom: properties.zoom });
      onCameraChange(shownCamera.current);
    }, DEBOUNCE_MS);
  }

  return { cameraRef, initialStop, handleCameraChanged };
}
