import fc from 'fast-check';
import ReferenceHours from 'opening_hours';
import { getOpenState } from '../../../src/domain/openingHours/openState';
import { parseOpeningHours } from '../../../src/domain/openingHours/parseOpeningHours';

const PROPERTY_OPTIONS = { seed: 20270115, numRuns: 400 };
const LAST_SLOT = 48;

/** Formats a count of half hours as HH:mm. */
function formatSlot(slot: number): string {
  const hour = String(Math.floor(slot / 2)).padStart(2, '0');
  return `${hour}:${slot % 2 === 0 ? '00' : '30'}`;
}

function joinItems(
  item: fc.Arbitrary<string>,
  separator: string,
  maxLength: number,
) {
  return fc
    .array(item, { minLength: 1, maxLength })
    .map(items => items.join(separator));
}

const day = fc.constantFrom('Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su');
const dayList = joinItems(joinItems(day, '-', 2), ',', 2);
const slotPair = fc.tuple(fc.nat(LAST_SLOT - 1), fc.nat(LAST_SLOT));
const formatRange = (slots: number[]) => slots.map(formatSlot).join('-');
const anyRange = slotPair.map(formatRange);
const sameDayRange = slotPair
  .filter(([start, end]) => start < end)
  .map(formatRange);

function buildRule(times: fc.Arbitrary<string>) {
  return fc.tuple(dayList, times).map(parts => parts.join(' '));
}

const wallClockTime = fc.record({
  dayOfMonth: fc.integer({ min: 10, max: 16 }),
  minute: fc.nat(LAST_SLOT - 1).map(slot => slot * 30),
});

type WallClockTime = { dayOfMonth: number; minute: number };

// The reference reads the process's zone and ours reads Asia/Manila, so both
// are compared by wall-clock time.
function getStates(hoursText: string, { dayOfMonth, minute }: WallClockTime) {
  const localTime = new Date(2027, 0, dayOfMonth, 0, minute);
  const manilaTime = Date.UTC(2027, 0, dayOfMonth, -8, minute);
  const reference = new ReferenceHours(hoursText);
  const referenceChange = reference.getNextChange(
    localTime,
    new Date(2027, 0, 31),
  );
  const hours = parseOpeningHours(hoursText);
  return {
    actual: hours && getOpenState(hours, manilaTime),
    expected: {
      isOpen: reference.getState(localTime),
      nextChangeAt:
        referenceChange &&
        manilaTime + referenceChange.getTime() - localTime.getTime(),
    },
  };
}

function assertAgreement(hoursText: fc.Arbitrary<string>): void {
  fc.assert(
    fc.property(hoursText, wallClockTime, (text, time) => {
      const { actual, expected } = getStates(text, time);
      expect(actual).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
}

// The generated texts avoid the two deliberate differences in docs/opening-hours.md.
describe('compared with the opening_hours package', () => {
  it('agrees on rules that replace earlier ones', () => {
    const times = fc.oneof(joinItems(sameDayRange, ',', 2), fc.constant('off'));
    assertAgreement(joinItems(buildRule(times), '; ', 4));
  });

  it('agrees on additional rules with overnight ranges', () => {
    assertAgreement(joinItems(buildRule(joinItems(anyRange, ',', 2)), ', ', 3));
  });

  it('agrees on a time list without days', () => {
    assertAgreement(joinItems(anyRange, ',', 3));
  });
});
