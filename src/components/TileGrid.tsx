import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';

/** Two tiles a row, or one when the system text size is large. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = useHasLargeText() ? '100%' : '40%';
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
