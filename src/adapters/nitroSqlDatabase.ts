import { Mutex } from 'async-mutex';
import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type { SqlDatabase, SqlValue } from '../ports/SqlDatabase';

const FILE_NAME = 'directory.sqlite';

/** A native connection outlives a reload of the JavaScript, and blocks `open`. */
function closeStaleConnection(): void {
  try {
    NitroSQLite.native.close(FILE_NAME);
  } catch {
    // There was none.
  }
}

/** Call once per process: the library refuses to open a file twice. */
export function createNitroSqlDatabase(): SqlDatabase {
  // `delete` is synchronous and throws while the library's own queue is busy.
  const mutex = new Mutex();
  let openConnection: NitroSQLiteConnection | undefined;

  function runExclusive<Result>(
    operation: (connection: NitroSQLiteConnection) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (!openConnection) {
        closeStaleConnection();
        openConnection = open({ name: FILE_NAME });
        // Android gives SQLite no directory for temporary files.
        await openConnection.executeAsync('PRAGMA temp_store = MEMORY');
      }
      return operation(openConnection);
    });
  }

  return {
    query: <Row>(sql: string, params?: SqlValue[]) =>
      runExclusive(async connection => {
        const result = await connection.executeAsync(sql, params);
        return result.rows._array as Row[];
      }),
    executeBatch: commands =>
      runExclusive(async connection => {
        // An empty `params` array could be read as "run for zero rows".
        await connection.executeBatchAsync(
          commands.map(({ sql, params }) =>
            params?.length ? { query: sql, params } : { query: sql },
          ),
        );
      }),
    deleteFile: () =>
      runExclusive(async connection => {
        connection.delete();
        openConnection = undefined;
      }),
  };
}
