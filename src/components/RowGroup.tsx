import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../design/layout';
import { createThemedStyles } from '../design/theme';

/** Rows on one surface, with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
  divider: { height: StyleSheet.hairlineWidth, marginLeft: 60, backgroundColor: colors.border },
}));
