import { createTestStore } from '../../../../testing/createTestStore';
import { createLibrary, createMetadataAt, getIds } from '../../../../testing/factories';
import { getListedAsset } from '../../../../testing/stateHelpers';
import { openNewDeck, swipeTopCard } from '../../../../testing/swipeHelpers';
import { getDefaultKeptIds, selectBurstAssets } from '../burstSelectors';

describe('selectBurstAssets', () => {
  it('takes the requested assets that the library lists on that date', async () => {
    const { store } = await createTestStore({
      assets: [
        createMetadataAt('2019-03-05T12:00', { id: 'requested' }),
        createMetadataAt('2019-03-05T12:01', { id: 'unrequested' }),
        createMetadataAt('2019-03-06T12:00', { id: 'next-day' }),
      ],
    });

    const assets = selectBurstAssets(store.getState(), '2019-03-05', [
      'requested',
      'next-day',
      'missing',
    ]);

    expect(getIds(assets)).toEqual(['requested']);
  });
});

describe('getDefaultKeptIds', () => {
  it('takes earlier keeps and favourites, and no pending or undecided asset', async () => {
    const library = createLibrary(4, (index) => ({ isFavorite: index === 3 }));
    const { store } = await createTestStore({ assets: library });
    openNewDeck(store);
    swipeTopCard(store, 'right');
    swipeTopCard(store, 'left');
    const assets = library.map(({ id }) => getListedAsset(store, id));

    expect([...getDefaultKeptIds(store.getState(), assets)]).toEqual(['asset-0', 'asset-3']);
  });
});
