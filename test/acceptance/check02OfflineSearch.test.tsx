import { fireEvent, screen } from '@testing-library/react-native';
import { buildPlace, buildSnapshot } from '../factories/directory';
import { getRowNames, getSearchField } from '../helpers/browse';
import { createTestDevice } from '../helpers/createTestDevice';
import { pressButton } from '../helpers/pressButton';
import { advanceTimers, launchApp } from '../helpers/renderApp';

test('acceptance check 2: "beef" is found offline within 1 s, and Detail opens', async () => {
  const snapshot = buildSnapshot([
    buildPlace({ name: 'Beef House' }),
    buildPlace({ name: 'Fish Stall' }),
    buildPlace({
      name: 'Amina Grill',
      tags: ['beef'],
      halalStatement: 'Only halal beef.',
    }),
  ]);
  const device = createTestDevice({ snapshot });
  const firstLaunch = await launchApp(device);
  await pressButton('Continue');
  firstLaunch.unmount();
  device.network.setOnline(false);
  await launchApp(device);

  fireEvent.changeText(getSearchField(), 'beef');
  await advanceTimers(1000);
  expect(getRowNames()).toEqual(['Beef House', 'Amina Grill']);

  await pressButton(/Amina Grill/);
  expect(screen.getByText(/Only halal beef\./)).toBeOnTheScreen();
});
