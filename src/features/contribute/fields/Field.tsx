import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { spacing } from '../../../styles/tokens';
import { FieldMessage, type FieldMessages } from './FieldMessage';

interface Props extends FieldMessages {
  label?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

/** A control with its label above it and its message below it. */
export function Field({ label, ref, children, ...messages }: Props) {
  return (
    <View ref={ref} style={styles.field}>
      {label ? (
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      ) : null}
      {children}
      <FieldMessage {...messages} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  label: { paddingHorizontal: spacing.xs },
});
