import { createThemedStyles } from '../styles/theme';
import { radii, sizes, spacing } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
}

/** A selectable pill on a card or in a sheet. */
export function Chip({ label, isSelected, onPress, role = 'checkbox' }: Props) {
  const styles = useStyles();
  const color = isSelected ? 'onText' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      hasHaptic
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && role === 'checkbox' && (
        <Icon name="check" size={16} color={color} />
      )}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
