import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow } from '../../components/OptionRow';
import type { PlaceQuery } from '../../domain/directory';
import type { Province } from '../../domain/types';
import { useDirectoryQuery } from '../../hooks/useDirectoryQuery';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../i18n/formatter';

interface Props {
  query: PlaceQuery;
  province: Province;
}

/** Every city of the province, with its count under the other filters. */
export function CityOptions({ query, province }: Props) {
  const { t } = useTranslation();
  const { setFilters } = useServices().browse;
  const anyCityQuery = { ...query, city: undefined };
  const { data } = useDirectoryQuery(
    ['cityCounts', anyCityQuery],
    async repository => ({
      cities: await repository.getCityCounts({ province }),
      matches: await repository.getCityCounts(anyCityQuery),
    }),
    { keepsPreviousData: true },
  );
  return (
    <View role="radiogroup">
      <OptionRow
        label={t('browse.filters.allCities', { province })}
        isSelected={!query.city}
        onPress={() => setFilters({ city: undefined })}
      />
      {data?.cities.map(({ name }) => (
        <OptionRow
          key={name}
          label={name}
          value={formatCount(
            data.matches.find(match => match.name === name)?.placeCount ?? 0,
          )}
          isSelected={name === query.city}
          onPress={() => setFilters({ city: name })}
        />
      ))}
    </View>
  );
}
