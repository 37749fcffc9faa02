import { getOpenState } from '../../../src/domain/openingHours/openState';
import { parseOpeningHours } from '../../../src/domain/openingHours/parseOpeningHours';
import { parseManilaTime } from '../../helpers/time';

const FRIDAY = '2027-01-15';
const SATURDAY = '2027-01-16';
const SUNDAY = '2027-01-17';
const MONDAY = '2027-01-18';
const NEXT_FRIDAY = '2027-01-22';

function getStateAt(hoursText: string, dateTime: string) {
  const hours = parseOpeningHours(hoursText);
  return hours && getOpenState(hours, parseManilaTime(dateTime));
}

describe('getOpenState', () => {
  const splitFriday = 'Fr 09:00-11:30,13:30-21:00';

  it.each([
    ['Fr 18:00-02:00', `${SATURDAY} 01:00`, `${SATURDAY} 02:00`],
    ['20:00-26:00', `${SATURDAY} 01:59:59`, `${SATURDAY} 02:00`],
    [splitFriday, `${FRIDAY} 09:00`, `${FRIDAY} 11:30`],
    ['Mo-Sa 00:00-24:00', `${FRIDAY} 10:00`, `${SUNDAY} 00:00`],
    ['Sa 18:00-02:00', `${SUNDAY} 01:00`, `${SUNDAY} 02:00`],
    ['11:30-16:30; 17:30-23:00', `${FRIDAY} 12:00`, `${FRIDAY} 16:30`],
  ])('"%s" is open at %s until %s', (hoursText, now, closingTime) => {
    expect(getStateAt(hoursText, now)).toEqual({
      isOpen: true,
      nextChangeAt: parseManilaTime(closingTime),
    });
  });

  it.each([
    ['Fr 18:00-02:00', `${FRIDAY} 01:00`, `${FRIDAY} 18:00`],
    [splitFriday, `${FRIDAY} 12:15`, `${FRIDAY} 13:30`],
    [splitFriday, `${FRIDAY} 21:00`, `${NEXT_FRIDAY} 09:00`],
    ['Mo-Sa 08:00-20:00; Su off', `${SUNDAY} 12:00`, `${MONDAY} 08:00`],
    ['08:00-20:00; Fr 14:00-20:00', `${FRIDAY} 12:00`, `${FRIDAY} 14:00`],
  ])('"%s" is closed at %s until %s', (hoursText, now, openingTime) => {
    expect(getStateAt(hoursText, now)).toEqual({
      isOpen: false,
      nextChangeAt: parseManilaTime(openingTime),
    });
  });

  it.each(['24/7', 'Mo-Su 00:00-24:00', '00:00-00:00', '06:00-06:00'])(
    '"%s" never closes',
    hoursText => {
      expect(getStateAt(hoursText, `${FRIDAY} 23:59`)).toEqual({
        isOpen: true,
      });
    },
  );

  it('has no next change for a place that never opens', () => {
    expect(getStateAt('off', `${FRIDAY} 12:00`)).toEqual({ isOpen: false });
  });

  it("keeps an overnight range when the next day's rule follows it", () => {
    expect(
      getStateAt('Mo-Sa 18:00-02:00; Su off', `${SUNDAY} 01:00`),
    ).toMatchObject({ isOpen: true });
  });

  it('drops an overnight range whose first day is off', () => {
    expect(
      getStateAt('Mo-Su 18:00-02:00; Su off', `${MONDAY} 01:00`),
    ).toMatchObject({ isOpen: false });
  });
});

describe('parseOpeningHours', () => {
  it.each([
    undefined,
    '',
    ' ; ',
    'After Maghrib',
    'Mo-Fr',
    'Mo-Fr 09:00-17:00 except in Ramadan',
    'Mo-Fr 09:00-17:00; PH off',
    'Mo-Fr,PH 09:00-17:00',
    'Dec 25 off',
    'sunrise-sunset',
    '18:00+',
    '9:00-5:00',
    '25:00-26:00',
    '09:60-17:00',
    '08:00-40:00',
  ])('treats %p as unknown', hoursText => {
    expect(parseOpeningHours(hoursText)).toBeUndefined();
  });

  it.each([
    'mon-sun 9:00-21:00',
    'Mo - Su 09:00 – 21:00;',
    'Mo-Su09:00-21:00',
    'Mo-Su,PH 09:00-21:00',
    'Th-We 09:00-12:00, 12:00-21:00',
  ])('reads "%s" as 09:00-21:00 on every day', hoursText => {
    expect(parseOpeningHours(hoursText)).toEqual(
      Array(7).fill([{ start: 9 * 60, end: 21 * 60 }]),
    );
  });
});
