import { z } from 'zod';
import { summarizeError } from '../domain/errorSummary';
import { formatIsoDate, getDayNumber } from '../domain/manilaTime';
import type { Clock } from '../ports/Clock';
import type { DeviceInfo } from '../ports/DeviceInfo';
import type { KeyValueStorage } from '../ports/KeyValueStorage';
import { createStoredList } from '../storage/storedRecord';

const MAX_ENTRY_COUNT = 20;

const entrySchema = z.object({
  date: z.iso.date(),
  appVersion: z.string(),
  errorType: z.string(),
  frames: z.array(z.string()),
});

type CrashLogEntry = z.infer<typeof entrySchema>;

function formatEntry(entry: CrashLogEntry): string {
  const { date, appVersion, errorType, frames } = entry;
  return [`${date} ${appVersion} ${errorType}`, ...frames].join('\n  at ');
}

interface Dependencies {
  storage: KeyValueStorage;
  clock: Clock;
  deviceInfo: DeviceInfo;
}

export function createCrashLogService({
  storage,
  clock,
  deviceInfo,
}: Dependencies) {
  const record = createStoredList(storage, 'crashLog', entrySchema);

  async function addEntry(error: unknown): Promise<void> {
    const entry: CrashLogEntry = {
      date: formatIsoDate(getDayNumber(clock.now())),
      appVersion: deviceInfo.appVersion,
      ...summarizeError(error),
    };
    // An error that repeats on one day must not displace all the others.
    const isDistinct = (other: CrashLogEntry) =>
      formatEntry(other) !== formatEntry(entry);
    await record.update(entries =>
      [entry, ...entries.filter(isDistinct)].slice(0, MAX_ENTRY_COUNT),
    );
  }

  return {
    /** Newest entry first. */
    store: record.store,
    load: record.read,
    /** An ErrorReporter. A failed write is ignored: there is no other log. */
    reportError: (error: unknown) => addEntry(error).catch(() => undefined),
    /** Returns the loaded entries as text for sharing. */
    getText: () => record.store.getState().map(formatEntry).join('\n\n'),
    deleteAll: record.clear,
  };
}
