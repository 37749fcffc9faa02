import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../../../domain/map/projection';
import { SELECTED_PIN_SIZE } from '../markerSizes';

/** Large enough to contain a pin, since Android takes no touch outside a parent. */
export const ANCHOR_RADIUS = SELECTED_PIN_SIZE.height;

interface Props {
  point: Point;
  /** The scale of the enclosing layer, which the anchor cancels. */
  layerScale: number;
  children: ReactNode;
}

/** Centres `children` on `point` and keeps their size while the layer zooms. */
export function Anchor({ point, layerScale, children }: Props) {
  const placement = {
    left: point.x - ANCHOR_RADIUS,
    top: point.y - ANCHOR_RADIUS,
    transform: [{ scale: 1 / layerScale }],
  };
  return <View style={[styles.anchor, placement]}>{children}</View>;
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: 2 * ANCHOR_RADIUS,
    height: 2 * ANCHOR_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
