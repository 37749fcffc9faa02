import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/tokens';

export function HalalFooter() {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon name="info" size={16} color="secondaryText" />
      <Text variant="captionBold" color="secondaryText" style={styles.text}>
        {t('detail.footer')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
