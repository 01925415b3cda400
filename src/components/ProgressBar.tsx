import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyAlpha, type ColorName } from '../design/colors';
import { radius } from '../design/layout';
import { useColor } from '../design/theme';

interface ProgressBarProps {
  value: number;
  total: number;
  color?: ColorName;
  height?: number;
}

/** Decorative: the same figures always stand beside it as text. */
export function ProgressBar({
  value,
  total,
  color = 'accent',
  height = 4,
}: ProgressBarProps): ReactNode {
  const fillColor = useColor(color);
  const percent = total === 0 ? 0 : (value / total) * 100;
  return (
    <View style={[styles.track, { height, backgroundColor: applyAlpha(fillColor, 0.26) }]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
});
