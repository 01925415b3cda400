import type { Locale } from 'date-fns';
import { de as deLocale } from 'date-fns/locale/de';
import { enGB as enLocale } from 'date-fns/locale/en-GB';
import { es as esLocale } from 'date-fns/locale/es';
import { fr as frLocale } from 'date-fns/locale/fr';
import { ru as ruLocale } from 'date-fns/locale/ru';

import type { Language } from '../domain/settings';
import type { Translation } from './Translation';
import { de } from './translations/de';
import { en } from './translations/en';
import { es } from './translations/es';
import { fr } from './translations/fr';
import { ru } from './translations/ru';

interface LanguageResources {
  /** Shown untranslated, so that speakers can find their language from any other. */
  nativeName: string;
  translation: Translation;
  dateLocale: Locale;
}

export const RESOURCES_BY_LANGUAGE: Record<Language, LanguageResources> = {
  en: { nativeName: 'English', translation: en, dateLocale: enLocale },
  ru: { nativeName: 'Русский', translation: ru, dateLocale: ruLocale },
  de: { nativeName: 'Deutsch', translation: de, dateLocale: deLocale },
  es: { nativeName: 'Español', translation: es, dateLocale: esLocale },
  fr: { nativeName: 'Français', translation: fr, dateLocale: frLocale },
};
