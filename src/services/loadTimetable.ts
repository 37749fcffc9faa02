import { createTimetable, type Timetable } from '../domain/iqamah/timetable';
import type { Place } from '../domain/types';
import type { DirectoryRepository } from '../storage/directory/directoryRepository';

export async function loadTimetable(
  repository: DirectoryRepository,
  place: Place,
): Promise<Timetable> {
  return createTimetable(place, await repository.getIqamahTimes([place.id]));
}
