import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useServices } from '../hooks/useServices';
import { createThemedStyles } from '../styles/theme';
import { spacing } from '../styles/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useExternalActions } from './useExternalActions';

interface Props {
  onRetry(): void;
}

export function ErrorRecovery({ onRetry }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { crashLog } = useServices();
  const { shareText } = useExternalActions();
  // Undefined when this screen is shown in place of the root navigator.
  const navigation = useContext(NavigationContext);
  useAnnouncement(t('settings.recovery.title'));
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-triangle"
          tone="warning"
          title={t('settings.recovery.title')}
          message={t('settings.recovery.message')}
        >
          <Button
            icon="refresh-cw"
            label={t('settings.recovery.retry')}
            onPress={onRetry}
          />
          {navigation?.canGoBack() && (
            <Button
              variant="surface"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
          <Button
            variant="link"
            label={t('settings.crashLog.share')}
            onPress={() => shareText(crashLog.getText())}
          />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
}));
