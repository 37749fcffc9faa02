import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../styles/colors';
import { useColors } from '../styles/theme';
import { radii, sizes, spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant =
  | 'primary'
  | 'highlight'
  | 'secondary'
  | 'surface'
  | 'destructive'
  | 'link';

const PALETTES: Record<Variant, { text: ColorName; fill?: ColorName }> = {
  primary: { text: 'onText', fill: 'text' },
  highlight: { text: 'onHighlight', fill: 'highlight' },
  secondary: { text: 'text', fill: 'background' },
  surface: { text: 'text', fill: 'surface' },
  destructive: { text: 'onText', fill: 'error' },
  link: { text: 'accent' },
};

interface Props {
  label: string;
  onPress(): void;
  /** `secondary` sits on a card, and `surface` on the screen's background. */
  variant?: Variant;
  icon?: IconName;
  /** 44 points high instead of 56. A link is always compact. */
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'link',
  isLoading = false,
  disabled = false,
  'aria-label': accessibleLabel = label,
  style,
}: Props) {
  const colors = useColors();
  const { text, fill } = PALETTES[variant];
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill ? { backgroundColor: colors[fill] } : styles.unfilled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={text} />}
      <Text
        variant={isCompact ? 'label' : 'rowTitle'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  unfilled: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
