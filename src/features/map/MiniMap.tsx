import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapPoint, PinPoint } from '../../domain/map/MapPoint';
import { createThemedStyles } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { MapCanvas } from './MapCanvas';
import { useLayoutSize } from './useLayoutSize';

const STREET_ZOOM = 14;
const NO_POINTS: MapPoint[] = [];

function ignoreEvent() {}

interface Props {
  place: PinPoint;
}

/** A still map around one place. */
export function MiniMap({ place }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize();
  const { lat, lng } = place;
  const camera = useMemo(
    () => ({ center: { lat, lng }, zoom: STREET_ZOOM }),
    [lat, lng],
  );
  return (
    <View testID="map-frame" onLayout={onLayout} style={styles.frame}>
      {/* A sibling, so that the provider's attribution button stays reachable. */}
      <View
        accessible
        role="img"
        aria-label={t('map.miniMap', { name: place.name })}
        style={StyleSheet.absoluteFill}
      />
      {size && (
        <MapCanvas
          size={size}
          camera={camera}
          points={NO_POINTS}
          selectedPoint={place}
          isInteractive={false}
          onCameraChange={ignoreEvent}
          onSelect={ignoreEvent}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    height: 168,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.mapWater,
  },
}));
