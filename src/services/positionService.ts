import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Coordinates } from '../domain/types';
import type {
  PositionProvider,
  PositionResult,
} from '../ports/PositionProvider';
import { shareRun } from './shareRun';

export interface PositionState {
  /** Set while Near me is on. It must never be stored, logged or sent. */
  coordinates: Coordinates | null;
  isApproximate: boolean;
  isLocating: boolean;
}

export interface PositionService {
  store: StoreApi<PositionState>;
  /** A failure keeps the previous position. */
  requestPosition(): Promise<PositionResult['status']>;
  /** Forgets the position, including that of a request still in progress. */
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
      if (result.status === 'found' && store.getState().isLocating) {
        const { coordinates, isApproximate } = result;
        store.setState({ coordinates, isApproximate });
      }
      store.setState({ isLocating: false });
      return result.status;
    },
    clearPosition: () => store.setState(INITIAL_STATE),
  };
}
