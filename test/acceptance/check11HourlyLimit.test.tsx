import { screen } from '@testing-library/react-native';
import { pressButton } from '../helpers/pressButton';
import { renderApp } from '../helpers/renderApp';
import { submitNewPlace } from '../helpers/submissionForm';

it('acceptance check 11: a sixth submission within an hour is blocked', async () => {
  const { device, services } = await renderApp();
  for (let count = 1; count <= 5; count += 1) {
    await submitNewPlace(`Pastil sa Kanto ${count}`);
    await pressButton('Back');
  }

  await submitNewPlace('Pastil sa Kanto 6');

  expect(screen.getByText('Try again later')).toBeOnTheScreen();
  expect(services.submissions.store.getState()).toHaveLength(5);
  expect(device.server.submissions.size).toBe(5);
});
