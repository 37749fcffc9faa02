import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { BrowseButton } from '../features/detail/BrowseButton';
import { SavedList } from '../features/saved/SavedList';
import { useSavedPlaces } from '../features/saved/useSavedPlaces';

export function SavedScreen() {
  const { t } = useTranslation();
  const { savedPlaces } = useSavedPlaces();
  const isEmpty = savedPlaces.length === 0;
  return (
    <Screen isTab title={t('saved.title')} isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState
          icon="heart"
          title={t('saved.empty.title')}
          message={t('saved.empty.message')}
        >
          <BrowseButton />
        </EmptyState>
      ) : (
        <SavedList savedPlaces={savedPlaces} />
      )}
    </Screen>
  );
}
