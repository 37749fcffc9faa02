import { FakePositionProvider } from '../../../dev/fakes/FakePositionProvider';
import { createPositionService } from '../../../src/services/positionService';

const QUIAPO = { lat: 14.5958, lng: 120.9853 };

function createLocatableService() {
  const positionProvider = new FakePositionProvider();
  positionProvider.setPosition(QUIAPO);
  return {
    positionProvider,
    service: createPositionService({ positionProvider }),
  };
}

test('a position that arrives after clearPosition is discarded', async () => {
  const { service } = createLocatableService();
  const request = service.requestPosition();
  service.clearPosition();
  expect(await request).toBe('cancelled');
  expect(service.store.getState().coordinates).toBeNull();
});

test.each([
  ['timeout', QUIAPO],
  ['denied', null],
] as const)(
  'after a later %s the position is %j',
  async (status, expectedCoordinates) => {
    const { service, positionProvider } = createLocatableService();
    await service.requestPosition();
    positionProvider.result = { status };
    await service.requestPosition();
    expect(service.store.getState()).toMatchObject({
      coordinates: expectedCoordinates,
      isLocating: false,
    });
  },
);
