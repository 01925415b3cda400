import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '../design/layout';

/** One row that scrolls sideways, from edge to edge of the screen. */
export function HorizontalScroller(
  props: Pick<ScrollViewProps, 'role' | 'aria-label' | 'children'>,
): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.screen },
  content: { flexGrow: 1, gap: spacing.small, paddingHorizontal: spacing.screen },
});
