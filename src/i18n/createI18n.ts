// Hermes has no Intl.PluralRules, and without it i18next picks wrong Russian forms.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../domain/settings';
import { RESOURCES_BY_LANGUAGE } from './languages';
import { en } from './translations/en';

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: en },
      [language]: { translation: RESOURCES_BY_LANGUAGE[language].translation },
    },
    initAsync: false,
    // React Native renders no HTML, so escaping would only corrupt album and deck names.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
