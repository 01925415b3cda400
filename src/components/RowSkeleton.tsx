import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '../design/layout';
import { createThemedStyles } from '../design/theme';
import { Skeleton } from './Skeleton';

/** Stands in for a thumbnail with two lines of text beside it. */
export function RowSkeleton({ thumbnailSize }: { thumbnailSize: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Skeleton style={[styles.thumbnail, { width: thumbnailSize, height: thumbnailSize }]} />
      <View style={styles.lines}>
        <View style={[styles.line, styles.title]} />
        <View style={[styles.line, styles.subtitle]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  thumbnail: { borderRadius: radius.thumbnail },
  lines: { gap: spacing.small },
  line: { borderRadius: radius.pill, backgroundColor: colors.surfaceRaised },
  title: { width: 140, height: 14 },
  subtitle: { width: 84, height: 10 },
}));
