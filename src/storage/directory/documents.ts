import type { SqlReader, SqlValue } from '../../ports/SqlDatabase';

/** Runs a query that selects a JSON `document` column, and parses each row. */
export async function queryDocuments<Document>(
  database: SqlReader,
  sql: string,
  params?: SqlValue[],
): Promise<Document[]> {
  const rows = await database.query<{ document: string }>(sql, params);
  return rows.map(row => JSON.parse(row.document));
}
