import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getExpansionCamera } from '../../../domain/map/clustering';
import {
  getVisibleBounds,
  isWithinBounds,
  toScreenPoint,
} from '../../../domain/map/projection';
import type { MapViewProps } from '../../../ports/MapView';
import { PositionDot } from '../PositionDot';
import { Anchor } from './Anchor';
import { createClusterIndex } from './clusterIndex';
import { CoastlineLayer } from './CoastlineLayer';
import { LabelLayer } from './LabelLayer';
import { addOverscan, getLayerTransform, OVERSCAN } from './layerTransform';
import { MapFooter } from './MapFooter';
import { MarkerLayer } from './MarkerLayer';
import { findMarkers, type Marker } from './markers';
import { useLabels } from './useLabels';
import { useLiveCamera } from './useLiveCamera';
import { useMapGestures } from './useMapGestures';

/**
 * Draws one layer a little larger than the view. A gesture or animation only
 * transforms it; it is redrawn at rest, or when it stops covering the view.
 */
export function InteractiveMap({
  size,
  points,
  selectedPoint,
  userPosition,
  camera,
  onCameraChange,
  onSelect,
}: MapViewProps) {
  const { liveCamera, controller } = useLiveCamera(camera);
  const { moveGesture, tapGesture } = useMapGestures({
    size,
    controller,
    onCameraChange,
    onSelect,
  });

  const [drawnCamera, setDrawnCamera] = useState(camera);
  const { translateX, translateY, scale, needsRedraw } = getLayerTransform(
    drawnCamera,
    { camera: liveCamera, size },
  );
  const isAtRest = liveCamera === camera;
  if (drawnCamera !== liveCamera && (isAtRest || needsRedraw)) {
    setDrawnCamera(liveCamera);
  }

  const viewport = useMemo(
    () => ({ camera: drawnCamera, size: addOverscan(size) }),
    [drawnCamera, size],
  );
  const index = useMemo(() => createClusterIndex(points), [points]);
  const markers = useMemo(
    () => findMarkers(index, viewport, selectedPoint),
    [index, viewport, selectedPoint],
  );
  const labels = useLabels(viewport, markers, selectedPoint?.id);

  const handleMarkerPress = useCallback(
    (marker: Marker) => {
      if (marker.kind === 'pin') {
        onSelect([marker.point.id]);
        return;
      }
      const expansionCamera = getExpansionCamera(
        marker.center,
        marker.getExpansionZoom(),
      );
      if (expansionCamera) {
        onCameraChange(expansionCamera);
      } else {
        onSelect(marker.getPointIds());
      }
    },
    [onCameraChange, onSelect],
  );

  const transform = [{ translateX }, { translateY }, { scale }];
  return (
    <GestureDetector gesture={moveGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={tapGesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
        <View style={[styles.layer, viewport.size, { transform }]}>
          <CoastlineLayer viewport={viewport} />
          {userPosition &&
            isWithinBounds(userPosition, getVisibleBounds(viewport)) && (
              <Anchor
                point={toScreenPoint(userPosition, viewport)}
                layerScale={scale}
              >
                <PositionDot />
              </Anchor>
            )}
          <LabelLayer labels={labels} layerScale={scale} />
          <MarkerLayer
            markers={markers}
            selectedPointId={selectedPoint?.id}
            layerScale={scale}
            onPress={handleMarkerPress}
          />
        </View>
        <MapFooter camera={drawnCamera} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: -OVERSCAN,
    top: -OVERSCAN,
    pointerEvents: 'box-none',
  },
});
