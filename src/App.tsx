import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Appearance, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { FavoritePromptDialog } from './app/Overlays/FavoritePromptDialog';
import { Toast } from './app/Overlays/Toast';
import { RecoveryScreen } from './app/Startup/RecoveryScreen';
import { StartupGate } from './app/Startup/StartupGate';
import { ColorSchemeContext } from './design/theme';
import { ServicesContext } from './hooks/useServices';
import { useAppSelector } from './hooks/useStore';
import { LocalizationProvider } from './i18n/LocalizationProvider';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { createAppStore } from './store/createAppStore';

/** Applies the appearance and language settings. */
function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useAppSelector((state) => state.settings.appearance);
  const language = useAppSelector((state) => state.settings.language);
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  // Native views, such as the date dialog and Android's navigation bar, follow this override.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <LocalizationProvider languageSetting={language}>{children}</LocalizationProvider>
    </ColorSchemeContext>
  );
}

/** The entry point provides the services and the safe-area contexts. */
export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createAppStore(services));

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <SettingsProvider>
            <StartupGate>
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <RootNavigator />
                {/* Both appear over Swipe and the full view, which are dark in either theme. */}
                <ColorSchemeContext value="dark">
                  <FavoritePromptDialog />
                  <Toast />
                </ColorSchemeContext>
              </ErrorBoundary>
            </StartupGate>
          </SettingsProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
