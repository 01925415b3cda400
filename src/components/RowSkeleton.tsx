import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../design/layout';
import { Skeleton } from './Skeleton';
import { SkeletonLines } from './SkeletonLines';

/** Stands in for a thumbnail with two lines of text beside it. */
export function RowSkeleton({ thumbnailSize }: { thumbnailSize: number }): ReactNode {
  return (
    <View style={styles.row}>
      <Skeleton style={[styles.thumbnail, { width: thumbnailSize, height: thumbnailSize }]} />
      <SkeletonLines />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  thumbnail: { borderRadius: radius.thumbnail },
});
