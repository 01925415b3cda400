import { createTestStore } from '../../../../testing/createTestStore';
import { getIds } from '../../../../testing/factories';
import { getDeck } from '../../../../testing/stateHelpers';
import { finishDeck, getQueuedIds, swipeTopCard } from '../../../../testing/swipeHelpers';
import type { AppStore } from '../../createAppStore';
import { settingsChanged } from '../../settings/settingsSlice';
import { openSwipeSession } from '../../swipeSession/swipeThunks';
import { selectShuffleRemainingCount } from '../deckSelectors';
import { prepareShuffleDeck, repeatShuffleDeck } from '../deckThunks';

afterEach(() => jest.restoreAllMocks());

function openShuffle(store: AppStore): string {
  const deckId = store.dispatch(prepareShuffleDeck());
  store.dispatch(openSwipeSession(deckId));
  return deckId;
}

describe('the shuffle', () => {
  it('resumes while it has cards', async () => {
    const { store } = await createTestStore();
    const deckId = openShuffle(store);
    swipeTopCard(store, 'right');

    expect(store.dispatch(prepareShuffleDeck())).toBe(deckId);
  });

  it('resumes while the index is unavailable', async () => {
    const { store, photoLibrary, restart } = await createTestStore();
    const deckId = openShuffle(store);
    photoLibrary.operations.read.setFailing(true);

    const { store: restartedStore } = await restart();

    expect(restartedStore.dispatch(prepareShuffleDeck())).toBe(deckId);
  });

  it('gets a new seed when it is replaced', async () => {
    const { store } = await createTestStore();
    jest.spyOn(Math, 'random').mockReturnValue(0.25);
    const { seed } = getDeck(store, openShuffle(store));
    finishDeck(store);

    jest.spyOn(Math, 'random').mockReturnValue(0.75);

    expect(getDeck(store, openShuffle(store)).seed).not.toBe(seed);
  });

  it('is replaced once it is finished', async () => {
    const { store } = await createTestStore();
    openShuffle(store);
    finishDeck(store);

    const newDeckId = openShuffle(store);

    expect(getIds(store.getState().decks)).toEqual([newDeckId]);
  });

  it('keeps hiding swiped assets when it replaces a finished one', async () => {
    const { store } = await createTestStore();
    openShuffle(store);
    finishDeck(store);

    openShuffle(store);

    expect(getQueuedIds(store)).toEqual([]);
  });

  it('offers every asset when it is repeated', async () => {
    const { store } = await createTestStore();
    openShuffle(store);
    finishDeck(store);

    store.dispatch(openSwipeSession(store.dispatch(repeatShuffleDeck())));

    expect(getQueuedIds(store)).toHaveLength(10);
  });

  it.each([
    [true, 8],
    [false, 10],
  ])('with hideSwipedInShuffle=%s offers %i of 10', async (hideSwipedInShuffle, expectedCount) => {
    const { store } = await createTestStore({ pendingAssetCount: 2 });
    store.dispatch(settingsChanged({ hideSwipedInShuffle }));

    openShuffle(store);

    expect(getQueuedIds(store)).toHaveLength(expectedCount);
  });

  it('follows a change of hideSwipedInShuffle after it has begun', async () => {
    const { store } = await createTestStore({ pendingAssetCount: 2 });
    openShuffle(store);
    swipeTopCard(store, 'right');

    store.dispatch(settingsChanged({ hideSwipedInShuffle: false }));

    expect(selectShuffleRemainingCount(store.getState())).toBe(9);
  });
});
