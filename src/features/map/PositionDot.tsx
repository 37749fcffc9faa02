import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { radii, shadows } from '../../styles/tokens';

export function PositionDot() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.userPosition')}
      style={styles.frame}
    >
      <View style={styles.halo} />
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Wider than a cluster, so the halo shows around one that covers the dot.
  frame: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.business,
    opacity: 0.2,
  },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.surface,
    backgroundColor: colors.business,
    boxShadow: shadows.card,
  },
}));
