import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../styles/colors';
import { useColors } from '../styles/theme';

interface Props {
  background: ColorName;
  size?: number;
  isRound?: boolean;
  children: ReactNode;
}

/** A tinted square or circle that centres an icon. */
export function IconTile({ background, size = 44, isRound, children }: Props) {
  const colors = useColors();
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? size / 2 : size * 0.3,
    backgroundColor: colors[background],
  };
  return <View style={[styles.tile, shape]}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
