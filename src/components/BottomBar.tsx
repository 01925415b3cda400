import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../design/layout';
import { createThemedStyles } from '../design/theme';
import { useBottomPadding } from '../hooks/useBottomPadding';

/** Holds a screen's main actions below its scrolling content. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.bar, { paddingBottom: useBottomPadding() }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.medium,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.medium,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
