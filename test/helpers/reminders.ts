import type { IqamahTime } from '../../src/domain/types';
import { buildMosqueSnapshot, mosque } from '../factories/iqamah';
import type { DeviceOptions } from './createTestDevice';
import { pressButton, pressControl } from './pressButton';
import { renderApp } from './renderApp';

/** Starts the app on the Detail of a mosque that has `rows`. */
export async function openMosque(rows: IqamahTime[], options?: DeviceOptions) {
  const app = await renderApp({
    snapshot: buildMosqueSnapshot(rows),
    ...options,
  });
  await app.navigate('PlaceDetail', { placeId: mosque.id });
  return app;
}

/** Saves a reminder with its initial settings from a mosque's Detail. */
export async function enableReminder(): Promise<void> {
  await pressControl('switch', 'Remind me before iqamah');
  await pressButton('Save reminder');
}
