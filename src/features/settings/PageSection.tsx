import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/tokens';

interface Props {
  icon: IconName;
  title: string;
  text: string;
}

export function PageSection({ icon, title, text }: Props) {
  return (
    <View style={styles.section}>
      <Icon name={icon} color="accent" />
      <View style={styles.texts}>
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
        <Text color="secondaryText">{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.xs },
});
