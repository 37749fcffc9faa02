import { act, screen } from '@testing-library/react-native';
import { createInitialSettings } from '../../src/domain/reminders/reminder';
import { EMPTY_FORM_VALUES } from '../../src/domain/submission/draft';
import type { Services } from '../../src/services/createServices';
import {
  buildIqamahTime,
  buildMosque,
  buildSnapshot,
} from '../factories/directory';
import { buildSubmitRequest } from '../factories/submission';
import { pressButton } from '../helpers/pressButton';
import { advanceTimers, launchApp, renderApp } from '../helpers/renderApp';

const mosque = buildMosque({ name: 'Masjid As-Salam' });
const snapshot = buildSnapshot([mosque], {
  iqamahTimes: [
    buildIqamahTime({ placeId: mosque.id, prayer: 'isha', time: '19:30' }),
  ],
});

async function createPersonalData(services: Services) {
  const draft = { values: { ...EMPTY_FORM_VALUES, email: 'amina@example.ph' } };
  await services.reminders.saveReminder(
    mosque,
    createInitialSettings(['isha']),
  );
  await services.submissions.submit(buildSubmitRequest());
  await services.submissions.saveDraft(draft);
  await services.recentSearches.addSearch('beef');
  await services.savedPlaces.savePlace(mosque);
  await services.reportError(new RangeError());
  await services.position.requestPosition();
}

async function countPersonalData(services: Services) {
  return {
    reminders: services.reminders.store.getState().reminders.length,
    alerts: (await services.scheduler.listPending()).length,
    submissions: services.submissions.store.getState().length,
    drafts: services.submissions.draftStore.getState().length,
    recentSearches: services.recentSearches.store.getState().length,
    savedPlaces: services.savedPlaces.store.getState().length,
    offlineMaps: services.offlineMaps.store.getState().packs.length,
    crashes: services.crashLog.store.getState().length,
    positions: services.position.store.getState().coordinates ? 1 : 0,
  };
}

async function deleteAllData() {
  const app = await renderApp({ snapshot });
  app.device.positionProvider.setPosition(mosque);
  act(() => {
    app.services.offlineMaps.downloadProvince(mosque.province);
  });
  await advanceTimers(30_000);
  await act(async () => app.device.network.setOnline(false));
  await act(() => createPersonalData(app.services));
  await app.navigate('Tabs', { screen: 'Settings' });
  expect(screen.getByText('1 queued')).toBeOnTheScreen();
  const countsBefore = await countPersonalData(app.services);
  await pressButton('Delete all my data');
  await pressButton('Delete everything');
  return { ...app, countsBefore };
}

test('acceptance check 12: Delete all my data empties reminders, alerts, queue and recent searches', async () => {
  const { services, countsBefore } = await deleteAllData();

  const countsAfter = await countPersonalData(services);
  expect(Object.values(countsBefore)).not.toContain(0);
  expect(Object.entries(countsAfter).filter(([, count]) => count > 0)).toEqual(
    [],
  );
  expect(screen.getByText('Your data was deleted')).toBeOnTheScreen();
});

test('acceptance check 12: storage keeps none of the deleted data', async () => {
  const { device } = await deleteAllData();

  expect([...device.storage.items.values()].join()).not.toMatch(
    new RegExp(`${mosque.id}|Salam|Pastil|amina|beef|RangeError`),
  );
});

test('acceptance check 12: the directory remains after an offline restart', async () => {
  const { device, unmount } = await deleteAllData();
  unmount();

  await launchApp(device);

  expect(screen.getByText('Masjid As-Salam')).toBeOnTheScreen();
});
