import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { getQueryKey, type PlaceQuery } from '../../domain/directory';
import { useDirectoryQuery } from '../../hooks/useDirectoryQuery';
import { createThemedStyles, useColors } from '../../styles/theme';
import { PlacesMap } from './PlacesMap';
import { useLayoutSize } from './useLayoutSize';

interface Props {
  query: PlaceQuery;
}

/** Shows every place that matches `query`, filling its parent. */
export function DirectoryMap({ query }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize();
  // Tile requests disclose the camera, so nothing here may depend on `origin`.
  const filter = { ...query, origin: undefined };
  const { data, isError, refetch } = useDirectoryQuery(
    ['directoryMap', filter],
    async repository => ({
      points: await repository.findMapPoints(filter),
      filterKey: getQueryKey(filter),
    }),
    { keepsPreviousData: true },
  );

  if (isError) {
    return (
      <EmptyState icon="map" tone="error" title={t('map.loadFailed')}>
        <Button label={t('common.retry')} onPress={refetch} />
      </EmptyState>
    );
  }
  return (
    <View testID="map-frame" onLayout={onLayout} style={styles.frame}>
      {data && size ? (
        <PlacesMap {...data} size={size} />
      ) : (
        <ActivityIndicator
          aria-label={t('map.loading')}
          color={colors.secondaryText}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.mapWater,
  },
}));
