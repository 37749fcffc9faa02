import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPlace, buildSnapshot } from '../factories/directory';
import type { DeviceOptions } from '../helpers/createTestDevice';
import { pressButton } from '../helpers/pressButton';
import { advanceTimers, launchApp, renderApp } from '../helpers/renderApp';

async function openSettings(options?: DeviceOptions) {
  const app = await renderApp({
    snapshot: buildSnapshot([buildPlace()], { version: 14 }),
    ...options,
  });
  await app.navigate('Tabs', { screen: 'Settings' });
  return app;
}

it('shows the directory version and date, and the app version', async () => {
  await openSettings();

  expect(screen.getByText('1 place saved')).toBeOnTheScreen();
  expect(
    screen.getByText('Directory version 14 · 8 Jan 2027'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Gabay Halal 1.0.0')).toBeOnTheScreen();
});

describe('Check for update', () => {
  const newerSnapshot = buildSnapshot([buildPlace(), buildPlace()], {
    version: 15,
  });

  it('says that the directory is up to date', async () => {
    await openSettings();

    await pressButton('Check for update');

    expect(screen.getByText('Your directory is up to date')).toBeOnTheScreen();
  });

  it('downloads a newer directory', async () => {
    const { device } = await openSettings();
    device.server.snapshot = newerSnapshot;

    await pressButton('Check for update');

    expect(
      screen.getByText('Updated to the latest directory'),
    ).toBeOnTheScreen();
    expect(screen.getByText('2 places saved')).toBeOnTheScreen();
  });

  it('says that the phone is offline', async () => {
    const { device } = await openSettings();
    await act(async () => device.network.setOnline(false));

    await pressButton('Check for update');

    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  });

  it('is busy until a slow server times out, and keeps the directory', async () => {
    const { device } = await openSettings();
    device.server.mode = 'slow';
    await pressButton('Check for update');
    expect(screen.getByRole('button', { name: 'Checking…' })).toBeDisabled();

    await advanceTimers(15_000);

    expect(
      screen.getByText('Using saved directory (8 Jan 2027)'),
    ).toBeOnTheScreen();
  });

  it('says that storage is full', async () => {
    const { device } = await openSettings();
    device.server.snapshot = newerSnapshot;
    jest
      .spyOn(device.database, 'executeBatch')
      .mockRejectedValue(new Error('database or disk is full'));

    await pressButton('Check for update');

    expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
  });
});

describe('language', () => {
  async function chooseFilipino() {
    await pressButton('Language, English');
    fireEvent.press(screen.getByRole('radio', { name: 'Filipino' }));
    await advanceTimers();
  }

  it("follows the phone's language by default", async () => {
    await openSettings({ languageCodes: ['tl'] });

    expect(
      screen.getByRole('button', { name: 'Wika, Filipino' }),
    ).toBeOnTheScreen();
  });

  it('switches at once', async () => {
    await openSettings();

    await chooseFilipino();

    expect(screen.getByText('Tingnan kung may update')).toBeOnTheScreen();
  });

  it('keeps the choice after a restart', async () => {
    const { device, unmount } = await openSettings();
    await chooseFilipino();
    unmount();

    await launchApp(device);

    expect(screen.getByRole('tab', { name: 'Hanapin' })).toBeOnTheScreen();
  });
});

describe('pages', () => {
  it.each([
    ['Disclaimer', 'A guide, not a certifier'],
    ['Privacy', 'Location stays on this device'],
    ['Data sources', /OpenStreetMap contributors, Open Database License/],
    ['Crash log', 'No crashes recorded'],
  ])('%s shows "%s"', async (label, text) => {
    await openSettings();

    await pressButton(label);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('counts the offline provinces', async () => {
    const { services } = await openSettings();

    act(() => {
      services.offlineMaps.downloadProvince('Metro Manila');
    });
    await advanceTimers(30_000);

    expect(
      screen.getByRole('button', { name: 'Offline maps, 1 province' }),
    ).toBeOnTheScreen();
  });
});

describe('Delete all my data', () => {
  async function openConfirmation() {
    const app = await openSettings();
    await act(() => app.services.savedPlaces.savePlace(buildPlace()));
    await pressButton('Delete all my data');
    return app;
  }

  it('deletes nothing after Cancel', async () => {
    const { services } = await openConfirmation();

    await pressButton('Cancel');

    expect(services.savedPlaces.store.getState()).toHaveLength(1);
  });

  it('shows a failure, and still deletes the rest', async () => {
    const { services } = await openConfirmation();
    jest.spyOn(services.reminders, 'deleteAll').mockRejectedValue(new Error());

    await pressButton('Delete everything');

    expect(
      screen.getByText('Some of your data couldn’t be deleted'),
    ).toBeOnTheScreen();
    expect(services.savedPlaces.store.getState()).toEqual([]);
  });
});

it('carries the copyright notice and the terms of a bundled library', async () => {
  await openSettings();
  await pressButton('Data sources');

  await pressButton(/^ISC/);

  expect(screen.getByText('supercluster')).toBeOnTheScreen();
  expect(screen.getByText(/Copyright.*Mapbox/)).toBeOnTheScreen();
  expect(screen.getByText(/Permission to use, copy, modify/)).toBeOnTheScreen();
});
