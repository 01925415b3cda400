import type { ImageProps } from 'expo-image';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';

/** With `none`, the image fires neither its load nor its error event. */
type ImageResponse = 'load' | 'error' | 'none';

let imageResponse: ImageResponse = 'load';

afterEach(() => setImageResponse('load'));

/** Applies to the images that mount after this call, until the current test ends. */
export function setImageResponse(response: ImageResponse): void {
  imageResponse = response;
}

/** Replaces the component of expo-image. An asset's image has the testID `image:<assetId>`. */
export function Image({ recyclingKey, onLoad, onError }: ImageProps): ReactNode {
  const emitResponse = useEffectEvent(() => {
    if (imageResponse === 'error') onError?.({ error: 'Injected image failure' });
    if (imageResponse === 'load') {
      onLoad?.({
        cacheType: 'none',
        source: { url: '', width: 400, height: 300, mediaType: null },
      });
    }
  });
  useEffect(() => emitResponse(), [recyclingKey]);

  return <View testID={recyclingKey ? `image:${recyclingKey}` : undefined} />;
}
