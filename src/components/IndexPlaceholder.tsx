import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../design/layout';
import { useAppSelector } from '../hooks/useStore';
import { selectHasReadFailed } from '../store/library/librarySelectors';
import { ReadErrorState } from './ReadErrorState';
import { Skeleton } from './Skeleton';

const ROW_COUNT = 6;
const COLUMN_COUNT = 3;

/** Stands in for a grid until the index exists: a skeleton, or the error of a failed read. */
export function IndexPlaceholder(): ReactNode {
  const hasReadFailed = useAppSelector(selectHasReadFailed);
  if (hasReadFailed) return <ReadErrorState />;

  return (
    <View style={styles.grid}>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} aria-hidden={rowIndex > 0} style={styles.row}>
          {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
            <Skeleton key={columnIndex} style={styles.cell} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: spacing.tiny, paddingHorizontal: spacing.medium, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: spacing.tiny },
  cell: { flex: 1, aspectRatio: 1, borderRadius: radius.thumbnail },
});
