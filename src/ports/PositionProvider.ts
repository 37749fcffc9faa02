import type { Coordinates } from '../domain/types';

export const POSITION_TIMEOUT_MS = 10_000;

/** `unavailable` means that the phone's location services are off. */
export type PositionFailure = 'denied' | 'unavailable' | 'timeout';

export type PositionResult =
  | { status: 'found'; coordinates: Coordinates; isApproximate: boolean }
  | { status: PositionFailure };

export interface PositionProvider {
  /**
   * Asks for foreground permission if needed, then waits up to
   * POSITION_TIMEOUT_MS for one position. Never rejects.
   */
  getPosition(): Promise<PositionResult>;
}
