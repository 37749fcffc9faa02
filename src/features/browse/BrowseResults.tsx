import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { DirectoryMap } from '../map/DirectoryMap';
import { BrowseHeader } from './BrowseHeader';
import { FilterSheet } from './FilterSheet';
import { PlaceList } from './PlaceList';
import { ProvinceSheet } from './ProvinceSheet';
import { useBrowseQuery } from './useBrowseQuery';
import { useNearMe, type LocationOffReason } from './useNearMe';
import { usePlaceResults } from './usePlaceResults';

type OpenSheet =
  | { name: 'province'; locationOffReason?: LocationOffReason }
  | { name: 'filters' };

/** The list or the map. Both show the places of one query. */
export function BrowseResults() {
  const styles = useStyles();
  const view = useStore(useServices().browse.store, state => state.view);
  const query = useBrowseQuery();
  const results = usePlaceResults(query);
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = () => setSheet(undefined);
  const toggleNearMe = useNearMe(locationOffReason =>
    setSheet({ name: 'province', locationOffReason }),
  );

  const header = (
    <BrowseHeader
      query={query}
      results={results}
      onProvincePress={() => setSheet({ name: 'province' })}
      onNearMePress={toggleNearMe}
      onFiltersPress={() => setSheet({ name: 'filters' })}
    />
  );

  return (
    <>
      {view === 'map' && results.totalCount ? (
        <>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={styles.mapHeader}
          >
            {header}
          </ScrollView>
          <View style={styles.map}>
            <DirectoryMap query={query} />
          </View>
        </>
      ) : (
        <PlaceList header={header} results={results} />
      )}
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
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  // It scrolls where large text would otherwise leave no room for the map.
  mapHeader: {
    flexGrow: 0,
    maxHeight: '55%',
    zIndex: 1,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
  // The map reaches under the header's rounded corners.
  map: { flex: 1, marginTop: -radii.hero },
}));
