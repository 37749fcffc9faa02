import { createI18n } from '../../../src/i18n/createI18n';
import { createPreferencesService } from '../../../src/services/preferencesService';
import { FakeKeyValueStorage } from '../../fakes/FakeKeyValueStorage';

async function loadService(
  languageCodes: string[],
  storage = new FakeKeyValueStorage(),
) {
  const i18n = createI18n('en');
  const preferences = createPreferencesService({
    storage,
    i18n,
    deviceInfo: { appVersion: '1.0.0', getLanguageCodes: () => languageCodes },
  });
  await preferences.load();
  return { preferences, i18n, storage };
}

describe('preferences', () => {
  it.each([
    [['fil', 'en'], 'fil'],
    [['tl'], 'fil'],
    [['en', 'fil'], 'en'],
    [['ceb', 'fil'], 'fil'],
    [['ar'], 'en'],
  ])('maps the device languages %p to %s', async (languageCodes, expected) => {
    const { i18n } = await loadService(languageCodes);

    expect(i18n.language).toBe(expected);
  });

  it('applies a stored language choice after a restart', async () => {
    const { preferences, storage } = await loadService(['en']);
    await preferences.setLanguageChoice('fil');

    expect((await loadService(['en'], storage)).i18n.language).toBe('fil');
  });

  it('follows the device again after the choice returns to system', async () => {
    const { preferences, i18n } = await loadService(['fil']);
    await preferences.setLanguageChoice('en');
    await preferences.setLanguageChoice('system');

    expect(i18n.language).toBe('fil');
  });

  it('keeps onboarding completed when the stored language is unknown', async () => {
    const storage = new FakeKeyValueStorage();
    const value = { languageChoice: 'ceb', hasCompletedOnboarding: true };
    await storage.setItem('preferences', JSON.stringify({ version: 1, value }));

    const { preferences } = await loadService(['en'], storage);

    expect(preferences.store.getState()).toEqual({
      languageChoice: 'system',
      hasCompletedOnboarding: true,
    });
  });
});
