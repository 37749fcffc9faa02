const TIME_PATTERN =
  /^(\d{1,2})(?:[:.,; ]?([0-5]\d)(?::00)?)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

/** Philippine signs write noon and midnight as "12nn" and "12mn". */
function normalizeTimeText(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/^(12\D?(?:\d\d)? ?)(?:nn|noon)$/, '$1pm')
    .replace(/^(12\D?(?:\d\d)? ?)(?:mn|midnight)$/, '$1am')
    .replace(/^24(?:\D?00)?$/, '00:00');
}

/**
 * Returns each minute of the day that `text` can mean: two for "7.30", one for
 * "730pm" or "19:30", and none for text that is not a time.
 */
export function parseTypedTime(text: string): number[] {
  const match = TIME_PATTERN.exec(normalizeTimeText(text));
  if (!match) {
    return [];
  }
  const [, hourText, minuteText = '0', meridiem] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (hour === 0 || hour > 12) {
    const contradictsMeridiem = meridiem === (hour === 0 ? 'p' : 'a');
    return hour > 23 || contradictsMeridiem ? [] : [hour * 60 + minute];
  }
  const morningMinute = (hour % 12) * 60 + minute;
  const afternoonMinute = morningMinute + 12 * 60;
  if (meridiem) {
    return [meridiem === 'a' ? morningMinute : afternoonMinute];
  }
  return [morningMinute, afternoonMinute];
}

/** Formats minutes since midnight as HH:mm. */
export function format24HourTime(minuteOfDay: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  return `${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(
    minuteOfDay % 60,
  )}`;
}
