import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { formatLocality } from '../../domain/locality';
import type { SavedPlace } from '../../services/savedPlacesService';
import { spacing } from '../../styles/tokens';
import { useSavedPlaces } from './useSavedPlaces';

interface Props {
  savedPlace: SavedPlace;
  /** False while the phone has no directory to compare with. */
  isRemoved: boolean;
}

/** A saved place of which only the stored name and locality are known. */
export function UnlistedPlaceRow({ savedPlace, isRemoved }: Props) {
  const { t } = useTranslation();
  const { removePlace } = useSavedPlaces();
  return (
    <Card style={styles.card}>
      <IconTile background="background" size={52}>
        <CategoryIcon
          category={savedPlace.category}
          size={26}
          color="secondaryText"
        />
      </IconTile>
      <View style={styles.texts}>
        <Text variant="rowTitle" color="secondaryText" numberOfLines={2}>
          {savedPlace.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatLocality(savedPlace)}
        </Text>
        {isRemoved && (
          <View style={styles.badge}>
            <Badge tone="error" label={t('detail.removed.title')} />
          </View>
        )}
      </View>
      <IconButton
        icon="trash-2"
        variant="filled"
        label={t('saved.removeNamed', { name: savedPlace.name })}
        onPress={() => removePlace(savedPlace)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
  badge: { flexDirection: 'row', marginTop: spacing.xs },
});
