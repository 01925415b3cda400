import { createTestStore } from '../../../testing/createTestStore';
import { createLibrary, createMetadata } from '../../../testing/factories';
import { getMatchingIds } from '../../../testing/stateHelpers';
import { getSelectableYears } from '../../domain/dateRange';
import { createRangeFilter } from '../../domain/deckFilter';
import { selectAssetCountsByYear, selectTimeline } from '../decks/overviewSelectors';
import { selectOldestYear } from '../library/librarySelectors';

describe('with dates of 0, null and the year 52000', () => {
  const assets = [
    ...createLibrary(1),
    ...[0, null, Date.UTC(52000, 0, 1)].map((time) =>
      createMetadata({ id: `invalid-${time}`, creationTime: time, modificationTime: time }),
    ),
  ];

  it('the timeline has only the valid year', async () => {
    const { store } = await createTestStore({ assets });

    expect(selectTimeline(store.getState())).toMatchObject([{ year: 2019, assetCount: 1 }]);
  });

  it('the year picker runs from this year to 1990', async () => {
    const { store } = await createTestStore({ assets });

    const years = getSelectableYears('2025-01-01', selectOldestYear(store.getState()));

    expect([years[0], years.at(-1)]).toEqual([2025, 1990]);
  });

  it('only the valid year has a count', async () => {
    const { store } = await createTestStore({ assets });

    expect(selectAssetCountsByYear(store.getState())).toEqual(new Map([[2019, 1]]));
  });

  it('nothing matches the start of 1970', async () => {
    const { store } = await createTestStore({ assets });
    const filter = createRangeFilter({ rangeStart: '1969-12-31', rangeEnd: '1970-01-01' });

    expect(getMatchingIds(store, filter)).toEqual([]);
  });

  it('a deck without dates still holds every asset', async () => {
    const { store } = await createTestStore({ assets });

    expect(getMatchingIds(store, { type: 'oldest' })).toHaveLength(4);
  });
});
