import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { PlaceQuery } from '../../domain/directory';
import { getDayNumber } from '../../domain/manilaTime';
import { useDirectoryQuery } from '../../hooks/useDirectoryQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../i18n/formatter';
import { ResultNote } from './ResultNote';
import { useBrowseFilters } from './useBrowseQuery';

interface Props {
  query: PlaceQuery;
  correctedText?: string;
}

export function ResultNotes({ query, correctedText }: Props) {
  const { t } = useTranslation();
  const { browse, directory } = useServices();
  const { meta, failure } = useStore(directory.store);
  const isOnline = useIsOnline();
  const { hours } = useBrowseFilters();
  const unknownHoursQuery: PlaceQuery = { ...query, hours: 'unknown' };
  const { data: unknownCount = 0 } = useDirectoryQuery(
    ['placeCount', unknownHoursQuery],
    repository => repository.countPlaces(unknownHoursQuery),
    { enabled: hours === 'open', keepsPreviousData: true },
  );

  return (
    <>
      {correctedText !== undefined && (
        <ResultNote
          icon="corner-down-right"
          color="accent"
          text={t('browse.correction', { text: correctedText })}
        />
      )}
      {hours === 'open' && unknownCount > 0 && (
        <ResultNote
          icon="help-circle"
          text={t('browse.hours.unknownCount', { count: unknownCount })}
          action={{
            label: t('browse.hours.showUnknown'),
            onPress: () => browse.setFilters({ hours: 'unknown' }),
          }}
        />
      )}
      {hours === 'unknown' && (
        <ResultNote
          icon="help-circle"
          text={t('browse.hours.unknownNote')}
          action={{
            label: t('common.back'),
            onPress: () => browse.setFilters({ hours: 'open' }),
          }}
        />
      )}
      {meta && (failure !== null || !isOnline) && (
        <ResultNote
          icon="cloud-off"
          text={t('browse.savedDirectory', {
            date: formatDate(t, getDayNumber(Date.parse(meta.publishedAt))),
          })}
        />
      )}
    </>
  );
}
