import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../design/colors';
import { radius, shadows, spacing } from '../design/layout';
import { createThemedStyles, useColor } from '../design/theme';
import { Icon, type IconName } from './Icon';
import { ThumbnailStack } from './ThumbnailStack';

interface EmptyArtworkProps {
  icon: IconName;
  iconColor?: ColorName;
}

/** The app's artwork, with a badge that names what is missing or has failed. */
export function EmptyArtwork({ icon, iconColor = 'accent' }: EmptyArtworkProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const backgroundColor = useColor(iconColor);
  return (
    <View style={styles.artwork}>
      <ThumbnailStack width={Math.min(height * 0.26, 220)} />
      <View style={[styles.badge, { backgroundColor }]}>
        <Icon name={icon} color="onFill" size={24} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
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
}));
