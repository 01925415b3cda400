import type { Asset } from '../../domain/asset';
import { NO_ASSETS } from '../library/librarySelectors';
import type { RootState } from '../types';
import type { SwipeSession } from './swipeSessionSlice';

/** Null until the session of this deck has been opened. */
export const selectSwipeSession = (state: RootState, deckId: string): SwipeSession | null =>
  state.swipeSession?.deckId === deckId ? state.swipeSession : null;

export const selectQueuedCards = (state: RootState): readonly Asset[] =>
  state.swipeSession?.queue ?? NO_ASSETS;
