import { memo } from 'react';
import { Anchor } from './Anchor';
import type { Marker } from './markers';
import { MarkerButton } from './MarkerButton';

interface Props {
  markers: Marker[];
  selectedPointId?: string;
  layerScale: number;
  onPress(marker: Marker): void;
}

export const MarkerLayer = memo(function Markers({
  markers,
  selectedPointId,
  layerScale,
  onPress,
}: Props) {
  return markers.map(marker => (
    <Anchor
      key={marker.kind === 'pin' ? marker.point.id : marker.clusterId}
      point={marker}
      layerScale={layerScale}
    >
      <MarkerButton
        marker={marker}
        isSelected={
          marker.kind === 'pin' && marker.point.id === selectedPointId
        }
        onPress={onPress}
      />
    </Anchor>
  ));
});
