import { wrap } from 'comlink';
import type { KeyValueStorage } from '../../src/ports/KeyValueStorage';
import type { LinkOpener } from '../../src/ports/LinkOpener';
import type { SqlDatabase } from '../../src/ports/SqlDatabase';
import type { TextSharer } from '../../src/ports/TextSharer';

/** Runs SQLite as WebAssembly in a worker, stored in the browser's file system. */
export function createBrowserDatabase(): SqlDatabase {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), {
    type: 'module',
  });
  const remote = wrap<SqlDatabase>(worker);
  return {
    query: async <Row>(...args: Parameters<SqlDatabase['query']>) =>
      (await remote.query(...args)) as Row[],
    executeBatch: commands => remote.executeBatch(commands),
    deleteFile: () => remote.deleteFile(),
  };
}

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

/** Reports what a phone would hand to another app to `logEvent`. */
export function createLoggingPorts(logEvent: (description: string) => void): {
  linkOpener: LinkOpener;
  textSharer: TextSharer;
} {
  return {
    linkOpener: {
      openUrl: async url => logEvent(`Opened ${url}`),
      openAppSettings: async () => logEvent('Opened the system settings'),
    },
    textSharer: {
      shareText: async text => logEvent(`Shared: ${text}`),
      copyText: async text => logEvent(`Copied: ${text}`),
    },
  };
}
