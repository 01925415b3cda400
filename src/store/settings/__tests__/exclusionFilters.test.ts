import { createTestStore } from '../../../../testing/createTestStore';
import { createLibrary, getIds } from '../../../../testing/factories';
import { getMatchingIds } from '../../../../testing/stateHelpers';
import { createRangeFilter, SHUFFLE_FILTER, type AlbumFilter } from '../../../domain/deckFilter';
import type { ExclusionFilter } from '../../../domain/exclusionFilter';
import { loadAlbum } from '../../albums/albumThunks';
import { selectDeckCover } from '../../decks/deckSelectors';
import { selectAnniversary, selectShuffleCovers } from '../../decks/overviewSelectors';
import { selectHasReadFailed } from '../../library/librarySelectors';
import { selectExclusionFilters, selectExclusionPredicate } from '../exclusionSelectors';
import { exclusionFilterAdded, exclusionFilterRemoved } from '../settingsSlice';

// Both filters hide asset-0 and asset-1, from 1 and 2 January 2019, and leave asset-2.
const albumFilter: AlbumFilter = { type: 'album', albumId: 'private', albumTitle: 'Private' };
const rangeFilter = createRangeFilter({ rangeStart: '2019-01-01', rangeEnd: '2019-01-02' });

async function createExcludingStore(filter: ExclusionFilter) {
  const testStore = await createTestStore({
    assets: createLibrary(3),
    albums: [
      { id: 'private', title: 'Private', assetIds: ['asset-0', 'asset-1'] },
      { id: 'other', title: 'Other', assetIds: ['asset-2'] },
    ],
    selectedAssetIds: ['asset-0', 'asset-2'],
  });
  await testStore.store.dispatch(loadAlbum('private'));
  testStore.store.dispatch(exclusionFilterAdded(filter));
  return testStore;
}

describe.each([albumFilter, rangeFilter])('an excluded $type', (filter) => {
  it('is left out of the shuffle', async () => {
    const { store } = await createExcludingStore(filter);

    expect(getMatchingIds(store, SHUFFLE_FILTER)).toEqual(['asset-2']);
  });

  it('is left out of the anniversary on Home', async () => {
    const { store } = await createExcludingStore(filter);

    expect(selectAnniversary(store.getState(), '2025-01-01')).toMatchObject({
      span: 'week',
      assetCount: 1,
    });
  });

  it('is left out of an anniversary deck', async () => {
    const { store } = await createExcludingStore(filter);

    expect(
      getMatchingIds(store, { type: 'anniversary', date: '2025-01-01', span: 'week', year: null }),
    ).toEqual(['asset-2']);
  });

  it("supplies none of the shuffle's covers", async () => {
    const { store } = await createExcludingStore(filter);

    expect(getIds(selectShuffleCovers(store.getState()) ?? [])).toEqual(['asset-2']);
  });

  it("supplies no deck's cover", async () => {
    const { store } = await createExcludingStore(filter);

    expect(selectDeckCover(store.getState(), { type: 'oldest' })?.id).toBe('asset-2');
  });

  it('stays in a custom deck', async () => {
    const { store } = await createExcludingStore(filter);

    expect(getMatchingIds(store, { type: 'oldest' })).toHaveLength(3);
  });

  it('is still excluded after a restart', async () => {
    const { restart } = await createExcludingStore(filter);

    const { store } = await restart();

    expect(getMatchingIds(store, SHUFFLE_FILTER)).toEqual(['asset-2']);
  });

  it('is listed once when it is added twice', async () => {
    const { store } = await createExcludingStore(filter);

    store.dispatch(exclusionFilterAdded({ ...filter }));

    expect(selectExclusionFilters(store.getState())).toEqual([filter]);
  });

  it('returns when its filter is removed', async () => {
    const { store } = await createExcludingStore(filter);

    store.dispatch(exclusionFilterRemoved(filter));

    expect(getMatchingIds(store, SHUFFLE_FILTER)).toHaveLength(3);
  });
});

it('shows no covers when an excluded album cannot be read at launch', async () => {
  const { photoLibrary, restart } = await createExcludingStore(albumFilter);
  photoLibrary.operations.getAlbumAssetIds.failNext();

  const { store } = await restart();

  expect(selectShuffleCovers(store.getState())).toBeNull();
  expect(selectHasReadFailed(store.getState())).toBe(true);
});

it('keeps an album excluded when access becomes limited', async () => {
  const { store, photoLibrary, returnToForeground } = await createExcludingStore(albumFilter);

  photoLibrary.device.setPermissionStatus('limited');
  await returnToForeground();

  expect(getMatchingIds(store, SHUFFLE_FILTER)).toEqual(['asset-2']);
});

it('keeps the same predicate when an unrelated album loads', async () => {
  const { store } = await createExcludingStore(albumFilter);
  const predicate = selectExclusionPredicate(store.getState());

  await store.dispatch(loadAlbum('other'));

  expect(selectExclusionPredicate(store.getState())).toBe(predicate);
});
