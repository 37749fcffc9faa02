import Mapbox from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import { OfflineMapView } from '../../features/map/offline/OfflineMapView';
import type { MapView, MapViewProps } from '../../ports/MapView';
import type { OfflinePackManager } from '../../ports/OfflinePackManager';
import { MapboxMapView } from './MapboxMapView';
import { createMapboxPackManager } from './mapboxPackManager';

interface MapPorts {
  MapView: MapView;
  offlinePackManager: OfflinePackManager | undefined;
}

/** Returns a function that starts Mapbox once, or again after a failure. */
function createInitializer(token: string): () => Promise<void> {
  let initialization: Promise<void> | undefined;
  return () =>
    // On Android, setTelemetryEnabled throws unless the token is set first.
    (initialization ??= Mapbox.setAccessToken(token)
      .then(() => Mapbox.setTelemetryEnabled(false))
      .catch(error => {
        initialization = undefined;
        throw error;
      }));
}

/** Mapbox is not started until the first map or pack, and never without a token. */
export function createMapPorts(accessToken: string | undefined): MapPorts {
  const token = accessToken?.trim();
  if (!token) {
    return { MapView: OfflineMapView, offlinePackManager: undefined };
  }

  const initializeMapbox = createInitializer(token);

  function InitializedMapView(props: MapViewProps) {
    const { onLoadFailure } = props;
    const [isInitialized, setIsInitialized] = useState(false);
    useEffect(() => {
      initializeMapbox().then(
        () => setIsInitialized(true),
        () => onLoadFailure?.('style'),
      );
    }, [onLoadFailure]);
    return isInitialized ? <MapboxMapView {...props} /> : null;
  }

  return {
    MapView: InitializedMapView,
    offlinePackManager: createMapboxPackManager(initializeMapbox),
  };
}
