import { execFileSync, spawnSync } from 'node:child_process';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const SAMPLE_DATA_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/sample-data');

export const GABAY_PATH = path.join(REPOSITORY_ROOT, 'server/bin/gabay');

/** Runs `go` in the server module, with its output on the terminal. */
export function runGo(args: string[], variables: NodeJS.ProcessEnv = {}): void {
  const { error, status } = spawnSync('go', args, {
    cwd: path.join(REPOSITORY_ROOT, 'server'),
    env: { ...process.env, ...variables },
    stdio: 'inherit',
  });
  if (error) {
    throw new Error('Go is not on PATH. Install it from https://go.dev/dl/.');
  }
  if (status !== 0) {
    throw new Error(`go ${args.join(' ')} failed.`);
  }
}

export function buildGabay(): void {
  runGo(['build', '-o', GABAY_PATH, './cmd/gabay']);
}

/** Returns the command's output. A failure throws with its error output. */
export function runGabay(databaseUrl: string, args: string[]): string {
  return execFileSync(GABAY_PATH, args, {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

/** Returns the array that a listing command prints for `--json`. */
export function listWithGabay<Row>(databaseUrl: string, args: string[]): Row[] {
  return JSON.parse(runGabay(databaseUrl, [...args, '--json']));
}

export function publishSampleData(databaseUrl: string): void {
  for (const kind of ['places', 'iqamah']) {
    const filePath = path.join(SAMPLE_DATA_DIRECTORY, `${kind}.csv`);
    runGabay(databaseUrl, ['import', kind, filePath]);
  }
  runGabay(databaseUrl, ['publish']);
}
