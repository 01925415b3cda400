import { INITIAL_DECK_COUNTS, type Deck } from '../../domain/deck';
import type { Language } from '../../domain/settings';
import { createI18n } from '../createI18n';
import { Formatter } from '../Formatter';
import { getDeckName } from '../labels';

const UNNAMED_DECK: Deck = {
  ...INITIAL_DECK_COUNTS,
  id: 'deck-0',
  name: '',
  filter: { type: 'shuffle' },
  includeSwiped: false,
  isSaved: true,
  seed: 1,
  createdAt: '2020-01-01T12:00:00.000Z',
  lastOpenedAt: '2020-01-01T12:00:00.000Z',
};

function getLocalizedDeckName(language: Language, overrides: Partial<Deck>): string {
  const { t } = createI18n(language);
  return getDeckName({ ...UNNAMED_DECK, ...overrides }, t, new Formatter(language, t, true));
}

describe('getDeckName', () => {
  it('returns a custom name untranslated', () => {
    expect(getLocalizedDeckName('ru', { name: 'common.back' })).toBe('common.back');
  });

  it('names an album deck after its album', () => {
    const filter = { type: 'album', albumId: 'album-0', albumTitle: 'Hiking' } as const;

    expect(getLocalizedDeckName('ru', { filter })).toBe('Hiking');
  });

  it('translates the name of a category deck', () => {
    const filter = { type: 'category', category: 'panorama' } as const;

    expect(getLocalizedDeckName('ru', { filter })).toBe('Панорамы');
  });

  it.each([
    ['en', 'March, every year'],
    ['ru', 'Март, все годы'],
    ['de', 'März, alle Jahre'],
    ['es', 'Marzo, cada año'],
    ['fr', 'Mars, chaque année'],
  ] as const)('names a month-of-year deck in %s as %s', (language, expected) => {
    const filter = { type: 'monthOfYear', monthOfYear: 3 } as const;

    expect(getLocalizedDeckName(language, { filter })).toBe(expected);
  });

  it('appends the year to an anniversary deck of one year', () => {
    const filter = { type: 'anniversary', date: '2026-01-10', span: 'day', year: 2016 } as const;

    expect(getLocalizedDeckName('en', { filter })).toBe('On this day · 2016');
  });
});
