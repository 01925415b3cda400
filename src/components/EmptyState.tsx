import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ColorName } from '../design/colors';
import { spacing } from '../design/layout';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { EmptyArtwork } from './EmptyArtwork';
import type { IconName } from './Icon';

interface EmptyStateProps {
  /** Undefined leaves out the artwork, where it would push the action off the screen. */
  icon: IconName | undefined;
  iconColor?: ColorName;
  title: string;
  message: string;
  action: ButtonProps;
}

/** Fills the rest of a screen that has nothing to show, or that has failed. */
export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {icon && <EmptyArtwork icon={icon} iconColor={iconColor} />}
      <AppText role="heading" variant="section" isCentered isConstrained>
        {title}
      </AppText>
      <AppText variant="detail" color="textMuted" isCentered>
        {message}
      </AppText>
      <Button {...action} style={styles.action} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.huge,
    paddingVertical: spacing.large,
  },
  action: { marginTop: spacing.medium, paddingHorizontal: spacing.huge },
});
