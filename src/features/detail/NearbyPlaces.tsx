import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { PlaceFilter } from '../../domain/directory';
import { getDistanceMeters } from '../../domain/distance';
import type { Place } from '../../domain/types';
import { useDirectoryQuery } from '../../hooks/useDirectoryQuery';
import { spacing } from '../../styles/tokens';
import { NearbyRow } from './NearbyRow';

const PLACE_COUNT = 3;
const RADIUS_KM = 50;

const FILTERS = {
  mosque: { category: 'mosque' },
  // The repository counts "All halal" as having halal options.
  food: { category: 'food', badges: ['halal_options'] },
} satisfies Record<string, PlaceFilter>;

interface Props {
  origin: Place;
}

/** The nearest halal food for a mosque, and the nearest mosques for any other place. */
export function NearbyPlaces({ origin }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const category = origin.category === 'mosque' ? 'food' : 'mosque';
  const { data, isError, refetch } = useDirectoryQuery(
    ['nearbyPlaces', origin.id],
    repository =>
      repository.findNearest(origin, {
        ...FILTERS[category],
        limit: PLACE_COUNT,
      }),
  );

  if (isError) {
    return (
      <Notice
        title={t('detail.nearby.failed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!data) {
    return null;
  }
  const nearbyPlaces = data
    .map(place => ({ place, meters: getDistanceMeters(origin, place) }))
    .filter(({ meters }) => meters <= RADIUS_KM * 1000);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="rowTitle">
          {t(`detail.nearby.${category}.title`)}
        </Text>
        {nearbyPlaces.length > 0 && (
          <Text variant="caption" color="secondaryText">
            {t('detail.nearby.caption')}
          </Text>
        )}
      </View>
      {nearbyPlaces.map(({ place, meters }) => (
        <NearbyRow
          key={place.id}
          place={place}
          meters={meters}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('PlaceDetail', { placeId: place.id }),
            )
          }
        />
      ))}
      {nearbyPlaces.length === 0 && (
        <>
          <Text color="secondaryText">
            {t(`detail.nearby.${category}.empty`, { distance: RADIUS_KM })}
          </Text>
          <Button
            isCompact
            variant="secondary"
            icon="plus"
            label={t('detail.nearby.add')}
            onPress={() => navigation.navigate('SubmissionForm')}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
