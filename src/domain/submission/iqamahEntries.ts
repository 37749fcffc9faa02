import { constraints } from '../../api/constraints.gen';
import { parseClockTime } from '../manilaTime';
import type { Prayer, SubmissionBody } from '../types';
import type { FormValues, IqamahEntry } from './draft';
import { format24HourTime, parseTypedTime } from './typedTime';

type SubmittedIqamahTime = NonNullable<SubmissionBody['iqamahTimes']>[number];

export const MAX_OFFSET_MINUTES = constraints.OffsetMinutes.maximum;
export const MAX_SESSION_INDEX = constraints.SessionIndex.maximum;
const PLAUSIBLE_RANGES = constraints.ClockTime['x-plausible-ranges'];

/** Both bounds are inclusive, in minutes since midnight. */
export function getPlausibleRange(prayer: Prayer) {
  const [earliest, latest] = PLAUSIBLE_RANGES[prayer];
  return { earliest: parseClockTime(earliest), latest: parseClockTime(latest) };
}

/** Returns the reading of `text` that suits `prayer`, as a minute of the day. */
export function parsePrayerTime(
  prayer: Prayer,
  text: string,
): number | undefined {
  const { earliest, latest } = getPlausibleRange(prayer);
  return parseTypedTime(text).find(
    minute => minute >= earliest && minute <= latest,
  );
}

function parseOffsetMinutes(text: string): number | undefined {
  const minutes = Number(/^\+? ?(\d+) ?(m|mins?)?$/i.exec(text.trim())?.[1]);
  return minutes <= MAX_OFFSET_MINUTES ? minutes : undefined;
}

/** Returns undefined for an empty, unreadable or implausible entry. */
export function parseIqamahEntry({
  prayer,
  sessionIndex,
  mode,
  text,
}: IqamahEntry): SubmittedIqamahTime | undefined {
  const session = sessionIndex > 0 ? { prayer, sessionIndex } : { prayer };
  if (mode === 'offset') {
    const offsetMinutes = parseOffsetMinutes(text);
    return offsetMinutes === undefined
      ? undefined
      : { ...session, offsetMinutes };
  }
  const minute = parsePrayerTime(prayer, text);
  return minute === undefined
    ? undefined
    : { ...session, time: format24HourTime(minute) };
}

export function findSameSession(
  entries: IqamahEntry[],
  { prayer, sessionIndex }: Pick<IqamahEntry, 'prayer' | 'sessionIndex'>,
): IqamahEntry | undefined {
  return entries.find(
    entry => entry.prayer === prayer && entry.sessionIndex === sessionIndex,
  );
}

function hasSameTime(a: IqamahEntry, b: IqamahEntry): boolean {
  const describeTime = (entry: IqamahEntry) => {
    const parsed = parseIqamahEntry(entry);
    return parsed?.time ?? parsed?.offsetMinutes ?? entry.text;
  };
  return a.mode === b.mode && describeTime(a) === describeTime(b);
}

/** Returns the entries of a mosque that the user filled in or changed. */
export function getChangedEntries(
  values: FormValues,
  prefilledValues: FormValues,
): IqamahEntry[] {
  if (values.category !== 'mosque') {
    return [];
  }
  return values.iqamahEntries.filter(entry => {
    const listed = findSameSession(prefilledValues.iqamahEntries, entry);
    return entry.text.trim() !== '' && !(listed && hasSameTime(entry, listed));
  });
}
