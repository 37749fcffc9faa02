import Database from 'better-sqlite3';
import { rmSync } from 'node:fs';
import type {
  SqlCommand,
  SqlDatabase,
  SqlValue,
} from '../../src/ports/SqlDatabase';

const IN_MEMORY = ':memory:';

/** Real SQLite for Node, in memory unless `filePath` is given. */
export class BetterSqliteDatabase implements SqlDatabase {
  private connection?: Database.Database;

  constructor(private readonly filePath = IN_MEMORY) {}

  async query<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return this.getConnection()
      .prepare<SqlValue[], Row>(sql)
      .all(...params);
  }

  async executeBatch(commands: SqlCommand[]): Promise<void> {
    const connection = this.getConnection();
    connection.transaction(() => {
      for (const { sql, params = [] } of commands) {
        connection.prepare(sql).run(...params);
      }
    })();
  }

  async deleteFile(): Promise<void> {
    this.close();
    if (this.filePath !== IN_MEMORY) {
      rmSync(this.filePath, { force: true });
    }
  }

  close(): void {
    this.connection?.close();
    this.connection = undefined;
  }

  private getConnection(): Database.Database {
    this.connection ??= new Database(this.filePath);
    return this.connection;
  }
}
