import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import type { SavedPlace } from '../../services/savedPlacesService';
import { useColors } from '../../styles/theme';
import { useSavedPlaces } from './useSavedPlaces';

interface Props {
  place: SavedPlace;
}

export function SaveButton({ place }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { savedPlaces, savePlace, removePlace } = useSavedPlaces();
  const isSaved = savedPlaces.some(({ id }) => id === place.id);
  const filledHeart = (
    <MaterialDesignIcons
      aria-hidden
      name="heart"
      size={22}
      color={colors.error}
    />
  );
  return (
    <IconButton
      hasHaptic
      icon={isSaved ? filledHeart : 'heart'}
      label={t(isSaved ? 'saved.remove' : 'saved.save')}
      onPress={() => (isSaved ? removePlace(place) : savePlace(place))}
    />
  );
}
