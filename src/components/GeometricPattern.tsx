import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  Path,
  Pattern,
  Rect,
  Stop,
} from 'react-native-svg';
import type { ColorName } from '../styles/colors';
import { useColors } from '../styles/theme';

const TILE_SIZE = 48;
/** Two overlapping squares, which form an eight-pointed star. */
const STAR_PATH = 'M7 7H41V41H7Z M24 0L48 24L24 48L0 24Z';

interface Props {
  color: ColorName;
  /** The parent's fill, into which the pattern fades towards the left. */
  background: ColorName;
}

/** Covers its parent, which must clip it with `overflow: 'hidden'`. */
export function GeometricPattern({ color, background }: Props) {
  const colors = useColors();
  const patternId = useId();
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={STAR_PATH}
              fill="none"
              stroke={colors[color]}
              strokeOpacity={0.18}
            />
          </Pattern>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0.3" stopColor={colors[background]} stopOpacity={1} />
            <Stop offset="1" stopColor={colors[background]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
