import type { Scene, SceneContext } from '../Scene';

async function turnOnNearMe({ page }: SceneContext) {
  await page.evaluate(() => window.preview.services.position.requestPosition());
}

function createDetailScene(
  name: string,
  placeId: string,
  prepare?: Scene['prepare'],
): Scene {
  return {
    name: `detail-${name}`,
    async prepare(context) {
      await turnOnNearMe(context);
      await context.navigate('PlaceDetail', { placeId });
      await context.page.getByRole('progressbar').waitFor({ state: 'hidden' });
      await prepare?.(context);
    },
  };
}

async function scrollToEnd({ page, t }: SceneContext) {
  await page
    .getByText(t('detail.nearby.caption'))
    .or(page.getByText(t('detail.nearby.add')))
    .waitFor();
  await page.getByText(t('detail.suggestCorrection')).scrollIntoViewIfNeeded();
}

async function savePlaces({ page }: SceneContext) {
  await page.evaluate(async () => {
    const { directory, savedPlaces } = window.preview.services;
    const ids = ['ranao', 'salam', 'nur', 'long-name'];
    for (const place of await directory.repository.getPlaces(ids)) {
      await savedPlaces.savePlace(place);
    }
    await savedPlaces.savePlace({
      id: 'removed',
      name: 'Lakeside Pastil Stall',
      category: 'food',
      city: 'Marawi',
      province: 'Lanao del Sur',
    });
  });
}

export const scenes: Scene[] = [
  createDetailScene('restaurant', 'ranao'),
  createDetailScene('restaurant-end', 'ranao', scrollToEnd),
  createDetailScene('numbers', 'ranao', ({ page, t }) =>
    page
      .getByRole('button', { name: t('detail.actions.call'), exact: true })
      .click(),
  ),
  createDetailScene('saved', 'barakah', ({ page, t }) =>
    page.getByRole('button', { name: t('saved.save') }).click(),
  ),
  createDetailScene('mosque', 'salam'),
  createDetailScene('mosque-end', 'salam', scrollToEnd),
  createDetailScene('nothing-nearby', 'nur', scrollToEnd),
  createDetailScene('stale-source', 'bayview'),
  createDetailScene('no-claim', 'amanah'),
  createDetailScene('long-name', 'long-name'),
  createDetailScene('removed', 'removed'),
  {
    name: 'detail-loading',
    async prepare({ page, navigate }) {
      await page.evaluate(() => {
        const { repository } = window.preview.services.directory;
        repository.getPlace = () => Promise.race([]);
      });
      await navigate('PlaceDetail', { placeId: 'ranao' });
    },
  },
  {
    name: 'detail-error',
    async prepare({ page, navigate, t }) {
      await page.evaluate(() => {
        const { repository } = window.preview.services.directory;
        repository.getPlace = () => Promise.reject(new Error('disk I/O error'));
      });
      await navigate('PlaceDetail', { placeId: 'ranao' });
      await page.getByText(t('detail.failed.title')).waitFor();
    },
  },
  {
    name: 'saved-empty',
    prepare: ({ navigate }) => navigate('Tabs', { screen: 'Saved' }),
  },
  {
    name: 'saved',
    async prepare(context) {
      await turnOnNearMe(context);
      await savePlaces(context);
      await context.navigate('Tabs', { screen: 'Saved' });
      await context.page.getByText(context.t('detail.removed.title')).waitFor();
    },
  },
];
