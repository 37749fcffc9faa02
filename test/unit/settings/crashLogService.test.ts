import { FakeClock } from '../../../dev/fakes/FakeClock';
import { createCrashLogService } from '../../../src/services/crashLogService';
import { FakeKeyValueStorage } from '../../fakes/FakeKeyValueStorage';
import { parseManilaTime } from '../../helpers/time';

function createService(storage = new FakeKeyValueStorage()) {
  const crashLog = createCrashLogService({
    storage,
    clock: new FakeClock(parseManilaTime('2027-01-15 18:42')),
    deviceInfo: { appVersion: '1.0.0', getLanguageCodes: () => ['en'] },
  });
  return { crashLog, storage };
}

function buildHermesError(message: string, column = 2345): Error {
  const error = new TypeError(message);
  error.stack = [
    `TypeError: ${message}`,
    `    at findPlaces (address at /var/containers/Bundle/Application/5D1C0E1A-7B/GabayHalal.app/main.jsbundle:1:${column})`,
    '    at map (native)',
    '    at anonymous (address at index.android.bundle:1:99)',
  ].join('\n');
  return error;
}

describe('crash log', () => {
  it('stores the date, version, error type and code locations, without paths', async () => {
    const { crashLog, storage } = createService();
    await crashLog.reportError(buildHermesError('undefined is not a function'));

    expect(await createService(storage).crashLog.load()).toEqual([
      {
        date: '2027-01-15',
        appVersion: '1.0.0',
        errorType: 'TypeError',
        frames: ['findPlaces 1:2345', 'anonymous 1:99'],
      },
    ]);
  });

  it.each([
    ['a message', new Error('No match for amina at 14.5958')],
    ['a message that resembles a frame', new Error('x\n  at amina (a:14:59)')],
    ['a custom name', Object.assign(new Error(), { name: 'amina 14.5958' })],
    ['a thrown string', 'amina@example.ph'],
    ['a thrown object', { note: 'amina', lat: 14.5958 }],
  ])('stores no typed text or position from %s', async (_source, error) => {
    const { crashLog, storage } = createService();
    await crashLog.reportError(error);

    expect(storage.writtenValues).toHaveLength(1);
    expect(storage.writtenValues[0]).not.toMatch(/amina|14\.5958/);
  });

  it('keeps the 20 newest entries', async () => {
    const { crashLog } = createService();
    for (let column = 1; column <= 25; column += 1) {
      await crashLog.reportError(buildHermesError('failure', column));
    }

    const entries = crashLog.store.getState();
    expect(entries).toHaveLength(20);
    expect(entries[0]?.frames[0]).toBe('findPlaces 1:25');
  });

  it('stores a repeated error once', async () => {
    const { crashLog } = createService();
    await crashLog.reportError(buildHermesError('failure'));
    await crashLog.reportError(buildHermesError('failure'));

    expect(crashLog.store.getState()).toHaveLength(1);
  });

  it('does not reject when storage is full', async () => {
    const { crashLog, storage } = createService();
    storage.isFull = true;

    await expect(crashLog.reportError(new Error())).resolves.toBeUndefined();
  });
});
