import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '../services/Services';
import { startFavoriteSync } from './favorites/favoriteSync';
import { startPersistence } from './persistence/persistenceListener';
import { rootReducer } from './rootReducer';
import { startCardPaging } from './swipeSession/cardPaging';
import { createThunkContext } from './ThunkContext';
import type { AppDispatch, RootState } from './types';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const context = createThunkContext(services);
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  startPersistence(listeners.startListening, context);
  startCardPaging(listeners.startListening);
  startFavoriteSync(listeners.startListening, context);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks walk the whole index and history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
