import { collectGraphemes } from 'unicode-segmenter/grapheme';

import type { DeckFilter } from './deckFilter';

const MAX_DECK_NAME_LENGTH = 40;

export interface DeckCounts {
  /** Swipes made in this deck. It is shown to the user and never used as an index. */
  cursor: number;
  keptCount: number;
  letGoCount: number;
  favoritedCount: number;
}

export interface DeckOptions {
  /** Empty for a deck that shows the default name of its filter. */
  name: string;
  filter: DeckFilter;
  includeSwiped: boolean;
  /** False for the shuffle and for shortcut decks, which resume by their filter. */
  isSaved: boolean;
}

export interface Deck extends DeckOptions, DeckCounts {
  id: string;
  seed: number;
  createdAt: string;
  lastOpenedAt: string;
}

/** The part of a deck that determines its cards. */
export type DeckQuery = Pick<Deck, 'id' | 'filter' | 'includeSwiped' | 'seed'>;

export const INITIAL_DECK_COUNTS: DeckCounts = {
  cursor: 0,
  keptCount: 0,
  letGoCount: 0,
  favoritedCount: 0,
};

/** The total of a position such as "12 of 340". It follows the library as that changes. */
export function getDeckTotal({ cursor }: DeckCounts, remainingCount: number): number {
  return cursor + remainingCount;
}

/** Counts grapheme clusters, so that the limit never splits an emoji. */
export function truncateDeckName(name: string): string {
  return collectGraphemes(name).slice(0, MAX_DECK_NAME_LENGTH).join('');
}

export function normalizeDeckName(name: string): string {
  return truncateDeckName(name.trim()).trimEnd();
}
