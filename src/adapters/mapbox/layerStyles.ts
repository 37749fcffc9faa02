import type { CircleLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';
import { CLUSTER_SIZE, PIN_SIZE } from '../../features/map/markerSizes';
import type { Colors } from '../../styles/colors';

/** Bundled, so that no download stands between a place and its pin. */
export const PIN_IMAGES = {
  'pin-food': { image: require('../../assets/map/food.png'), sdf: true },
  'pin-mosque': { image: require('../../assets/map/mosque.png'), sdf: true },
  'pin-stay': { image: require('../../assets/map/stay.png'), sdf: true },
  'pin-business': { image: require('../../assets/map/business.png'), sdf: true },
};

const CLUSTER_STROKE_WIDTH = 3;
const PIN_STROKE_WIDTH = 2;

export function createLayerStyles(colors: Colors) {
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
    iconImage: ['concat', 'pin-', ['get', 'category']],
    iconColor: colors.onText,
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
