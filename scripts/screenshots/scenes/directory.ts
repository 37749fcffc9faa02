import type { Scene, SceneContext } from '../Scene';

async function waitForRows({ page }: SceneContext) {
  await page.getByTestId('place-row').first().waitFor();
}

async function typeSearch({ page, t }: SceneContext, text: string) {
  await page.getByPlaceholder(t('browse.searchPlaceholder')).fill(text);
}

async function pressNearMe({ page, t }: SceneContext) {
  await page.getByRole('switch', { name: t('browse.nearMe.label') }).click();
}

async function openProvinceSheet({ page, t }: SceneContext) {
  await page.getByRole('button', { name: t('browse.province.all') }).click();
}

async function openFilterSheet({ page, t }: SceneContext) {
  await page.getByRole('button', { name: t('browse.filters.title') }).click();
}

async function chooseOption({ page }: SceneContext, name: string) {
  await page.getByRole('radio', { name }).first().click();
}

export const scenes: Scene[] = [
  { name: 'browse', prepare: waitForRows },
  { name: 'browse-near-me', prepare: pressNearMe },
  {
    name: 'browse-near-me-approximate',
    settings: { position: 'approximate' },
    prepare: pressNearMe,
  },
  {
    name: 'browse-location-off',
    settings: { position: 'denied' },
    prepare: pressNearMe,
  },
  {
    name: 'browse-location-timeout',
    settings: { position: 'timeout' },
    prepare: pressNearMe,
  },
  {
    name: 'browse-map-view',
    prepare: context => chooseOption(context, context.t('browse.views.map')),
  },
  {
    name: 'browse-corrected-search',
    async prepare(context) {
      await typeSearch(context, 'cresent');
      await context.page
        .getByText(context.t('browse.correction', { text: 'crescent' }))
        .waitFor();
    },
  },
  {
    name: 'browse-recent-searches',
    async prepare(context) {
      for (const text of ['satti', 'masjid marawi', 'beef']) {
        await typeSearch(context, text);
        await context.page.keyboard.press('Enter');
      }
      await typeSearch(context, '');
    },
  },
  {
    name: 'browse-no-match',
    async prepare(context) {
      await chooseOption(context, context.t('common.categories.stay'));
      await openProvinceSheet(context);
      await chooseOption(context, 'Batanes');
      await typeSearch(context, 'shawarma');
    },
  },
  { name: 'browse-provinces', prepare: openProvinceSheet },
  {
    name: 'browse-filters',
    async prepare(context) {
      await openProvinceSheet(context);
      await chooseOption(context, 'Metro Manila');
      await openFilterSheet(context);
      await context.page.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'browse-open-now',
    async prepare(context) {
      await openFilterSheet(context);
      await chooseOption(context, context.t('browse.hours.open'));
      await context.page
        .getByRole('button', { name: context.t('common.close'), exact: true })
        .click();
    },
  },
  {
    name: 'browse-saved-directory',
    async prepare(context) {
      await waitForRows(context);
      await context.page.evaluate(() => {
        window.preview.fakes.api.mode = 'failing';
        return window.preview.services.directory.checkForUpdate({
          force: true,
        });
      });
    },
  },
  {
    name: 'browse-error',
    async prepare(context) {
      await waitForRows(context);
      await context.page.evaluate(() =>
        window.preview.services.database.executeBatch([
          { sql: 'DROP TABLE place_search' },
        ]),
      );
      await typeSearch(context, 'beef');
      await context.page.getByText(context.t('browse.error.title')).waitFor();
    },
  },
  { name: 'browse-download-offline', settings: { network: 'offline' } },
  { name: 'browse-downloading', settings: { api: 'slow' } },
];
