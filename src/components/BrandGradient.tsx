import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { fixedColors } from '../design/colors';

/** Fills its parent, which must clip its overflow. */
export function BrandGradient(): ReactNode {
  return (
    <LinearGradient
      colors={[fixedColors.brandStart, fixedColors.brandEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
