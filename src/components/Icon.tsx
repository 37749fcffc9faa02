import {
  Feather,
  type FeatherIconName,
} from '@react-native-vector-icons/feather/static';
import type { ColorName } from '../styles/colors';
import { useColors } from '../styles/theme';

export type IconName = FeatherIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessible label. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  const colors = useColors();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
