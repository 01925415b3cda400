import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../design/layout';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

interface PhotoScreenHeaderProps {
  title: string;
  /** Announced to screen readers when it changes. */
  position: string | null;
  trailing: ReactNode;
}

/** A low, centred header that leaves the screen to the photo. */
export function PhotoScreenHeader({
  title,
  position,
  trailing,
}: PhotoScreenHeaderProps): ReactNode {
  const titleLineCount = useIsNarrow() ? 2 : 1;

  useEffect(() => {
    if (position) AccessibilityInfo.announceForAccessibility(position);
  }, [position]);

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <BackButton />
      </View>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="bodyStrong"
          isCentered
          isConstrained
          numberOfLines={titleLineCount}
        >
          {title}
        </AppText>
        {position && (
          <AppText variant="monoCaption" color="textMuted" isCentered isConstrained>
            {position}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.trailingSide]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
  side: { flexDirection: 'row', minWidth: 62 },
  trailingSide: { justifyContent: 'flex-end' },
  titles: { flex: 1, alignItems: 'center' },
});
