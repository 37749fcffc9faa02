import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../styles/tokens';

export interface FieldMessages {
  error?: string;
  /** Doubts a value without refusing it. */
  warning?: string;
  hint?: string;
}

/** Shows the most important of a field's messages. */
export function FieldMessage({ error, warning, hint }: FieldMessages) {
  const problem = error ?? warning;
  if (problem === undefined) {
    return hint ? (
      <Text variant="caption" color="secondaryText" style={styles.hint}>
        {hint}
      </Text>
    ) : null;
  }
  const color = error ? 'error' : 'warning';
  return (
    <View accessible role="alert" style={styles.problem}>
      <View style={styles.icon}>
        <Icon name={error ? 'alert-circle' : 'info'} size={14} color={color} />
      </View>
      <Text variant="captionBold" color={color} style={styles.text}>
        {problem}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
  problem: {
    flexDirection: 'row',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.xs,
  },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
