import { createTimetable } from '../../domain/iqamah/timetable';
import type { Place } from '../../domain/types';
import { useDirectoryQuery } from '../../hooks/useDirectoryQuery';

/** Loads the timetable of `place`. Only a mosque has one. */
export function useTimetable(place: Place) {
  return useDirectoryQuery(
    ['timetable', place.id],
    async repository =>
      createTimetable(place, await repository.getIqamahTimes([place.id])),
    { enabled: place.category === 'mosque' },
  );
}
