import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { fixedColors, applyAlpha } from '../design/colors';
import { radius } from '../design/layout';
import { createThemedStyles } from '../design/theme';
import { Row } from './Row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
  leading?: ReactNode;
}

/** The whole row is the switch, which gives one large target and one screen reader stop. */
export function SwitchRow({ title, value, onChange, leading }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Row
      role="switch"
      aria-checked={value}
      title={title}
      leading={leading}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 50,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: applyAlpha(colors.textMuted, 0.4),
  },
  activeTrack: { backgroundColor: fixedColors.brandEnd },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: fixedColors.white },
}));
