import { fireEvent, screen } from '@testing-library/react-native';
import type { Place } from '../../../src/domain/types';
import {
  buildMosque,
  buildPlace,
  buildSnapshot,
} from '../../factories/directory';
import type { FakeMap } from '../../fakes/FakeMapView';
import { layOutMaps } from '../../helpers/map';
import { advanceTimers, renderApp } from '../../helpers/renderApp';

export const QUIAPO_KITCHEN = buildPlace({ name: 'Quiapo Kitchen' });
export const CEBU_INN = buildPlace({
  name: 'Sugbo Inn',
  category: 'stay',
  city: 'Cebu City',
  province: 'Cebu',
  lat: 10.3157,
  lng: 123.8854,
});
export const MARAWI_MOSQUE = buildMosque({
  name: 'Masjid An-Nur',
  city: 'Marawi',
  province: 'Lanao del Sur',
  lat: 8.0034,
  lng: 124.2839,
});
export const PLACES = [QUIAPO_KITCHEN, CEBU_INN, MARAWI_MOSQUE];

interface Options {
  places?: Place[];
  loadOutcome?: FakeMap['loadOutcome'];
}

/** Starts the app and switches Browse to the map. */
export async function openMap({
  places = PLACES,
  loadOutcome = 'loaded',
}: Options = {}) {
  const app = await renderApp({ snapshot: buildSnapshot(places) });
  app.device.map.loadOutcome = loadOutcome;
  fireEvent.press(screen.getByRole('radio', { name: 'Map' }));
  await advanceTimers();
  await layOutMaps();
  return app;
}
