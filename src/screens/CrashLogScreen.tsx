import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { showToast } from '../components/Toast';
import { useExternalActions } from '../components/useExternalActions';
import { parseIsoDate } from '../domain/manilaTime';
import { useServices } from '../hooks/useServices';
import { formatDate } from '../i18n/formatter';
import { spacing } from '../styles/tokens';

export function CrashLogScreen() {
  const { t } = useTranslation();
  const { crashLog, reportError } = useServices();
  const { shareText } = useExternalActions();
  const entries = useStore(crashLog.store);

  useEffect(() => {
    crashLog.load().catch(reportError);
  }, [crashLog, reportError]);

  function clearLog() {
    crashLog.deleteAll().then(
      () => showToast(t('settings.crashLog.cleared')),
      () =>
        showToast(t('settings.crashLog.clearFailed'), { icon: 'alert-circle' }),
    );
  }

  if (entries.length === 0) {
    return (
      <Screen title={t('settings.crashLog.title')}>
        <EmptyState
          icon="file-text"
          title={t('settings.crashLog.emptyTitle')}
          message={t('settings.crashLog.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('settings.crashLog.title')}
      headerActions={
        <IconButton
          icon="trash-2"
          label={t('settings.crashLog.clear')}
          onPress={clearLog}
        />
      }
      footer={
        <Button
          icon="share-2"
          label={t('settings.crashLog.share')}
          onPress={() => shareText(crashLog.getText())}
        />
      }
    >
      <Notice
        icon="lock"
        tone="accent"
        title={t('settings.crashLog.introTitle')}
        message={t('settings.crashLog.intro')}
      />
      {entries.map(({ date, appVersion, errorType, frames }, index) => (
        <Card key={index} style={styles.entry}>
          <View>
            <Text variant="rowTitle">{errorType}</Text>
            <Text variant="caption" color="secondaryText">
              {t('settings.crashLog.entryCaption', {
                date: formatDate(t, parseIsoDate(date)),
                version: appVersion,
              })}
            </Text>
          </View>
          {frames.length > 0 && (
            <Text selectable variant="caption">
              {frames.join('\n')}
            </Text>
          )}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm },
});
