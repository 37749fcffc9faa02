import type { i18n as I18n } from 'i18next';
import { z } from 'zod';
import { LANGUAGES, type Language } from '../i18n/createI18n';
import type { DeviceInfo } from '../ports/DeviceInfo';
import type { KeyValueStorage } from '../ports/KeyValueStorage';
import { createStoredRecord } from '../storage/storedRecord';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

// One malformed field does not reset the other.
const preferencesSchema = z.object({
  languageChoice: z.enum(LANGUAGE_CHOICES).catch('system'),
  hasCompletedOnboarding: z.boolean().catch(false),
});

// Android reports Filipino as "tl" (Tagalog) on some versions.
const LANGUAGES_BY_CODE: Record<string, Language> = {
  en: 'en',
  fil: 'fil',
  tl: 'fil',
};

/** Returns the device's most preferred language that the app has, or English. */
export function getSystemLanguage(deviceInfo: DeviceInfo): Language {
  return (
    deviceInfo
      .getLanguageCodes()
      .map(code => LANGUAGES_BY_CODE[code])
      .find(language => language !== undefined) ?? 'en'
  );
}

interface Dependencies {
  storage: KeyValueStorage;
  deviceInfo: DeviceInfo;
  i18n: I18n;
}

export function createPreferencesService({
  storage,
  deviceInfo,
  i18n,
}: Dependencies) {
  const record = createStoredRecord({
    storage,
    key: 'preferences',
    schema: preferencesSchema,
    initialValue: preferencesSchema.parse({}),
  });

  async function applyLanguage(): Promise<void> {
    const { languageChoice } = await record.read();
    const language =
      languageChoice === 'system'
        ? getSystemLanguage(deviceInfo)
        : languageChoice;
    if (language !== i18n.language) {
      await i18n.changeLanguage(language);
    }
  }

  return {
    store: record.store,

    /** Reads the preferences and applies the language. Call again to follow the device. */
    load: applyLanguage,

    async setLanguageChoice(languageChoice: LanguageChoice): Promise<void> {
      await record.update(value => ({ ...value, languageChoice }));
      await applyLanguage();
    },

    async completeOnboarding(): Promise<void> {
      await record.update(value => ({
        ...value,
        hasCompletedOnboarding: true,
      }));
    },
  };
}
