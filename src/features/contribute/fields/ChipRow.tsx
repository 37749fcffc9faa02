import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../../styles/tokens';

export function ChipRow(viewProps: Omit<ViewProps, 'style'>) {
  return <View style={styles.row} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
