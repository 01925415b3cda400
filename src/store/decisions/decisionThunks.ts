import type { Asset } from '../../domain/asset';
import { toIsoDate } from '../../domain/dateRange';
import { createDecision, isInEffect, type Decision } from '../../domain/decision';
import { getDecision } from '../../domain/decisionShards';
import { assetsRescued, burstDecided } from '../actions';
import { selectIndex } from '../library/librarySelectors';
import { noticeShown } from '../notices/noticeSlice';
import type { AppThunk } from '../types';
import { findPendingEntries } from './decisionSelectors';

export function rescueAssets(assetIds: readonly string[]): AppThunk {
  return (dispatch, getState) => {
    const entries = findPendingEntries(getState(), assetIds);
    if (entries.length === 0) return;
    dispatch(assetsRescued({ entries, resolvedAt: new Date().toISOString() }));
    dispatch(noticeShown({ type: 'rescued', count: entries.length }));
  };
}

/** Keeps the assets in `keptAssetIds` and lets the rest of the burst go. */
export function decideBurst(assets: readonly Asset[], keptAssetIds: ReadonlySet<string>): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const now = new Date();

    function decideAsset(asset: Asset): Decision {
      const action = keptAssetIds.has(asset.id) ? 'keep' : 'letGo';
      const storedDecision = getDecision(state.decisions, asset);
      const previousDecision = isInEffect(storedDecision) ? storedDecision : undefined;
      // With this id, a deck that includes swiped photos does not offer the asset again.
      const deckId = state.swipeSession?.deckId ?? previousDecision?.deckId ?? null;
      if (previousDecision?.action === action && previousDecision.deckId === deckId) {
        return previousDecision;
      }
      const decidedAt = now.toISOString();
      const decision = createDecision({ asset, action, deckId, decidedAt, previousDecision });
      return { ...decision, isComparison: true };
    }

    const entries = assets
      .filter((asset) => selectIndex(state)?.getVerifiedAsset(asset.id, asset))
      .map((asset) => ({ asset, decision: decideAsset(asset) }))
      .filter(({ asset, decision }) => decision !== getDecision(state.decisions, asset));
    if (entries.length === 0) return;
    dispatch(burstDecided({ entries, date: toIsoDate(now) }));
  };
}
