import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { Category } from '../domain/types';
import type { ColorName } from '../styles/colors';
import { useColors } from '../styles/theme';

const GLYPH_NAMES = {
  food: 'silverware-fork-knife',
  mosque: 'mosque',
  stay: 'bed-outline',
  business: 'storefront-outline',
} as const;

interface Props {
  category: Category;
  size?: number;
  /** Defaults to the category's colour. */
  color?: ColorName;
}

export function CategoryIcon({ category, size = 24, color = category }: Props) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={GLYPH_NAMES[category]}
      size={size}
      color={colors[color]}
    />
  );
}
