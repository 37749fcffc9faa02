// Runs the Go tests against the PostgreSQL server that `npm run dev` would find.
import { runGo } from './gabay';
import { findTestServer } from './postgres';
import { runMain } from './runMain';

runMain(async () => {
  runGo(['test', './...'], { TEST_DATABASE_URL: await findTestServer() });
});
