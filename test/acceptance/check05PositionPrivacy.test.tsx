import { act, screen } from '@testing-library/react-native';
import type { Coordinates } from '../../src/domain/types';
import { pressNearMe, typeSearch } from '../helpers/browse';
import { layOutMaps } from '../helpers/map';
import { pressButton, pressControl } from '../helpers/pressButton';
import { advanceTimers, renderApp } from '../helpers/renderApp';

/** Uses Near me with the map, a search, Detail and an update. Returns all that left memory. */
async function recordSession(position: Coordinates) {
  const { device, services, unmount } = await renderApp();
  const executeBatch = jest.spyOn(device.database, 'executeBatch');
  device.positionProvider.setPosition(position);

  await pressNearMe();
  expect(screen.getByText(/nearest first/)).toBeOnTheScreen();
  await pressControl('radio', 'Map');
  await layOutMaps();
  await typeSearch('masjid');
  await pressControl('radio', 'List');
  await pressButton(/Masjid As-Salam/);
  await layOutMaps();
  device.server.snapshot = {
    ...device.server.snapshot,
    meta: { ...device.server.snapshot.meta, version: 1000 },
  };
  await act(() => services.directory.checkForUpdate({ force: true }));
  await act(async () => device.foreground.enterForeground());
  await advanceTimers();
  unmount();

  return {
    requests: device.server.requests,
    storageWrites: device.storage.writtenValues,
    databaseWrites: executeBatch.mock.calls,
    cameraMoves: device.map.cameraMoves,
  };
}

test('acceptance check 5: no request, storage write or camera move depends on the position', async () => {
  const consoleLog = jest.spyOn(console, 'log');

  const manilaRecords = await recordSession({
    lat: 14.612345,
    lng: 121.054321,
  });
  const davaoRecords = await recordSession({ lat: 7.076543, lng: 125.612345 });

  // Equal records rule out a rounded or encoded position as well as a literal one.
  expect(davaoRecords).toEqual(manilaRecords);
  for (const records of Object.values(manilaRecords)) {
    expect(records).not.toHaveLength(0);
  }
  expect(consoleLog).not.toHaveBeenCalled();
});
