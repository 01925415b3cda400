import { useCalendars, useLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { resolveLanguage, type LanguageSetting } from '../domain/settings';
import { createI18n } from './createI18n';
import { Formatter } from './Formatter';

const FormatterContext = createContext<Formatter | null>(null);

interface LocalizationProviderProps {
  languageSetting: LanguageSetting;
  children: ReactNode;
}

export function LocalizationProvider({
  languageSetting,
  children,
}: LocalizationProviderProps): ReactNode {
  const systemLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(languageSetting, systemLanguageCodes);
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? true;

  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => new Formatter(language, i18n.t, uses24HourClock),
    [language, i18n, uses24HourClock],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}

export function useLocalization(): { t: TFunction; formatter: Formatter } {
  const { t } = useTranslation();
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useLocalization requires a LocalizationProvider ancestor.');
  return { t, formatter };
}
