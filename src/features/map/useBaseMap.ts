import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { getTileIndex } from '../../domain/map/offlineRegions';
import type { Coordinates } from '../../domain/types';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import type { MapLoadFailure } from '../../ports/MapView';
import { OfflineMapView } from './offline/OfflineMapView';

const ONLINE_TIMEOUT_MS = 10_000;
/** Offline, tiles come from storage at once or their requests never finish. */
const OFFLINE_TIMEOUT_MS = 3_000;

type LoadState = 'loading' | 'loaded' | 'timeout' | MapLoadFailure;

function useIsDownloaded(position: Coordinates): boolean {
  const tile = getTileIndex(position);
  return useStore(useServices().offlineMaps.store, ({ packs }) =>
    packs.some(pack => pack.status === 'complete' && pack.tiles.includes(tile)),
  );
}

/** Decides whether the provider's map or OfflineMapView shows `center`. */
export function useBaseMap(center: Coordinates) {
  const hasProvider = useServices().MapView !== OfflineMapView;
  const isOnline = useIsOnline();
  const isDownloaded = useIsDownloaded(center);
  const [loadState, setLoadState] = useState<LoadState>('loading');

  const retry = useCallback(
    () => setLoadState(state => (state === 'loaded' ? state : 'loading')),
    [],
  );
  useEffect(() => {
    if (isOnline) {
      retry();
    }
  }, [isOnline, retry]);
  useEffect(() => {
    if (isDownloaded) {
      retry();
    }
  }, [isDownloaded, retry]);

  const isLoading = hasProvider && loadState === 'loading';
  useEffect(() => {
    if (isLoading) {
      const timeoutMs = isOnline ? ONLINE_TIMEOUT_MS : OFFLINE_TIMEOUT_MS;
      const timer = setTimeout(() => setLoadState('timeout'), timeoutMs);
      return () => clearTimeout(timer);
    }
  }, [isLoading, isOnline]);

  // The provider can report a finished load right after an error.
  const onLoad = useCallback(
    () => setLoadState(state => (state === 'loading' ? 'loaded' : state)),
    [],
  );

  // Around a downloaded area some tiles are missing, but its streets are there.
  const isProviderShown =
    hasProvider &&
    (loadState === 'loading' ||
      loadState === 'loaded' ||
      (loadState === 'tiles' && isDownloaded));

  return {
    isProviderShown,
    isLoading,
    areTilesMissing: !isProviderShown || (!isOnline && !isDownloaded),
    retry: hasProvider && isOnline ? retry : undefined,
    onLoad,
    onLoadFailure: setLoadState,
  };
}
