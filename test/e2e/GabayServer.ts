import { expect } from '@playwright/test';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { GABAY_PATH, listWithGabay, runGabay } from '../../dev/stack/gabay';

/** The gabay binary on one database: its server process and its commands. */
export class GabayServer {
  readonly url: string;
  /** Everything that `gabay serve` has printed. */
  log = '';
  private child?: ChildProcess;

  constructor(readonly databaseUrl: string, private readonly port: number) {
    this.url = `http://127.0.0.1:${port}`;
  }

  /** Resolves when the server answers with a published directory. */
  async start(): Promise<void> {
    this.child = spawn(GABAY_PATH, ['serve'], {
      env: {
        ...process.env,
        DATABASE_URL: this.databaseUrl,
        HOST: '127.0.0.1',
        PORT: String(this.port),
      },
    });
    this.child.stdout?.on('data', chunk => (this.log += chunk));
    this.child.stderr?.on('data', chunk => (this.log += chunk));
    await expect(async () => {
      const response = await fetch(`${this.url}/directory/version`);
      expect(response.status).toBe(200);
    }).toPass({ timeout: 20_000 });
  }

  async stop(): Promise<void> {
    // kill returns false when the process has already exited.
    if (this.child?.kill()) {
      await once(this.child, 'exit');
    }
  }

  runCommand(...args: string[]): string {
    return runGabay(this.databaseUrl, args);
  }

  /** Runs a listing command with `--json`. */
  listRows<Row>(...args: string[]): Row[] {
    return listWithGabay(this.databaseUrl, args);
  }
}
