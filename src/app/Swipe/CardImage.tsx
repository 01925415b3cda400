import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssetImage } from '../../components/AssetImage';
import { Skeleton } from '../../components/Skeleton';
import type { Asset } from '../../domain/asset';
import type { ImageLoad } from '../../hooks/useImageLoadStatus';

/** The backdrop is laid out this many times smaller and scaled up, so it decodes as a thumbnail. */
const BACKDROP_SCALE = 10;

interface CardImageProps {
  asset: Asset;
  imageLoad: ImageLoad;
}

/** The whole photo, over a blurred and dimmed copy that fills the card. */
export function CardImage({ asset, imageLoad }: CardImageProps): ReactNode {
  const { status, attempt, onLoad, onError } = imageLoad;
  return (
    <View key={attempt} style={[styles.container, status === 'failed' && styles.failed]}>
      {status === 'loading' && <Skeleton style={StyleSheet.absoluteFill} />}
      <View style={styles.backdrop}>
        <AssetImage asset={asset} resolution="thumbnail" contentFit="cover" blurRadius={4} />
      </View>
      <AssetImage
        asset={asset}
        resolution="screen"
        contentFit="contain"
        onLoad={onLoad}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // The image stays mounted after a timeout, so that a late load still shows it.
  failed: { opacity: 0 },
  backdrop: {
    width: `${100 / BACKDROP_SCALE}%`,
    height: `${100 / BACKDROP_SCALE}%`,
    opacity: 0.32,
    // The excess pushes the blur's faded edges out of the card.
    transform: [{ scale: BACKDROP_SCALE * 1.4 }],
  },
});
