import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { MapViewProps } from '../../ports/MapView';
import { useColors } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';
import { OfflineMapView } from './offline/OfflineMapView';
import { TilesNotice } from './TilesNotice';
import { useBaseMap } from './useBaseMap';
import { ZoomButtons } from './ZoomButtons';

interface Props extends Omit<MapViewProps, 'onLoad' | 'onLoadFailure'> {
  /** Points at the top of the map that another view covers. */
  topInset?: number;
  /** Hides the notice and the zoom buttons of an interactive map. */
  areControlsHidden?: boolean;
}

/** The provider's map, or OfflineMapView in its place, with the controls. */
export function MapCanvas({
  topInset = 0,
  areControlsHidden,
  ...props
}: Props) {
  const { camera, isInteractive, onCameraChange } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const { MapView } = useServices();
  const baseMap = useBaseMap(camera.center);
  return (
    <View style={StyleSheet.absoluteFill}>
      {baseMap.isProviderShown ? (
        <MapView
          {...props}
          onLoad={baseMap.onLoad}
          onLoadFailure={baseMap.onLoadFailure}
        />
      ) : (
        <OfflineMapView {...props} />
      )}
      {baseMap.isLoading && (
        <ActivityIndicator
          aria-label={t('map.loading')}
          color={colors.secondaryText}
          style={styles.spinner}
        />
      )}
      {isInteractive && !areControlsHidden && (
        <View style={[styles.controls, { marginTop: topInset }]}>
          <View style={styles.notice}>
            {baseMap.areTilesMissing && !baseMap.isLoading && (
              <TilesNotice onRetry={baseMap.retry} />
            )}
          </View>
          <ZoomButtons camera={camera} onCameraChange={onCameraChange} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  notice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    pointerEvents: 'box-none',
  },
});
