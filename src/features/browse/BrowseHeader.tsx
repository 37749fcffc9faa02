import { View } from 'react-native';
import type { PlaceQuery } from '../../domain/directory';
import { ActionRow } from './ActionRow';
import { CategoryTiles } from './CategoryTiles';
import { ResultNotes } from './ResultNotes';
import { ResultSummary } from './ResultSummary';
import { useHasCategoryTiles } from './useHasCategoryTiles';
import type { PlaceResults } from './usePlaceResults';

interface Props {
  query: PlaceQuery;
  results: PlaceResults;
  onProvincePress(): void;
  onNearMePress(): void;
  onFiltersPress(): void;
}

/** The controls above the list and above the map. */
export function BrowseHeader({
  query,
  results,
  onFiltersPress,
  ...actionProps
}: Props) {
  const hasCategoryTiles = useHasCategoryTiles();
  return (
    <View>
      {hasCategoryTiles && <CategoryTiles />}
      <ActionRow {...actionProps} />
      <ResultSummary
        totalCount={results.totalCount}
        onFiltersPress={onFiltersPress}
      />
      <ResultNotes query={query} correctedText={results.correctedText} />
    </View>
  );
}
