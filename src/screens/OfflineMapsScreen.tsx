import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { BrowseButton } from '../features/detail/BrowseButton';
import { PackList } from '../features/map/packs/PackList';
import { ProvinceList } from '../features/map/packs/ProvinceList';
import { useDirectoryQuery } from '../hooks/useDirectoryQuery';
import { useIsOnline } from '../hooks/useIsOnline';
import { useServices } from '../hooks/useServices';

export function OfflineMapsScreen() {
  const { t } = useTranslation();

  const { offlineMaps } = useServices();
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);
  const {
    data: provinces,
    isError,
    refetch,
  } = useDirectoryQuery(['offlineMapProvinces'], repository =>
    repository.getProvinceCounts(),
  );

  function renderContent() {
    if (isError) {
      return (
        <EmptyState icon="map" tone="error" title={t('map.offline.loadFailed')}>
          <Button label={t('common.retry')} onPress={refetch} />
        </EmptyState>
      );
    }
    if (!provinces) {
      return <Skeleton />;
    }
    if (!offlineMaps.isAvailable || provinces.length === 0) {
      const state = offlineMaps.isAvailable ? 'empty' : 'unavailable';
      return (
        <EmptyState
          icon="map"
          title={t(`map.offline.${state}Title`)}
          message={t(`map.offline.${state}Message`)}
        >
          <BrowseButton />
        </EmptyState>
      );
    }
    return (
      <>
        {isOnline ? (
          <Notice
            icon="map"
            tone="accent"
            title={t('map.offline.introTitle')}
            message={t('map.offline.intro')}
          />
        ) : (
          <Notice
            icon="cloud-off"
            title={t('map.offline.offlineTitle')}
            message={t('map.offline.offlineMessage')}
          />
        )}
        <PackList />
        <ProvinceList
          provinces={provinces}
          onDownloadStart={() => scrollRef.current?.scrollTo({ y: 0 })}
        />
      </>
    );
  }

  return (
    <Screen title={t('map.offline.title')} scrollRef={scrollRef}>
      {renderContent()}
    </Screen>
  );
}
