import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildMosque, buildPlace, buildSnapshot } from '../factories/directory';
import { getRowNames, pressNearMe, typeSearch } from '../helpers/browse';
import { layOutMaps } from '../helpers/map';
import { pressButton, pressControl } from '../helpers/pressButton';
import { advanceTimers, renderApp } from '../helpers/renderApp';

const CEBU = {
  province: 'Cebu',
  city: 'Cebu City',
  lat: 10.3,
  lng: 123.9,
} as const;
const snapshot = buildSnapshot([
  buildPlace({
    name: 'Beef Manila',
    badges: ['all_halal'],
    hoursText: '08:00-19:00',
  }),
  buildPlace({ name: 'Beef Sugbo', ...CEBU, hoursText: '08:00-12:00' }),
  buildPlace({
    name: 'Fish Mandaue',
    ...CEBU,
    city: 'Mandaue',
    lat: 10.35,
    hoursText: '24/7',
  }),
  buildMosque({ name: 'Masjid Sugbo', ...CEBU }),
]);

async function chooseProvince(name: RegExp) {
  await pressButton('Province: All provinces');
  await pressControl('radio', name);
}

async function applyFilter(role: 'checkbox' | 'radio', name: string | RegExp) {
  await pressButton('Filters');
  await pressControl(role, name);
  await pressButton(/^Show \d/);
}

test('filters by category', async () => {
  await renderApp({ snapshot });
  await pressControl('radio', 'Mosques');
  expect(getRowNames()).toEqual(['Masjid Sugbo']);
});

test('counts provinces under the other filters', async () => {
  await renderApp({ snapshot });
  await pressControl('radio', 'Food');
  await pressButton('Province: All provinces');
  expect(screen.getByRole('radio', { name: 'Cebu, 2' })).toBeOnTheScreen();
});

test('finds a province by one of its cities', async () => {
  await renderApp({ snapshot });
  await pressButton('Province: All provinces');
  fireEvent.changeText(
    screen.getByPlaceholderText('Search provinces or cities'),
    'mandaue',
  );
  expect(screen.getAllByRole('radio', { name: /, \d+$/ })).toEqual([
    screen.getByRole('radio', { name: 'Cebu, 3' }),
  ]);
});

test('filters by badge', async () => {
  await renderApp({ snapshot });
  await applyFilter('checkbox', 'All halal');
  expect(getRowNames()).toEqual(['Beef Manila']);
});

test('filters by city within a province', async () => {
  await renderApp({ snapshot });
  await chooseProvince(/^Cebu/);
  await applyFilter('radio', 'Mandaue, 1');
  expect(getRowNames()).toEqual(['Fish Mandaue']);
});

test('another province drops the city', async () => {
  await renderApp({ snapshot });
  await chooseProvince(/^Cebu/);
  await applyFilter('radio', 'Mandaue, 1');
  await pressButton('Province: Cebu');
  await pressControl('radio', /^Metro Manila/);
  expect(getRowNames()).toEqual(['Beef Manila']);
});

test('Open now drops a place when it closes', async () => {
  const { device } = await renderApp({ snapshot, time: '2027-01-11 18:59' });
  await applyFilter('radio', 'Open now');
  expect(getRowNames()).toEqual(['Beef Manila', 'Fish Mandaue']);

  device.clock.advance(60_000);
  await advanceTimers(60_000);
  await advanceTimers();

  expect(getRowNames()).toEqual(['Fish Mandaue']);
});

test('Open now counts the places with unknown hours and can show them', async () => {
  await renderApp({ snapshot });
  await applyFilter('radio', 'Open now');
  expect(screen.getByText('1 more place has unknown hours')).toBeOnTheScreen();

  await pressButton('Show');

  expect(getRowNames()).toEqual(['Masjid Sugbo']);
});

test('the map shows the places of the list', async () => {
  const { device } = await renderApp({ snapshot });
  await pressControl('radio', 'Food');
  await chooseProvince(/^Cebu/);
  await typeSearch('beef');
  expect(getRowNames()).toEqual(['Beef Sugbo']);

  await pressControl('radio', 'Map');
  await layOutMaps();

  expect(device.map.props?.points.map(point => point.name)).toEqual([
    'Beef Sugbo',
  ]);
});

test('the filter sheet stays open over a map that loses its last place', async () => {
  await renderApp({ snapshot });
  await pressControl('radio', 'Map');
  await pressButton('Filters');
  await pressControl('checkbox', 'Vegetarian');
  expect(
    screen.getByRole('button', { name: 'Show 0 places' }),
  ).toBeOnTheScreen();
});

test('Clear filters leaves "No places match"', async () => {
  await renderApp({ snapshot });
  await pressControl('radio', 'Stay');
  await typeSearch('beef');
  expect(screen.getByText('No places match')).toBeOnTheScreen();

  await pressButton('Clear filters');

  expect(getRowNames()).toHaveLength(4);
});

test('Near me combines with search', async () => {
  const { device } = await renderApp({ snapshot });
  device.positionProvider.setPosition(CEBU);
  await typeSearch('beef');
  await pressNearMe();
  expect(getRowNames()).toEqual(['Beef Sugbo', 'Beef Manila']);
});

test('an approximate position sorts the list and is labelled', async () => {
  const { device } = await renderApp({ snapshot });
  device.positionProvider.setPosition({ lat: 10.4, lng: 123.9 }, true);
  await pressNearMe();
  expect(getRowNames()[0]).toBe('Fish Mandaue');
  expect(screen.getByText(/nearest first, approximate/)).toBeOnTheScreen();
});

test('Near me follows the user after a return to the app', async () => {
  const { device } = await renderApp({ snapshot });
  device.positionProvider.setPosition(CEBU);
  await pressNearMe();
  device.positionProvider.setPosition({ lat: 14.6, lng: 121 });
  await act(async () => device.foreground.enterForeground());
  await advanceTimers();
  expect(getRowNames()[0]).toBe('Beef Manila');
});

test('a second press turns Near me off', async () => {
  const { device } = await renderApp({ snapshot });
  device.positionProvider.setPosition(CEBU);
  await pressNearMe();
  await pressNearMe();
  expect(screen.queryByText(/ km$/)).not.toBeOnTheScreen();
});

test.each([
  ['timeout', "Couldn't get your position"],
  ['unavailable', /turn on Location/],
] as const)('Near me explains the outcome %s', async (status, expectedText) => {
  const { device } = await renderApp({ snapshot });
  device.positionProvider.result = { status };
  await pressNearMe();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
