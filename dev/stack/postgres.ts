import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const MISSING_DATABASE_CODE = '3D000';

function listLocalServerUrls(): string[] {
  const user = encodeURIComponent(userInfo().username);
  return [
    'postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable',
    // Homebrew and Postgres.app name their superuser after the login.
    `postgres://${user}@127.0.0.1:5432/postgres?sslmode=disable`,
    // Debian and Fedora ask for no password only on the Unix socket.
    `postgres:///postgres?host=/var/run/postgresql&user=${user}`,
  ];
}

async function executeSql(databaseUrl: string, sql: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Returns the URL of the `postgres` database on the local server. */
export async function findLocalServer(variableName: string): Promise<string> {
  let isRunning = false;
  for (const serverUrl of listLocalServerUrls()) {
    try {
      await executeSql(serverUrl, 'SELECT 1');
      return serverUrl;
    } catch (error) {
      isRunning ||= error instanceof DatabaseError;
    }
  }
  throw new Error(
    isRunning
      ? `PostgreSQL refused the login. Run \`sudo -u postgres createuser --createdb ${
          userInfo().username
        }\`, or set ${variableName}.`
      : `PostgreSQL is not running on 127.0.0.1:5432. Start it, or set ${variableName}.`,
  );
}

/** Returns the URL of the server on which tests create their databases. */
export async function findTestServer(): Promise<string> {
  return process.env.TEST_DATABASE_URL || findLocalServer('TEST_DATABASE_URL');
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs the statement for the quoted database name from outside the database. */
function administerDatabase(
  databaseUrl: string,
  formatSql: (name: string) => string,
): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return executeSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    formatSql(escapeIdentifier(name)),
  );
}

export async function createDatabaseIfMissing(databaseUrl: string) {
  try {
    await executeSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    const { code, message } = error as DatabaseError;
    if (code !== MISSING_DATABASE_CODE) {
      throw new Error(`Cannot connect to PostgreSQL: ${message || code}`);
    }
    await administerDatabase(
      databaseUrl,
      name => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(
    databaseUrl,
    name => `DROP DATABASE ${name} WITH (FORCE)`,
  );
}
