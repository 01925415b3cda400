import { combineReducers } from '@reduxjs/toolkit';

import { albumsReducer } from './albums/albumsSlice';
import { decisionsReducer } from './decisions/decisionsReducer';
import { decksReducer } from './decks/decksSlice';
import { deletionReducer } from './deletion/deletionSlice';
import { favoritesReducer } from './favorites/favoritesSlice';
import { libraryReducer } from './library/librarySlice';
import { noticeReducer } from './notices/noticeSlice';
import { persistenceReducer } from './persistence/persistenceSlice';
import { settingsReducer } from './settings/settingsSlice';
import { statsReducer } from './stats/statsSlice';
import { swipeSessionReducer } from './swipeSession/swipeSessionSlice';

export const rootReducer = combineReducers({
  albums: albumsReducer,
  decisions: decisionsReducer,
  decks: decksReducer,
  deletion: deletionReducer,
  favorites: favoritesReducer,
  library: libraryReducer,
  notice: noticeReducer,
  persistence: persistenceReducer,
  settings: settingsReducer,
  stats: statsReducer,
  swipeSession: swipeSessionReducer,
});
