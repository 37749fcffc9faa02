import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../../ports/MapView';
import { createThemedStyles } from '../../../styles/theme';
import { InteractiveMap } from './InteractiveMap';
import { StillMap } from './StillMap';

/** A map that needs no tiles: the bundled coastline, town names and markers. */
export function OfflineMapView(props: MapViewProps) {
  const styles = useStyles();
  return (
    <View style={styles.water}>
      {props.isInteractive ? (
        <InteractiveMap {...props} />
      ) : (
        <StillMap {...props} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  water: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    backgroundColor: colors.mapWater,
  },
}));
