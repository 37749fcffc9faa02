import { StyleSheet } from 'react-native';
import { listRowLayout } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  value?: string;
  isDestructive?: boolean;
}

/** A row that opens a screen or a sheet. */
export function ListRow({ label, onPress, icon, value, isDestructive }: Props) {
  const color = isDestructive ? 'error' : 'text';
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text variant="bodyLarge" color={color} style={styles.label}>
        {label}
      </Text>
      {value ? (
        <Text color="secondaryText" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {!isDestructive && <Icon name="chevron-right" color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: listRowLayout,
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
