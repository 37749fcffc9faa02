import { daysInWeek, minutesInDay } from 'date-fns/constants';
import type { HoursFilter } from '../../domain/directory';
import {
  getDayNumber,
  getMinuteOfDay,
  getWeekday,
} from '../../domain/manilaTime';
import { parseOpeningHours } from '../../domain/openingHours/parseOpeningHours';
import type { Place } from '../../domain/types';
import type { SqlCommand } from '../../ports/SqlDatabase';
import { buildInsertCommand, mapChunks } from './insertCommands';

const MINUTES_IN_WEEK = daysInWeek * minutesInDay;

interface OpeningPeriods {
  /** Has an entry for each text that the parser understands. */
  hoursIdsByText: Map<string | undefined, number>;
  commands: SqlCommand[];
}

/** Parses each distinct `hoursText` once, so that "Open now" is plain SQL. */
export async function buildOpeningPeriods(
  places: Place[],
): Promise<OpeningPeriods> {
  const hoursIdsByText = new Map<string | undefined, number>();

  function buildRows(hoursText: string | undefined): number[][] {
    const weeklyHours = parseOpeningHours(hoursText);
    if (!weeklyHours) {
      return [];
    }
    const hoursId = hoursIdsByText.size;
    hoursIdsByText.set(hoursText, hoursId);
    return weeklyHours.flatMap((ranges, weekday) =>
      ranges.map(({ start, end }) => [
        hoursId,
        weekday * minutesInDay + start,
        end - start,
      ]),
    );
  }

  const hoursTexts = [...new Set(places.map(place => place.hoursText))];
  const commands = await mapChunks(hoursTexts, chunk => [
    buildInsertCommand(
      'opening_periods',
      ['hours_id', 'start_minute', 'duration_minutes'],
      chunk.flatMap(buildRows),
    ),
  ]);
  return { hoursIdsByText, commands };
}

export function buildHoursCondition(hours: HoursFilter): SqlCommand {
  if (hours === 'unknown') {
    return { sql: 'hours_id IS NULL' };
  }
  const minuteOfWeek =
    getWeekday(getDayNumber(hours.openAt)) * minutesInDay +
    getMinuteOfDay(hours.openAt);
  // The remainder lets a Saturday-night period reach into Sunday.
  return {
    sql: `hours_id IN (SELECT hours_id FROM opening_periods
      WHERE (? - start_minute) % ${MINUTES_IN_WEEK} < duration_minutes)`,
    params: [minuteOfWeek + MINUTES_IN_WEEK],
  };
}
