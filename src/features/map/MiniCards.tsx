import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PlaceRow } from '../../components/PlaceRow';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDirectoryQuery } from '../../hooks/useDirectoryQuery';
import { createThemedStyles } from '../../styles/theme';
import { radii, shadows, sizes, spacing } from '../../styles/tokens';

interface Props {
  /** Several ids are places at the same spot. */
  placeIds: string[];
  isCompact: boolean;
  /** Reports the y of the panel's top edge in its parent. */
  onTopChange(top: number): void;
  onClose(): void;
}

export function MiniCards({
  placeIds,
  isCompact,
  onTopChange,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: places = [] } = useDirectoryQuery(
    ['miniCards', placeIds],
    repository => repository.getPlaces(placeIds),
  );
  const isGroup = places.length > 1;
  const groupTitle = t('map.sameSpot', { count: places.length });
  useAnnouncement(isGroup ? groupTitle : places[0]?.name);
  if (places.length === 0) {
    return null;
  }

  return (
    <View
      testID="mini-cards"
      onLayout={event => onTopChange(event.nativeEvent.layout.y)}
      style={[styles.panel, isGroup && styles.groupPanel]}
    >
      {isGroup && (
        <View style={styles.header}>
          <Text role="heading" variant="label" style={styles.title}>
            {groupTitle}
          </Text>
          <IconButton
            icon="x"
            variant="plain"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
      )}
      <FlatList
        data={places}
        style={!isGroup && styles.singleList}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isGroup && styles.groupList}
        renderItem={({ item: place }) => (
          <PlaceRow
            place={place}
            isCompact={isCompact}
            onPress={() =>
              navigation.navigate('PlaceDetail', { placeId: place.id })
            }
          />
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: sizes.tabBarOverhang + spacing.sm,
    maxHeight: '58%',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  groupPanel: { overflow: 'hidden', backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  singleList: { borderRadius: radii.card },
  groupList: { gap: spacing.sm, padding: spacing.sm, paddingTop: 0 },
}));
