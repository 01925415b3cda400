import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../design/layout';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { AppText } from './AppText';

const TITLE_VARIANTS = { tab: 'title', stack: 'heading' } as const;
const NARROW_TITLE_VARIANTS = { tab: 'heading', stack: 'section' } as const;

interface ScreenHeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  /** A back or close button. Without one, the title is a tab's large title. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, overline, leading, trailing }: ScreenHeaderProps): ReactNode {
  const variants = useIsNarrow() ? NARROW_TITLE_VARIANTS : TITLE_VARIANTS;
  return (
    <View style={styles.header}>
      <View style={styles.main}>
        {leading}
        <View style={styles.titles}>
          {overline && (
            <AppText variant="detailStrong" color="textMuted" isConstrained>
              {overline}
            </AppText>
          )}
          <AppText role="heading" variant={leading ? variants.stack : variants.tab} isConstrained>
            {title}
          </AppText>
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.small,
    rowGap: spacing.tiny,
    minHeight: 64,
    paddingHorizontal: spacing.screen,
    paddingVertical: 10,
  },
  // Keeps its words whole: where they and `trailing` do not fit one line, `trailing` wraps.
  main: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    maxWidth: '100%',
  },
  titles: { flexShrink: 1 },
});
