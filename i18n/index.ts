// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './resources/en';
import { zh } from './resources/zh';

export type Language = 'en' | 'zh';

/** The first of the phone's languages that the app has, or English. */
export function findSupportedLanguage(
  languageTags: readonly string[],
): Language {
  const languages = languageTags.map(tag => tag.split('-')[0]);
  return (
    languages.find(language => language === 'en' || language === 'zh') ?? 'en'
  );
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, zh: { translation: zh } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Text components do not interpret markup.
  interpolation: { escapeValue: false },
});
