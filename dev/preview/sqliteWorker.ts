import initSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlDatabase, SqlValue } from '../../src/ports/SqlDatabase';

const FILE_NAME = '/directory.sqlite';

async function createDatabaseOpener() {
  const sqlite = await initSqlite();
  try {
    const pool = await sqlite.installOpfsSAHPoolVfs({});
    return {
      open: (): Database => new pool.OpfsSAHPoolDb(FILE_NAME),
      deleteFile: () => pool.unlink(FILE_NAME),
    };
  } catch {
    // Another tab holds the pool's exclusive file handles.
    return { open: () => new sqlite.oo1.DB(), deleteFile: () => {} };
  }
}

const openerPromise = createDatabaseOpener();
let connection: Database | undefined;

async function getConnection(): Promise<Database> {
  const opener = await openerPromise;
  connection ??= opener.open();
  return connection;
}

function toBindings(params: SqlValue[] | undefined) {
  return params?.length ? params : undefined;
}

const database: SqlDatabase = {
  async query<Row>(sql: string, params?: SqlValue[]) {
    const rows = (await getConnection()).selectObjects(sql, toBindings(params));
    return rows as Row[];
  },
  async executeBatch(commands) {
    (await getConnection()).transaction(transaction => {
      for (const { sql, params } of commands) {
        transaction.exec({ sql, bind: toBindings(params) });
      }
    });
  },
  async deleteFile() {
    connection?.close();
    connection = undefined;
    (await openerPromise).deleteFile();
  },
};

expose(database);
