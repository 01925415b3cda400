import { createTestStore } from '../../../../testing/createTestStore';
import { createMetadata, getIds } from '../../../../testing/factories';
import { openNewDeck } from '../../../../testing/swipeHelpers';
import { excludeAlbum } from '../../settings/exclusionThunks';
import { selectDayAssets } from '../daySelectors';

it.each([
  ['shuffle', ['visible']],
  ['oldest', ['excluded', 'visible']],
] as const)('a day opened from the %s deck lists %j', async (type, expectedIds) => {
  const creationTime = new Date(2019, 5, 1, 12).getTime();
  const { store } = await createTestStore({
    assets: ['excluded', 'visible'].map((id) => createMetadata({ id, creationTime })),
    albums: [{ id: 'album', title: 'Album', assetIds: ['excluded'] }],
  });
  await store.dispatch(excludeAlbum({ type: 'album', albumId: 'album', albumTitle: 'Album' }));

  openNewDeck(store, { filter: { type } });

  expect(getIds(selectDayAssets(store.getState(), '2019-06-01'))).toEqual(expectedIds);
});
