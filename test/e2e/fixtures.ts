import { test as baseTest, expect, type Page } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import type { PreviewSettings } from '../../dev/preview/settings';
import { publishSampleData } from '../../dev/stack/gabay';
import {
  createDatabaseIfMissing,
  dropDatabase,
  findTestServer,
  replaceDatabaseName,
} from '../../dev/stack/postgres';
import { servePreview } from '../../dev/stack/previewBuild';
import { findFreePort } from '../../dev/stack/tcpPorts';
import { GabayServer } from './GabayServer';

interface Fixtures {
  /** An empty database, which is dropped after the test. */
  databaseUrl: string;
  /** A running server that has published the sample data. */
  server: GabayServer;
}

export const test = baseTest.extend<Fixtures>({
  // Playwright requires the first parameter to be an object pattern.
  async databaseUrl({}, provide) {
    const name = `gabay_e2e_${randomBytes(8).toString('hex')}`;
    const databaseUrl = replaceDatabaseName(await findTestServer(), name);
    await createDatabaseIfMissing(databaseUrl);
    await provide(databaseUrl);
    await dropDatabase(databaseUrl);
  },

  async server({ databaseUrl }, provide, testInfo) {
    const server = new GabayServer(databaseUrl, await findFreePort());
    server.runCommand('migrate');
    publishSampleData(databaseUrl);
    try {
      await server.start();
      await provide(server);
    } finally {
      await server.stop();
      await testInfo.attach('server log', { body: server.log });
    }
  },

  async baseURL({ server }, provide) {
    const preview = await servePreview(server.url);
    await provide(preview.url);
    await preview.close();
  },

  /** Fails the test on an uncaught exception, a console error or a warning. */
  async page({ page }, provide) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(String(error)));
    page.on('console', message => {
      // Chromium itself logs each request to a server that a test has stopped.
      const isApiOutage =
        new URL(message.location().url, page.url()).pathname.startsWith(
          '/api/',
        ) && message.text().includes('status of 502');
      if (['error', 'warning'].includes(message.type()) && !isApiOutage) {
        errors.push(message.text());
      }
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
});

/** Loads the app. It counts as online even on a machine without a network. */
export async function launchApp(
  page: Page,
  settings: Partial<PreviewSettings> = {},
): Promise<void> {
  await page.goto(
    `/?${new URLSearchParams({ network: 'online', ...settings })}`,
  );
}

/** Switches the app's network. The preview then refuses or sends its requests. */
export async function setNetwork(
  page: Page,
  network: 'online' | 'offline',
): Promise<void> {
  await page.evaluate(state => window.preview.settings.setState(state), {
    network,
  });
}

/** Starts a fresh install and waits for Browse to show the directory. */
export async function completeOnboarding(page: Page): Promise<void> {
  await launchApp(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText(/\d+ places/)).toBeVisible();
}
