import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import type { VideoPosterProps } from '../../Services';

interface PosterImageProps extends VideoPosterProps {
  source: ImageProps['source'];
}

export function PosterImage({
  asset,
  source,
  contentFit,
  blurRadius,
  style,
  onLoad,
  onError,
}: PosterImageProps): ReactElement {
  return (
    <Image
      source={source}
      recyclingKey={asset.id}
      // A disk cache would keep frames of deleted videos.
      cachePolicy="memory"
      contentFit={contentFit}
      blurRadius={blurRadius}
      style={style}
      onLoad={({ source: { width, height } }) => onLoad?.({ width, height })}
      onError={() => onError?.()}
    />
  );
}
