import type { Place } from '../../../src/domain/types';
import { createSavedPlacesService } from '../../../src/services/savedPlacesService';
import { buildPlace } from '../../factories/directory';
import { FakeKeyValueStorage } from '../../fakes/FakeKeyValueStorage';

const kitchen = buildPlace({ id: 'kitchen', name: 'Amina’s Kitchen' });
const duplicate = buildPlace({ id: 'duplicate', name: 'Aminas' });

function createService(
  places: Place[],
  redirects: Record<string, string> = {},
  storage = new FakeKeyValueStorage(),
) {
  return createSavedPlacesService({
    storage,
    repository: {
      getPlace: async placeId =>
        places.find(({ id }) => id === (redirects[placeId] ?? placeId)),
    },
  });
}

describe('saved places', () => {
  it('survive a restart', async () => {
    const storage = new FakeKeyValueStorage();
    await createService([], {}, storage).savePlace(kitchen);

    expect(await createService([], {}, storage).load()).toMatchObject([
      { id: 'kitchen' },
    ]);
  });

  it('take the new name after an update', async () => {
    const service = createService([{ ...kitchen, name: 'Amina’s Grill' }]);
    await service.savePlace(kitchen);
    await service.syncWithDirectory();

    expect(await service.load()).toMatchObject([{ name: 'Amina’s Grill' }]);
  });

  it('become one when two of them are merged', async () => {
    const service = createService([kitchen], { duplicate: 'kitchen' });
    await service.savePlace(duplicate);
    await service.savePlace(kitchen);
    await service.syncWithDirectory();

    expect(await service.load()).toMatchObject([{ id: 'kitchen' }]);
  });

  it('keep a place that left the directory', async () => {
    const service = createService([kitchen]);
    await service.savePlace(kitchen);
    await service.savePlace(duplicate);
    await service.syncWithDirectory();

    expect(await service.load()).toMatchObject([
      { id: 'kitchen' },
      { id: 'duplicate', name: 'Aminas' },
    ]);
  });

  it('stay deleted when a sync was running', async () => {
    const service = createService([kitchen]);
    await service.savePlace(kitchen);
    await Promise.all([service.syncWithDirectory(), service.deleteAll()]);

    expect(await service.load()).toEqual([]);
  });
});
