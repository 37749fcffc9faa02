import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  getWorldSize,
  projectCoordinates,
  type Viewport,
} from '../../../domain/map/projection';
import { useColors } from '../../../styles/theme';
import { buildCoastlinePath } from './coastline';

/** From this zoom a view can be all land, where only a grid shows movement. */
const MIN_GRID_ZOOM = 10;
const MIN_GRID_SPACING = 64;

function buildGridPath({ camera, size }: Viewport): string {
  const step = MIN_GRID_SPACING * 2 ** (camera.zoom % 1);
  const center = projectCoordinates(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  const left = center.x * worldSize - size.width / 2;
  const top = center.y * worldSize - size.height / 2;
  let path = '';
  for (let x = -(left % step); x < size.width; x += step) {
    path += `M${x.toFixed(1)} 0V${size.height}`;
  }
  for (let y = -(top % step); y < size.height; y += step) {
    path += `M0 ${y.toFixed(1)}H${size.width}`;
  }
  return path;
}

interface Props {
  viewport: Viewport;
}

export const CoastlineLayer = memo(function Coastline({ viewport }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg {...viewport.size}>
        <Path
          d={buildCoastlinePath(viewport)}
          fill={colors.mapLand}
          stroke={colors.mapCoast}
          strokeLinejoin="round"
        />
        {viewport.camera.zoom >= MIN_GRID_ZOOM && (
          <Path
            d={buildGridPath(viewport)}
            fill="none"
            stroke={colors.mapCoast}
            strokeOpacity={0.25}
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
