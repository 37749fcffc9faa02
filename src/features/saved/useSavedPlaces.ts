import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../../components/Toast';
import { useSaveErrorHandler } from '../../components/useSaveErrorHandler';
import { useServices } from '../../hooks/useServices';
import type { SavedPlace } from '../../services/savedPlacesService';

/** The saved places, and changes to them that report their result in a toast. */
export function useSavedPlaces() {
  const { t } = useTranslation();
  const service = useServices().savedPlaces;
  const savedPlaces = useStore(service.store);
  const handleSaveError = useSaveErrorHandler();

  function savePlace(place: SavedPlace): void {
    service
      .savePlace(place)
      .then(
        () => showToast(t('saved.added'), { icon: 'heart' }),
        handleSaveError,
      );
  }

  function removePlace(place: SavedPlace): void {
    const action = { label: t('common.undo'), onPress: () => savePlace(place) };
    service
      .removePlace(place.id)
      .then(() => showToast(t('saved.removed'), { action }), handleSaveError);
  }

  return { savedPlaces, savePlace, removePlace };
}
