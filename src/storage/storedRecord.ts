import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../ports/KeyValueStorage';

/** Raise this, and migrate in `parseValue`, when a stored shape changes. */
const FORMAT_VERSION = 1;

/** One JSON value in key-value storage, mirrored in a zustand store. */
export interface StoredRecord<Value> {
  /** Holds `initialValue` until the first `read` or `update` completes. */
  store: StoreApi<Value>;
  read(): Promise<Value>;
  /**
   * Writes the result of `change` and then publishes it to `store`. Updates run
   * one at a time. A failed write rejects and changes nothing.
   */
  update(change: (value: Value) => Value): Promise<Value>;
  clear(): Promise<void>;
}

interface StoredRecordOptions<Value> {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<Value>;
  /** Used when the record is absent or malformed. */
  initialValue: Value;
}

export function createStoredRecord<Value>({
  storage,
  key,
  schema,
  initialValue,
}: StoredRecordOptions<Value>): StoredRecord<Value> {
  const store = createStore<Value>(() => initialValue);
  const mutex = new Mutex();
  let isLoaded = false;

  function parseValue(text: string): Value {
    try {
      return schema.parse(JSON.parse(text).value);
    } catch {
      return initialValue;
    }
  }

  async function loadValue(): Promise<Value> {
    if (!isLoaded) {
      const text = await storage.getItem(key);
      store.setState(text === null ? initialValue : parseValue(text), true);
      isLoaded = true;
    }
    return store.getState();
  }

  return {
    store,
    read: () => mutex.runExclusive(loadValue),
    update: change =>
      mutex.runExclusive(async () => {
        const previousValue = await loadValue();
        const value = change(previousValue);
        if (value !== previousValue) {
          const envelope = { version: FORMAT_VERSION, value };
          await storage.setItem(key, JSON.stringify(envelope));
          store.setState(value, true);
        }
        return value;
      }),
    clear: () =>
      mutex.runExclusive(async () => {
        await storage.removeItem(key);
        store.setState(initialValue, true);
      }),
  };
}

/** Creates a stored list in which a malformed item does not discard the others. */
export function createStoredList<Item>(
  storage: KeyValueStorage,
  key: string,
  itemSchema: z.ZodType<Item>,
): StoredRecord<Item[]> {
  const schema = z.array(z.unknown()).transform(items =>
    items.flatMap(item => {
      const result = itemSchema.safeParse(item);
      return result.success ? [result.data] : [];
    }),
  );
  return createStoredRecord<Item[]>({ storage, key, schema, initialValue: [] });
}
