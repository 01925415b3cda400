import { toIsoDate } from '../../domain/dateRange';
import { createDecision } from '../../domain/decision';
import { getDecision } from '../../domain/decisionShards';
import { createFavoriteEvent } from '../../domain/favoriteEvent';
import { getDecisionAction, getFavoriteValue, type SwipeDirection } from '../../domain/swipe';
import { assetSwiped, swipeUndone, type Swipe } from '../actions';
import { selectIsFavorite } from '../favorites/favoriteSelectors';
import type { AppThunk } from '../types';
import { swipeSessionClosed, swipeSessionOpened } from './swipeSessionSlice';

/** Returns the function that closes the session. */
export function openSwipeSession(deckId: string): AppThunk<() => void> {
  return (dispatch) => {
    dispatch(swipeSessionOpened({ deckId, openedAt: new Date().toISOString() }));
    return () => {
      dispatch(swipeSessionClosed(deckId));
    };
  };
}

/** Does nothing if the card has left the queue, so a repeated event cannot decide twice. */
export function swipeCard(assetId: string, direction: SwipeDirection): AppThunk {
  return (dispatch, getState, { createUuid }) => {
    const state = getState();
    const session = state.swipeSession;
    const asset = session?.queue.find((card) => card.id === assetId);
    if (!session || !asset) return;

    const { deckId } = session;
    const now = new Date();
    const previousDecision = getDecision(state.decisions, asset);
    const swipe: Swipe = {
      asset,
      direction,
      deckId,
      date: toIsoDate(now),
      decision: createDecision({
        asset,
        action: getDecisionAction(direction),
        deckId,
        decidedAt: now.toISOString(),
        previousDecision,
      }),
      previousDecision,
      previousFavorite: selectIsFavorite(state, assetId),
    };
    const favoriteValue = getFavoriteValue(direction);
    const favoriteEvent =
      favoriteValue === null ? null : createFavoriteEvent(createUuid(), asset, favoriteValue, now);
    dispatch(assetSwiped({ swipe, favoriteEvent }));
  };
}

export function undoSwipe(): AppThunk {
  return (dispatch, getState, { createUuid }) => {
    const swipe = getState().swipeSession?.undoSlot;
    if (!swipe) return;

    const favoriteEvent =
      getFavoriteValue(swipe.direction) === null
        ? null
        : createFavoriteEvent(createUuid(), swipe.asset, swipe.previousFavorite, new Date());
    dispatch(swipeUndone({ swipe, favoriteEvent }));
  };
}
