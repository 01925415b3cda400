import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE } from '../design/typography';

/** Two tiles a row, or one when the system text size is large. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_FONT_SCALE.constrained ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={{ flexGrow: 1, flexBasis }}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
