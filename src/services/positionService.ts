import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Coordinates } from '../domain/types';
import type {
  PositionProvider,
  PositionResult,
} from '../ports/PositionProvider';
import { shareRun } from './shareRun';

interface PositionState {
  /** Set while Near me is on. It must never be stored, logged or sent. */
  coordinates: Coordinates | null;
  isApproximate: boolean;
  isLocating: boolean;
}

interface PositionService {
  store: StoreApi<PositionState>;
  /** A timeout keeps the previous position; any other failure forgets it. */
  requestPosition(): Promise<PositionResult['status'] | 'cancelled'>;
  /** Forgets the position, and cancels a request in progress. */
  clearPosition(): void;
}

const INITIAL_STATE: PositionState = {
  coordinates: null,
  isApproximate: false,
  isLocating: false,
};

export function createPositionService({
  positionProvider,
}: {
  positionProvider: PositionProvider;
}): PositionService {
  const store = createStore(() => INITIAL_STATE);
  const getPosition = shareRun(() => positionProvider.getPosition());

  return {
    store,
    async requestPosition() {
      store.setState({ isLocating: true });
      const result = await getPosition();
      if (!store.getState().isLocating) {
        return 'cancelled';
      }
      if (result.status === 'found') {
        const { coordinates, isApproximate } = result;
        store.setState({ coordinates, isApproximate, isLocating: false });
      } else {
        store.setState(
          result.status === 'timeout' ? { isLocating: false } : INITIAL_STATE,
        );
      }
      return result.status;
    },
    clearPosition: () => store.setState(INITIAL_STATE),
  };
}
