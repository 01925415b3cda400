import { createTestServices } from '../../../../testing/createTestServices';
import { createTestStore } from '../../../../testing/createTestStore';
import { createLibrary, createMetadataAt, getIds } from '../../../../testing/factories';
import {
  finishDeck,
  getQueuedIds,
  openNewDeck,
  swipeCards,
} from '../../../../testing/swipeHelpers';
import { SHUFFLE_FILTER } from '../../../domain/deckFilter';
import { createAppStore } from '../../createAppStore';
import { rescueAssets } from '../../decisions/decisionThunks';
import { refreshLibrary } from '../../library/refreshLibrary';
import { loadStoredState } from '../../persistence/loadStoredState';
import { selectQueuedCards } from '../swipeSessionSelectors';

it('loads no second page while 11 cards remain', async () => {
  const { store } = await createTestStore({ assets: createLibrary(300) });
  openNewDeck(store);

  swipeCards(store, 'right', 89);

  expect(getQueuedIds(store)).toHaveLength(11);
});

it('loads the next 100 cards when 10 remain', async () => {
  const { store } = await createTestStore({ assets: createLibrary(300) });
  openNewDeck(store);

  swipeCards(store, 'right', 90);

  expect(getQueuedIds(store)).toEqual(getIds(createLibrary(300).slice(90, 200)));
});

it.each([0, 1, 99, 100, 101, 200, 250])('offers each of %i assets once', async (assetCount) => {
  const assets = createLibrary(assetCount);
  const { store } = await createTestStore({ assets });
  openNewDeck(store);

  expect(finishDeck(store)).toEqual(getIds(assets));
});

it('fills a deck that was opened before the index loaded', async () => {
  const store = createAppStore(createTestServices());
  await store.dispatch(loadStoredState());
  openNewDeck(store);

  await store.dispatch(refreshLibrary());

  expect(getQueuedIds(store)).toHaveLength(10);
});

it('offers an asset again that is rescued while the deck is open', async () => {
  const { store } = await createTestStore();
  openNewDeck(store);
  swipeCards(store, 'left', 2);

  store.dispatch(rescueAssets(['asset-0']));

  expect(finishDeck(store)).toContain('asset-0');
});

describe('a refresh', () => {
  const addedAsset = createMetadataAt('2010-01-01T12:00');

  it.each([{ type: 'oldest' } as const, SHUFFLE_FILTER])(
    'never changes the mounted cards of a deck of type $type',
    async (filter) => {
      const { store, photoLibrary, returnToForeground } = await createTestStore();
      openNewDeck(store, { filter });
      const [topCard, nextCard] = selectQueuedCards(store.getState());

      photoLibrary.device.addAssets([addedAsset]);
      await returnToForeground();

      expect(selectQueuedCards(store.getState())[0]).toBe(topCard);
      expect(selectQueuedCards(store.getState())[1]).toBe(nextCard);
    },
  );

  it('puts an added asset in order behind the mounted cards', async () => {
    const { store, photoLibrary, returnToForeground } = await createTestStore({
      assets: createLibrary(3),
    });
    openNewDeck(store);

    photoLibrary.device.addAssets([addedAsset]);
    await returnToForeground();

    expect(finishDeck(store)).toEqual(['asset-0', 'asset-1', addedAsset.id, 'asset-2']);
  });

  it('passes over cards that were deleted outside the app', async () => {
    const { store, photoLibrary, returnToForeground } = await createTestStore({
      assets: createLibrary(5),
    });
    openNewDeck(store);

    photoLibrary.device.removeAssets(['asset-1', 'asset-3']);
    await returnToForeground();

    expect(finishDeck(store)).toEqual(['asset-0', 'asset-2', 'asset-4']);
  });

  it('replaces a card whose id now names another photo', async () => {
    const { store, photoLibrary, returnToForeground } = await createTestStore({
      assets: createLibrary(1),
    });
    openNewDeck(store);

    photoLibrary.device.updateAsset('asset-0', { filename: 'other.jpg' });
    await returnToForeground();

    expect(selectQueuedCards(store.getState())).toMatchObject([{ filename: 'other.jpg' }]);
  });
});
