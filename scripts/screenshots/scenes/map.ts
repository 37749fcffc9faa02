import type { Locator } from '@playwright/test';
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

function scrollToCenter(locator: Locator) {
  return locator.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
}

async function showMiniMap({ page, navigate }: SceneContext, placeId: string) {
  await navigate('PlaceDetail', { placeId });
  await scrollToCenter(page.getByTestId('map-frame').last());
}

async function openPinPicker(context: SceneContext, province: string) {
  const { page, t, navigate } = context;
  await navigate('SubmissionForm');
  await page
    .getByRole('combobox', { name: t('contribute.fields.province') })
    .selectOption(province);
  await pressButton(context, t('map.pin.place'));
}

async function zoomPinPicker(context: SceneContext) {
  const { page, t } = context;
  await openPinPicker(context, 'Cebu');
  const confirmButton = page.getByRole('button', {
    name: t('map.pin.confirm'),
  });
  while (await confirmButton.isDisabled()) {
    await pressButton(context, t('map.zoomIn'));
  }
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
    name: 'map-filters',
    async prepare(context) {
      await openMap(context);
      await pressButton(context, context.t('browse.filters.title'));
    },
  },
  {
    name: 'map-near-me',
    async prepare(context) {
      await searchOnMap(context, 'manila');
      await context.page
        .getByRole('switch', { name: context.t('browse.nearMe.label') })
        .click();
    },
  },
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
  {
    name: 'map-same-spot',
    async prepare(context) {
      await context.page.evaluate(async () => {
        const { fakes, services } = window.preview;
        const { meta, places } = fakes.api.snapshot;
        fakes.api.snapshot = {
          ...fakes.api.snapshot,
          meta: { ...meta, version: meta.version + 1 },
          places: places.map(place =>
            place.province === 'Metro Manila'
              ? { ...place, lat: 14.6, lng: 120.98 }
              : place,
          ),
        };
        await services.directory.checkForUpdate({ force: true });
      });
      await searchOnMap(context, 'manila');
      await pressButton(context, context.t('map.cluster', { count: 6 }));
    },
  },
  { name: 'mini-map-coast', prepare: context => showMiniMap(context, 'ranao') },
  { name: 'mini-map-inland', prepare: context => showMiniMap(context, 'nur') },
  {
    name: 'pin-picker-zoomed-out',
    prepare: context => openPinPicker(context, 'Metro Manila'),
  },
  { name: 'pin-picker', prepare: zoomPinPicker },
  {
    name: 'pin-placed',
    async prepare(context) {
      const { page, t } = context;
      await zoomPinPicker(context);
      await pressButton(context, t('map.pin.confirm'));
      await scrollToCenter(page.getByTestId('map-frame').last());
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
