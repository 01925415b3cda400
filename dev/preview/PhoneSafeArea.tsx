import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MIN_NOTCHED_PHONE_HEIGHT = 800;
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** A browser reports no insets, so this provides those of a phone with the window's size. */
export function PhoneSafeArea({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets =
    height >= MIN_NOTCHED_PHONE_HEIGHT ? NOTCHED_PHONE_INSETS : HOME_BUTTON_PHONE_INSETS;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
