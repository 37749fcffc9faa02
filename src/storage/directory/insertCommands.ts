import type { SqlCommand, SqlValue } from '../../ports/SqlDatabase';

const CHUNK_SIZE = 250;

/** Maps `items` in chunks, and lets the UI thread's pending work run between. */
export async function mapChunks<Item, Result>(
  items: readonly Item[],
  mapChunk: (chunk: Item[], startIndex: number) => Result[],
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    if (start > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
    results.push(...mapChunk(items.slice(start, start + CHUNK_SIZE), start));
  }
  return results;
}

/** Passes all rows as one JSON parameter, which crosses to native code once. */
export function buildInsertCommand(
  table: string,
  columns: string[],
  rows: SqlValue[][],
): SqlCommand {
  const values = columns.map((_column, index) => `value ->> ${index}`);
  return {
    sql: `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
    params: [JSON.stringify(rows)],
  };
}
