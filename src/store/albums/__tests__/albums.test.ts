import { createTestStore } from '../../../../testing/createTestStore';
import { getMatchingIds } from '../../../../testing/stateHelpers';
import { getQueuedIds, openNewDeck } from '../../../../testing/swipeHelpers';
import type { AlbumFilter } from '../../../domain/deckFilter';
import { selectAlbumContents, selectAlbumCover } from '../albumSelectors';
import { listAlbums, loadAlbum } from '../albumThunks';

const albums = [{ id: 'trip', title: 'Trip', assetIds: ['asset-3', 'asset-1', 'asset-5'] }];
const filter: AlbumFilter = { type: 'album', albumId: 'trip', albumTitle: 'Trip' };

describe('listAlbums', () => {
  it('returns the albums of the device', async () => {
    const { store } = await createTestStore({ albums });

    expect(await store.dispatch(listAlbums())).toEqual({
      status: 'ready',
      albums: [{ id: 'trip', title: 'Trip' }],
    });
  });

  it.each([
    ['ios', 'restricted'],
    ['android', 'ready'],
  ] as const)('under limited access on %s is %s', async (platform, status) => {
    const { store } = await createTestStore({
      albums,
      platform,
      permissionStatus: 'limited',
      selectedAssetIds: ['asset-1'],
    });

    expect(await store.dispatch(listAlbums())).toMatchObject({ status });
  });

  it('reports a failed read', async () => {
    const { store, photoLibrary } = await createTestStore({ albums });
    photoLibrary.operations.getAlbums.failNext();

    expect(await store.dispatch(listAlbums())).toEqual({ status: 'failed' });
  });
});

describe('album membership', () => {
  it('is unknown until it is requested', async () => {
    const { store } = await createTestStore({ albums });

    expect(getMatchingIds(store, filter)).toBeNull();
  });

  it('fills a waiting deck, oldest first', async () => {
    const { store } = await createTestStore({ albums });
    openNewDeck(store, { filter });

    await store.dispatch(loadAlbum('trip'));

    expect(getQueuedIds(store)).toEqual(['asset-1', 'asset-3', 'asset-5']);
  });

  it('gives the album its newest asset as a cover', async () => {
    const { store } = await createTestStore({ albums });

    await store.dispatch(loadAlbum('trip'));

    expect(selectAlbumCover(store.getState(), 'trip')?.id).toBe('asset-5');
  });

  it('is read once for repeated requests', async () => {
    const { store, photoLibrary } = await createTestStore({ albums });

    await Promise.all([store.dispatch(loadAlbum('trip')), store.dispatch(loadAlbum('trip'))]);

    expect(photoLibrary.operations.getAlbumAssetIds.callCount).toBe(1);
  });

  it('is not read for an aborted request', async () => {
    const { store, photoLibrary } = await createTestStore({ albums });

    await store.dispatch(loadAlbum('trip', AbortSignal.abort()));

    expect(photoLibrary.operations.getAlbumAssetIds.callCount).toBe(0);
  });

  it('is read again after a failure', async () => {
    const { store, photoLibrary } = await createTestStore({ albums });
    photoLibrary.operations.getAlbumAssetIds.failNext();
    await store.dispatch(loadAlbum('trip'));

    await store.dispatch(loadAlbum('trip'));

    expect(getMatchingIds(store, filter)).toHaveLength(3);
  });

  it('reports an album that has been removed since it was loaded', async () => {
    const { store, photoLibrary, returnToForeground } = await createTestStore({ albums });
    await store.dispatch(loadAlbum('trip'));
    photoLibrary.device.removeAlbum('trip');
    await returnToForeground();

    await store.dispatch(loadAlbum('trip'));

    expect(selectAlbumContents(store.getState(), 'trip')?.status).toBe('missing');
  });
});
