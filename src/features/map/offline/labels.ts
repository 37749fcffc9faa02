import type { Town } from '../../../domain/map/MapPoint';
import {
  getVisibleBounds,
  isWithinBounds,
  toScreenPoint,
  type Point,
  type Viewport,
} from '../../../domain/map/projection';
import {
  centerBox,
  estimateTextSize,
  getBoxesBelowAndAbove,
  getMarkerBox,
  isOverlapping,
  type Box,
} from './labelBoxes';
import type { Marker, Pin } from './markers';

/** The largest towns in view that are considered for a label. */
const MAX_TOWN_COUNT = 60;
const MIN_PLACE_NAME_ZOOM = 12;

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

  /** Names the town of `pin` at the pin, unless that town has a label. */
  function addTownOfPin(pin: Pin) {
    const { city } = pin.point;
    if (city !== '' && !labels.some(label => label.text === city)) {
      addTownLabel(city, city, pin);
    }
  }

  const pins = markers.filter(marker => marker.kind === 'pin');
  const selectedPin = pins.find(pin => pin.point.id === selectedPointId);
  if (selectedPin) {
    addTownOfPin(selectedPin);
  }
  const bounds = getVisibleBounds(viewport);
  towns
    .filter(
      town =>
        isWithinBounds(town, bounds) && town.name !== selectedPin?.point.city,
    )
    .slice(0, MAX_TOWN_COUNT)
    .forEach(town => {
      const key = `${town.province}/${town.name}`;
      addTownLabel(key, town.name, toScreenPoint(town, viewport));
    });

  if (viewport.camera.zoom < MIN_PLACE_NAME_ZOOM) {
    return labels;
  }
  for (const pin of pins) {
    const { id, name } = pin.point;
    // Zoomed in, the centre of a pin's town is usually out of view.
    addTownOfPin(pin);
    addLabel(
      { key: id, kind: 'place', text: name, anchor: pin },
      getBoxesBelowAndAbove(
        getMarkerBox(pin, selectedPointId),
        estimateTextSize(name),
      ),
    );
  }
  return labels;
}
