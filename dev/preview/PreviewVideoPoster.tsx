import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { VideoPosterProps } from '../../src/services/Services';
import { getPosterUri } from '../media/sampleCatalog';

export function PreviewVideoPoster({
  asset,
  contentFit,
  blurRadius,
  style,
  onLoad,
  onError,
}: VideoPosterProps): ReactElement {
  return (
    <Image
      source={{ uri: getPosterUri(asset.uri) }}
      recyclingKey={asset.id}
      accessibilityLabel=""
      contentFit={contentFit}
      blurRadius={blurRadius}
      style={style}
      onLoad={({ source }) => onLoad?.({ width: source.width, height: source.height })}
      onError={() => onError?.()}
    />
  );
}
