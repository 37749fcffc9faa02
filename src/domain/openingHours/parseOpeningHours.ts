import { daysInWeek, minutesInDay } from 'date-fns/constants';

/** Minutes since the day's midnight. An overnight range has `end` above 1440. */
export interface TimeRange {
  start: number;
  end: number;
}

/** The ranges that start on each weekday, sorted and disjoint. Index 0 is Sunday. */
export type WeeklyHours = TimeRange[][];

interface Rule {
  weekdays: number[];
  ranges: TimeRange[];
  replacesEarlierRules: boolean;
}

const DAY_CODES = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];
const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

// The grammar, applied to text in lower case without whitespace.
const DAY = '(?:sun?|mon?|tue?|wed?|thu?|fri?|sat?)';
const DAY_SPAN = `(?:${DAY}(?:-${DAY})?|ph)`;
const TIME = '\\d{1,2}:[0-5]\\d';
const TIME_RANGE = `${TIME}-${TIME}`;
const RULE_PATTERN = new RegExp(
  `([;,])(${DAY_SPAN}(?:,${DAY_SPAN})*)?` +
    `(${TIME_RANGE}(?:,${TIME_RANGE})*|24/7|off|closed)`,
  'g',
);

function parseDaySpan(daySpan: string): number[] {
  const [first = 0, last = first] = daySpan
    .split('-')
    .map(day => DAY_CODES.indexOf(day.slice(0, 2)));
  const dayCount = ((last - first + daysInWeek) % daysInWeek) + 1;
  return ALL_WEEKDAYS.slice(0, dayCount).map(
    offset => (first + offset) % daysInWeek,
  );
}

function parseWeekdays(dayList: string): number[] | undefined {
  const daySpans = dayList.split(',');
  const weekdays = new Set(
    daySpans.filter(daySpan => daySpan !== 'ph').flatMap(parseDaySpan),
  );
  // The app has no holiday calendar, so "PH" is accepted only where it is redundant.
  const dependsOnHolidays =
    daySpans.includes('ph') && weekdays.size < daysInWeek;
  return dependsOnHolidays ? undefined : [...weekdays];
}

function parseTimeRange(timeRange: string): TimeRange | undefined {
  const [startHour = 0, startMinute = 0, endHour = 0, endMinute = 0] = timeRange
    .split(/[:-]/)
    .map(Number);
  const start = startHour * 60 + startMinute;
  const statedEnd = endHour * 60 + endMinute;
  const end = statedEnd > start ? statedEnd : statedEnd + minutesInDay;
  // "9:00-5:00" is more likely 12-hour notation than a 20-hour day.
  const isAmbiguous =
    end > statedEnd && startHour <= 12 && /-\d:/.test(timeRange);
  const isValid = start < minutesInDay && end - start <= minutesInDay;
  return isValid && !isAmbiguous ? { start, end } : undefined;
}

function parseRanges(timeList: string): TimeRange[] | undefined {
  if (timeList === 'off' || timeList === 'closed') {
    return [];
  }
  if (timeList === '24/7') {
    return [{ start: 0, end: minutesInDay }];
  }
  const ranges = timeList.split(',').map(parseTimeRange);
  return ranges.every(range => range !== undefined) ? ranges : undefined;
}

function parseRule(match: RegExpMatchArray): Rule | undefined {
  const [, separator, dayList, timeList = ''] = match;
  const weekdays = dayList ? parseWeekdays(dayList) : ALL_WEEKDAYS;
  const ranges = parseRanges(timeList);
  if (!weekdays || !ranges) {
    return undefined;
  }
  const isDayOverride = separator === ';' && dayList !== undefined;
  return {
    weekdays,
    ranges,
    replacesEarlierRules: isDayOverride || ranges.length === 0,
  };
}

/** Sorts `ranges` and joins those that overlap or touch. */
export function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const range of [...ranges].sort((a, b) => a.start - b.start)) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

function applyRules(rules: Rule[], weekday: number): TimeRange[] {
  let ranges: TimeRange[] = [];
  for (const rule of rules) {
    if (rule.weekdays.includes(weekday)) {
      ranges = rule.replacesEarlierRules
        ? rule.ranges
        : [...ranges, ...rule.ranges];
    }
  }
  return mergeRanges(ranges);
}

/**
 * Parses the weekly subset of OpenStreetMap's opening_hours syntax. Returns
 * undefined, meaning unknown hours, unless all of `hoursText` is in the subset.
 */
export function parseOpeningHours(hoursText = ''): WeeklyHours | undefined {
  const compactText = hoursText
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[–—]/g, '-')
    .replace(/;$/, '');
  const ruleText = `;${compactText}`;
  const matches = [...ruleText.matchAll(RULE_PATTERN)];
  const isFullMatch = matches.map(match => match[0]).join('') === ruleText;
  const rules = matches.map(parseRule);
  if (!isFullMatch || !rules.every(rule => rule !== undefined)) {
    return undefined;
  }
  return ALL_WEEKDAYS.map(weekday => applyRules(rules, weekday));
}
