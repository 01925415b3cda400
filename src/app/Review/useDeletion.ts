import { useState } from 'react';

import { useAppDispatch } from '../../hooks/useStore';
import { deletePendingAssets, type DeletionResult } from '../../store/deletion/deletePendingAssets';
import { planDeletion, type DeletionPlan } from '../../store/deletion/planDeletion';

export type DeletionStep =
  { type: 'warning'; plan: DeletionPlan } | { type: 'result'; result: DeletionResult };

export interface Deletion {
  /** The dialog to show, if any. */
  step: DeletionStep | null;
  /** Warns first if the assets include favourites or photos kept before. */
  request: (assetIds: readonly string[]) => void;
  confirm: (assetIds: readonly string[]) => Promise<void>;
  dismiss: () => void;
}

export function useDeletion(onDeleted: () => void): Deletion {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<DeletionStep | null>(null);

  async function confirm(assetIds: readonly string[]): Promise<void> {
    setStep(null);
    const result = await dispatch(deletePendingAssets(assetIds));
    if (result.deleted.count > 0) onDeleted();
    if (result.deleted.count > 0 || result.hasFailed) setStep({ type: 'result', result });
  }

  function request(assetIds: readonly string[]): void {
    const plan = dispatch(planDeletion(assetIds));
    if (plan.unflaggedAssetIds.length < plan.assetIds.length) setStep({ type: 'warning', plan });
    else void confirm(plan.assetIds);
  }

  return { step, request, confirm, dismiss: () => setStep(null) };
}
