import { FakeClock } from '../../../dev/fakes/FakeClock';
import { createRecentSearchService } from '../../../src/services/recentSearchService';
import { FakeKeyValueStorage } from '../../fakes/FakeKeyValueStorage';

async function addSearches(texts: string[]) {
  const ports = { storage: new FakeKeyValueStorage(), clock: new FakeClock() };
  const service = createRecentSearchService(ports);
  for (const text of texts) {
    await service.addSearch(text);
  }
  async function readStoredTexts(): Promise<string[]> {
    const restartedService = createRecentSearchService(ports);
    await restartedService.load();
    return restartedService.store.getState().map(search => search.text);
  }
  return { service, readStoredTexts };
}

test('keeps the last 10 searches, newest first', async () => {
  const { readStoredTexts } = await addSearches([...'abcdefghijkl']);
  expect(await readStoredTexts()).toEqual([...'lkjihgfedc']);
});

test('moves a repeated search to the front', async () => {
  const { readStoredTexts } = await addSearches(['beef', 'cebu', 'Beef']);
  expect(await readStoredTexts()).toEqual(['Beef', 'cebu']);
});

test('deleteAll leaves nothing stored', async () => {
  const { service, readStoredTexts } = await addSearches(['beef']);
  await service.deleteAll();
  expect(await readStoredTexts()).toEqual([]);
});
