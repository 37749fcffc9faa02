import { View } from 'react-native';
import { GeometricPattern } from '../../components/GeometricPattern';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

interface Props {
  icon: IconName;
  headline: string;
  summary: string;
}

export function PageHero({ icon, headline, summary }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <GeometricPattern color="accent" background="accentTint" />
      <IconTile background="surface" size={52}>
        <Icon name={icon} size={24} color="accent" />
      </IconTile>
      <Text role="heading" variant="heading" style={styles.headline}>
        {headline}
      </Text>
      <Text color="secondaryText">{summary}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  hero: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
  headline: { marginTop: spacing.sm },
}));
