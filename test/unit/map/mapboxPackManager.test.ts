import Mapbox from '@rnmapbox/maps';
import { createMapboxPackManager } from '../../../src/adapters/mapbox/mapboxPackManager';

jest.mock('@rnmapbox/maps', () => ({
  offlineManager: {
    createPack: jest.fn(),
    getPack: jest.fn(),
    getPacks: jest.fn(),
    deletePack: jest.fn(),
    unsubscribe: jest.fn(),
  },
}));

const offlineManager = jest.mocked(Mapbox.offlineManager);
const getStatus = jest.fn();
const REGION = {
  bounds: { west: 123, south: 10, east: 124, north: 11 },
  minZoom: 11,
  maxZoom: 14,
};

function buildStatus(
  completedResourceCount: number,
  requiredResourceCount: number,
) {
  return {
    completedResourceCount,
    requiredResourceCount,
    completedResourceSize: 500,
  };
}

function stubStoredRegions(names: string[]) {
  offlineManager.getPacks.mockResolvedValue(
    names.map(name => ({ name })) as never,
  );
}

/** Resolves with the pack's size or the download's error. */
function startDownload(regions = [REGION]) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = createMapboxPackManager(async () => {})
    .downloadPack({
      name: 'Cebu',
      regions,
      onProgress,
      signal: controller.signal,
    })
    .catch((error: Error) => error);
  return { controller, onProgress, result };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  stubStoredRegions([]);
  offlineManager.getPack.mockResolvedValue({ status: getStatus } as never);
  getStatus.mockResolvedValue(buildStatus(4, 4));
});

it('downloads each region for both styles, north-east corner first', async () => {
  await startDownload().result;

  const options = {
    bounds: [
      [124, 11],
      [123, 10],
    ],
    minZoom: 11,
    maxZoom: 14,
  };
  expect(offlineManager.createPack.mock.calls.map(([first]) => first)).toEqual([
    {
      ...options,
      name: 'Cebu/light/0',
      styleURL: 'mapbox://styles/mapbox/light-v11',
    },
    {
      ...options,
      name: 'Cebu/dark/0',
      styleURL: 'mapbox://styles/mapbox/dark-v11',
    },
  ]);
});

it('counts the tiles that both styles share once', async () => {
  expect(await startDownload([REGION, REGION]).result).toBe(1000);
});

it('reports progress across all regions', async () => {
  getStatus.mockResolvedValueOnce(buildStatus(2, 4));
  const { onProgress } = startDownload([REGION, REGION]);

  await jest.runAllTimersAsync();

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 1]);
});

it('does not take a region without listed resources for complete', async () => {
  getStatus.mockRejectedValueOnce(new Error('Not found'));
  getStatus.mockResolvedValue(buildStatus(0, 0));
  const { onProgress } = startDownload();

  await jest.advanceTimersByTimeAsync(2000);

  expect(offlineManager.createPack).toHaveBeenCalledTimes(1);
  expect(onProgress).not.toHaveBeenCalled();
});

it('rejects when Mapbox reports an error', async () => {
  offlineManager.createPack.mockImplementation(
    async ({ name }, _onProgress, onError) =>
      onError?.(undefined as never, { name, message: 'Unauthorized' }),
  );

  expect(await startDownload().result).toEqual(
    new Error('Region Cebu/light/0 stopped: Unauthorized'),
  );
});

it('stops polling and listening when aborted', async () => {
  getStatus.mockResolvedValue(buildStatus(1, 4));
  const { controller, result } = startDownload();
  await jest.advanceTimersByTimeAsync(1000);

  controller.abort();
  await jest.runAllTimersAsync();

  expect(await result).toBeInstanceOf(Error);
  expect(offlineManager.unsubscribe).toHaveBeenCalledWith('Cebu/light/0');
});

it('deletes only the regions of the named pack', async () => {
  stubStoredRegions(['Quezon/light/0', 'Quezon/dark/0', 'Quezon City/light/0']);

  await createMapboxPackManager(async () => {}).deletePack('Quezon');

  expect(offlineManager.deletePack.mock.calls.flat()).toEqual([
    'Quezon/light/0',
    'Quezon/dark/0',
  ]);
});

it('removes the regions of an earlier attempt, whose names Mapbox would refuse', async () => {
  stubStoredRegions(['Cebu/light/0']);

  await startDownload().result;

  expect(offlineManager.deletePack).toHaveBeenCalledWith('Cebu/light/0');
});
