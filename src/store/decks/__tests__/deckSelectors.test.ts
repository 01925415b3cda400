import { createTestStore } from '../../../../testing/createTestStore';
import { createMetadata, createMetadataAt, getIds } from '../../../../testing/factories';
import { getMatchingIds } from '../../../../testing/stateHelpers';
import { openNewDeck, swipeTopCard } from '../../../../testing/swipeHelpers';
import { setTimeZone, TIME_ZONES } from '../../../../testing/timeZones';
import { getYearRange } from '../../../domain/dateRange';
import { createRangeFilter } from '../../../domain/deckFilter';
import { selectDayGroups } from '../../library/daySelectors';
import { createDraftQuery, selectPreviewCards, selectRemainingSummary } from '../deckSelectors';
import { selectAnniversary, selectTimeline } from '../overviewSelectors';

async function createStoreWithTimes(times: string[]) {
  const { store } = await createTestStore({ assets: times.map((time) => createMetadataAt(time)) });
  return store;
}

it.each(TIME_ZONES)('matches a month of every year to the millisecond in %s', async (timeZone) => {
  setTimeZone(timeZone);
  const expectedTimes = ['2019-02-01T00:00', '2020-02-29T23:59:59.999'];
  const store = await createStoreWithTimes([
    '2019-01-31T23:59:59.999',
    ...expectedTimes,
    '2020-03-01T00:00',
  ]);

  expect(getMatchingIds(store, { type: 'monthOfYear', monthOfYear: 2 })).toEqual(expectedTimes);
});

it.each(['screenshot', 'panorama', 'livePhoto', 'video', 'favorite'] as const)(
  'matches only the %s category',
  async (category) => {
    const { store } = await createTestStore({
      assets: [
        createMetadata({ id: 'photo' }),
        createMetadata({ id: 'screenshot', subtype: 'screenshot' }),
        createMetadata({ id: 'panorama', subtype: 'panorama' }),
        createMetadata({ id: 'livePhoto', subtype: 'livePhoto' }),
        createMetadata({ id: 'video', mediaType: 'video' }),
        createMetadata({ id: 'favorite', isFavorite: true }),
      ],
    });

    expect(getMatchingIds(store, { type: 'category', category })).toEqual([category]);
  },
);

describe('a draft deck', () => {
  it.each([
    [false, 8],
    [true, 10],
  ])('with includeSwiped=%s sums up %i assets', async (includeSwiped, count) => {
    const { store } = await createTestStore({ pendingAssetCount: 2 });
    const draft = createDraftQuery({ type: 'oldest' }, includeSwiped);

    expect(selectRemainingSummary(store.getState(), draft)).toEqual({
      count,
      estimatedBytes: count * 3_000_000,
    });
  });

  it('counts 0 for a year without assets', async () => {
    const { store } = await createTestStore();
    const draft = createDraftQuery(createRangeFilter(getYearRange(2005)));

    expect(selectRemainingSummary(store.getState(), draft)?.count).toBe(0);
  });

  it('previews its first four remaining cards', async () => {
    const { store } = await createTestStore({ pendingAssetCount: 1 });

    const cards = selectPreviewCards(store.getState(), createDraftQuery({ type: 'oldest' }));

    expect(getIds(cards)).toEqual(['asset-1', 'asset-2', 'asset-3', 'asset-4']);
  });
});

describe('the anniversary', () => {
  const times = ['2018-06-15T09:00', '2018-06-15T10:00', '2020-06-15T09:00', '2021-06-17T09:00'];

  it('has one cover for each year with that day, newest first', async () => {
    const store = await createStoreWithTimes(times);

    expect(selectAnniversary(store.getState(), '2025-06-15')).toMatchObject({
      span: 'day',
      assetCount: 3,
      years: [
        { year: 2020, assetCount: 1, cover: { id: '2020-06-15T09:00' } },
        { year: 2018, assetCount: 2, cover: { id: '2018-06-15T09:00' } },
      ],
    });
  });

  it('widens to the week when the day has no assets', async () => {
    const store = await createStoreWithTimes(times);

    expect(selectAnniversary(store.getState(), '2025-06-16')).toMatchObject({
      span: 'week',
      assetCount: 4,
    });
  });

  it('can be narrowed to a deck of one year', async () => {
    const store = await createStoreWithTimes(times);

    expect(
      getMatchingIds(store, { type: 'anniversary', date: '2025-06-15', span: 'day', year: 2020 }),
    ).toEqual(['2020-06-15T09:00']);
  });
});

it("groups one day's assets into bursts and single shots", async () => {
  const store = await createStoreWithTimes([
    '2020-06-15T09:00:00',
    '2020-06-15T09:00:02',
    '2020-06-15T23:59:59',
    '2020-06-16T00:00:00',
  ]);

  expect(selectDayGroups(store.getState(), '2020-06-15')).toMatchObject([
    { isBurst: true, assets: { length: 2 } },
    { isBurst: false, assets: { length: 1 } },
  ]);
});

it('advances the timeline with a swipe', async () => {
  const { store } = await createTestStore();
  openNewDeck(store);

  swipeTopCard(store, 'right');

  expect(selectTimeline(store.getState())).toMatchObject([{ assetCount: 10, swipedCount: 1 }]);
});
