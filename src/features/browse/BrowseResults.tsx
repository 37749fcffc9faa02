import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { DirectoryMap } from '../map/DirectoryMap';
import { BrowseHeader } from './BrowseHeader';
import { PlaceList } from './PlaceList';
import { useBrowseQuery } from './useBrowseQuery';
import { usePlaceResults } from './usePlaceResults';

/** The list or the map. Both show the places of one query. */
export function BrowseResults() {
  const styles = useStyles();
  const view = useStore(useServices().browse.store, state => state.view);
  const query = useBrowseQuery();
  const results = usePlaceResults(query);
  const header = <BrowseHeader query={query} results={results} />;

  if (view === 'list' || !results.totalCount) {
    return <PlaceList header={header} results={results} />;
  }
  return (
    <>
      <View style={styles.mapHeader}>{header}</View>
      <View style={styles.map}>
        <DirectoryMap query={query} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  mapHeader: {
    zIndex: 1,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
  // The map reaches under the header's rounded corners.
  map: { flex: 1, marginTop: -radii.hero },
}));
