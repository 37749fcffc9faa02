import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../styles/theme';
import { radii, shadows, sizes, spacing } from '../../styles/tokens';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  isPrimary?: boolean;
}

export function ActionTile({ icon, label, onPress, isPrimary }: Props) {
  const styles = useStyles();
  const color = isPrimary ? 'onText' : 'text';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, isPrimary && styles.primary]}
    >
      <Icon name={icon} color={color} />
      <Text variant="captionBold" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    // Four tiles share a row, and wrap when large text makes them wider.
    minWidth: '21%',
    minHeight: sizes.categoryTile,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  primary: { backgroundColor: colors.text },
}));
