import { screen } from '@testing-library/react-native';
import { buildPlace, buildSnapshot } from '../factories/directory';
import { getRowNames } from '../helpers/browse';
import { createTestDevice } from '../helpers/createTestDevice';
import { pressButton } from '../helpers/pressButton';
import { launchApp } from '../helpers/renderApp';

test('acceptance check 1: a fresh install lists as many places as placeCount', async () => {
  const places = Array.from({ length: 1240 }, (_item, index) =>
    buildPlace({ name: `Kitchen ${1000 + index}` }),
  );
  await launchApp(createTestDevice({ snapshot: buildSnapshot(places) }));
  expect(screen.getByText('A guide, not a certifier')).toBeOnTheScreen();

  await pressButton('Continue');

  expect(screen.getByText('1,240 places')).toBeOnTheScreen();
  expect(getRowNames().slice(0, 2)).toEqual(['Kitchen 1000', 'Kitchen 1001']);
});
