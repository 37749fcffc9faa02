import type { Coordinates } from '../../src/domain/types';
import type {
  PositionProvider,
  PositionResult,
} from '../../src/ports/PositionProvider';

/** Answers every request with `result`. Permission is denied by default. */
export class FakePositionProvider implements PositionProvider {
  constructor(public result: PositionResult = { status: 'denied' }) {}

  async getPosition(): Promise<PositionResult> {
    return this.result;
  }

  setPosition(coordinates: Coordinates, isApproximate = false): void {
    this.result = { status: 'found', coordinates, isApproximate };
  }
}
