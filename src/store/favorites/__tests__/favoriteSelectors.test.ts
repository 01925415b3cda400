import * as fc from 'fast-check';

import { createTestStore, flushPromises } from '../../../../testing/createTestStore';
import { createLibrary, getIds } from '../../../../testing/factories';
import { getListedAsset } from '../../../../testing/stateHelpers';
import { openNewDeck, swipeTopCard } from '../../../../testing/swipeHelpers';
import { SWIPE_DIRECTIONS } from '../../../domain/swipe';
import {
  selectFavoriteAssets,
  selectFavoriteCount,
  selectIsFavorite,
  selectNewestFavoriteAssets,
} from '../favoriteSelectors';
import { unfavoriteAsset } from '../favoriteThunks';

it('shows a favourite before its write has finished', async () => {
  const { store } = await createTestStore();
  openNewDeck(store);

  swipeTopCard(store, 'up');

  expect(selectIsFavorite(store.getState(), 'asset-0')).toBe(true);
});

it("lists the device's favourites and the new ones together, newest first", async () => {
  const assets = createLibrary(3, (index) => ({ isFavorite: index !== 1 }));
  const { store } = await createTestStore({ assets });
  openNewDeck(store);

  swipeTopCard(store, 'right');
  swipeTopCard(store, 'up');
  await flushPromises();

  expect(getIds(selectNewestFavoriteAssets(store.getState()))).toEqual([
    'asset-2',
    'asset-1',
    'asset-0',
  ]);
});

it('clears the flag in the app and on the device when an asset is unfavourited', async () => {
  const assets = createLibrary(1, () => ({ isFavorite: true }));
  const { store, photoLibrary } = await createTestStore({ assets });

  store.dispatch(unfavoriteAsset(getListedAsset(store, 'asset-0')));
  await flushPromises();

  expect(selectFavoriteAssets(store.getState())).toEqual([]);
  expect(photoLibrary.device.getFavoriteAssetIds()).toEqual([]);
});

it('keeps showing a write that a read already in progress missed', async () => {
  const { store, photoLibrary, returnToForeground } = await createTestStore();
  openNewDeck(store);
  const releaseRead = photoLibrary.operations.getAllAssets.hold();
  await returnToForeground();
  swipeTopCard(store, 'up');
  await flushPromises();

  releaseRead();
  await flushPromises();

  expect(selectIsFavorite(store.getState(), 'asset-0')).toBe(true);
});

it('follows the gallery when it clears a flag that the app wrote', async () => {
  const { store, photoLibrary, returnToForeground } = await createTestStore();
  openNewDeck(store);
  swipeTopCard(store, 'up');
  await flushPromises();

  photoLibrary.device.setFavorite(['asset-0'], false, { isSilent: true });
  await returnToForeground();

  expect(selectIsFavorite(store.getState(), 'asset-0')).toBe(false);
});

it('has a count that equals the length of the list after any swipes', async () => {
  const step = fc.record({
    isFavorite: fc.boolean(),
    direction: fc.constantFrom(...SWIPE_DIRECTIONS),
    hasWriteFailure: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step), async (steps) => {
      const assets = createLibrary(steps.length, (index) => ({
        isFavorite: steps[index]?.isFavorite,
      }));
      const { store, photoLibrary } = await createTestStore({ assets });
      openNewDeck(store);

      for (const { direction, hasWriteFailure } of steps) {
        photoLibrary.operations.setFavorite.setFailing(hasWriteFailure);
        swipeTopCard(store, direction);
        await flushPromises();

        const state = store.getState();
        expect(selectFavoriteCount(state)).toBe(selectFavoriteAssets(state).length);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});
