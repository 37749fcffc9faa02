import type { ReactElement } from 'react';
import { createThemedStyles } from '../styles/theme';
import { radii, shadows, sizes } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  /** A Feather icon name, or an element for any other glyph. */
  icon: IconName | ReactElement;
  /** The accessible label. */
  label: string;
  onPress(): void;
  /** `raised` sits on the screen's background, and `filled` on a card. */
  variant?: 'raised' | 'filled' | 'plain';
  disabled?: boolean;
  hasHaptic?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  disabled,
  hasHaptic,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      hasHaptic={hasHaptic}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {typeof icon === 'string' ? <Icon name={icon} /> : icon}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
  filled: { backgroundColor: colors.background },
  plain: {},
}));
