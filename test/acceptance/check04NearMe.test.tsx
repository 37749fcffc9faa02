import { buildPlace, buildSnapshot } from '../factories/directory';
import { getRowTexts, pressNearMe } from '../helpers/browse';
import { renderApp } from '../helpers/renderApp';

test('acceptance check 4: Near me lists the nearest place first, with its distance', async () => {
  // A degree of latitude is 111.195 km, and one of longitude 109.506 km at 10° N.
  const snapshot = buildSnapshot([
    buildPlace({ name: 'Alpha', lat: 11, lng: 124 }),
    buildPlace({ name: 'Bravo', lat: 10, lng: 124.1 }),
    buildPlace({ name: 'Charlie', lat: 10.02, lng: 124 }),
  ]);
  const { device } = await renderApp({ snapshot });
  device.positionProvider.setPosition({ lat: 10, lng: 124 });

  await pressNearMe();

  expect(getRowTexts().map(texts => texts.slice(0, 2))).toEqual([
    ['Charlie', '2.2 km'],
    ['Bravo', '11.0 km'],
    ['Alpha', '111.2 km'],
  ]);
});
