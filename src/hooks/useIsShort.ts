import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on a short phone, where artwork must shrink so that a screen's text and actions fit. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
