import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { AssetImage } from '../../components/AssetImage';
import { Skeleton } from '../../components/Skeleton';
import type { Asset } from '../../domain/asset';
import type { Size } from '../../domain/swipe';
import { useImageLoadStatus } from '../../hooks/useImageLoadStatus';

interface GalleryPageProps {
  asset: Asset;
  containerSize: Size;
  isZoomed: boolean;
  onFailureChange: (assetId: string, hasFailed: boolean) => void;
}

/** Sized to the image, because the gallery takes its pan bounds from this view. */
export function GalleryPage({
  asset,
  containerSize,
  isZoomed,
  onFailureChange,
}: GalleryPageProps): ReactNode {
  const { status, onLoad, onError } = useImageLoadStatus();
  // The library's dimensions can be missing or ignore the rotation, so the decoded size is used.
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  useEffect(
    () => onFailureChange(asset.id, status === 'failed'),
    [asset.id, status, onFailureChange],
  );

  function handleLoad({ width, height }: Size): void {
    if (width > 0 && height > 0) setAspectRatio(width / height);
    onLoad();
  }

  return (
    <View style={aspectRatio === null ? containerSize : fitContainer(aspectRatio, containerSize)}>
      {status === 'loading' && <Skeleton style={StyleSheet.absoluteFill} />}
      <AssetImage
        asset={asset}
        resolution="screen"
        contentFit="contain"
        onLoad={handleLoad}
        onError={onError}
      />
      {/* A full-size bitmap takes tens of megabytes, so it exists only while zoomed. */}
      {isZoomed && asset.mediaType === 'photo' && (
        <AssetImage asset={asset} resolution="screen" contentFit="contain" isFullResolution />
      )}
    </View>
  );
}
