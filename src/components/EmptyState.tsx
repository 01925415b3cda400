import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../design/colors';
import { radius, shadows, spacing } from '../design/layout';
import { createThemedStyles, useColor } from '../design/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { ThumbnailStack } from './ThumbnailStack';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  action: ButtonProps;
}

/** Fills the rest of a screen that has nothing to show, or that has failed. */
export function EmptyState({
  icon,
  iconColor = 'accent',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const backgroundColor = useColor(iconColor);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.artwork}>
        <ThumbnailStack width={Math.min(height * 0.26, 220)} />
        <View style={[styles.badge, { backgroundColor }]}>
          <Icon name={icon} color="onFill" size={24} />
        </View>
      </View>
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

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.huge,
    paddingVertical: spacing.extraLarge,
  },
  artwork: { alignItems: 'center', marginBottom: spacing.small },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    marginTop: -44,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.background,
    boxShadow: shadows.print,
  },
  action: { marginTop: spacing.medium, paddingHorizontal: spacing.huge },
}));
