import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Category } from '../domain/types';
import { spacing } from '../styles/tokens';
import { CategoryTile } from './CategoryTile';
import { Text } from './Text';

interface Props {
  category: Category;
  name: string;
  caption: string;
  trailing?: ReactNode;
}

/** A category tile with a name and one caption, for use inside a card. */
export function PlaceSummary({ category, name, caption, trailing }: Props) {
  return (
    <View style={styles.row}>
      <CategoryTile category={category} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
