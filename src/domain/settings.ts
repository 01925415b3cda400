import type { ExclusionFilter } from './exclusionFilter';

export const LANGUAGES = ['en', 'ru', 'de', 'es', 'fr'] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export const APPEARANCE_SETTINGS = ['system', 'light', 'dark'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];
export type AppearanceSetting = (typeof APPEARANCE_SETTINGS)[number];

export interface Settings {
  language: LanguageSetting;
  appearance: AppearanceSetting;
  haptics: boolean;
  hideSwipedInShuffle: boolean;
  /** The gesture guide has been shown. */
  onboardingDone: boolean;
  hasSeenFavoritePromptNotice: boolean;
  exclusionFilters: ExclusionFilter[];
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  appearance: 'system',
  haptics: true,
  hideSwipedInShuffle: true,
  onboardingDone: false,
  hasSeenFavoritePromptNotice: false,
  exclusionFilters: [],
};

/** `systemLanguageCodes` is in the user's order of preference. */
export function resolveLanguage(
  setting: LanguageSetting,
  systemLanguageCodes: readonly (string | null)[],
): Language {
  if (setting !== 'system') return setting;
  const supportedLanguages = systemLanguageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  );
  return supportedLanguages[0] ?? 'en';
}
