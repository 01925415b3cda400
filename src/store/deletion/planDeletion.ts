import type { PendingEntry } from '../../domain/pendingAssets';
import { findPendingEntries } from '../decisions/decisionSelectors';
import { selectIsFavorite } from '../favorites/favoriteSelectors';
import type { RootState } from '../types';

export interface DeletionPlan {
  assetIds: string[];
  /** The members of `assetIds` that are neither favourites nor kept before. */
  unflaggedAssetIds: string[];
  favoriteCount: number;
  keptBeforeCount: number;
}

/** Describes what deleting `assetIds` would remove, so that the user can leave some out. */
export function planDeletion(state: RootState, assetIds: readonly string[]): DeletionPlan {
  const entries = findPendingEntries(state, assetIds);
  const isFavorite = ({ asset }: PendingEntry): boolean => selectIsFavorite(state, asset.id);
  const wasKept = ({ decision }: PendingEntry): boolean => decision.wasKept === true;

  return {
    assetIds: entries.map(({ asset }) => asset.id),
    unflaggedAssetIds: entries
      .filter((entry) => !isFavorite(entry) && !wasKept(entry))
      .map(({ asset }) => asset.id),
    favoriteCount: entries.filter(isFavorite).length,
    keptBeforeCount: entries.filter(wasKept).length,
  };
}
