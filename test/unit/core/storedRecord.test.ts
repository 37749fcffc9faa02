import { z } from 'zod';
import { createStoredList } from '../../../src/storage/storedRecord';
import { FakeKeyValueStorage } from '../../fakes/FakeKeyValueStorage';

function createList(storedText?: string) {
  const storage = new FakeKeyValueStorage();
  if (storedText !== undefined) {
    storage.items.set('numbers', storedText);
  }
  return { storage, list: createStoredList(storage, 'numbers', z.number()) };
}

test('reads format version 1', async () => {
  const { list } = createList('{"version":1,"value":[1,2]}');

  expect(await list.read()).toEqual([1, 2]);
});

test('a malformed item does not discard the others', async () => {
  const { list } = createList('{"version":1,"value":[1,"two",3]}');

  expect(await list.read()).toEqual([1, 3]);
});

test.each(['{"version":1,"val', 'null', '{}'])(
  'reads %s as empty',
  async text => {
    expect(await createList(text).list.read()).toEqual([]);
  },
);

test('concurrent updates all take effect', async () => {
  const { list, storage } = createList();

  await Promise.all(
    [1, 2, 3].map(item => list.update(items => [...items, item])),
  );

  expect(await createStoredList(storage, 'numbers', z.number()).read()).toEqual(
    [1, 2, 3],
  );
});

test('a failed write rejects and leaves the store unchanged', async () => {
  const { list, storage } = createList('{"version":1,"value":[1]}');
  storage.isFull = true;

  await expect(list.update(() => [2])).rejects.toThrow('full');
  expect(list.store.getState()).toEqual([1]);
});

test('a failed read does not let an update overwrite the record', async () => {
  const { list, storage } = createList('{"version":1,"value":[1]}');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

  await expect(list.update(items => [...items, 2])).rejects.toThrow('I/O');
  expect(await list.read()).toEqual([1]);
});
