import {
  parseClosingTime,
  parseOpeningPeriods,
  parseOpeningTime,
  WEEKDAYS_FROM_MONDAY,
  type OpeningPeriod,
} from '../../../domain/submission/openingPeriods';
import { formatClockTime } from '../../../i18n/formatter';

/** An opening period while it is typed. */
export interface PeriodInput {
  weekdays: number[];
  opensText: string;
  closesText: string;
}

/** Returns an empty input for the days that `inputs` leave out. */
export function createNextInput(inputs: PeriodInput[]): PeriodInput {
  const weekdays = WEEKDAYS_FROM_MONDAY.filter(
    weekday => !inputs.some(input => input.weekdays.includes(weekday)),
  );
  return { weekdays, opensText: '', closesText: '' };
}

export function createPeriodInputs(hoursText: string): PeriodInput[] {
  const inputs = parseOpeningPeriods(hoursText).map(period => ({
    weekdays: period.weekdays,
    opensText: formatClockTime(period.opensAt),
    closesText: formatClockTime(period.closesAt),
  }));
  return inputs.length > 0 ? inputs : [createNextInput([])];
}

export function parseInputTimes({ opensText, closesText }: PeriodInput) {
  const opensAt = parseOpeningTime(opensText);
  return { opensAt, closesAt: parseClosingTime(closesText, opensAt) };
}

export function parsePeriodInput(
  input: PeriodInput,
): OpeningPeriod | undefined {
  const { weekdays } = input;
  const { opensAt, closesAt } = parseInputTimes(input);
  return weekdays.length > 0 && opensAt !== undefined && closesAt !== undefined
    ? { weekdays, opensAt, closesAt }
    : undefined;
}
