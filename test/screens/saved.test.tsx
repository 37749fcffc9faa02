import { act, screen } from '@testing-library/react-native';
import type { Snapshot } from '../../src/domain/types';
import { buildPlace, buildSnapshot } from '../factories/directory';
import { openDetail } from '../helpers/openDetail';
import { pressButton } from '../helpers/pressButton';
import { advanceTimers, launchApp, renderApp } from '../helpers/renderApp';
import { BetterSqliteDatabase } from '../fakes/BetterSqliteDatabase';

const kitchen = buildPlace({ id: 'kitchen', name: 'Amina’s Kitchen' });
const grill = buildPlace({ name: 'Sugbo Grill', province: 'Cebu', lat: 10.3 });

async function openSavedTab() {
  const app = await renderApp({ snapshot: buildSnapshot([kitchen, grill]) });
  await act(() => app.services.savedPlaces.savePlace(kitchen));
  await act(() => app.services.savedPlaces.savePlace(grill));
  await app.navigate('Tabs', { screen: 'Saved' });

  async function applyUpdate(snapshot: Snapshot) {
    app.device.server.snapshot = snapshot;
    await act(() => app.services.directory.checkForUpdate({ force: true }));
    await advanceTimers();
  }

  return { ...app, applyUpdate };
}

it('leads from the empty state to Browse', async () => {
  const app = await renderApp();
  await app.navigate('Tabs', { screen: 'Saved' });
  expect(screen.getByText('No saved places yet')).toBeOnTheScreen();

  await pressButton('Browse places');

  expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
});

it('lists a place saved on Detail after a restart', async () => {
  const app = await openDetail(kitchen);
  await pressButton('Save place');
  app.unmount();

  await (await launchApp(app.device)).navigate('Tabs', { screen: 'Saved' });

  expect(screen.getByText('Amina’s Kitchen')).toBeOnTheScreen();
});

it('reports a save that fails, and leaves the heart empty', async () => {
  const { device } = await openDetail(kitchen);
  device.storage.isFull = true;

  await pressButton('Save place');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save place' })).toBeOnTheScreen();
});

it('groups places under their provinces in name order', async () => {
  await openSavedTab();

  expect(
    screen.getAllByRole('heading').map(heading => heading.props.children),
  ).toEqual(['Saved', 'Cebu', 'Metro Manila']);
});

it('shows distances once the position is known', async () => {
  const { device, services } = await openSavedTab();
  device.positionProvider.setPosition({ lat: 14.6058, lng: kitchen.lng });

  await act(() => services.position.requestPosition());

  expect(screen.getByText('1.1 km')).toBeOnTheScreen();
});

it('drops a place that was removed on its Detail screen', async () => {
  await openSavedTab();
  await pressButton(/Amina’s Kitchen/);
  await pressButton('Remove from Saved');

  await pressButton('Back');

  expect(screen.queryByText('Amina’s Kitchen')).not.toBeOnTheScreen();
});

it('marks a place that left the directory', async () => {
  const { applyUpdate } = await openSavedTab();

  await applyUpdate(buildSnapshot([grill], { version: 2 }));

  expect(screen.getByText('Amina’s Kitchen')).toBeOnTheScreen();
  expect(screen.getByText('No longer listed')).toBeOnTheScreen();
});

it('restores a removed entry with Undo', async () => {
  const { applyUpdate } = await openSavedTab();
  await applyUpdate(buildSnapshot([grill], { version: 2 }));
  await pressButton('Remove Amina’s Kitchen from Saved');
  expect(screen.queryByText('Amina’s Kitchen')).not.toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByText('Amina’s Kitchen')).toBeOnTheScreen();
});

it('keeps a merged place saved under its new id', async () => {
  const { applyUpdate } = await openSavedTab();
  await applyUpdate(
    buildSnapshot([buildPlace({ id: 'kept', name: 'Amina’s Grill' })], {
      version: 2,
      placeRedirects: { kitchen: 'kept' },
    }),
  );

  await pressButton(/Amina’s Grill/);

  expect(
    screen.getByRole('button', { name: 'Remove from Saved' }),
  ).toBeOnTheScreen();
});

it('marks nothing as removed while the phone has no directory', async () => {
  const { device, unmount } = await openSavedTab();
  unmount();
  device.network.setOnline(false);

  const app = await launchApp({
    ...device,
    database: new BetterSqliteDatabase(),
  });
  await app.navigate('Tabs', { screen: 'Saved' });

  expect(screen.getByText('Amina’s Kitchen')).toBeOnTheScreen();
  expect(screen.queryByText('No longer listed')).not.toBeOnTheScreen();
});
