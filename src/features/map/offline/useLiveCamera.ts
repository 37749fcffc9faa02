import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Easing } from 'react-native';
import { interpolateCamera } from '../../../domain/map/camera';
import type { Camera } from '../../../domain/map/projection';
import { useIsReducedMotion } from '../../../hooks/useIsReducedMotion';

const DURATION_MS = 380;
const ease = Easing.out(Easing.cubic);

export interface CameraController {
  getCamera(): Camera;
  /** Stops a running animation and shows `camera` in the next frame. */
  setCamera(camera: Camera): void;
}

/** Returns the camera of the current frame, which eases to each new `target`. */
export function useLiveCamera(target: Camera) {
  const isReducedMotion = useIsReducedMotion();
  const [liveCamera, setLiveCamera] = useState(target);
  const latestCamera = useRef(target);
  const frameId = useRef(0);

  const setCamera = useCallback((camera: Camera) => {
    cancelAnimationFrame(frameId.current);
    latestCamera.current = camera;
    setLiveCamera(camera);
  }, []);

  useEffect(() => {
    const start = latestCamera.current;
    if (start === target || isReducedMotion) {
      setCamera(target);
      return;
    }
    let startTime: number | undefined;
    function showFrame(time: number) {
      startTime ??= time;
      const progress = (time - startTime) / DURATION_MS;
      if (progress >= 1) {
        setCamera(target);
      } else {
        setCamera(interpolateCamera(start, target, ease(progress)));
        frameId.current = requestAnimationFrame(showFrame);
      }
    }
    frameId.current = requestAnimationFrame(showFrame);
    return () => cancelAnimationFrame(frameId.current);
  }, [target, isReducedMotion, setCamera]);

  const controller = useMemo<CameraController>(
    () => ({ getCamera: () => latestCamera.current, setCamera }),
    [setCamera],
  );
  return { liveCamera, controller };
}
