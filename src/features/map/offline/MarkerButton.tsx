import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../styles/theme';
import { radii, shadows, sizes } from '../../../styles/tokens';
import { MapPin } from '../MapPin';
import { CLUSTER_SIZE, SELECTED_PIN_SIZE } from '../markerSizes';
import type { Marker } from './markers';

interface Props {
  marker: Marker;
  isSelected: boolean;
  onPress(marker: Marker): void;
}

/** A pin sits above its parent's centre, and a cluster on it. */
export const MarkerButton = memo(function Button({
  marker,
  isSelected,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (marker.kind === 'pin') {
    const { name, category } = marker.point;
    return (
      <Touchable
        aria-label={
          category ? `${name}, ${t(`common.category.${category}`)}` : name
        }
        aria-expanded={isSelected}
        hasHaptic
        onPress={() => onPress(marker)}
        style={styles.pinTarget}
      >
        <MapPin category={category} isSelected={isSelected} />
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={t('map.cluster', { count: marker.pointCount })}
      onPress={() => onPress(marker)}
      style={styles.clusterTarget}
    >
      <View style={styles.cluster}>
        <Text
          aria-hidden
          variant={marker.countText.length > 2 ? 'badge' : 'label'}
          allowFontScaling={false}
        >
          {marker.countText}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  pinTarget: {
    minWidth: sizes.touchTarget,
    height: SELECTED_PIN_SIZE.height,
    marginBottom: SELECTED_PIN_SIZE.height,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  clusterTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cluster: {
    ...CLUSTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.clusterRing,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
