import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors, applyAlpha } from '../design/colors';
import { radius, spacing } from '../design/layout';
import { createThemedStyles } from '../design/theme';
import { Icon } from './Icon';

/** A frame and a tick box over a thumbnail. It never tints the photo. */
export function SelectionOverlay({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.frame]} />}
      <View style={[styles.checkbox, isSelected && styles.checkedCheckbox]}>
        {isSelected && <Icon name="checkmark" color="white" size={16} />}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: radius.thumbnail, borderWidth: 3, borderColor: colors.accent },
  checkbox: {
    position: 'absolute',
    top: spacing.small,
    right: spacing.small,
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: fixedColors.white,
    backgroundColor: applyAlpha(fixedColors.black, 0.3),
  },
  checkedCheckbox: { backgroundColor: fixedColors.brandEnd },
}));
