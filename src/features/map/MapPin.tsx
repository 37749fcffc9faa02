import { View } from 'react-native';
import { CategoryIcon } from '../../components/CategoryIcon';
import type { Category } from '../../domain/types';
import { createThemedStyles, useColors } from '../../styles/theme';
import { radii, shadows } from '../../styles/tokens';
import { PIN_SIZE, SELECTED_PIN_SIZE } from './markerSizes';

interface Props {
  /** Absent for a pin that is not a listed place yet. */
  category?: Category;
  isSelected?: boolean;
}

/** The tip of the tail is at the bottom centre of the view. */
export function MapPin({ category, isSelected = false }: Props) {
  const colors = useColors();
  const styles = useStyles();
  const { width, height } = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
  const backgroundColor = colors[category ?? 'text'];
  const head = {
    width,
    height: width,
    borderRadius: width / 2,
    borderBottomRightRadius: 3,
    backgroundColor,
  };
  return (
    <View style={[styles.pin, { width, height }]}>
      <View style={[styles.head, head]} />
      <View style={[styles.glyph, { width, height: width }]}>
        {category ? (
          <CategoryIcon category={category} size={width / 2} color="onText" />
        ) : (
          <View style={styles.dot} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pin: { alignItems: 'center' },
  // A square with three round corners, turned so that the fourth points down.
  head: {
    borderWidth: 2,
    borderColor: colors.surface,
    boxShadow: shadows.card,
    transform: [{ rotate: '45deg' }],
  },
  glyph: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.onText,
  },
}));
