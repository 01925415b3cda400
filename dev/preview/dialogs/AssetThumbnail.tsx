import type { ReactElement } from 'react';

import type { AssetMetadata } from '../../../src/domain/asset';
import { getPosterUri } from '../../media/sampleCatalog';

export function AssetThumbnail({ asset }: { asset: AssetMetadata }): ReactElement {
  const uri = asset.mediaType === 'video' ? getPosterUri(asset.uri) : asset.uri;
  return <img src={uri} alt="" loading="lazy" />;
}
