import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';

interface Props {
  /** Absent when another attempt cannot help. */
  onRetry?: () => void;
}

export function TilesNotice({ onRetry }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t('map.tilesUnavailable');
  useAnnouncement(message);
  return (
    <View style={[styles.notice, onRetry && styles.noticeWithButton]}>
      <Icon name="cloud-off" size={15} color="secondaryText" />
      <Text
        variant="captionBold"
        color="secondaryText"
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {message}
      </Text>
      {onRetry && (
        <IconButton
          icon={<Icon name="refresh-cw" size={16} color="accent" />}
          variant="plain"
          label={t('map.retryTiles')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.hero,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  noticeWithButton: { paddingRight: 0 },
  message: {
    flexShrink: 1,
    marginLeft: spacing.sm,
    marginVertical: spacing.sm - 1,
  },
}));
