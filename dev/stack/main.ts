// Prepares the development database, then runs the server, Metro and the preview.
import concurrently, { type CloseEvent } from 'concurrently';
import {
  buildGabay,
  GABAY_PATH,
  listWithGabay,
  publishSampleData,
  runGabay,
} from './gabay';
import {
  createDatabaseIfMissing,
  findLocalServer,
  replaceDatabaseName,
} from './postgres';
import { runMain } from './runMain';
import { requireFreePort } from './tcpPorts';

const DEFAULT_DATABASE_NAME = 'gabay_dev';
const SAMPLE_SOURCE_LABEL = 'Sample data';

/** Fictional places must not join real ones that await their first publish. */
function needsSampleData(databaseUrl: string): boolean {
  return (
    listWithGabay(databaseUrl, ['versions']).length === 0 &&
    listWithGabay<{ sourceLabel: string }>(databaseUrl, [
      'places',
      'list',
    ]).every(place => place.sourceLabel === SAMPLE_SOURCE_LABEL)
  );
}

async function prepareDatabase(): Promise<string> {
  const databaseUrl =
    process.env.DATABASE_URL ||
    replaceDatabaseName(
      await findLocalServer('DATABASE_URL'),
      DEFAULT_DATABASE_NAME,
    );
  await createDatabaseIfMissing(databaseUrl);
  buildGabay();
  runGabay(databaseUrl, ['migrate']);
  if (needsSampleData(databaseUrl)) {
    publishSampleData(databaseUrl);
    console.log('Published the sample directory.');
  }
  return databaseUrl;
}

runMain(async () => {
  const serverPort = await requireFreePort('PORT', 8080);
  const metroPort = await requireFreePort('RCT_METRO_PORT', 8081);
  const previewPort = await requireFreePort('PREVIEW_PORT', 5173);
  const databaseUrl = await prepareDatabase();

  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `"${GABAY_PATH}" serve`,
        env: {
          DATABASE_URL: databaseUrl,
          HOST: process.env.HOST || '127.0.0.1',
          PORT: serverPort,
        },
      },
      {
        name: 'metro',
        command: `npm start --silent -- --port ${metroPort} --no-interactive`,
      },
      {
        name: 'preview',
        command: 'npm run --silent preview',
        env: {
          API_BASE_URL: `http://127.0.0.1:${serverPort}`,
          PREVIEW_PORT: previewPort,
        },
      },
    ],
    { killOthersOn: ['success', 'failure'], padPrefix: true, prefix: 'name' },
  );
  await result.catch(([firstExit]: CloseEvent[]) => {
    throw new Error(`Stopped because ${firstExit?.command.name} exited.`);
  });
});
