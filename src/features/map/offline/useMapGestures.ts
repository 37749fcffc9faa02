import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { panCamera, zoomAroundPoint } from '../../../domain/map/camera';
import type { Point } from '../../../domain/map/projection';
import type { MapViewProps } from '../../../ports/MapView';
import type { CameraController } from './useLiveCamera';

/** A released drag continues by its velocity times this duration. */
const FLING_SECONDS = 0.13;
const MAX_TAP_DISTANCE = 10;

type Options = Pick<MapViewProps, 'size' | 'onCameraChange' | 'onSelect'> & {
  controller: CameraController;
};

/**
 * `moveGesture` belongs on the whole map. `tapGesture` belongs on the background
 * only, since a recognised tap cancels the press of a marker.
 */
export function useMapGestures({
  size,
  controller,
  onCameraChange,
  onSelect,
}: Options) {
  return useMemo(() => {
    const { getCamera, setCamera } = controller;
    const getZoomedCamera = (zoomDelta: number, focus: Point) =>
      zoomAroundPoint({ camera: getCamera(), size }, zoomDelta, focus);

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        setCamera(panCamera(getCamera(), { x: changeX, y: changeY })),
      )
      .onEnd(({ velocityX, velocityY }) => {
        const x = velocityX * FLING_SECONDS;
        const y = velocityY * FLING_SECONDS;
        onCameraChange(panCamera(getCamera(), { x, y }));
      });
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange, focalX: x, focalY: y }) =>
        setCamera(getZoomedCamera(Math.log2(scaleChange), { x, y })),
      )
      .onEnd(() => onCameraChange(getCamera()));
    const doubleTap = Gesture.Tap()
      .withTestId('map-double-tap')
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(3 * MAX_TAP_DISTANCE)
      .onStart(({ x, y }) => onCameraChange(getZoomedCamera(1, { x, y })));
    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .runOnJS(true)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(() => onSelect([]));

    return {
      moveGesture: Gesture.Simultaneous(pan, pinch),
      tapGesture: Gesture.Simultaneous(doubleTap, tap),
    };
  }, [size, controller, onCameraChange, onSelect]);
}
