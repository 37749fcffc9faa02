export type SqlValue = string | number | null;

/** One SQL statement with positional parameters. */
export interface SqlCommand {
  sql: string;
  params?: SqlValue[];
}

export interface SqlDatabase {
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs one or more commands in one transaction, which rolls back on any error. */
  executeBatch(commands: SqlCommand[]): Promise<void>;
  /** Deletes the database file. The next call opens an empty database. */
  deleteFile(): Promise<void>;
}

export type SqlReader = Pick<SqlDatabase, 'query'>;
