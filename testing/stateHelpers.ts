import type { Asset } from '../src/domain/asset';
import type { Deck } from '../src/domain/deck';
import type { DeckFilter } from '../src/domain/deckFilter';
import type { Decision } from '../src/domain/decision';
import { getDecision, getShardIndex } from '../src/domain/decisionShards';
import type { AppStore } from '../src/store/createAppStore';
import { selectPendingAssets } from '../src/store/decisions/decisionSelectors';
import { selectDeck } from '../src/store/decks/deckSelectors';
import { selectMatchingAssets } from '../src/store/decks/matchingAssetSelectors';
import { selectIndex } from '../src/store/library/librarySelectors';
import { getIds } from './factories';

export function getListedAsset(store: AppStore, assetId: string): Asset {
  const asset = selectIndex(store.getState())?.getAsset(assetId);
  if (!asset) throw new Error(`The index has no asset with assetId=${assetId}.`);
  return asset;
}

export function getDeck(store: AppStore, deckId: string): Deck {
  const deck = selectDeck(store.getState(), deckId);
  if (!deck) throw new Error(`The store has no deck with deckId=${deckId}.`);
  return deck;
}

export function findDecision(store: AppStore, assetId: string): Decision | undefined {
  const assetKey = { id: assetId, shardIndex: getShardIndex(assetId) };
  return getDecision(store.getState().decisions, assetKey);
}

/** The ids that Review lists, sorted by id. */
export function getPendingIds(store: AppStore): string[] {
  return getIds(selectPendingAssets(store.getState())).sort();
}

export function getMatchingIds(store: AppStore, filter: DeckFilter): string[] | null {
  const assets = selectMatchingAssets(store.getState(), filter);
  return assets && getIds(assets);
}
