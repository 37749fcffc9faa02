import type { KeyValueStorage } from '../../src/ports/KeyValueStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** Every value ever written, including overwritten ones. */
  readonly writtenValues: string[] = [];
  isFull = false;

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) {
      throw new Error('database or disk is full');
    }
    this.writtenValues.push(value);
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}
