import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../design/layout';
import { AppText } from './AppText';

interface ScreenHeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  /** A back or close button. Without one, the title is a tab's large title. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, overline, leading, trailing }: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        {overline && (
          <AppText variant="detailStrong" color="textMuted" isConstrained>
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant={leading ? 'heading' : 'title'}>
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: 68,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.medium,
  },
  titles: { flex: 1 },
});
