import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../design/layout';
import { createThemedStyles } from '../design/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';

/** Where a row's title starts, after its icon. */
const TITLE_INSET = 60;

/** Rows on one surface, with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const marginLeft = useHasLargeText() ? spacing.medium : TITLE_INSET;
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, { marginLeft }]} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
