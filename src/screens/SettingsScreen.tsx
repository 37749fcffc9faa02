import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useOfflineProvinceCount } from '../features/map/useOfflineProvinceCount';
import { DeleteDataCard } from '../features/settings/DeleteDataCard';
import { DirectoryCard } from '../features/settings/DirectoryCard';
import { LanguageRow } from '../features/settings/LanguageRow';
import { SubmissionsRow } from '../features/settings/SubmissionsRow';
import { useServices } from '../hooks/useServices';
import { spacing } from '../styles/tokens';

const PAGES = [
  { route: 'Disclaimer', icon: 'info', textKey: 'disclaimer' },
  { route: 'Privacy', icon: 'lock', textKey: 'privacy' },
  { route: 'DataSources', icon: 'book-open', textKey: 'sources' },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceInfo } = useServices();
  const provinceCount = useOfflineProvinceCount();
  return (
    <Screen isTab title={t('settings.title')}>
      <DirectoryCard />
      <ListCard>
        <SubmissionsRow />
        <ListRow
          icon="map"
          label={t('settings.offlineMaps.title')}
          value={
            provinceCount > 0
              ? t('settings.offlineMaps.count', { count: provinceCount })
              : undefined
          }
          onPress={() => navigation.navigate('OfflineMaps')}
        />
        <LanguageRow />
      </ListCard>
      <ListCard>
        {PAGES.map(({ route, icon, textKey }) => (
          <ListRow
            key={route}
            icon={icon}
            label={t(`settings.${textKey}.title`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListCard>
      <DeleteDataCard />
      <View style={styles.about}>
        <Text variant="caption" color="secondaryText">
          {t('settings.appVersion', { version: deviceInfo.appVersion })}
        </Text>
        <Button
          variant="link"
          label={t('settings.crashLog.title')}
          onPress={() => navigation.navigate('CrashLog')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
