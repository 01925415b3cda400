import { takeDeckPage } from '../../domain/deckOrder';
import { getDecision } from '../../domain/decisionShards';
import { getDecisionScope, isRemaining } from '../../domain/remainingAssets';
import { selectDeck } from '../decks/deckSelectors';
import { selectMatchingAssets } from '../decks/matchingAssetSelectors';
import type { AppThunk, StartListening } from '../types';
import { cardPageLoaded } from './swipeSessionSlice';

const PAGE_SIZE = 100;
const PREFETCH_THRESHOLD = 10;

/** Pages derive from the decisions, never from an offset, so no card is repeated or missed. */
function loadCardPage(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const session = state.swipeSession;
    const deck = session && selectDeck(state, session.deckId);
    const assets = deck && selectMatchingAssets(state, deck.filter);
    if (!session || !deck || !assets) return;

    const scope = getDecisionScope(deck);
    const loadedIds = new Set([...session.queue, ...session.skipped].map((asset) => asset.id));
    const page = takeDeckPage(
      assets,
      deck,
      PAGE_SIZE,
      (asset) =>
        isRemaining(getDecision(state.decisions, asset), scope) && !loadedIds.has(asset.id),
    );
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
