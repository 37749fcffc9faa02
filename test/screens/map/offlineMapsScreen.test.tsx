import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildSnapshot } from '../../factories/directory';
import { createTestDevice } from '../../helpers/createTestDevice';
import { pressButton } from '../../helpers/pressButton';
import { advanceTimers, launchApp, renderApp } from '../../helpers/renderApp';
import { PLACES } from './openMap';

const DOWNLOAD_MS = 3000;

async function openOfflineMaps() {
  const app = await renderApp({ snapshot: buildSnapshot(PLACES) });
  await app.navigate('OfflineMaps');
  return app;
}

async function downloadCebu() {
  await pressButton('Download Cebu');
  await advanceTimers(DOWNLOAD_MS);
}

it('shows the progress of a download', async () => {
  await openOfflineMaps();
  await pressButton('Download Cebu');
  expect(screen.getByText('Downloading · 30%')).toBeOnTheScreen();
});

it('shows the size of a completed download', async () => {
  await openOfflineMaps();
  await downloadCebu();
  expect(screen.getByText(/^Ready offline · \d+ MB$/)).toBeOnTheScreen();
});

it('counts the downloaded provinces in Settings', async () => {
  const { navigate } = await openOfflineMaps();
  await downloadCebu();

  await navigate('Tabs', { screen: 'Settings' });

  expect(screen.getByText('1 province')).toBeOnTheScreen();
});

it('offers a cancelled province again', async () => {
  await openOfflineMaps();
  await pressButton('Download Cebu');

  await pressButton('Cancel Cebu');

  expect(screen.getByRole('button', { name: 'Download Cebu' })).toBeEnabled();
});

it('retries a failed download', async () => {
  const { device } = await openOfflineMaps();
  jest
    .spyOn(device.offlinePackManager, 'downloadPack')
    .mockRejectedValueOnce(new Error('Unauthorized'));
  await downloadCebu();
  expect(screen.getByText('Download didn’t finish')).toBeOnTheScreen();

  await pressButton('Retry Cebu');
  await advanceTimers(DOWNLOAD_MS);

  expect(screen.getByText(/^Ready offline/)).toBeOnTheScreen();
});

it('deletes a map only after confirmation', async () => {
  const { device } = await openOfflineMaps();
  await downloadCebu();
  await pressButton('Delete Cebu');
  expect(device.offlinePackManager.packs.size).toBe(1);

  await pressButton('Delete');

  expect(device.offlinePackManager.packs.size).toBe(0);
});

it('disables downloads while offline and says why', async () => {
  const { device } = await openOfflineMaps();

  act(() => device.network.setOnline(false));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download Cebu' })).toBeDisabled();
});

it('narrows the provinces to the typed text', async () => {
  await openOfflineMaps();

  fireEvent.changeText(screen.getByLabelText('Search provinces'), 'lanao ');

  expect(
    screen.getByRole('button', { name: /^Download / }),
  ).toHaveAccessibleName('Download Lanao del Sur');
});

it('explains that a build without a token has nothing to download', async () => {
  const { navigate } = await launchApp({
    ...createTestDevice(),
    offlinePackManager: undefined,
  });
  await pressButton('Continue');

  await navigate('OfflineMaps');

  expect(screen.getByText('No street maps in this version')).toBeOnTheScreen();
});

it('finds a province by the name of its town', async () => {
  await openOfflineMaps();

  fireEvent.changeText(
    screen.getByPlaceholderText('Search provinces'),
    'marawi',
  );

  expect(screen.getAllByRole('button', { name: /^Download / })).toEqual([
    screen.getByRole('button', { name: 'Download Lanao del Sur' }),
  ]);
});
