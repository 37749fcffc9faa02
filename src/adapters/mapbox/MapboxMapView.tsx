import Mapbox from '@rnmapbox/maps';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { COUNTRY_BOUNDS, MAX_ZOOM, MIN_ZOOM } from '../../domain/map/camera';
import { MapPin } from '../../features/map/MapPin';
import { PositionDot } from '../../features/map/PositionDot';
import type { MapViewProps } from '../../ports/MapView';
import { useIsDarkTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { MapboxMarkers } from './MapboxMarkers';
import { STYLE_URLS } from './styleUrls';
import { useMapboxCamera } from './useMapboxCamera';

const MAX_BOUNDS = {
  ne: [COUNTRY_BOUNDS.east, COUNTRY_BOUNDS.north],
  sw: [COUNTRY_BOUNDS.west, COUNTRY_BOUNDS.south],
};
const PIN_ANCHOR = { x: 0.5, y: 1 };
const LOGO_POSITION = { bottom: spacing.xs, left: spacing.md };
const ATTRIBUTION_POSITION = { bottom: spacing.xs, right: spacing.xs };

export function MapboxMapView({
  points,
  selectedPoint,
  userPosition,
  camera,
  isInteractive,
  onCameraChange,
  onSelect,
  onLoad,
  onLoadFailure,
}: MapViewProps) {
  const styleUrl = useIsDarkTheme() ? STYLE_URLS.dark : STYLE_URLS.light;
  const loadedStyleUrl = useRef<string>(undefined);
  const { cameraRef, initialStop, handleCameraChanged } = useMapboxCamera(
    camera,
    onCameraChange,
  );
  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      styleURL={styleUrl}
      projection="mercator"
      // On Android only a texture view is clipped by rounded corners.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={LOGO_POSITION}
      attributionPosition={ATTRIBUTION_POSITION}
      onPress={() => onSelect([])}
      onCameraChanged={state => {
        // Before the style loads, the camera can still be Mapbox's default.
        if (loadedStyleUrl.current) {
          handleCameraChanged(state);
        }
      }}
      onDidFinishLoadingStyle={() => {
        loadedStyleUrl.current = styleUrl;
      }}
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={() =>
        onLoadFailure?.(loadedStyleUrl.current === styleUrl ? 'tiles' : 'style')
      }
    >
      <Mapbox.Camera
        ref={cameraRef}
        defaultSettings={initialStop}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        maxBounds={MAX_BOUNDS}
      />
      {points.length > 0 && (
        <MapboxMarkers
          points={points}
          onCameraChange={onCameraChange}
          onSelect={onSelect}
        />
      )}
      {/* Mapbox's own location puck would read the position by itself. */}
      {userPosition && (
        <Mapbox.MarkerView
          coordinate={[userPosition.lng, userPosition.lat]}
          allowOverlap
          pointerEvents="none"
        >
          <PositionDot />
        </Mapbox.MarkerView>
      )}
      {selectedPoint && (
        <Mapbox.MarkerView
          coordinate={[selectedPoint.lng, selectedPoint.lat]}
          anchor={PIN_ANCHOR}
          allowOverlap
        >
          <MapPin category={selectedPoint.category} isSelected />
        </Mapbox.MarkerView>
      )}
    </Mapbox.MapView>
  );
}
