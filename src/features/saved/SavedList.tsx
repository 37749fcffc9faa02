import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { PlaceRow } from '../../components/PlaceRow';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useDirectoryQuery } from '../../hooks/useDirectoryQuery';
import { useServices } from '../../hooks/useServices';
import type { SavedPlace } from '../../services/savedPlacesService';
import { sizes, spacing } from '../../styles/tokens';
import { groupByProvince, type SavedEntry } from './savedSections';
import { UnlistedPlaceRow } from './UnlistedPlaceRow';

interface Props {
  savedPlaces: SavedPlace[];
}

export function SavedList({ savedPlaces }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { directory } = useServices();
  const { data, isPending, isError, refetch } = useDirectoryQuery(
    ['savedEntries', savedPlaces],
    async repository => ({
      entries: await Promise.all(
        savedPlaces.map(async savedPlace => ({
          savedPlace,
          place: await repository.getPlace(savedPlace.id),
        })),
      ),
      hasDirectory: directory.store.getState().status === 'ready',
    }),
    { keepsPreviousData: true },
  );

  if (isPending) {
    return (
      <View style={styles.content}>
        <Skeleton />
      </View>
    );
  }
  const entries: SavedEntry[] =
    data?.entries ?? savedPlaces.map(savedPlace => ({ savedPlace }));
  const hasDirectory = data?.hasDirectory ?? false;
  return (
    <SectionList
      sections={groupByProvince(entries)}
      keyExtractor={({ savedPlace }) => savedPlace.id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        hasDirectory ? null : (
          <Notice
            title={t(isError ? 'saved.failed' : 'detail.noDirectory.title')}
            action={
              isError
                ? { label: t('common.retry'), onPress: refetch }
                : {
                    label: t('saved.download'),
                    onPress: () =>
                      navigation.navigate('Tabs', { screen: 'Browse' }),
                  }
            }
          />
        )
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.header}>
          <Text role="heading" variant="rowTitle" style={styles.province}>
            {section.province}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('common.placeCount', { count: section.data.length })}
          </Text>
        </View>
      )}
      renderItem={({ item: { place, savedPlace } }) => (
        <View style={styles.row}>
          {place ? (
            <PlaceRow
              place={place}
              onPress={() =>
                navigation.navigate('PlaceDetail', { placeId: place.id })
              }
            />
          ) : (
            <UnlistedPlaceRow
              savedPlace={savedPlace}
              isRemoved={hasDirectory}
            />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.tabBarOverhang + spacing.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  province: { flex: 1 },
  row: { paddingBottom: spacing.sm },
});
