import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { SkeletonLines } from '../../components/SkeletonLines';
import { radius, spacing } from '../../design/layout';
import { createThemedStyles } from '../../design/theme';

/** The outline of a card, shown until the deck's first page is known. */
export function CardSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Skeleton style={styles.image} />
      <View style={styles.caption}>
        <SkeletonLines />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    borderRadius: radius.photoCard,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  image: { flex: 1, borderRadius: 0 },
  caption: { padding: spacing.screen },
}));
