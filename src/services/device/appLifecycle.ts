import { AppState } from 'react-native';

import type { AppLifecycle, AppVisibility } from '../Services';

export const appLifecycle: AppLifecycle = {
  subscribe(listener: (visibility: AppVisibility) => void): () => void {
    let visibility: AppVisibility =
      AppState.currentState === 'background' ? 'background' : 'foreground';

    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS is `inactive` under a system prompt or Control Center, while the app is still on screen.
      if (appState !== 'active' && appState !== 'background') return;

      const nextVisibility = appState === 'active' ? 'foreground' : 'background';
      if (nextVisibility === visibility) return;
      visibility = nextVisibility;
      listener(visibility);
    });
    return () => subscription.remove();
  },
};
