import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '../design/layout';
import { createThemedStyles } from '../design/theme';

/** Stands in for a title and its subtitle. The `Skeleton` beside it announces the loading. */
export function SkeletonLines(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      <View style={[styles.line, styles.title]} />
      <View style={[styles.line, styles.subtitle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lines: { gap: spacing.small },
  line: { borderRadius: radius.pill, backgroundColor: colors.border },
  title: { width: 148, height: 14 },
  subtitle: { width: 96, height: 10 },
}));
