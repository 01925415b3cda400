import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../design/layout';

/** Keeps the bottom of a screen without a tab bar clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.medium);
}
