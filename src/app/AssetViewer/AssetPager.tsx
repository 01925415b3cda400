import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '../../design/layout';
import type { Asset } from '../../domain/asset';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { AssetPage } from './AssetPage';

const SNAP_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const ACTIVATION_DISTANCE = 12;
/** A release counts as this many more seconds of movement at its velocity. */
const PROJECTION_SECONDS = 0.3;
/** How far the first and last pages give way, in pages. */
const OVERSCROLL = 0.12;

interface PageFrameProps {
  pageIndex: number;
  /** The fractional index of the page in view. */
  scrollPosition: SharedValue<number>;
  pageWidth: number;
  isCurrent: boolean;
  children: ReactNode;
}

function PageFrame({
  pageIndex,
  scrollPosition,
  pageWidth,
  isCurrent,
  children,
}: PageFrameProps): ReactNode {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - scrollPosition.get()) * pageWidth }],
  }));
  return (
    <Animated.View
      testID={isCurrent ? 'currentPage' : undefined}
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, styles.page, offsetStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface AssetPagerProps {
  assets: readonly Asset[];
  index: number;
  /** Called at the release, so an action during the snap already affects the arriving page. */
  onIndexChange: (index: number) => void;
  onPlay: (asset: Asset) => void;
}

/**
 * Mounts the current page and its neighbours. The zoom library's own `Gallery` is not used: under
 * Reanimated 4.9 it resets the zoom on every render.
 */
export function AssetPager({ assets, index, onIndexChange, onPlay }: AssetPagerProps): ReactNode {
  const [size, handleLayout] = useMeasuredSize();
  const [zoomedAssetId, setZoomedAssetId] = useState<string | null>(null);
  const scrollPosition = useSharedValue(index);
  const pageWidth = size.width + spacing.large;
  const lastIndex = assets.length - 1;

  useEffect(() => scrollPosition.set(withTiming(index, SNAP_TIMING)), [index, scrollPosition]);

  const panGesture = usePanGesture({
    testID: 'pagerPan',
    enabled: zoomedAssetId !== assets[index]?.id,
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      const position = index - translationX / pageWidth;
      scrollPosition.set(clamp(position, -OVERSCROLL, lastIndex + OVERSCROLL));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance = canceled ? 0 : translationX + velocityX * PROJECTION_SECONDS;
      const step = clamp(Math.round(-distance / pageWidth), -1, 1);
      const newIndex = clamp(index + step, 0, lastIndex);
      scrollPosition.set(withTiming(newIndex, SNAP_TIMING));
      scheduleOnRN(onIndexChange, newIndex);
    },
  });

  const firstMountedIndex = Math.max(index - 1, 0);
  return (
    <GestureDetector gesture={panGesture}>
      <View style={styles.pager} onLayout={handleLayout}>
        {assets.slice(firstMountedIndex, index + 2).map((asset, offset) => {
          const pageIndex = firstMountedIndex + offset;
          const isCurrent = pageIndex === index;
          return (
            <PageFrame
              key={asset.id}
              pageIndex={pageIndex}
              scrollPosition={scrollPosition}
              pageWidth={pageWidth}
              isCurrent={isCurrent}
            >
              <AssetPage
                asset={asset}
                pageSize={size}
                isCurrent={isCurrent}
                isZoomed={zoomedAssetId === asset.id}
                onZoomChange={(isZoomed) => setZoomedAssetId(isZoomed ? asset.id : null)}
                onPlay={() => onPlay(asset)}
              />
            </PageFrame>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: { overflow: 'hidden' },
});
