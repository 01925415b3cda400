import { useState } from 'react';

import type { Asset } from '../../domain/asset';

interface PageState {
  assetId: string | undefined;
  index: number;
  galleryKey: number;
}

export interface ViewerPage {
  /** The visible asset. Undefined when the list is empty. */
  asset: Asset | undefined;
  index: number;
  /** The gallery tracks only an index, so it remounts when the page changes without a drag. */
  galleryKey: number;
  handleGalleryScroll: (index: number) => void;
  showPage: (index: number) => void;
}

/** Stays on the visible asset as the list changes, or moves to its neighbour when it leaves. */
export function useViewerPage(assets: readonly Asset[], initialAssetId: string): ViewerPage {
  const [page, setPage] = useState<PageState>({ assetId: initialAssetId, index: 0, galleryKey: 0 });

  function showPage(index: number): void {
    setPage({ assetId: assets[index]?.id, index, galleryKey: page.galleryKey + 1 });
  }

  if (assets[page.index]?.id !== page.assetId && assets.length > 0) {
    const movedIndex = assets.findIndex((asset) => asset.id === page.assetId);
    showPage(movedIndex >= 0 ? movedIndex : Math.min(page.index, assets.length - 1));
  }

  return {
    asset: assets[page.index],
    index: page.index,
    galleryKey: page.galleryKey,
    handleGalleryScroll: (index) =>
      setPage((current) => ({ ...current, assetId: assets[index]?.id, index })),
    showPage,
  };
}
