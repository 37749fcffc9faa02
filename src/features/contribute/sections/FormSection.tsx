import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { spacing } from '../../../styles/tokens';

interface Props {
  title: string;
  isOptional?: boolean;
  children: ReactNode;
}

export function FormSection({ title, isOptional, children }: Props) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="rowTitle" style={styles.title}>
          {title}
        </Text>
        {isOptional && (
          <Text variant="caption" color="secondaryText">
            {t('contribute.optional')}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
});
