import type { ParseKeys } from 'i18next';
import type { Scene } from '../Scene';

/** Opens Settings and presses the button whose label starts with `buttonKey`'s text. */
function openFromSettings(buttonKey: ParseKeys): NonNullable<Scene['prepare']> {
  return async ({ navigate, page, t }) => {
    await navigate('Tabs', { screen: 'Settings' });
    await page.getByRole('button', { name: t(buttonKey) }).click();
  };
}

export const scenes: Scene[] = [
  {
    name: 'settings',
    prepare: ({ navigate }) => navigate('Tabs', { screen: 'Settings' }),
  },
  {
    name: 'settings-up-to-date',
    prepare: openFromSettings('settings.directory.check'),
  },
  {
    name: 'settings-update-failed',
    async prepare(context) {
      await context.page.evaluate(() => {
        window.preview.fakes.api.mode = 'failing';
      });
      await openFromSettings('settings.directory.check')(context);
    },
  },
  {
    name: 'settings-no-directory',
    settings: { network: 'offline' },
    prepare: openFromSettings('settings.directory.check'),
  },
  {
    name: 'settings-language',
    prepare: openFromSettings('settings.language.title'),
  },
  {
    name: 'settings-delete',
    prepare: openFromSettings('settings.deleteData.title'),
  },
  {
    name: 'settings-disclaimer',
    prepare: openFromSettings('settings.disclaimer.title'),
  },
  {
    name: 'settings-privacy',
    prepare: openFromSettings('settings.privacy.title'),
  },
  {
    name: 'settings-sources',
    prepare: openFromSettings('settings.sources.title'),
  },
  {
    name: 'settings-license',
    async prepare({ navigate, page }) {
      await navigate('DataSources');
      await page.getByRole('button', { name: 'ISC' }).click();
    },
  },
  {
    name: 'settings-crash-log-empty',
    prepare: openFromSettings('settings.crashLog.title'),
  },
  {
    name: 'settings-crash-log',
    async prepare({ navigate, page }) {
      await page.evaluate(async () => {
        await window.preview.services.reportError(new RangeError());
        await window.preview.services.reportError(new TypeError());
      });
      await navigate('CrashLog');
    },
  },
  {
    name: 'settings-recovery',
    async prepare({ navigate, page }) {
      // React logs the error that the boundary catches, which is expected here.
      page.removeAllListeners('console');
      // PlaceDetail throws while rendering when it has no route parameters.
      await navigate('PlaceDetail');
    },
  },
];
