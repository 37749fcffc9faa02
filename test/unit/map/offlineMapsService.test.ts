import { FakeNetworkMonitor } from '../../../dev/fakes/FakeNetworkMonitor';
import { FakeOfflinePackManager } from '../../../dev/fakes/FakeOfflinePackManager';
import type { Coordinates } from '../../../src/domain/types';
import { createOfflineMapsService } from '../../../src/services/offlineMapsService';
import { FakeKeyValueStorage } from '../../fakes/FakeKeyValueStorage';

const DOWNLOAD_MS = 3000;

function setUp(positions: Coordinates[] = [{ lat: 10.3157, lng: 123.8854 }]) {
  const network = new FakeNetworkMonitor();
  const dependencies = {
    storage: new FakeKeyValueStorage(),
    offlinePackManager: new FakeOfflinePackManager(network),
    findPositions: async () => positions,
  };
  const service = createOfflineMapsService(dependencies);

  async function downloadCebu() {
    const outcome = service.downloadProvince('Cebu');
    await jest.advanceTimersByTimeAsync(DOWNLOAD_MS);
    return outcome;
  }

  async function getPacksAfterRestart() {
    const restartedService = createOfflineMapsService(dependencies);
    await restartedService.load();
    return restartedService.store.getState().packs;
  }

  const getPacks = () => service.store.getState().packs;
  return {
    ...dependencies,
    network,
    service,
    downloadCebu,
    getPacks,
    getPacksAfterRestart,
  };
}

beforeEach(() => jest.useFakeTimers());

it('publishes the progress of a download', async () => {
  const { service, getPacks } = setUp();

  service.downloadProvince('Cebu');
  await jest.advanceTimersByTimeAsync(DOWNLOAD_MS / 2);

  expect(getPacks()).toMatchObject([{ status: 'downloading', progress: 0.5 }]);
});

it('keeps a completed pack across a restart', async () => {
  const { downloadCebu, getPacksAfterRestart } = setUp();

  expect(await downloadCebu()).toBe('complete');
  expect(await getPacksAfterRestart()).toMatchObject([
    { province: 'Cebu', status: 'complete', byteCount: expect.any(Number) },
  ]);
});

it('shows a download that a restart interrupted as failed', async () => {
  const { service, getPacksAfterRestart } = setUp();

  service.downloadProvince('Cebu');
  await jest.advanceTimersByTimeAsync(DOWNLOAD_MS / 2);

  expect(await getPacksAfterRestart()).toMatchObject([{ status: 'failed' }]);
});

it('completes a failed download on retry', async () => {
  const { network, downloadCebu, getPacks } = setUp();
  network.setOnline(false);
  expect(await downloadCebu()).toBe('failed');

  network.setOnline(true);
  await downloadCebu();

  expect(getPacks()).toMatchObject([{ status: 'complete' }]);
});

it('starts one download for a double tap', async () => {
  const { service, offlinePackManager, downloadCebu } = setUp();
  const downloadPack = jest.spyOn(offlinePackManager, 'downloadPack');

  service.downloadProvince('Cebu');
  await downloadCebu();

  expect(downloadPack).toHaveBeenCalledTimes(1);
});

it('cancels a running download and removes its tiles', async () => {
  const { service, offlinePackManager, getPacks } = setUp();
  const outcome = service.downloadProvince('Cebu');
  await jest.advanceTimersByTimeAsync(DOWNLOAD_MS / 2);

  await service.deleteProvince('Cebu');

  expect(await outcome).toBe('cancelled');
  expect(getPacks()).toEqual([]);
  expect(offlinePackManager.packs.size).toBe(0);
});

it('keeps a pack listed when its tiles cannot be deleted', async () => {
  const { service, offlinePackManager, downloadCebu, getPacks } = setUp();
  await downloadCebu();
  jest
    .spyOn(offlinePackManager, 'deletePack')
    .mockRejectedValue(new Error('I/O error'));

  await expect(service.deleteProvince('Cebu')).rejects.toThrow('I/O error');
  expect(getPacks()).toHaveLength(1);
});

it('refuses a pack beyond the tile pack limit before downloading', async () => {
  const positions = Array.from({ length: 900 }, (_item, index) => ({
    lat: 6 + Math.floor(index / 30) * 0.2,
    lng: 119 + (index % 30) * 0.2,
  }));
  const { offlinePackManager, downloadCebu, getPacks } = setUp(positions);

  expect(await downloadCebu()).toBe('limitReached');
  expect(getPacks()).toEqual([]);
  expect(offlinePackManager.packs.size).toBe(0);
});

it('deletes completed and running packs with deleteAll', async () => {
  const { service, offlinePackManager, downloadCebu, getPacksAfterRestart } =
    setUp();
  await downloadCebu();
  service.downloadProvince('Bohol');
  await jest.advanceTimersByTimeAsync(DOWNLOAD_MS / 2);

  await service.deleteAll();

  expect(await getPacksAfterRestart()).toEqual([]);
  expect(offlinePackManager.packs.size).toBe(0);
});
