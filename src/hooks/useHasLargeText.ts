import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../design/typography';

/** True when the system text size calls for stacked layouts without decoration. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_FONT_SCALE.constrained;
}
