import { createTestStore } from '../../../../testing/createTestStore';
import { getIds } from '../../../../testing/factories';
import { openNewDeck, swipeCards, swipeTopCard } from '../../../../testing/swipeHelpers';
import type { DeckFilter } from '../../../domain/deckFilter';
import { rescueAssets } from '../../decisions/decisionThunks';
import { exclusionFilterAdded } from '../../settings/settingsSlice';
import { selectShortcutDeck } from '../deckSelectors';
import { prepareShortcutDeck } from '../deckThunks';
import {
  selectKeptCovers,
  selectRevisitedCount,
  selectShortcutSummary,
} from '../progressSelectors';

const FILTER: DeckFilter = { type: 'oldest' };

describe('selectShortcutDeck', () => {
  it('finds the unsaved deck with an equal filter', async () => {
    const { store } = await createTestStore();
    const deckId = store.dispatch(prepareShortcutDeck({ ...FILTER }));

    expect(selectShortcutDeck(store.getState(), FILTER)?.id).toBe(deckId);
  });

  it('ignores a saved deck with the same filter', async () => {
    const { store } = await createTestStore();
    openNewDeck(store, { filter: FILTER });

    expect(selectShortcutDeck(store.getState(), FILTER)).toBeUndefined();
  });
});

describe('selectShortcutSummary', () => {
  it('sums the undecided assets before the deck exists', async () => {
    const { store } = await createTestStore({ pendingAssetCount: 4 });

    expect(selectShortcutSummary(store.getState(), FILTER)).toEqual({
      count: 6,
      estimatedBytes: 18_000_000,
    });
  });
});

describe('selectRevisitedCount', () => {
  it('counts kept and pending assets, and not rescued ones', async () => {
    const { store } = await createTestStore({ pendingAssetCount: 2 });
    openNewDeck(store);
    swipeCards(store, 'right', 3);

    store.dispatch(rescueAssets(['asset-0']));

    expect(selectRevisitedCount(store.getState())).toBe(4);
  });

  it('is null without an index', async () => {
    const { store } = await createTestStore({ permissionStatus: 'blocked' });

    expect(selectRevisitedCount(store.getState())).toBeNull();
  });
});

describe('selectKeptCovers', () => {
  it('takes the three newest kept assets', async () => {
    const { store } = await createTestStore();
    openNewDeck(store);
    swipeCards(store, 'right', 4);
    swipeTopCard(store, 'left');

    expect(getIds(selectKeptCovers(store.getState(), FILTER))).toEqual([
      'asset-3',
      'asset-2',
      'asset-1',
    ]);
  });

  it('leaves out excluded assets', async () => {
    const { store } = await createTestStore();
    openNewDeck(store);
    swipeCards(store, 'right', 2);

    store.dispatch(
      exclusionFilterAdded({ type: 'range', rangeStart: '2019-01-02', rangeEnd: '2019-01-02' }),
    );

    expect(getIds(selectKeptCovers(store.getState(), FILTER))).toEqual(['asset-0']);
  });
});
