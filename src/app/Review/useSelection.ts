import { useState } from 'react';

import type { Asset } from '../../domain/asset';

export interface Selection {
  isActive: boolean;
  /** Only assets that are still listed. */
  assetIds: string[];
  includes: (asset: Asset) => boolean;
  includesAll: (assets: readonly Asset[]) => boolean;
  start: () => void;
  /** Selects `assets`, or deselects them if all are selected. Starts the selection mode. */
  toggle: (assets: readonly Asset[]) => void;
  stop: () => void;
}

export function useSelection(listedAssets: readonly Asset[]): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  if (selectedIds && listedAssets.length === 0) setSelectedIds(null);

  const includes = (asset: Asset): boolean => selectedIds?.has(asset.id) ?? false;
  const includesAll = (assets: readonly Asset[]): boolean => assets.every(includes);

  function toggle(assets: readonly Asset[]): void {
    const shouldDeselect = includesAll(assets);
    const newIds = new Set(selectedIds);
    for (const { id } of assets) {
      if (shouldDeselect) newIds.delete(id);
      else newIds.add(id);
    }
    setSelectedIds(newIds);
  }

  return {
    isActive: selectedIds !== null,
    assetIds: listedAssets.filter(includes).map((asset) => asset.id),
    includes,
    includesAll,
    start: () => setSelectedIds(new Set()),
    toggle,
    stop: () => setSelectedIds(null),
  };
}
