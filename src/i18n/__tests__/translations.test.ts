import { LANGUAGES } from '../../domain/settings';
import { createI18n } from '../createI18n';
import { RESOURCES_BY_LANGUAGE } from '../languages';
import type { Translation } from '../Translation';
import { en } from '../translations/en';

const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

/** Maps each `section.key` to its sorted placeholders. */
function getPlaceholdersByKey(translation: Translation): Record<string, string[]> {
  return Object.fromEntries(
    Object.entries(translation).flatMap(([section, messages]) =>
      Object.entries(messages).map(([key, message]) => [
        `${section}.${key}`,
        (message.match(/{{.*?}}/g) ?? []).sort(),
      ]),
    ),
  );
}

describe('placeholders', () => {
  it.each(TRANSLATED_LANGUAGES)('match English for every key in %s', (language) => {
    const english = getPlaceholdersByKey(en);
    const actual = getPlaceholdersByKey(RESOURCES_BY_LANGUAGE[language].translation);

    const expected = Object.fromEntries(
      Object.keys(actual).map((key) => [key, english[key.replace(/_(few|many)$/, '_other')]]),
    );
    expect(actual).toEqual(expected);
  });
});

describe('interpolation', () => {
  it.each(['{{x}}', '{{name}}', '{{count, number}}', '$t(common.back)', '<b>Trip</b>', '$& $1'])(
    'inserts the deck name %s verbatim',
    (name) => {
      const { t } = createI18n('en');

      expect(t('finished.summary', { count: 2, name })).toBe(
        `You revisited 2 photos in “${name}”.`,
      );
    },
  );

  it('formats a count with the separators of the language', () => {
    expect(createI18n('de').t('common.photoCount', { count: 15976 })).toBe('15.976 Fotos');
  });
});
