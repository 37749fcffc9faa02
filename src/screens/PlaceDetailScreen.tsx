import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { useExternalActions } from '../components/useExternalActions';
import { BrowseButton } from '../features/detail/BrowseButton';
import { DetailSkeleton } from '../features/detail/DetailSkeleton';
import { HalalFooter } from '../features/detail/HalalFooter';
import { PlaceDetails } from '../features/detail/PlaceDetails';
import { buildShareText } from '../features/detail/placeLabels';
import { SaveButton } from '../features/saved/SaveButton';
import { useDirectoryQuery } from '../hooks/useDirectoryQuery';
import { useServices } from '../hooks/useServices';
import type { RootScreenProps } from '../navigation/types';

/** The scroll offset in points at which the hero's name passes under the header. */
const NAME_SCROLL_OFFSET = 110;

export function PlaceDetailScreen({ route }: RootScreenProps<'PlaceDetail'>) {
  const { t } = useTranslation();
  const { shareText } = useExternalActions();
  const { directory } = useServices();
  const { status, isUpdating } = useStore(directory.store);
  const hasDirectory = status === 'ready';
  const { placeId } = route.params;
  const [isNameHidden, setIsNameHidden] = useState(false);
  const {
    data: place,
    isPending,
    isError,
    isPlaceholderData,
    refetch,
  } = useDirectoryQuery(
    ['place', placeId],
    repository => repository.getPlace(placeId),
    { keepsPreviousData: true },
  );

  if (place) {
    return (
      <Screen
        title={isNameHidden ? place.name : undefined}
        onScroll={({ nativeEvent }) =>
          setIsNameHidden(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
        }
        headerActions={
          <>
            <IconButton
              icon="share-2"
              label={t('detail.share')}
              onPress={() => shareText(buildShareText(t, place))}
            />
            <SaveButton place={place} />
          </>
        }
        footer={<HalalFooter />}
      >
        <PlaceDetails place={place} />
      </Screen>
    );
  }
  if (isPending || isPlaceholderData || (isUpdating && !hasDirectory)) {
    return (
      <Screen footer={<HalalFooter />}>
        <DetailSkeleton />
      </Screen>
    );
  }
  if (isError) {
    return (
      <Screen>
        <EmptyState
          icon="alert-triangle"
          tone="error"
          title={t('detail.failed.title')}
          message={t('detail.failed.message')}
        >
          <Button label={t('common.retry')} onPress={refetch} />
        </EmptyState>
      </Screen>
    );
  }
  const reason = hasDirectory ? 'removed' : 'noDirectory';
  return (
    <Screen>
      <EmptyState
        icon={hasDirectory ? 'map-pin' : 'download-cloud'}
        tone="warning"
        title={t(`detail.${reason}.title`)}
        message={t(`detail.${reason}.message`)}
      >
        <BrowseButton />
      </EmptyState>
    </Screen>
  );
}
