import { View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes } from '../../styles/tokens';

export function DetailSkeleton() {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.block, styles.hero]} />
      <View style={[styles.block, styles.actions]} />
      <Skeleton cardCount={3} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: { borderRadius: radii.hero, backgroundColor: colors.border },
  hero: { height: 176 },
  actions: { height: sizes.categoryTile },
}));
