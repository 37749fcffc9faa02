import type { Locator } from '@playwright/test';
import type { Scene, SceneContext } from '../Scene';

function getInput({ page }: SceneContext, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

function pressButton({ page }: SceneContext, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element =>
    element.scrollIntoView({ block: 'start' }),
  );
}

function showSection({ page }: SceneContext, name: string): Promise<void> {
  return scrollToTop(page.getByRole('heading', { name }).locator('../..'));
}

async function startPlace(
  context: SceneContext,
  category: string,
  name: string,
  province = 'Lanao del Sur',
) {
  const { page, t, navigate } = context;
  await navigate('SubmissionForm');
  await page
    .getByRole('combobox', { name: t('contribute.fields.category') })
    .selectOption(category);
  await getInput(context, t('contribute.fields.name')).fill(name);
  await page
    .getByRole('combobox', { name: t('contribute.fields.province') })
    .selectOption(province);
}

async function submitPlace(
  context: SceneContext,
  category: string,
  name: string,
) {
  const { page, t } = context;
  await startPlace(context, category, name);
  await page.getByRole('checkbox', { name: t('contribute.consent') }).click();
  await pressButton(context, t('contribute.submit'));
}

async function submitAndWait(
  context: SceneContext,
  category: string,
  name: string,
) {
  const { page, t } = context;
  await submitPlace(context, category, name);
  await page
    .getByRole('heading', { name: t('contribute.titles.history') })
    .waitFor();
  await page.evaluate(() =>
    window.preview.services.submissions.sendDueSubmissions(),
  );
}

function setApiMode({ page }: SceneContext, apiMode: 'refusing' | 'failing') {
  return page.evaluate(mode => {
    window.preview.fakes.api.mode = mode;
  }, apiMode);
}

export const scenes: Scene[] = [
  { name: 'form-empty', prepare: ({ navigate }) => navigate('SubmissionForm') },
  {
    name: 'form-errors',
    async prepare(context) {
      const { page, t } = context;
      await startPlace(context, 'food', '');
      await page
        .getByRole('checkbox', { name: t('common.badges.all_halal') })
        .click();
      await pressButton(context, t('contribute.submit'));
    },
  },
  {
    name: 'form-similar',
    async prepare(context) {
      const { page, t } = context;
      await startPlace(context, 'food', 'Ranao Palappa', 'Metro Manila');
      await page
        .getByRole('button', { name: t('contribute.similar.dismiss') })
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'form-location',
    async prepare(context) {
      await context.navigate('SubmissionForm', { placeId: 'ranao' });
      await showSection(context, context.t('contribute.sections.location'));
    },
  },
  {
    name: 'form-contact',
    async prepare(context) {
      const { t } = context;
      await context.navigate('SubmissionForm', { placeId: 'ranao' });
      await getInput(context, t('contribute.fields.phone')).fill(
        '0917 555 010',
      );
      await showSection(context, t('contribute.sections.contact'));
    },
  },
  {
    name: 'form-hours',
    async prepare(context) {
      await context.navigate('SubmissionForm', { placeId: 'ranao' });
      await pressButton(context, context.t('contribute.hours.choose'));
    },
  },
  {
    name: 'form-consent',
    async prepare(context) {
      await startPlace(context, 'food', 'Pastil sa Kanto');
      await pressButton(context, context.t('contribute.submit'));
    },
  },
  {
    name: 'form-iqamah',
    prepare: ({ navigate }) =>
      navigate('SubmissionForm', { placeId: 'salam', section: 'iqamah' }),
  },
  {
    name: 'form-iqamah-error',
    async prepare(context) {
      const { t } = context;
      await startPlace(context, 'mosque', 'Masjid Al-Huda');
      await getInput(context, t('common.prayers.fajr')).fill('5.20');
      await getInput(context, t('common.prayers.dhuhr')).fill('12:33 AM');
      await pressButton(context, t('contribute.submit'));
    },
  },
  {
    name: 'form-choose-place',
    async prepare({ page, t, navigate }) {
      await navigate('SubmissionForm');
      await page
        .getByRole('radio', { name: t('contribute.kinds.correction') })
        .click();
    },
  },
  {
    name: 'form-no-directory',
    settings: { api: 'offline' },
    prepare: ({ navigate }) => navigate('SubmissionForm', { placeId: 'ranao' }),
  },
  {
    name: 'form-correction',
    prepare: ({ navigate }) =>
      navigate('SubmissionForm', { placeId: 'long-name' }),
  },
  {
    name: 'form-report',
    async prepare({ page, t, navigate }) {
      await navigate('SubmissionForm', { placeId: 'satti' });
      await page
        .getByRole('radio', { name: t('contribute.reports.closed') })
        .click();
    },
  },
  {
    name: 'form-draft',
    async prepare(context) {
      await startPlace(context, 'food', 'Pastil sa Kanto');
      await pressButton(context, context.t('common.back'));
      await context.navigate('SubmissionForm');
    },
  },
  {
    name: 'form-missing-place',
    prepare: ({ navigate }) =>
      navigate('SubmissionForm', { placeId: 'removed' }),
  },
  {
    name: 'form-edit-refused',
    async prepare(context) {
      await setApiMode(context, 'refusing');
      await submitAndWait(context, 'food', 'Pastil sa Kanto');
      await pressButton(context, `${context.t('common.edit')}: `);
    },
  },
  {
    name: 'form-hourly-limit',
    async prepare(context) {
      for (let count = 1; count <= 5; count += 1) {
        await submitAndWait(context, 'food', `Pastil sa Kanto ${count}`);
      }
      await submitPlace(context, 'food', 'Pastil sa Kanto 6');
    },
  },
  {
    name: 'submissions-empty',
    prepare: ({ navigate }) => navigate('MySubmissions'),
  },
  {
    name: 'submissions-retrying',
    async prepare(context) {
      await startPlace(context, 'stay', 'Lakeside Guest House');
      await context.navigate('MySubmissions');
      await setApiMode(context, 'failing');
      await context.navigate('SubmissionForm', { placeId: 'long-name' });
      await context.page
        .getByRole('radio', { name: context.t('contribute.reports.closed') })
        .click();
      await context.page
        .getByRole('checkbox', { name: context.t('contribute.consent') })
        .click();
      await pressButton(context, context.t('contribute.submit'));
    },
  },
  {
    name: 'submissions',
    async prepare(context) {
      await submitAndWait(context, 'business', 'Kambal Grocery');
      await setApiMode(context, 'refusing');
      await submitAndWait(context, 'mosque', 'Masjid Al-Huda');
      await context.page.evaluate(() =>
        window.preview.settings.setState({ network: 'offline' }),
      );
      await submitAndWait(context, 'food', 'Pastil sa Kanto');
    },
  },
];
