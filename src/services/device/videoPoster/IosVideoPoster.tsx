import type { ReactElement } from 'react';

import type { VideoPosterProps } from '../../Services';
import { PosterImage } from './PosterImage';

/** PhotoKit answers an image request for a video with its poster frame, at the view's size. */
export function IosVideoPoster(props: VideoPosterProps): ReactElement {
  return <PosterImage {...props} source={props.asset.uri} />;
}
