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

function useHasProvider(): boolean {
  return useServices().MapView !== OfflineMapView;
}

/** Reports whether the network or an offline pack can supply tiles at `position`. */
export function useHasTileSource(position: Coordinates): boolean {
  const hasProvider = useHasProvider();
  const isOnline = useIsOnline();
  const isDownloaded = useIsDownloaded(position);
  return hasProvider && (isOnline || isDownloaded);
}

function isUsable(loadState: LoadState, isDownloaded: boolean): boolean {
  // Around a downloaded area some tiles are missing, but its streets are there.
  return loadState === 'tiles'
    ? isDownloaded
    : loadState === 'loading' || loadState === 'loaded';
}

/**
 * Decides whether the provider's map or OfflineMapView shows `center`. After a
 * failure, the provider is tried again when the network returns or `center`
 * enters a downloaded area.
 */
export function useBaseMap(center: Coordinates) {
  const hasProvider = useHasProvider();
  const isOnline = useIsOnline();
  const isDownloaded = useIsDownloaded(center);
  const [loadState, setLoadState] = useState<LoadState>('loading');

  const [previous, setPrevious] = useState({ isOnline, isDownloaded });
  if (
    previous.isOnline !== isOnline ||
    previous.isDownloaded !== isDownloaded
  ) {
    setPrevious({ isOnline, isDownloaded });
    const hasNewTileSource =
      (isOnline && !previous.isOnline) ||
      (isDownloaded && !previous.isDownloaded);
    if (hasNewTileSource && !isUsable(loadState, previous.isDownloaded)) {
      setLoadState('loading');
    }
  }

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

  const isProviderShown = hasProvider && isUsable(loadState, isDownloaded);

  return {
    isProviderShown,
    isLoading,
    areTilesMissing: !isProviderShown || (!isOnline && !isDownloaded),
    retry: hasProvider && isOnline ? () => setLoadState('loading') : undefined,
    onLoad,
    onLoadFailure: setLoadState,
  };
}
