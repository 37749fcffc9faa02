import {
  toScreenPoint,
  type Camera,
  type Size,
  type Viewport,
} from '../../../domain/map/projection';

/** Points drawn beyond each edge of the view, so a short drag needs no redraw. */
export const OVERSCAN = 96;
/** A layer enlarged by more than this looks blurred. */
const MAX_SCALE = 2;

export function addOverscan({ width, height }: Size): Size {
  return { width: width + 2 * OVERSCAN, height: height + 2 * OVERSCAN };
}

/**
 * Returns how to scale, about its centre, and then translate a layer drawn for
 * `drawnCamera` so that it shows `viewport`. `needsRedraw` is true when the
 * layer no longer covers the view or is enlarged too much.
 */
export function getLayerTransform(drawnCamera: Camera, viewport: Viewport) {
  const { camera, size } = viewport;
  const layerSize = addOverscan(size);
  const layerCenter = toScreenPoint(drawnCamera.center, viewport);
  const translateX = layerCenter.x - size.width / 2;
  const translateY = layerCenter.y - size.height / 2;
  const scale = 2 ** (camera.zoom - drawnCamera.zoom);
  const needsRedraw =
    scale > MAX_SCALE ||
    Math.abs(translateX) > (layerSize.width * scale - size.width) / 2 ||
    Math.abs(translateY) > (layerSize.height * scale - size.height) / 2;
  return { translateX, translateY, scale, needsRedraw };
}
