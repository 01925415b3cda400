import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { AssetImage } from '../../components/AssetImage';
import { MediaError } from '../../components/MediaError';
import { PlayButton } from '../../components/PlayButton';
import { Skeleton } from '../../components/Skeleton';
import type { Asset } from '../../domain/asset';
import type { Size } from '../../domain/swipe';
import { useImageLoadStatus } from '../../hooks/useImageLoadStatus';
import { getAssetLabel } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';

/**
 * A double tap zooms to `maxScale`. Images decode at their view's size, so detail comes from a view
 * that is `detailScale` times larger: `allowDownscaling={false}` is ignored for iOS library assets,
 * and on Android it bypasses the limit on bitmap size.
 */
const DEFAULT_ZOOM = { maxScale: 4, detailScale: 3.5 };
/** A panorama starts as a thin strip. */
const PANORAMA_ZOOM = { maxScale: 10, detailScale: 6 };
const MIN_ZOOMED_SCALE = 1.01;

function getDetailLayerStyle(detailScale: number): ViewStyle {
  const size = `${detailScale * 100}%` as const;
  return {
    position: 'absolute',
    width: size,
    height: size,
    transformOrigin: 'top left',
    transform: [{ scale: 1 / detailScale }],
  };
}

interface AssetPageProps {
  asset: Asset;
  pageSize: Size;
  isCurrent: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onPlay: () => void;
}

/** A zoomable photo, or the poster of a video. */
export function AssetPage({
  asset,
  pageSize,
  isCurrent,
  isZoomed,
  onZoomChange,
  onPlay,
}: AssetPageProps): ReactNode {
  const { t, formatter } = useLocalization();
  const { status, attempt, onLoad, onError, retry } = useImageLoadStatus();
  // The library's dimensions can be missing or ignore the rotation, so the decoded size is used.
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const wasZoomed = useSharedValue(false);
  const { maxScale, detailScale } = asset.subtype === 'panorama' ? PANORAMA_ZOOM : DEFAULT_ZOOM;
  const canZoom = asset.mediaType === 'photo' && status === 'loaded';

  useEffect(() => {
    if (!isCurrent) zoomRef.current?.reset(false);
  }, [isCurrent]);

  function handleLoad({ width, height }: Size): void {
    // Only once: a resize reloads the image, whose rounded size could then resize it again.
    if (width > 0 && height > 0) setAspectRatio((current) => current ?? width / height);
    onLoad();
  }

  function handleZoomUpdate({ scale }: { scale: number }): void {
    'worklet';
    const isNowZoomed = scale > MIN_ZOOMED_SCALE;
    if (isNowZoomed === wasZoomed.get()) return;
    wasZoomed.set(isNowZoomed);
    scheduleOnRN(onZoomChange, isNowZoomed);
  }

  return (
    <>
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={maxScale}
        panEnabled={isZoomed}
        pinchEnabled={canZoom}
        tapsEnabled={canZoom}
        onUpdate={handleZoomUpdate}
      >
        {/* Sized to the image, because the pan bounds come from this view. */}
        <View
          key={attempt}
          accessible
          role="img"
          aria-label={getAssetLabel(asset, t, formatter)}
          style={[
            aspectRatio === null ? pageSize : fitContainer(aspectRatio, pageSize),
            status === 'failed' && styles.failed,
          ]}
        >
          {status === 'loading' && <Skeleton style={StyleSheet.absoluteFill} />}
          <AssetImage
            asset={asset}
            resolution="screen"
            contentFit="contain"
            onLoad={handleLoad}
            onError={onError}
          />
          {/* The larger bitmap takes tens of megabytes, so it exists only while zoomed. */}
          {isZoomed && (
            <View style={getDetailLayerStyle(detailScale)}>
              <AssetImage asset={asset} resolution="screen" contentFit="contain" />
            </View>
          )}
        </View>
      </ResumableZoom>
      {asset.mediaType === 'video' && <PlayButton onPress={onPlay} />}
      {asset.mediaType === 'photo' && status === 'failed' && (
        <MediaError
          message={t('asset.photoLoadFailed')}
          actions={[{ label: t('common.tryAgain'), onPress: retry }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failed: { opacity: 0 },
});
