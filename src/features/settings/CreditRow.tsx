import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useExternalActions } from '../../components/useExternalActions';
import { spacing } from '../../styles/tokens';

interface Props {
  title: string;
  notice: string;
  url: string;
}

export function CreditRow({ title, notice, url }: Props) {
  const { openWebPage } = useExternalActions();
  return (
    <Touchable
      role="link"
      aria-label={`${title}, ${notice}`}
      onPress={() => openWebPage(url)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {notice}
        </Text>
      </View>
      <Icon name="external-link" size={18} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
