import { selectDeck, selectRemainingAssets } from '../decks/deckSelectors';
import type { AppThunk, StartListening } from '../types';
import { cardPageLoaded } from './swipeSessionSlice';

export const PAGE_SIZE = 100;
const PREFETCH_THRESHOLD = 10;

/** Pages derive from the decisions, never from an offset, so no card is repeated or missed. */
function loadCardPage(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const session = state.swipeSession;
    const deck = session && selectDeck(state, session.deckId);
    const remainingAssets = deck && selectRemainingAssets(state, deck);
    if (!session || !deck || !remainingAssets) return;

    const loadedIds = new Set([...session.queue, ...session.skipped].map((asset) => asset.id));
    const page = remainingAssets.takeCards(state.decisions, deck, PAGE_SIZE, loadedIds);
    dispatch(cardPageLoaded({ page, isLastPage: page.length < PAGE_SIZE }));
  };
}

export function startCardPaging(startListening: StartListening): void {
  startListening({
    predicate: (_action, { swipeSession: session }) =>
      session !== null && !session.isExhausted && session.queue.length <= PREFETCH_THRESHOLD,
    effect: (_action, { dispatch }) => dispatch(loadCardPage()),
  });
}
