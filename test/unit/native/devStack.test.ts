import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { findFreePort } from '../../../dev/stack/tcpPorts';

/** Runs a script of dev/stack on free ports, and returns how it ended. */
async function runScript(name: string, variables: Record<string, string>) {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', `dev/stack/${name}.ts`],
    {
      encoding: 'utf8',
      env: {
        PORT: String(await findFreePort()),
        RCT_METRO_PORT: String(await findFreePort()),
        PREVIEW_PORT: String(await findFreePort()),
        ...variables,
      },
    },
  );
  return { status, errorLines: stderr.trim().split('\n') };
}

const failureWith = (text: string) => ({
  status: 1,
  errorLines: [expect.stringContaining(text)],
});

it('names a port that is taken', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  const result = await runScript('main', { PREVIEW_PORT: String(port) });
  server.close();

  expect(result).toEqual(failureWith(`Port ${port} is taken`));
});

it('names a port variable that is not a number', async () => {
  expect(await runScript('main', { PORT: 'http' })).toEqual(
    failureWith('PORT is "http"'),
  );
});

it('reports that PostgreSQL does not answer at DATABASE_URL', async () => {
  const DATABASE_URL = `postgres://gabay@127.0.0.1:${await findFreePort()}/gabay`;
  expect(await runScript('main', { DATABASE_URL })).toEqual(
    failureWith('Cannot connect to PostgreSQL'),
  );
});

it('reports that Go is missing', async () => {
  const variables = {
    PATH: __dirname,
    TEST_DATABASE_URL: 'postgres:///unused',
  };
  expect(await runScript('testServer', variables)).toEqual(
    failureWith('Go is not on PATH'),
  );
});
