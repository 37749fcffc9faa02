import { useState } from 'react';
import { View } from 'react-native';
import type { PlaceQuery } from '../../domain/directory';
import { ActionRow } from './ActionRow';
import { CategoryTiles } from './CategoryTiles';
import { FilterSheet } from './FilterSheet';
import { ProvinceSheet } from './ProvinceSheet';
import { ResultNotes } from './ResultNotes';
import { ResultSummary } from './ResultSummary';
import { useNearMe, type LocationOffReason } from './useNearMe';
import type { PlaceResults } from './usePlaceResults';

type OpenSheet =
  | { name: 'province'; locationOffReason?: LocationOffReason }
  | { name: 'filters' };

interface Props {
  query: PlaceQuery;
  results: PlaceResults;
}

/** The controls above the list and above the map. */
export function BrowseHeader({ query, results }: Props) {
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = () => setSheet(undefined);
  const toggleNearMe = useNearMe(locationOffReason =>
    setSheet({ name: 'province', locationOffReason }),
  );
  return (
    <View>
      <CategoryTiles />
      <ActionRow
        onProvincePress={() => setSheet({ name: 'province' })}
        onNearMePress={toggleNearMe}
      />
      <ResultSummary
        totalCount={results.totalCount}
        onFiltersPress={() => setSheet({ name: 'filters' })}
      />
      <ResultNotes query={query} correctedText={results.correctedText} />
      {sheet?.name === 'province' && (
        <ProvinceSheet
          query={query}
          locationOffReason={sheet.locationOffReason}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'filters' && (
        <FilterSheet
          query={query}
          totalCount={results.totalCount ?? 0}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
