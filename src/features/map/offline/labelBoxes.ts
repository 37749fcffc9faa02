import type { Point, Size } from '../../../domain/map/projection';
import { CLUSTER_SIZE, PIN_SIZE, SELECTED_PIN_SIZE } from '../markerSizes';
import type { Marker } from './markers';

/** A generous mean for the 12-point label font, since text is not measured. */
const CHARACTER_WIDTH = 7;
const LABEL_HEIGHT = 16;
const MAX_LABEL_WIDTH = 160;
const GAP = 2;

/** A rectangle in screen points; `x` and `y` are its top left corner. */
export type Box = Point & Size;

export function isOverlapping(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function centerBox({ x, y }: Point, size: Size): Box {
  return { x: x - size.width / 2, y: y - size.height / 2, ...size };
}

export function getMarkerBox(marker: Marker, selectedPointId?: string): Box {
  if (marker.kind === 'cluster') {
    return centerBox(marker, CLUSTER_SIZE);
  }
  const size =
    marker.point.id === selectedPointId ? SELECTED_PIN_SIZE : PIN_SIZE;
  return centerBox({ x: marker.x, y: marker.y - size.height / 2 }, size);
}

export function estimateTextSize(text: string): Size {
  const width = (text.length + 2) * CHARACTER_WIDTH;
  return { width: Math.min(width, MAX_LABEL_WIDTH), height: LABEL_HEIGHT };
}

export function getBoxesBelowAndAbove(markerBox: Box, size: Size): [Box, Box] {
  const x = markerBox.x + (markerBox.width - size.width) / 2;
  return [
    { x, y: markerBox.y + markerBox.height + GAP, ...size },
    { x, y: markerBox.y - size.height - GAP, ...size },
  ];
}
