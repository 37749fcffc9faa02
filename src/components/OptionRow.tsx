import { StyleSheet } from 'react-native';
import { listRowLayout } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress(): void;
  value?: string;
}

/** One choice of a single-choice list. */
export function OptionRow({ label, isSelected, onPress, value }: Props) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={value ? `${label}, ${value}` : label}
      hasHaptic
      onPress={() => onPress()}
      style={styles.row}
    >
      <Text
        variant={isSelected ? 'rowTitle' : 'bodyLarge'}
        color={isSelected ? 'accent' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      {isSelected && <Icon name="check" color="accent" />}
      {value ? <Text color="secondaryText">{value}</Text> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: listRowLayout,
  label: { flex: 1 },
});
