import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fitBounds } from '../../domain/map/camera';
import { toScreenPoint, type Size } from '../../domain/map/projection';
import type { Category, Coordinates } from '../../domain/types';
import { createThemedStyles, useColors } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { MapPin } from './MapPin';
import { PIN_SIZE } from './markerSizes';
import { buildCoastlinePath } from './offline/coastline';
import { useLayoutSize } from './useLayoutSize';

const ARCHIPELAGO = { west: 116.9, south: 4.6, east: 126.6, north: 20.4 };
/** Below this height in points the pins would hide the islands. */
const MIN_HEIGHT_FOR_PINS = 200;

const PINS: (Coordinates & { category: Category })[] = [
  { category: 'business', lat: 16.9, lng: 120.6 },
  { category: 'mosque', lat: 14.2, lng: 121.4 },
  { category: 'stay', lat: 10.3, lng: 123.8 },
  { category: 'food', lat: 7.3, lng: 124.7 },
];

function Islands({ size }: { size: Size }) {
  const colors = useColors();
  const styles = useStyles();
  const viewport = useMemo(() => {
    const height = Math.max(size.height - spacing.xl, 1);
    return { size, camera: fitBounds(ARCHIPELAGO, { ...size, height }) };
  }, [size]);
  const path = useMemo(() => buildCoastlinePath(viewport), [viewport]);
  return (
    <>
      <Svg {...size} style={styles.layer}>
        <Path
          d={path}
          fill={colors.surface}
          stroke={colors.clusterRing}
          strokeOpacity={0.55}
          strokeWidth={0.7}
          strokeLinejoin="round"
        />
      </Svg>
      {size.height >= MIN_HEIGHT_FOR_PINS &&
        PINS.map(pin => {
          const { x, y } = toScreenPoint(pin, viewport);
          const offset = {
            left: x - PIN_SIZE.width / 2,
            top: y - PIN_SIZE.height,
          };
          return (
            <View key={pin.category} style={[styles.layer, offset]}>
              <MapPin category={pin.category} />
            </View>
          );
        })}
    </>
  );
}

/** A decorative map of the Philippines that fills its parent. */
export function CountryIllustration() {
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize();
  return (
    <View aria-hidden onLayout={onLayout} style={styles.ground}>
      {size && <Islands size={size} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  ground: { flex: 1, backgroundColor: colors.mosqueTint },
  layer: { position: 'absolute' },
}));
