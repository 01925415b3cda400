import { Image } from 'expo-image';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ColorSchemeContext, createThemedStyles } from '../design/theme';

interface ScreenProps {
  /** Adds a violet glow behind the artwork at the top. */
  hasGlow?: boolean;
  children: ReactNode;
}

export function Screen({ hasGlow = false, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const glowOpacity = use(ColorSchemeContext) === 'dark' ? 0.5 : 0.22;
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {hasGlow && (
        <Image
          source={require('../../assets/glow.png')}
          accessibilityLabel=""
          contentFit="fill"
          style={[styles.glow, { opacity: glowOpacity }]}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  glow: { position: 'absolute', top: '-22%', left: '-50%', width: '200%', height: '100%' },
}));
