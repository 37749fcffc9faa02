import type { TimeRange, WeeklyHours } from './parseOpeningHours';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

interface DayGroup {
  weekdays: number[];
  ranges: TimeRange[];
}

/** Groups consecutive days with equal hours, from Monday to Sunday. */
export function groupEqualDays(hours: WeeklyHours): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const weekday of WEEKDAYS_FROM_MONDAY) {
    const ranges = hours[weekday] ?? [];
    const previous = groups[groups.length - 1];
    if (
      previous &&
      JSON.stringify(previous.ranges) === JSON.stringify(ranges)
    ) {
      previous.weekdays.push(weekday);
    } else {
      groups.push({ weekdays: [weekday], ranges });
    }
  }
  return groups;
}
