import { screen } from '@testing-library/react-native';
import { pressNearMe } from '../helpers/browse';
import { renderApp } from '../helpers/renderApp';

test('acceptance check 3: a denied location opens the province picker', async () => {
  const { device } = await renderApp();
  device.positionProvider.result = { status: 'denied' };

  await pressNearMe();

  expect(
    screen.getByText('Location off — choose a province instead'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('radio', { name: /^Metro Manila/ }),
  ).toBeOnTheScreen();
});
