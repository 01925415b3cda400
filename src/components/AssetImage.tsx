import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../hooks/useServices';
import type { VideoPosterProps } from '../services/Services';

/** Fills its parent with a photo, or with the poster frame of a video. */
export function AssetImage(props: Omit<VideoPosterProps, 'style'>): ReactNode {
  const { VideoPoster } = useServices();
  const { asset, contentFit, blurRadius, onLoad, onError } = props;
  if (asset.mediaType === 'video')
    return <VideoPoster {...props} style={StyleSheet.absoluteFill} />;

  return (
    <Image
      source={{ uri: asset.uri }}
      recyclingKey={asset.id}
      // A disk cache would keep copies of deleted photos.
      cachePolicy="memory"
      contentFit={contentFit}
      blurRadius={blurRadius}
      draggable={false}
      accessibilityLabel=""
      onLoad={({ source }) => onLoad?.(source)}
      onError={() => onError?.()}
      style={StyleSheet.absoluteFill}
    />
  );
}
