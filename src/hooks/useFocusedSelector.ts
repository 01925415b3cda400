import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { RootState } from '../store/types';
import { useAppStore } from './useStore';

/**
 * Follows the store only while the screen is focused, so that covered screens cost nothing during
 * a swipe. `selector` must return the same reference for the same state.
 */
export function useFocusedSelector<Result>(selector: (state: RootState) => Result): Result {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : () => undefined),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
