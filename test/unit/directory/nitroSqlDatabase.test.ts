import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import { createNitroSqlDatabase } from '../../../src/adapters/nitroSqlDatabase';

jest.mock('react-native-nitro-sqlite', () => ({
  open: jest.fn(),
  NitroSQLite: { native: { close: jest.fn() } },
}));

function createAdapter() {
  const connection = {
    executeAsync: jest.fn(async () => ({ rows: { _array: [{ id: 'a' }] } })),
    executeBatchAsync: jest.fn(),
    delete: jest.fn(),
  };
  jest
    .mocked(open)
    .mockClear()
    .mockReturnValue(connection as never);
  return { connection, database: createNitroSqlDatabase() };
}

test('opens the file once for concurrent queries', async () => {
  const { database } = createAdapter();
  const results = await Promise.all([
    database.query('SELECT 1'),
    database.query('SELECT 2'),
  ]);
  expect(results).toEqual([[{ id: 'a' }], [{ id: 'a' }]]);
  expect(open).toHaveBeenCalledTimes(1);
});

test('opens the file when no stale connection exists to close', async () => {
  const { database } = createAdapter();
  jest.mocked(NitroSQLite.native.close).mockImplementationOnce(() => {
    throw new Error('directory.sqlite is not open');
  });
  expect(await database.query('SELECT 1')).toEqual([{ id: 'a' }]);
});

test('sends a batch in one call, without empty parameter lists', async () => {
  const { database, connection } = createAdapter();
  await database.executeBatch([
    { sql: 'A', params: [] },
    { sql: 'B', params: [1] },
  ]);
  expect(connection.executeBatchAsync.mock.calls).toStrictEqual([
    [[{ query: 'A' }, { query: 'B', params: [1] }]],
  ]);
});

test('deletes the file only after a running batch has ended', async () => {
  const { database, connection } = createAdapter();
  const events: string[] = [];
  connection.executeBatchAsync.mockImplementation(async () => {
    await new Promise(resolve => setImmediate(resolve));
    events.push('batch');
  });
  connection.delete.mockImplementation(() => events.push('delete'));
  await Promise.all([
    database.executeBatch([{ sql: 'A' }]),
    database.deleteFile(),
  ]);
  expect(events).toEqual(['batch', 'delete']);
});

test('opens a new file after deleteFile', async () => {
  const { database } = createAdapter();
  await database.deleteFile();
  await database.query('SELECT 1');
  expect(open).toHaveBeenCalledTimes(2);
});
