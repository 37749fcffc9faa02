import Database from 'better-sqlite3';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDirectoryRepository } from '../../../src/storage/directory/directoryRepository';
import { buildPlace, buildSnapshot } from '../../factories/directory';
import { BetterSqliteDatabase } from '../../fakes/BetterSqliteDatabase';
import { listAllPlaces, setUpDirectory } from './setUpDirectory';

const PAGE_SIZE_BYTES = 4096;
const grill = buildPlace({ name: 'Beef Grill' });
const largeSnapshot = buildSnapshot(
  Array.from({ length: 600 }, () => buildPlace()),
  { version: 2 },
);

let rootDirectory: string;

beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'gabay-directory-'));
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

async function setUpFile() {
  const filePath = join(rootDirectory, 'directory.sqlite');
  const context = await setUpDirectory(
    buildSnapshot([grill]),
    new BetterSqliteDatabase(filePath),
  );
  /** Overwrites the closed file from `offset` to its end. */
  function corruptFile(offset: number) {
    context.database.close();
    writeFileSync(filePath, readFileSync(filePath).fill(0xff, offset));
  }
  return { ...context, filePath, corruptFile };
}

test.each([
  'DROP TABLE place_search',
  'DROP TABLE search_words',
  "INSERT INTO place_search (place_search) VALUES ('delete-all')",
])('the index is rebuilt offline after %s', async sql => {
  const { database, launch, network } = await setUpFile();
  await database.executeBatch([{ sql }]);
  network.setOnline(false);
  expect(await listAllPlaces(launch().repository, 'beeef')).toEqual([grill]);
});

test.each([
  ['its header', 0],
  ['its tables', PAGE_SIZE_BYTES],
])(
  'a file with corruption in %s is downloaded again at launch',
  async (_case, offset) => {
    const { launch, corruptFile } = await setUpFile();
    corruptFile(offset);
    const directory = launch();
    expect(await directory.checkForUpdate()).toBe('updated');
    expect(await listAllPlaces(directory.repository)).toEqual([grill]);
  },
);

test('corruption that a query finds starts a download', async () => {
  const { directory, repository, corruptFile } = await setUpFile();
  corruptFile(PAGE_SIZE_BYTES);
  const recovery = new Promise(resolve =>
    directory.store.subscribe(
      ({ status }) => status === 'ready' && resolve(status),
    ),
  );
  await expect(repository.getPlace(grill.id)).rejects.toMatchObject({
    code: 'SQLITE_CORRUPT',
  });
  await recovery;
  expect(await repository.getPlace(grill.id)).toEqual(grill);
});

test('an index that has lost its own tables is replaced by the next update', async () => {
  const { launch, database, server, filePath } = await setUpFile();
  database.close();
  new Database(filePath)
    .unsafeMode()
    .exec('DROP TABLE place_search_config')
    .close();
  server.snapshot = largeSnapshot;
  expect(await launch().checkForUpdate({ force: true })).toBe('updated');
});

test('corruption that an update finds is replaced by that update', async () => {
  const { directory, server, corruptFile } = await setUpFile();
  corruptFile(PAGE_SIZE_BYTES);
  server.snapshot = largeSnapshot;
  expect(await directory.checkForUpdate({ force: true })).toBe('updated');
});

test('full storage keeps the saved directory', async () => {
  const { directory, repository, database, server } = await setUpFile();
  // SQLite raises this limit to the current size of the file.
  await database.query('PRAGMA max_page_count = 1');
  server.snapshot = largeSnapshot;
  expect(await directory.checkForUpdate({ force: true })).toBe('storage_full');
  expect(await listAllPlaces(repository, 'beef')).toEqual([grill]);
});

test('a first launch on full storage downloads once there is space', async () => {
  const { launch, database } = await setUpFile();
  await database.deleteFile();
  await database.query('PRAGMA max_page_count = 1');
  const directory = launch();
  expect(await directory.checkForUpdate()).toBe('storage_full');
  await database.query('PRAGMA max_page_count = 10000');
  expect(await directory.checkForUpdate()).toBe('updated');
});

test('a kill during the import leaves the saved directory whole', async () => {
  const { directory, database, server, filePath } = await setUpFile();
  const killedPath = join(rootDirectory, 'killed.sqlite');
  const savedBytes = readFileSync(filePath);
  // Copies the files as a kill before COMMIT leaves them. The small cache makes
  // SQLite write to the main file in the middle of the transaction.
  jest
    .spyOn(database, 'executeBatch')
    .mockImplementationOnce(async commands => {
      const connection = new Database(filePath).exec(
        'PRAGMA cache_size = 1; BEGIN',
      );
      commands.forEach(({ sql, params = [] }) =>
        connection.prepare(sql).run(...params),
      );
      cpSync(filePath, killedPath);
      cpSync(`${filePath}-journal`, `${killedPath}-journal`);
      connection.close();
    });
  server.snapshot = largeSnapshot;
  await directory.checkForUpdate({ force: true });

  expect(readFileSync(killedPath).equals(savedBytes)).toBe(false);
  const repository = createDirectoryRepository(
    new BetterSqliteDatabase(killedPath),
  );
  expect(await listAllPlaces(repository)).toEqual([grill]);
  expect(await listAllPlaces(repository, 'beef')).toEqual([grill]);
});
