import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors } from '../design/colors';
import { shadows } from '../design/layout';
import type { Asset } from '../domain/asset';
import { Thumbnail } from './Thumbnail';

/** In paint order. `assetIndex` 0 is the front print. */
const PRINTS = [
  { assetIndex: 1, side: -1, artwork: require('../../assets/print-forest.jpg') },
  { assetIndex: 2, side: 1, artwork: require('../../assets/print-flowers.jpg') },
  { assetIndex: 0, side: 0, artwork: require('../../assets/print-sea.jpg') },
];

interface ThumbnailStackProps {
  width: number;
  /** The app's own artwork stands in for missing assets. Null leaves the prints blank. */
  assets?: readonly Asset[] | null;
}

/** Three fanned prints. */
export function ThumbnailStack({ width, assets = [] }: ThumbnailStackProps): ReactNode {
  const printWidth = width * 0.46;
  const printHeight = (printWidth * 4) / 3;
  const borderWidth = Math.max(width / 80, 2.5);
  const borderRadius = printWidth * 0.12;
  const imageStyle = { flex: 1, borderRadius: borderRadius - borderWidth };

  return (
    <View aria-hidden style={[styles.stack, { width, height: printHeight * 1.16 }]}>
      {PRINTS.map(({ assetIndex, side, artwork }) => {
        const asset = assets?.[assetIndex];
        const transform = [
          { translateX: side * width * 0.22 },
          { translateY: Math.abs(side) * printHeight * 0.08 },
          { rotate: `${side * 11}deg` },
        ];
        return (
          <View
            key={assetIndex}
            style={[
              styles.print,
              { width: printWidth, height: printHeight, padding: borderWidth, borderRadius },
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
  print: { position: 'absolute', backgroundColor: fixedColors.white, boxShadow: shadows.print },
});
