import type { UnknownAction } from '@reduxjs/toolkit';

import { resolveDecision } from '../../domain/decision';
import {
  applyDecisionChanges,
  createEmptyShards,
  type DecisionChange,
  type DecisionShards,
} from '../../domain/decisionShards';
import {
  assetsDeleted,
  assetsRescued,
  assetSwiped,
  burstDecided,
  historyReset,
  indexLoaded,
  storedStateLoaded,
  swipeUndone,
} from '../actions';

function getDecisionChanges(action: UnknownAction): readonly DecisionChange[] {
  if (assetSwiped.match(action)) return [action.payload.swipe];
  if (swipeUndone.match(action)) {
    const { asset, previousDecision } = action.payload.swipe;
    return [{ asset, decision: previousDecision }];
  }
  if (burstDecided.match(action)) return action.payload.entries;
  if (indexLoaded.match(action)) return action.payload.decisionChanges;
  if (assetsRescued.match(action) || assetsDeleted.match(action)) {
    const { entries, resolvedAt } = action.payload;
    const state = assetsRescued.match(action) ? 'rescued' : 'deleted';
    return entries.map(({ asset, decision }) => ({
      asset,
      decision: resolveDecision(decision, state, resolvedAt),
    }));
  }
  return [];
}

/** A plain reducer: Immer would deep-freeze the whole history at launch. */
export function decisionsReducer(
  shards: DecisionShards = createEmptyShards(),
  action: UnknownAction,
): DecisionShards {
  if (storedStateLoaded.match(action)) return action.payload.stored.decisions;
  if (historyReset.match(action)) return createEmptyShards();
  return applyDecisionChanges(shards, getDecisionChanges(action));
}
