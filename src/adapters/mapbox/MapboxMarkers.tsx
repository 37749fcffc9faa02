import Mapbox, { type ShapeSource } from '@rnmapbox/maps';
import type { Feature, FeatureCollection, Point } from 'geojson';
import { memo, useMemo, useRef } from 'react';
import { MAX_ZOOM } from '../../domain/map/camera';
import {
  CLUSTER_RADIUS,
  getExpansionCamera,
  parsePosition,
  toPointFeature,
} from '../../domain/map/clustering';
import type { MapViewProps } from '../../ports/MapView';
import { useIsDarkTheme } from '../../styles/theme';
import { createLayerStyles, PIN_IMAGES } from './layerStyles';

const CLUSTER_OPTIONS = {
  cluster: true,
  clusterRadius: CLUSTER_RADIUS,
  clusterMaxZoomLevel: MAX_ZOOM,
  maxZoomLevel: MAX_ZOOM + 1,
};

type Props = Pick<MapViewProps, 'points' | 'onCameraChange' | 'onSelect'>;

/** Memoised, because each render of a ShapeSource serialises all its points. */
export const MapboxMarkers = memo(function Markers({
  points,
  onCameraChange,
  onSelect,
}: Props) {
  const layerStyles = createLayerStyles(useIsDarkTheme());
  const sourceRef = useRef<ShapeSource>(null);
  const shape = useMemo(
    (): FeatureCollection => ({
      type: 'FeatureCollection',
      features: points.map(point =>
        toPointFeature(point, { id: point.id, category: point.category }),
      ),
    }),
    [points],
  );

  async function expandCluster(source: ShapeSource, cluster: Feature) {
    const center = parsePosition((cluster.geometry as Point).coordinates);
    const expansionZoom = await source.getClusterExpansionZoom(cluster);
    const expansionCamera = getExpansionCamera(center, expansionZoom);
    if (expansionCamera) {
      onCameraChange(expansionCamera);
      return;
    }
    const leaves: FeatureCollection = await source.getClusterLeaves(
      cluster,
      cluster.properties?.point_count,
      0,
    );
    onSelect(leaves.features.map(leaf => leaf.properties?.id));
  }

  function handlePress({ features: [feature] }: { features: Feature[] }) {
    if (!feature?.properties?.cluster) {
      onSelect(feature ? [feature.properties?.id] : []);
    } else if (sourceRef.current) {
      // Rejects when new points replaced the cluster after the press.
      expandCluster(sourceRef.current, feature).catch(() => onSelect([]));
    }
  }

  return (
    <>
      <Mapbox.Images images={PIN_IMAGES} />
      <Mapbox.ShapeSource
        id="places"
        ref={sourceRef}
        shape={shape}
        onPress={handlePress}
        {...CLUSTER_OPTIONS}
      >
        <Mapbox.CircleLayer
          id="place-clusters"
          filter={['has', 'point_count']}
          style={layerStyles.cluster}
        />
        <Mapbox.CircleLayer
          id="place-pins"
          filter={['has', 'category']}
          style={layerStyles.pin}
        />
        <Mapbox.SymbolLayer
          id="place-icons"
          filter={['has', 'category']}
          style={layerStyles.icon}
        />
      </Mapbox.ShapeSource>
      {/* Missing glyphs can hide a whole source, so text has one of its own. */}
      <Mapbox.ShapeSource id="counts" shape={shape} {...CLUSTER_OPTIONS}>
        <Mapbox.SymbolLayer
          id="cluster-counts"
          filter={['has', 'point_count']}
          style={layerStyles.count}
        />
      </Mapbox.ShapeSource>
    </>
  );
});
