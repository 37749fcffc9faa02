import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { Coordinates, Province } from '../../domain/types';
import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';
import { createThemedStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { MapCanvas } from './MapCanvas';
import { MapPin } from './MapPin';
import { SELECTED_PIN_SIZE } from './markerSizes';
import { useFittedCamera } from './useFittedCamera';
import { useLandmarks } from './useLandmarks';
import { useLayoutSize } from './useLayoutSize';

/** One point is about 9 m at this zoom. Further out, a pin is a guess. */
const MIN_CONFIRM_ZOOM = 13;
const EDIT_ZOOM = 16;
/** Five decimal places are about 1 m. */
const DECIMAL_PLACES = 5;

interface Props {
  initialValue: Coordinates | undefined;
  province: Province | undefined;
  city?: string;
  onConfirm(value: Coordinates): void;
  onClose(): void;
}

/** A full-screen map that moves under a fixed pin. */
export function PinPickerModal({
  initialValue,
  province,
  city,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isReducedMotion = useIsReducedMotion();
  const { size, onLayout } = useLayoutSize();
  const { landmarks, startPositions, isPending } = useLandmarks(province, city);
  const { camera, setCamera } = useFittedCamera(
    startPositions,
    size,
    initialValue && { center: initialValue, zoom: EDIT_ZOOM },
  );
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const landmarkNames = useMemo(
    () =>
      landmarks
        .filter(({ id }) => selectedIds.includes(id))
        .map(({ name }) => name)
        .join(', '),
    [landmarks, selectedIds],
  );
  const isCloseEnough = camera.zoom >= MIN_CONFIRM_ZOOM;

  function confirmCenter() {
    onConfirm({
      lat: Number(camera.center.lat.toFixed(DECIMAL_PLACES)),
      lng: Number(camera.center.lng.toFixed(DECIMAL_PLACES)),
    });
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isReducedMotion ? 'none' : 'slide'}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which needs its own root. */}
      <GestureHandlerRootView style={styles.screen}>
        <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          <Text role="heading" variant="subheading" style={styles.title}>
            {t('map.pin.title')}
          </Text>
        </View>
        <View testID="map-frame" onLayout={onLayout} style={styles.map}>
          {size && !isPending && (
            <MapCanvas
              size={size}
              points={landmarks}
              camera={camera}
              isInteractive
              onCameraChange={setCamera}
              onSelect={setSelectedIds}
            />
          )}
          <View style={styles.pin}>
            <MapPin isSelected />
          </View>
        </View>
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          <Text
            aria-live="polite"
            color="secondaryText"
            align="center"
            numberOfLines={3}
          >
            {landmarkNames
              ? t('map.pin.landmark', { names: landmarkNames })
              : t(isCloseEnough ? 'map.pin.hint' : 'map.pin.zoomHint')}
          </Text>
          <Button
            label={t('map.pin.confirm')}
            disabled={!isCloseEnough}
            onPress={confirmCenter}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  map: { flex: 1, backgroundColor: colors.mapWater },
  pin: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SELECTED_PIN_SIZE.height,
    pointerEvents: 'none',
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
}));
