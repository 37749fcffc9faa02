import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { ColorName } from '../../styles/colors';
import { spacing } from '../../styles/tokens';

interface Props {
  icon: IconName;
  text: string;
  color?: ColorName;
  action?: { label: string; onPress(): void };
}

/** One subtle line under the count. */
export function ResultNote({
  icon,
  text,
  color = 'secondaryText',
  action,
}: Props) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingBottom: spacing.md,
  },
  text: { flex: 1 },
  // The touch target overlaps the padding instead of adding height.
  action: {
    minWidth: 44,
    marginVertical: -spacing.md,
    marginRight: -spacing.xs,
  },
});
