import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../styles/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title?: string;
  isTab: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, isTab, actions }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {!isTab && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant={isTab ? 'title' : 'subheading'}
            maxFontSizeMultiplier={1.5}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});
