import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery } from 'react-native-zoom-toolkit';

import { MediaError } from '../../components/MediaError';
import type { Asset } from '../../domain/asset';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { GalleryPage } from './GalleryPage';

const MOUNTED_PAGE_COUNT = 3;

interface AssetGalleryProps {
  assets: readonly Asset[];
  index: number;
  onIndexChange: (index: number) => void;
  onRetry: () => void;
  /** Lies over the current page, unless that failed to load. */
  children: ReactNode;
}

/** Pages and zooms. It starts at `index`, and only reports later changes. */
export function AssetGallery({
  assets,
  index,
  onIndexChange,
  onRetry,
  children,
}: AssetGalleryProps): ReactNode {
  const { t } = useLocalization();
  const [containerSize, handleLayout] = useMeasuredSize();
  const [initialIndex] = useState(index);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const [failedAssetIds, setFailedAssetIds] = useState<Record<string, boolean>>({});
  const nearestIndex = useSharedValue(index);
  const lastIndex = assets.length - 1;

  const handleFailureChange = useCallback((assetId: string, hasFailed: boolean) => {
    setFailedAssetIds((current) => ({ ...current, [assetId]: hasFailed }));
  }, []);

  // The gallery's own onIndexChange waits for the end of its animation. A tap on an action during
  // that time must already affect the page that fills most of the screen.
  function handleScroll(offset: number, maxOffset: number): void {
    'worklet';
    if (maxOffset <= 0) return;
    const newIndex = Math.min(Math.max(Math.round((offset / maxOffset) * lastIndex), 0), lastIndex);
    if (newIndex === nearestIndex.get()) return;
    nearestIndex.set(newIndex);
    scheduleOnRN(onIndexChange, newIndex);
  }

  const currentAssetId = assets[index]?.id ?? '';
  return (
    <View style={styles.gallery} onLayout={handleLayout}>
      <Gallery
        data={[...assets]}
        keyExtractor={(asset) => asset.id}
        initialIndex={initialIndex}
        windowSize={MOUNTED_PAGE_COUNT}
        tapOnEdgeToItem={false}
        onScroll={handleScroll}
        onZoomBegin={setZoomedIndex}
        onZoomEnd={() => setZoomedIndex(null)}
        renderItem={(asset, pageIndex) => (
          <GalleryPage
            asset={asset}
            containerSize={containerSize}
            isZoomed={pageIndex === zoomedIndex}
            onFailureChange={handleFailureChange}
          />
        )}
      />
      {failedAssetIds[currentAssetId] ? (
        <MediaError
          message={t('asset.loadFailed')}
          actions={[{ label: t('common.tryAgain'), onPress: onRetry }]}
        />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, overflow: 'hidden' },
});
