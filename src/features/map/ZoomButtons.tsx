import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { clampCamera, MAX_ZOOM, MIN_ZOOM } from '../../domain/map/camera';
import type { Camera } from '../../domain/map/projection';
import { createThemedStyles } from '../../styles/theme';
import { radii, shadows } from '../../styles/tokens';

interface Props {
  camera: Camera;
  onCameraChange(camera: Camera): void;
}

export function ZoomButtons({ camera, onCameraChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const changeZoom = (zoomDelta: number) =>
    onCameraChange(clampCamera({ ...camera, zoom: camera.zoom + zoomDelta }));
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="plus"
        variant="plain"
        label={t('map.zoomIn')}
        disabled={camera.zoom >= MAX_ZOOM}
        onPress={() => changeZoom(1)}
      />
      <Divider />
      <IconButton
        icon="minus"
        variant="plain"
        label={t('map.zoomOut')}
        disabled={camera.zoom <= MIN_ZOOM}
        onPress={() => changeZoom(-1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  buttons: {
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
