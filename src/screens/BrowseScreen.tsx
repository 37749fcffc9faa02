import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { BrowseResults } from '../features/browse/BrowseResults';
import { BrowseSearchBar } from '../features/browse/BrowseSearchBar';
import { DownloadPrompt } from '../features/browse/DownloadPrompt';
import { RecentSearches } from '../features/browse/RecentSearches';
import { useServices } from '../hooks/useServices';
import { shouldShowRecentSearches } from '../services/browseService';
import { createThemedStyles } from '../styles/theme';
import { spacing } from '../styles/tokens';

export function BrowseScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { browse, directory } = useServices();
  const status = useStore(directory.store, state => state.status);
  const showsRecentSearches = useStore(browse.store, shouldShowRecentSearches);

  if (status === 'empty') {
    return <DownloadPrompt />;
  }
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.searchBar}>
        <BrowseSearchBar isClosable={showsRecentSearches} />
      </View>
      <View style={styles.content}>
        {/* The results stay mounted, so closing the search keeps the scroll position and the map. */}
        <View aria-hidden={showsRecentSearches} style={styles.content}>
          <BrowseResults />
        </View>
        {showsRecentSearches && (
          <View style={styles.overlay}>
            <RecentSearches />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  searchBar: {
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: 0,
    zIndex: 2,
    backgroundColor: colors.background,
  },
}));
