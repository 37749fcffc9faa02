import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../../ports/MapView';
import { MapPin } from '../MapPin';
import { SELECTED_PIN_SIZE } from '../markerSizes';
import { Anchor } from './Anchor';
import { createPin } from './markers';
import { zoomOutToCoast } from './coastline';
import { CoastlineLayer } from './CoastlineLayer';
import { LabelLayer } from './LabelLayer';
import { FOOTER_HEIGHT, MapFooter } from './MapFooter';
import { useLabels } from './useLabels';

/** Shows `selectedPoint` from far enough out that the coast locates it. */
export function StillMap({ camera, size, selectedPoint }: MapViewProps) {
  const viewport = useMemo(
    () => ({ camera: zoomOutToCoast({ camera, size }), size }),
    [camera, size],
  );
  const pins = useMemo(
    () => (selectedPoint ? [createPin(selectedPoint, viewport)] : []),
    [selectedPoint, viewport],
  );
  const labels = useLabels(viewport, pins, selectedPoint?.id);
  const wholeLabels = labels.filter(
    ({ box }) =>
      box.x >= 0 &&
      box.y >= 0 &&
      box.x + box.width <= size.width &&
      box.y + box.height <= size.height - FOOTER_HEIGHT,
  );
  return (
    <>
      <CoastlineLayer viewport={viewport} />
      <LabelLayer labels={wholeLabels} layerScale={1} />
      {pins.map(pin => (
        <Anchor key={pin.point.id} point={pin} layerScale={1}>
          <View style={styles.pin}>
            <MapPin category={pin.point.category} isSelected />
          </View>
        </Anchor>
      ))}
      <MapFooter camera={viewport.camera} />
    </>
  );
}

const styles = StyleSheet.create({
  pin: { marginBottom: SELECTED_PIN_SIZE.height },
});
