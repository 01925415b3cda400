import { createTestStore, flushPromises } from '../../../../testing/createTestStore';
import { openNewDeck, swipeCards, swipeTopCard } from '../../../../testing/swipeHelpers';
import { selectNotice } from '../../notices/noticeSlice';
import { settingsChanged } from '../../settings/settingsSlice';
import { swipeSessionClosed } from '../../swipeSession/swipeSessionSlice';
import {
  selectIsFavorite,
  selectNeedsFavoritePromptNotice,
  selectUnsyncedFavoriteCount,
} from '../favoriteSelectors';
import { allFavoriteWritesRequeued } from '../favoritesSlice';

async function createAndroidStore({ hasSeenFavoritePromptNotice = true } = {}) {
  const testStore = await createTestStore({ platform: 'android' });
  testStore.store.dispatch(settingsChanged({ hasSeenFavoritePromptNotice }));
  const deckId = openNewDeck(testStore.store);
  return { ...testStore, deckId, favoritePrompt: testStore.photoLibrary.prompts.favorite };
}

describe('the first prompt', () => {
  const options = { hasSeenFavoritePromptNotice: false };

  it('waits for its explanation', async () => {
    const { store, favoritePrompt } = await createAndroidStore(options);

    swipeTopCard(store, 'up');
    await flushPromises();

    expect(
      selectNeedsFavoritePromptNotice(store.getState(), { promptsOnFavoriteWrite: true }),
    ).toBe(true);
    expect(favoritePrompt.requests).toHaveLength(0);
  });

  it('opens once the explanation has been seen', async () => {
    const { store, favoritePrompt } = await createAndroidStore(options);
    swipeTopCard(store, 'up');

    store.dispatch(settingsChanged({ hasSeenFavoritePromptNotice: true }));
    await flushPromises();

    expect(favoritePrompt.requests).toHaveLength(1);
  });

  it('is not explained for a swipe that needs no write', async () => {
    const { store } = await createAndroidStore(options);

    swipeTopCard(store, 'down');

    expect(
      selectNeedsFavoritePromptNotice(store.getState(), { promptsOnFavoriteWrite: true }),
    ).toBe(false);
  });
});

describe('after a refusal', () => {
  async function refuseWrite() {
    const testStore = await createAndroidStore();
    testStore.favoritePrompt.queueResponses('deny');
    swipeTopCard(testStore.store, 'up');
    await flushPromises();
    return testStore;
  }

  it('shows the favourite and counts it as unsynced', async () => {
    const { store } = await refuseWrite();

    expect(selectIsFavorite(store.getState(), 'asset-0')).toBe(true);
    expect(selectUnsyncedFavoriteCount(store.getState())).toBe(1);
  });

  it('reports no failure', async () => {
    const { store } = await refuseWrite();

    expect(selectNotice(store.getState())).toBeNull();
  });

  it('does not prompt for later swipes in the same session', async () => {
    const { store, favoritePrompt } = await refuseWrite();

    swipeCards(store, 'up', 2);
    await flushPromises();

    expect(favoritePrompt.requests).toHaveLength(1);
    expect(selectUnsyncedFavoriteCount(store.getState())).toBe(3);
  });

  it('prompts for a new swipe in the next session', async () => {
    const { store, photoLibrary } = await refuseWrite();

    openNewDeck(store);
    swipeTopCard(store, 'up');
    await flushPromises();

    expect(photoLibrary.device.getFavoriteAssetIds()).toEqual(['asset-1']);
  });

  it('does not retry at the next foreground', async () => {
    const { store, deckId, favoritePrompt, returnToForeground } = await refuseWrite();
    store.dispatch(swipeSessionClosed(deckId));

    await returnToForeground();

    expect(favoritePrompt.requests).toHaveLength(1);
  });

  it('does not retry at the next launch', async () => {
    const { favoritePrompt, restart } = await refuseWrite();

    await restart();

    expect(favoritePrompt.requests).toHaveLength(1);
  });

  it('retries on request', async () => {
    const { store, deckId, photoLibrary } = await refuseWrite();
    store.dispatch(swipeSessionClosed(deckId));

    store.dispatch(allFavoriteWritesRequeued());
    await flushPromises();

    expect(photoLibrary.device.getFavoriteAssetIds()).toEqual(['asset-0']);
  });

  it('counts nothing as unsynced once the gallery has the same value', async () => {
    const { store, photoLibrary, returnToForeground } = await refuseWrite();

    photoLibrary.device.setFavorite(['asset-0'], true);
    await returnToForeground();

    expect(selectUnsyncedFavoriteCount(store.getState())).toBe(0);
  });

  it('follows the gallery again once the gallery has had the same value', async () => {
    const { store, photoLibrary, returnToForeground } = await refuseWrite();

    for (const isFavorite of [true, false]) {
      photoLibrary.device.setFavorite(['asset-0'], isFavorite);
      await returnToForeground();
    }

    expect(selectIsFavorite(store.getState(), 'asset-0')).toBe(false);
  });
});

it('does not count a waiting change that needed no write as refused', async () => {
  const { store, favoritePrompt } = await createAndroidStore();
  favoritePrompt.setResponse('deny');

  swipeTopCard(store, 'up');
  swipeTopCard(store, 'down');
  await flushPromises();

  expect(selectUnsyncedFavoriteCount(store.getState())).toBe(1);
});

it("does not retry a failed write on the foreground after the app's own prompt", async () => {
  const { store, photoLibrary } = await createAndroidStore();
  photoLibrary.operations.setFavorite.failNext();

  swipeCards(store, 'up', 2);
  await flushPromises();

  expect(photoLibrary.device.getFavoriteAssetIds()).toEqual(['asset-1']);
});
