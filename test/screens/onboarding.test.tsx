import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice } from '../helpers/createTestDevice';
import { advanceTimers, launchApp } from '../helpers/renderApp';

const CONNECT_TEXT = 'Connect once to download the directory';

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

test('shows the guide notice on the first launch', async () => {
  await launchApp(createTestDevice());

  expect(screen.getByText('A guide, not a certifier')).toBeOnTheScreen();
});

test('does not return after Continue and a restart', async () => {
  const device = createTestDevice();
  const app = await launchApp(device);
  await pressButton('Continue');
  app.unmount();

  await launchApp(device);

  expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
});

test('asks to connect when the first launch is offline', async () => {
  const device = createTestDevice();
  device.network.setOnline(false);

  await launchApp(device);

  expect(screen.getByText(CONNECT_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('offers Continue after Retry downloads the directory', async () => {
  const device = createTestDevice();
  device.server.mode = 'failing';
  await launchApp(device);
  device.server.mode = 'ok';

  await pressButton('Retry');

  expect(screen.queryByText(CONNECT_TEXT)).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
