import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { OfflinePack } from '../../../services/offlineMapsService';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { ProvinceRow } from './ProvinceRow';

const BYTES_PER_MEGABYTE = 1_000_000;

interface Props {
  pack: OfflinePack;
  onRetry(): void;
  onDelete(): void;
}

export function PackRow({ pack, onRetry, onDelete }: Props) {
  const { province, status, progress, byteCount = 0 } = pack;
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const percent = Math.floor(progress * 100);
  const deleteButton = (
    <IconButton
      icon="trash-2"
      variant="filled"
      label={t('map.offline.delete', { province })}
      onPress={onDelete}
    />
  );

  switch (status) {
    case 'complete':
      return (
        <ProvinceRow
          province={province}
          caption={t('map.offline.complete', {
            megabytes: Math.ceil(byteCount / BYTES_PER_MEGABYTE),
          })}
          captionColor="accent"
        >
          {deleteButton}
        </ProvinceRow>
      );
    case 'failed':
      return (
        <ProvinceRow
          province={province}
          caption={t('map.offline.failed')}
          captionColor="error"
        >
          <IconButton
            icon="refresh-cw"
            variant="filled"
            label={t('map.offline.retry', { province })}
            disabled={!isOnline}
            onPress={onRetry}
          />
          {deleteButton}
        </ProvinceRow>
      );
    case 'downloading':
      return (
        <View>
          <ProvinceRow
            province={province}
            caption={t(
              isOnline ? 'map.offline.downloading' : 'map.offline.waiting',
              { percent },
            )}
          >
            <IconButton
              icon="x"
              variant="filled"
              label={t('map.offline.cancel', { province })}
              onPress={onDelete}
            />
          </ProvinceRow>
          <View
            accessible
            role="progressbar"
            aria-label={province}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
        </View>
      );
  }
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 6,
    marginBottom: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  bar: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
