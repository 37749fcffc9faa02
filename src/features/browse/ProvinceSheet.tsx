import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { OptionRow } from '../../components/OptionRow';
import { SearchField } from '../../components/SearchField';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { PlaceQuery } from '../../domain/directory';
import { findProvinces } from '../../domain/search/findProvinces';
import type { Province } from '../../domain/types';
import { useDirectoryQuery } from '../../hooks/useDirectoryQuery';
import { useServices } from '../../hooks/useServices';
import { useTowns } from '../../hooks/useTowns';
import { formatCount } from '../../i18n/formatter';
import { spacing } from '../../styles/tokens';
import { LocationOffNotice } from './LocationOffNotice';
import type { LocationOffReason } from './useNearMe';

interface Props {
  query: PlaceQuery;
  locationOffReason?: LocationOffReason;
  onClose(): void;
}

/** The counts apply the search text and the other filters. */
export function ProvinceSheet({ query, locationOffReason, onClose }: Props) {
  const { t } = useTranslation();
  const { browse } = useServices();
  const [text, setText] = useState('');
  const countryQuery = { ...query, province: undefined, city: undefined };
  const { data: counts = [], isPending } = useDirectoryQuery(
    ['provinceCounts', countryQuery],
    repository => repository.getProvinceCounts(countryQuery),
    { keepsPreviousData: true },
  );
  const towns = useTowns();

  const countsByProvince = new Map(
    counts.map(({ name, placeCount }) => [name, placeCount]),
  );
  const totalCount = counts.reduce(
    (sum, { placeCount }) => sum + placeCount,
    0,
  );
  const provinces = findProvinces(text, towns);
  const emptyProvinces = provinces.filter(name => !countsByProvince.has(name));

  function renderOption(province: Province | undefined) {
    const placeCount = province ? countsByProvince.get(province) : totalCount;
    return (
      <OptionRow
        key={province}
        label={province ?? t('browse.province.all')}
        value={formatCount(placeCount ?? 0)}
        isSelected={province === query.province}
        onPress={() => {
          browse.setFilters({ province });
          onClose();
        }}
      />
    );
  }

  return (
    <BottomSheet
      isVisible
      isTall
      title={t('browse.province.title')}
      onClose={onClose}
      header={
        <SearchField
          placeholder={t('browse.province.searchPlaceholder')}
          value={text}
          onChangeText={setText}
        />
      }
    >
      {locationOffReason && text === '' && (
        <LocationOffNotice reason={locationOffReason} />
      )}
      {isPending ? (
        <Skeleton cardCount={3} />
      ) : (
        <View role="radiogroup">
          {text === '' && renderOption(undefined)}
          {provinces
            .filter(name => countsByProvince.has(name))
            .map(renderOption)}
          {emptyProvinces.length > 0 && (
            <Text
              role="heading"
              variant="label"
              color="secondaryText"
              style={styles.note}
            >
              {t('browse.province.withoutPlaces')}
            </Text>
          )}
          {emptyProvinces.map(renderOption)}
        </View>
      )}
      {provinces.length === 0 && (
        <Text color="secondaryText" align="center" style={styles.note}>
          {t('browse.province.noMatch')}
        </Text>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
