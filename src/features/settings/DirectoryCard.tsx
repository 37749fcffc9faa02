import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { getDayNumber } from '../../domain/manilaTime';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../i18n/formatter';
import type { UpdateOutcome } from '../../services/directoryService';
import { spacing } from '../../styles/tokens';

const OUTCOME_NOTICES = {
  updated: { icon: 'check-circle', tone: 'accent' },
  up_to_date: { icon: 'check-circle', tone: 'accent' },
  offline: { icon: 'cloud-off', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'warning' },
  storage_full: { icon: 'hard-drive', tone: 'error' },
} as const;

export function DirectoryCard() {
  const { t } = useTranslation();
  const { directory } = useServices();
  const { meta, isUpdating, failure } = useStore(directory.store);
  const [outcome, setOutcome] = useState<UpdateOutcome>();
  const date = meta
    ? formatDate(t, getDayNumber(Date.parse(meta.publishedAt)))
    : '';

  // The tab stays mounted, and an outcome is out of date on the next visit.
  useFocusEffect(useCallback(() => () => setOutcome(undefined), []));

  async function checkForUpdate() {
    setOutcome(undefined);
    setOutcome(await directory.checkForUpdate({ force: true }));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile background="accentTint" size={52}>
          <Icon name="download-cloud" size={26} color="accent" />
        </IconTile>
        <View style={styles.texts}>
          <Text variant="rowTitle">
            {meta
              ? t('settings.directory.count', { count: meta.placeCount })
              : t('settings.directory.missing')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {meta
              ? t('settings.directory.version', { version: meta.version, date })
              : t('settings.directory.missingCaption')}
          </Text>
        </View>
      </View>
      <Button
        isCompact
        variant="highlight"
        icon="refresh-cw"
        isLoading={isUpdating}
        label={t(
          isUpdating
            ? 'settings.directory.checking'
            : 'settings.directory.check',
        )}
        onPress={checkForUpdate}
      />
      {outcome && outcome !== 'not_due' && (
        <Notice
          {...OUTCOME_NOTICES[outcome]}
          title={t(`settings.directory.${outcome}`)}
          message={
            failure && date ? t('browse.savedDirectory', { date }) : undefined
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
