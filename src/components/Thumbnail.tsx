import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius } from '../design/layout';
import { createThemedStyles } from '../design/theme';
import type { Asset } from '../domain/asset';
import { AssetImage } from './AssetImage';
import { Icon, type IconName } from './Icon';

interface ThumbnailProps {
  asset: Asset | undefined;
  /** Shown when there is no asset. */
  placeholderIcon?: IconName;
  contentFit?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

/** A small image. `style` gives it its size. */
export function Thumbnail({
  asset,
  placeholderIcon,
  contentFit = 'cover',
  style,
}: ThumbnailProps): ReactNode {
  const styles = useStyles();
  // An id rather than a flag, because list cells are reused for other assets.
  const [failedAssetId, setFailedAssetId] = useState<string | null>(null);
  const hasFailed = failedAssetId === asset?.id;

  return (
    <View aria-hidden style={[styles.thumbnail, style]}>
      {!asset && placeholderIcon && <Icon name={placeholderIcon} color="textMuted" size={24} />}
      {hasFailed && <Icon name="image-outline" color="textMuted" size={24} />}
      {asset && !hasFailed && (
        <AssetImage
          asset={asset}
          resolution="thumbnail"
          contentFit={contentFit}
          onError={() => setFailedAssetId(asset.id)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
}));
