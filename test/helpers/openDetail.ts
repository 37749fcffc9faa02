import type { Place } from '../../src/domain/types';
import { buildPlace, buildSnapshot } from '../factories/directory';
import type { DeviceOptions } from './createTestDevice';
import { renderApp } from './renderApp';

/** Opens the Detail screen of the only place in a directory. */
export async function openDetail(
  fields: Partial<Place>,
  options?: DeviceOptions,
) {
  const place = buildPlace(fields);
  const app = await renderApp({ ...options, snapshot: buildSnapshot([place]) });
  await app.navigate('PlaceDetail', { placeId: place.id });
  return app;
}
