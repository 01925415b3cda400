import type { VideoThumbnail } from 'expo-video';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import type { VideoPosterProps } from '../../Services';
import { generateThumbnail } from './generateThumbnail';
import { PosterImage } from './PosterImage';

const MAX_SIZE_PIXELS: Record<VideoPosterProps['resolution'], number> = {
  thumbnail: 512,
  screen: 1920,
};

/** Given a video URI, expo-image on Android buffers the whole file, so it gets a decoded frame. */
export function AndroidVideoPoster(props: VideoPosterProps): ReactElement {
  // The key resets the state, so a recycled cell never renders the previous, released frame.
  return <GeneratedPoster key={`${props.asset.uri} ${props.resolution}`} {...props} />;
}

function GeneratedPoster(props: VideoPosterProps): ReactElement {
  const { asset, resolution, onError } = props;
  const [thumbnail, setThumbnail] = useState<VideoThumbnail | null>(null);
  const handleError = useEffectEvent((): void => onError?.());

  useEffect(() => {
    const controller = new AbortController();
    generateThumbnail(asset.uri, MAX_SIZE_PIXELS[resolution], controller.signal).then(
      setThumbnail,
      () => {
        if (!controller.signal.aborted) handleError();
      },
    );
    return () => controller.abort();
  }, [asset.uri, resolution]);

  useEffect(() => () => thumbnail?.release(), [thumbnail]);

  return <PosterImage {...props} source={thumbnail} />;
}
