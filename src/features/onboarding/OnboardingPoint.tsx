import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/tokens';

interface Props {
  icon: IconName;
  title: string;
  text: string;
}

export function OnboardingPoint({ icon, title, text }: Props) {
  return (
    <View style={styles.row}>
      <IconTile background="accentTint" isRound>
        <Icon name={icon} color="accent" />
      </IconTile>
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        <Text color="secondaryText">{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md + 2 },
  texts: { flex: 1 },
});
