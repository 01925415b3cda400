import { useState } from 'react';

import type { Asset } from '../../domain/asset';

export interface ViewerPage {
  /** The visible asset. Undefined when the list is empty. */
  asset: Asset | undefined;
  index: number;
  showPage: (index: number) => void;
}

/** Stays on the visible asset as the list changes, or moves to its neighbour when it leaves. */
export function useViewerPage(assets: readonly Asset[], initialAssetId: string): ViewerPage {
  const [page, setPage] = useState({ assetId: initialAssetId, index: 0 });

  const foundIndex = assets.findIndex((asset) => asset.id === page.assetId);
  const index = foundIndex >= 0 ? foundIndex : Math.min(page.index, assets.length - 1);
  const asset = assets[index];

  function showPage(newIndex: number): void {
    const newAsset = assets[newIndex];
    if (newAsset) setPage({ assetId: newAsset.id, index: newIndex });
  }

  if (asset && (asset.id !== page.assetId || index !== page.index)) showPage(index);
  return { asset, index, showPage };
}
