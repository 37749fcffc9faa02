import type { ComponentType } from 'react';
import type { MapPoint, PinPoint } from '../domain/map/MapPoint';
import type { Camera, Size } from '../domain/map/projection';
import type { Coordinates } from '../domain/types';

/** `style` leaves nothing to draw on; `tiles` leaves gaps in the base map. */
export type MapLoadFailure = 'style' | 'tiles';

/** Keep the callbacks stable: a new one can make a view resend all `points`. */
export interface MapViewProps {
  size: Size;
  /** Clustered again only when the array's identity changes. */
  points: MapPoint[];
  /** Drawn enlarged and above the clusters. It need not be one of `points`. */
  selectedPoint?: PinPoint;
  /** Drawn as a dot. It must not move the camera or reach the provider's servers. */
  userPosition?: Coordinates;
  /** The view moves to each new value. */
  camera: Camera;
  /** False for a still picture that takes no gestures. */
  isInteractive: boolean;
  /** Requests a camera, after a gesture or a press on a cluster. */
  onCameraChange(camera: Camera): void;
  /**
   * Reports the pressed pin, all the points of a cluster that cannot split, or
   * no id for a press on the background.
   */
  onSelect(pointIds: string[]): void;
  /** Reports that the base map for the first camera is drawn. */
  onLoad?(): void;
  onLoadFailure?(failure: MapLoadFailure): void;
}

export type MapView = ComponentType<MapViewProps>;
