import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../styles/tokens';
import { Card } from './Card';
import { Divider } from './Divider';

interface Props {
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: Props) {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
