import { createTestStore, flushPromises } from '../../../testing/createTestStore';
import { openNewDeck, swipeTopCard } from '../../../testing/swipeHelpers';

it('reads the library on iOS after a trip to the background during a favourite write', async () => {
  const { store, photoLibrary, returnToForeground } = await createTestStore({ platform: 'ios' });
  photoLibrary.operations.setFavorite.hold();
  openNewDeck(store);
  swipeTopCard(store, 'up');
  await flushPromises();
  const readCount = photoLibrary.operations.getAllAssets.callCount;

  await returnToForeground();

  expect(photoLibrary.operations.getAllAssets.callCount).toBe(readCount + 1);
});
