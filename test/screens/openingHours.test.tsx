import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { openDetail } from '../helpers/openDetail';
import { advanceTimers } from '../helpers/renderApp';

const FRIDAY = '2027-01-15';
const SATURDAY = '2027-01-16';
const SUNDAY = '2027-01-17';

it.each([
  ['Fr 18:00-02:00', `${SATURDAY} 01:00`, 'Open now · closes 2:00 AM'],
  ['Fr 18:00-02:00', `${SATURDAY} 01:40`, 'Closes soon · 2:00 AM'],
  ['Fr 18:00-02:00', `${FRIDAY} 01:00`, 'Closed · opens 6:00 PM'],
  ['Fr 09:00-11:30,13:30-21:00', `${FRIDAY} 12:15`, 'Closed · opens 1:30 PM'],
  [
    'Mo-Sa 08:00-20:00; Su off',
    `${SUNDAY} 12:00`,
    'Closed · opens Mon 8:00 AM',
  ],
  ['Mo-Sa 00:00-24:00', `${FRIDAY} 12:00`, 'Open now · closes Sun 12:00 AM'],
  ['20:00-26:00', `${FRIDAY} 12:00`, '8:00 PM – 2:00 AM'],
  ['24/7', `${FRIDAY} 12:00`, 'Open 24 hours'],
])('"%s" at %s shows "%s"', async (hoursText, time, expectedText) => {
  await openDetail({ hoursText }, { time });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('groups the days of the week that have equal hours', async () => {
  await openDetail({ hoursText: 'Mo-Sa 08:00-20:00; Fr 14:00-20:00' });

  const weekTexts = screen
    .getAllByText(/^(Mon – Thu|\w+day|Closed|.* – .* PM)$/)
    .map(element => element.props.children);
  expect(weekTexts).toEqual([
    ...['Mon – Thu', '8:00 AM – 8:00 PM'],
    ...['Friday', '2:00 PM – 8:00 PM'],
    ...['Saturday', '8:00 AM – 8:00 PM'],
    ...['Sunday', 'Closed'],
  ]);
});

it.each([
  ['After Maghrib', 'After Maghrib'],
  [undefined, 'Hours not listed'],
])('claims neither open nor closed for %p', async (hoursText, expectedText) => {
  await openDetail({ hoursText });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(/^(Open|Closed)/)).not.toBeOnTheScreen();
});

it('changes to closed while the screen stays open', async () => {
  const { device } = await openDetail(
    { hoursText: '09:00-22:00' },
    { time: `${FRIDAY} 21:59` },
  );

  device.clock.advance(millisecondsInMinute);
  await advanceTimers(millisecondsInMinute);

  expect(screen.getByText('Closed · opens Sat 9:00 AM')).toBeOnTheScreen();
});
