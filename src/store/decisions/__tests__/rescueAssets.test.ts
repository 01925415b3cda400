import { createTestStore } from '../../../../testing/createTestStore';
import { findDecision, getDeck, getPendingIds } from '../../../../testing/stateHelpers';
import {
  getQueuedIds,
  openNewDeck,
  swipeCards,
  swipeTopCard,
} from '../../../../testing/swipeHelpers';
import { INITIAL_DECK_COUNTS } from '../../../domain/deck';
import { deckCreated } from '../../decks/decksSlice';
import { selectNotice } from '../../notices/noticeSlice';
import { selectStats } from '../../stats/statsSlice';
import { rescueAssets } from '../decisionThunks';

it('takes only the requested assets out of Review', async () => {
  const { store } = await createTestStore({ pendingAssetCount: 3 });

  store.dispatch(rescueAssets(['asset-0', 'asset-2']));

  expect(getPendingIds(store)).toEqual(['asset-1']);
});

it('marks the decision as rescued', async () => {
  const { store } = await createTestStore({ pendingAssetCount: 1 });

  store.dispatch(rescueAssets(['asset-0']));

  expect(findDecision(store, 'asset-0')).toMatchObject({
    state: 'rescued',
    resolvedAt: expect.any(String),
  });
});

it('makes the asset eligible for decks again', async () => {
  const { store } = await createTestStore({ pendingAssetCount: 2 });

  store.dispatch(rescueAssets(['asset-1']));
  openNewDeck(store);

  expect(getQueuedIds(store)[0]).toBe('asset-1');
});

it('counts an asset once when it is rescued twice', async () => {
  const { store } = await createTestStore({ pendingAssetCount: 2 });

  store.dispatch(rescueAssets(['asset-0', 'asset-1']));
  store.dispatch(rescueAssets(['asset-0']));

  expect(selectStats(store.getState())).toMatchObject({ rescuedTotal: 2, letGoTotal: 2 });
});

it('takes the swipes back in the deck that made them', async () => {
  const { store } = await createTestStore();
  const firstDeckId = openNewDeck(store);
  swipeCards(store, 'left', 3);
  const secondDeckId = openNewDeck(store);
  swipeTopCard(store, 'left');

  store.dispatch(rescueAssets(['asset-0', 'asset-1']));

  expect(getDeck(store, firstDeckId)).toMatchObject({ cursor: 1, letGoCount: 1 });
  expect(getDeck(store, secondDeckId)).toMatchObject({ cursor: 1, letGoCount: 1 });
});

it('does not make the counts negative in a deck that lags behind its decisions', async () => {
  const { store } = await createTestStore();
  const deckId = openNewDeck(store);
  const laggingDeck = getDeck(store, deckId);
  swipeTopCard(store, 'left');
  store.dispatch(deckCreated({ deck: laggingDeck, replacedDeckId: deckId }));

  store.dispatch(rescueAssets(['asset-0']));

  expect(getDeck(store, deckId)).toMatchObject(INITIAL_DECK_COUNTS);
});

it('leaves a kept asset kept', async () => {
  const { store } = await createTestStore();
  openNewDeck(store);
  swipeTopCard(store, 'right');

  store.dispatch(rescueAssets(['asset-0']));

  expect(findDecision(store, 'asset-0')?.state).toBe('active');
});

it('announces how many were rescued', async () => {
  const { store } = await createTestStore({ pendingAssetCount: 2 });

  store.dispatch(rescueAssets(['asset-0', 'asset-1', 'asset-5']));

  expect(selectNotice(store.getState())).toEqual({ type: 'rescued', count: 2 });
});
