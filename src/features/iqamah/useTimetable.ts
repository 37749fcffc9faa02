import type { Place } from '../../domain/types';
import { useDirectoryQuery } from '../../hooks/useDirectoryQuery';
import { loadTimetable } from '../../services/loadTimetable';

/** Loads the timetable of `place`. Only a mosque has one. */
export function useTimetable(place: Place) {
  return useDirectoryQuery(
    ['timetable', place.id],
    repository => loadTimetable(repository, place),
    { enabled: place.category === 'mosque' },
  );
}
