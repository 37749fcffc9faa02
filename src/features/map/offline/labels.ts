import type { Town } from '../../../domain/map/MapPoint';
import {
  getVisibleBounds,
  isWithinBounds,
  toScreenPoint,
  type Point,
  type Size,
  type Viewport,
} from '../../../domain/map/projection';
import { CLUSTER_SIZE, PIN_SIZE, SELECTED_PIN_SIZE } from '../markerSizes';
import type { Marker } from './markers';

/** A generous mean for the 12-point label font, since text is not measured. */
const CHARACTER_WIDTH = 7;
const LABEL_HEIGHT = 16;
const MAX_LABEL_WIDTH = 160;
const GAP = 2;
/** The largest towns in view that are considered for a label. */
const MAX_TOWN_COUNT = 60;
const MIN_PLACE_NAME_ZOOM = 12;

/** A rectangle in screen points; `x` and `y` are its top left corner. */
type Box = Point & Size;

export interface Label {
  key: string;
  kind: 'town' | 'place';
  text: string;
  box: Box;
  /** The screen point that the label follows while the map zooms. */
  anchor: Point;
}

interface LabelOptions {
  viewport: Viewport;
  markers: Marker[];
  /** Ordered by priority. */
  towns: Town[];
  selectedPointId?: string;
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function centerBox({ x, y }: Point, size: Size): Box {
  return { x: x - size.width / 2, y: y - size.height / 2, ...size };
}

function getMarkerBox(marker: Marker, selectedPointId?: string): Box {
  if (marker.kind === 'cluster') {
    return centerBox(marker, CLUSTER_SIZE);
  }
  const size =
    marker.point.id === selectedPointId ? SELECTED_PIN_SIZE : PIN_SIZE;
  return centerBox({ x: marker.x, y: marker.y - size.height / 2 }, size);
}

function estimateTextSize(text: string): Size {
  const width = (text.length + 2) * CHARACTER_WIDTH;
  return { width: Math.min(width, MAX_LABEL_WIDTH), height: LABEL_HEIGHT };
}

function getBoxesBelowAndAbove(markerBox: Box, size: Size): [Box, Box] {
  const x = markerBox.x + (markerBox.width - size.width) / 2;
  return [
    { x, y: markerBox.y + markerBox.height + GAP, ...size },
    { x, y: markerBox.y - size.height - GAP, ...size },
  ];
}

/** Places town names, and place names when zoomed in, clear of all markers. */
export function layOutLabels({
  viewport,
  markers,
  towns,
  selectedPointId,
}: LabelOptions): Label[] {
  const labels: Label[] = [];
  const obstacles = markers.map(marker => ({
    marker,
    box: getMarkerBox(marker, selectedPointId),
  }));
  const occupiedBoxes = obstacles.map(({ box }) => box);

  function addLabel(label: Omit<Label, 'box'>, candidateBoxes: Box[]) {
    const box = candidateBoxes.find(
      candidate =>
        !occupiedBoxes.some(other => isOverlapping(candidate, other)),
    );
    if (box) {
      occupiedBoxes.push(box);
      labels.push({ ...label, box });
    }
  }

  /** A name that a marker would cover moves next to that marker. */
  function addTownLabel(key: string, text: string, position: Point) {
    const size = estimateTextSize(text);
    const box = centerBox(position, size);
    const obstacle = obstacles.find(other => isOverlapping(box, other.box));
    if (!obstacle) {
      addLabel({ key, kind: 'town', text, anchor: position }, [box]);
      return;
    }
    const { marker } = obstacle;
    const [below, above] = getBoxesBelowAndAbove(obstacle.box, size);
    const label = { key, kind: 'town', text, anchor: marker } as const;
    // A name next to a marker reads as that marker's town.
    if (
      labels.some(other => other.kind === 'town' && other.anchor === marker)
    ) {
      return;
    }
    if (marker.kind === 'cluster') {
      addLabel(label, [position.y < marker.y ? above : below]);
    } else if (marker.point.city === text || marker.point.city === '') {
      addLabel(label, [below, above]);
    }
  }

  const bounds = getVisibleBounds(viewport);
  towns
    .filter(town => isWithinBounds(town, bounds))
    .slice(0, MAX_TOWN_COUNT)
    .forEach(town => {
      const key = `${town.province}/${town.name}`;
      addTownLabel(key, town.name, toScreenPoint(town, viewport));
    });

  if (viewport.camera.zoom < MIN_PLACE_NAME_ZOOM) {
    return labels;
  }
  for (const { marker, box } of obstacles) {
    if (marker.kind === 'pin') {
      const { id, name, city } = marker.point;
      // Zoomed in, the centre of a pin's town is usually out of view.
      if (city !== '' && !labels.some(label => label.text === city)) {
        addTownLabel(city, city, marker);
      }
      addLabel(
        { key: id, kind: 'place', text: name, anchor: marker },
        getBoxesBelowAndAbove(box, estimateTextSize(name)),
      );
    }
  }
  return labels;
}
