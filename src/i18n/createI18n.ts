import { createInstance, type i18n as I18n } from 'i18next';
import { en } from './en';
import { fil } from './fil';
import { formatCount } from './formatter';

export const LANGUAGES = ['en', 'fil'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    interpolationFormatTypeMap: { grouped: number };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, fil: { translation: fil } },
    initAsync: false,
    // Texts are rendered as plain text, never as HTML.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('grouped', formatCount);
  return i18n;
}
