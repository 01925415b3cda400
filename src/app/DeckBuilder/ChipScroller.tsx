import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '../../design/layout';

/** One row of chips that scrolls sideways, from edge to edge of the screen. */
export function ChipScroller(
  props: Pick<ScrollViewProps, 'role' | 'aria-label' | 'children'>,
): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.screen },
  chips: { gap: spacing.small, paddingHorizontal: spacing.screen },
});
