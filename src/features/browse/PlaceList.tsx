import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaceRow } from '../../components/PlaceRow';
import type { Place } from '../../domain/types';
import { sizes, spacing } from '../../styles/tokens';
import { ResultPlaceholder } from './ResultPlaceholder';
import type { PlaceResults } from './usePlaceResults';
import { useRememberSearch } from './useRememberSearch';

// A row that is in both the old and the new results must not hold the scroll position.
const NO_SCROLL_ANCHORING = { disabled: true };

interface Props {
  header: ReactElement;
  results: PlaceResults;
}

export function PlaceList({ header, results }: Props) {
  const navigation = useNavigation();
  const rememberSearch = useRememberSearch();
  const listRef = useRef<FlashListRef<Place>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results.listKey]);

  const renderRow = useCallback(
    ({ item: place }: { item: Place }) => (
      <View style={styles.row}>
        <PlaceRow
          place={place}
          onPress={() => {
            rememberSearch();
            navigation.navigate('PlaceDetail', { placeId: place.id });
          }}
        />
      </View>
    ),
    [navigation, rememberSearch],
  );

  return (
    <FlashList
      ref={listRef}
      data={results.places}
      keyExtractor={place => place.id}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={<ResultPlaceholder results={results} />}
      onEndReached={results.loadNextPage}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.tabBarOverhang + spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
