import type { CircleLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';
import { CLUSTER_SIZE, PIN_SIZE } from '../../features/map/markerSizes';
import { darkColors, lightColors } from '../../styles/colors';

/** Bundled, so that no download stands between a place and its pin. */
export const PIN_IMAGES = {
  'food-light': require('../../assets/map/food-light.png'),
  'food-dark': require('../../assets/map/food-dark.png'),
  'mosque-light': require('../../assets/map/mosque-light.png'),
  'mosque-dark': require('../../assets/map/mosque-dark.png'),
  'stay-light': require('../../assets/map/stay-light.png'),
  'stay-dark': require('../../assets/map/stay-dark.png'),
  'business-light': require('../../assets/map/business-light.png'),
  'business-dark': require('../../assets/map/business-dark.png'),
};

const CLUSTER_STROKE_WIDTH = 3;
const PIN_STROKE_WIDTH = 2;

export function createLayerStyles(isDarkTheme: boolean) {
  const colors = isDarkTheme ? darkColors : lightColors;
  const cluster: CircleLayerStyle = {
    circleRadius: CLUSTER_SIZE.width / 2 - CLUSTER_STROKE_WIDTH,
    circleColor: colors.surface,
    circleStrokeWidth: CLUSTER_STROKE_WIDTH,
    circleStrokeColor: colors.clusterRing,
  };
  const pin: CircleLayerStyle = {
    circleRadius: PIN_SIZE.width / 2 - PIN_STROKE_WIDTH,
    circleColor: [
      'match',
      ['get', 'category'],
      'food',
      colors.food,
      'mosque',
      colors.mosque,
      'stay',
      colors.stay,
      colors.business,
    ],
    circleStrokeWidth: PIN_STROKE_WIDTH,
    circleStrokeColor: colors.surface,
  };
  const icon: SymbolLayerStyle = {
    iconImage: [
      'concat',
      ['get', 'category'],
      isDarkTheme ? '-dark' : '-light',
    ],
    iconAllowOverlap: true,
  };
  const count: SymbolLayerStyle = {
    textField: ['get', 'point_count_abbreviated'],
    // Both styles use this font stack, so offline packs hold its glyphs.
    textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
    textSize: 13,
    textColor: colors.text,
    textAllowOverlap: true,
  };
  return { cluster, pin, icon, count };
}
