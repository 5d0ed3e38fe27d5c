// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { de } from '../assets/locale/de';
import { en } from '../assets/locale/en';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, de: { translation: de } },
    initAsync: false,
    // React renders strings as text.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
