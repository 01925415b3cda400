import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../design/theme';
import { useLocalization } from '../i18n/LocalizationProvider';

/** A pulsing placeholder. `style` gives it its size. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style, pulseStyle]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { borderRadius: 8, backgroundColor: colors.border },
}));
