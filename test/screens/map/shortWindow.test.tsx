import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressButton, pressControl } from '../../helpers/pressButton';
import { MARAWI_MOSQUE, openMap } from './openMap';

beforeAll(() => {
  Dimensions.set({
    window: { width: 320, height: 568, scale: 2, fontScale: 1 },
  });
});

it('gives the room of the category tiles to the map', async () => {
  await openMap();
  expect(screen.queryByRole('radio', { name: 'Mosques' })).toBeNull();
});

it('offers the categories in the filter sheet', async () => {
  await openMap();

  await pressButton('Filters');
  await pressControl('radio', 'Mosques');
  await pressButton('Show 1 place');

  expect(screen.getByText('1 place · Mosques')).toBeOnTheScreen();
});

it('gives the room of the controls to the selected pin', async () => {
  await openMap();

  await pressButton(MARAWI_MOSQUE.name);

  expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
});
