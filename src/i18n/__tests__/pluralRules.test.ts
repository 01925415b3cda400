import type { i18n } from 'i18next';

describe('Russian plural forms in a runtime without Intl.PluralRules', () => {
  const nativePluralRules = Intl.PluralRules;
  let instance: i18n;

  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.isolateModules(() => {
      const { createI18n } = jest.requireActual<typeof import('../createI18n')>('../createI18n');
      instance = createI18n('ru');
    });
  });

  afterAll(() => {
    Object.assign(Intl, { PluralRules: nativePluralRules });
  });

  it.each([
    [1, '1 день'],
    [2, '2 дня'],
    [5, '5 дней'],
    [11, '11 дней'],
    [21, '21 день'],
  ])('translates a count of %i as "%s"', (count, expected) => {
    expect(instance.t('stats.streak', { count })).toBe(expected);
  });
});
