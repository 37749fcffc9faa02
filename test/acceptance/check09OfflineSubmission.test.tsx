import { act, screen } from '@testing-library/react-native';
import { advanceTimers, renderApp } from '../helpers/renderApp';
import { submitNewPlace } from '../helpers/submissionForm';

it('acceptance check 9: a listing submitted offline is queued, then sent when online', async () => {
  const { device } = await renderApp();
  act(() => device.network.setOnline(false));

  await submitNewPlace('Pastil sa Kanto');

  expect(screen.getByText('Will send when online')).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeOnTheScreen();
  expect(device.server.submissions.size).toBe(0);

  act(() => device.network.setOnline(true));
  await advanceTimers();

  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(
    screen.getByText('Thanks — an editor will review it'),
  ).toBeOnTheScreen();
  expect([...device.server.submissions.values()]).toMatchObject([
    { kind: 'new', payload: { name: 'Pastil sa Kanto' } },
  ]);
});
