import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors } from '../design/colors';
import { shadows } from '../design/layout';
import type { Asset } from '../domain/asset';
import { Thumbnail } from './Thumbnail';

/** In paint order. `assetIndex` 0 is the front one. */
const THUMBNAILS = [
  { assetIndex: 1, side: -1, artwork: require('../../assets/print-forest.jpg') },
  { assetIndex: 2, side: 1, artwork: require('../../assets/print-flowers.jpg') },
  { assetIndex: 0, side: 0, artwork: require('../../assets/print-sea.jpg') },
];

interface ThumbnailStackProps {
  width: number;
  /** Fewer than three repeat. With none, the app's artwork is shown; null leaves the frames blank. */
  assets?: readonly Asset[] | null;
}

/** Three overlapping thumbnails, the outer two rotated. */
export function ThumbnailStack({ width, assets = [] }: ThumbnailStackProps): ReactNode {
  const thumbnailWidth = width * 0.46;
  const thumbnailHeight = (thumbnailWidth * 4) / 3;
  const borderWidth = Math.max(width / 80, 2.5);
  const borderRadius = thumbnailWidth * 0.12;
  const imageStyle = { flex: 1, borderRadius: borderRadius - borderWidth };

  return (
    <View aria-hidden style={[styles.stack, { width, height: thumbnailHeight * 1.16 }]}>
      {THUMBNAILS.map(({ assetIndex, side, artwork }) => {
        const asset = assets?.[assetIndex % assets.length];
        const transform = [
          { translateX: side * width * 0.22 },
          { translateY: Math.abs(side) * thumbnailHeight * 0.08 },
          { rotate: `${side * 11}deg` },
        ];
        return (
          <View
            key={assetIndex}
            style={[
              styles.frame,
              {
                width: thumbnailWidth,
                height: thumbnailHeight,
                padding: borderWidth,
                borderRadius,
              },
              { transform },
            ]}
          >
            {asset || assets === null ? (
              <Thumbnail asset={asset} style={imageStyle} />
            ) : (
              <Image source={artwork} accessibilityLabel="" style={imageStyle} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center' },
  frame: { position: 'absolute', backgroundColor: fixedColors.white, boxShadow: shadows.print },
});
