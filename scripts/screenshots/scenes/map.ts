import type { Scene, SceneContext } from '../Scene';

async function pressButton({ page }: SceneContext, name: string) {
  await page.getByRole('button', { name }).first().click();
}

async function openMap({ page, t }: SceneContext) {
  await page.getByRole('radio', { name: t('browse.views.map') }).click();
}

async function searchOnMap(context: SceneContext, text: string) {
  const { page, t } = context;
  await page.getByPlaceholder(t('browse.searchPlaceholder')).fill(text);
  await page.keyboard.press('Enter');
  await openMap(context);
}

async function startDownload(context: SceneContext, province: string) {
  await pressButton(context, context.t('map.offline.download', { province }));
}

async function downloadProvince(context: SceneContext, province: string) {
  const { page, t } = context;
  await startDownload(context, province);
  await page.getByText(t('map.offline.completeToast', { province })).waitFor();
}

const openOfflineMaps = ({ navigate }: SceneContext) => navigate('OfflineMaps');

export const scenes: Scene[] = [
  { name: 'map-country', prepare: openMap },
  {
    name: 'map-mini-card',
    async prepare(context) {
      await searchOnMap(context, 'manila');
      await pressButton(context, 'Satti Corner');
    },
  },
  {
    name: 'map-one-place',
    async prepare(context) {
      await searchOnMap(context, 'curacha');
      await pressButton(context, 'The Original Zamboanga');
    },
  },
  { name: 'offline-maps', prepare: openOfflineMaps },
  {
    name: 'offline-maps-downloading',
    async prepare(context) {
      await openOfflineMaps(context);
      await downloadProvince(context, 'Metro Manila');
      await startDownload(context, 'Lanao del Sur');
    },
  },
  {
    name: 'offline-maps-failed',
    async prepare(context) {
      await openOfflineMaps(context);
      await startDownload(context, 'Cebu');
      await context.page.context().setOffline(true);
      await context.page.getByText(context.t('map.offline.failed')).waitFor();
    },
  },
  {
    name: 'offline-maps-delete',
    async prepare(context) {
      await openOfflineMaps(context);
      await downloadProvince(context, 'Cebu');
      await pressButton(
        context,
        context.t('map.offline.delete', { province: 'Cebu' }),
      );
    },
  },
  {
    name: 'offline-maps-no-token',
    settings: { mapPacks: 'unavailable' },
    prepare: openOfflineMaps,
  },
  {
    name: 'offline-maps-no-directory',
    settings: { api: 'offline' },
    prepare: openOfflineMaps,
  },
];
