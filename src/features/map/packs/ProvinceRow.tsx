import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import type { Province } from '../../../domain/types';
import type { ColorName } from '../../../styles/colors';
import { spacing } from '../../../styles/tokens';

interface Props {
  province: Province;
  caption: string;
  captionColor?: ColorName;
  /** The row's buttons. */
  children: ReactNode;
}

export function ProvinceRow({
  province,
  caption,
  captionColor = 'secondaryText',
  children,
}: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="rowTitle">{province}</Text>
        <Text variant="caption" color={captionColor}>
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm + 2,
  },
  texts: { flex: 1 },
});
