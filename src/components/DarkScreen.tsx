import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ColorSchemeContext } from '../design/theme';
import { Screen } from './Screen';

/** A screen that is dark in both themes, so that nothing competes with the photo. */
export function DarkScreen({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen>{children}</Screen>
    </ColorSchemeContext>
  );
}
