import { createDeckDraft, getDraftFilter, type DeckDraft, type PeriodDraft } from '../deckDraft';

const TODAY = '2026-10-14';

function createRangeDraft(period: Partial<PeriodDraft>): DeckDraft {
  const draft = createDeckDraft(TODAY);
  return { ...draft, type: 'range', period: { ...draft.period, ...period } };
}

describe('createDeckDraft', () => {
  it('starts as a complete deck, oldest first', () => {
    expect(getDraftFilter(createDeckDraft(TODAY), TODAY)).toEqual({ type: 'oldest' });
  });

  it('suggests last year, this month and the last seven days', () => {
    expect(createDeckDraft(TODAY).period).toMatchObject({
      year: 2025,
      monthOfYear: 10,
      customRange: { rangeStart: '2026-10-08', rangeEnd: TODAY },
    });
  });
});

describe('getDraftFilter', () => {
  const collection = { type: 'category', category: 'video' } as const;

  it('is null for the album type without a pick', () => {
    expect(getDraftFilter({ ...createDeckDraft(TODAY), type: 'album' }, TODAY)).toBeNull();
  });

  it('is the pick for the album type', () => {
    const draft: DeckDraft = { ...createDeckDraft(TODAY), type: 'album', collection };

    expect(getDraftFilter(draft, TODAY)).toBe(collection);
  });

  it('ignores the pick for another type', () => {
    const draft: DeckDraft = { ...createDeckDraft(TODAY), type: 'recent', collection };

    expect(getDraftFilter(draft, TODAY)).toEqual({ type: 'recent' });
  });

  it.each([
    { preset: 'lastSummer', rangeStart: '2026-06-01', rangeEnd: '2026-08-31' },
    { preset: 'year', rangeStart: '2019-01-01', rangeEnd: '2019-12-31' },
    { preset: 'lastSevenDays', rangeStart: '2026-10-08', rangeEnd: TODAY },
    { preset: 'customDates', rangeStart: '2020-02-01', rangeEnd: '2020-02-29' },
  ] as const)('is a range for the preset $preset', ({ preset, ...expectedRange }) => {
    const customRange = { rangeStart: '2020-02-01', rangeEnd: '2020-02-29' };
    const draft = createRangeDraft({ preset, year: 2019, customRange });

    expect(getDraftFilter(draft, TODAY)).toEqual({ type: 'range', ...expectedRange });
  });

  it('is a month of every year for the preset birthdayMonth', () => {
    const draft = createRangeDraft({ preset: 'birthdayMonth', monthOfYear: 3 });

    expect(getDraftFilter(draft, TODAY)).toEqual({ type: 'monthOfYear', monthOfYear: 3 });
  });

  it('moves the last seven days when the date changes after the draft was created', () => {
    const draft = createRangeDraft({ preset: 'lastSevenDays' });

    expect(getDraftFilter(draft, '2026-10-15')).toMatchObject({ rangeEnd: '2026-10-15' });
  });
});
