import { createTestStore } from '../../../../testing/createTestStore';
import { selectShuffleRemainingCount } from '../../decks/deckSelectors';
import { selectHasReadFailed } from '../../library/librarySelectors';
import { selectExcludedAlbumIds } from '../exclusionSelectors';
import { excludeAlbum } from '../exclusionThunks';

const albums = [{ id: 'private', title: 'Private', assetIds: ['asset-0', 'asset-1'] }];
const FILTER = { type: 'album', albumId: 'private', albumTitle: 'Private' } as const;

describe('excludeAlbum', () => {
  it("takes the album's assets out of the shuffle", async () => {
    const { store } = await createTestStore({ albums });

    await store.dispatch(excludeAlbum(FILTER));

    expect(selectShuffleRemainingCount(store.getState())).toBe(8);
  });

  it('reads the album again after one failure', async () => {
    const { store, photoLibrary } = await createTestStore({ albums });
    photoLibrary.operations.getAlbumAssetIds.failNext();

    await store.dispatch(excludeAlbum(FILTER));

    expect(selectShuffleRemainingCount(store.getState())).toBe(8);
  });

  it('keeps the filter and reports a failed read when the album stays unreadable', async () => {
    const { store, photoLibrary } = await createTestStore({ albums });
    photoLibrary.operations.getAlbumAssetIds.setFailing(true);

    await store.dispatch(excludeAlbum(FILTER));

    expect(selectExcludedAlbumIds(store.getState())).toEqual(['private']);
    expect(selectHasReadFailed(store.getState())).toBe(true);
  });
});
