import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { libraryReadStarted } from '../actions';

/** `restricted`: albums cannot be read under limited access. `missing`: the album was deleted. */
export type AlbumError = 'missing' | 'restricted' | 'failed';

export interface AlbumContents {
  status: 'ready' | AlbumError;
  /** Newest first. */
  assetIds: string[];
  revision: number;
}

interface AlbumsState {
  /** Rises with each library read. Contents of an older revision serve until they are reloaded. */
  revision: number;
  contentsByAlbumId: Record<string, AlbumContents>;
}

const initialState: AlbumsState = { revision: 0, contentsByAlbumId: {} };

const albumsSlice = createSlice({
  name: 'albums',
  initialState,
  reducers: {
    albumLoaded(state, { payload }: PayloadAction<{ albumId: string; contents: AlbumContents }>) {
      state.contentsByAlbumId[payload.albumId] = payload.contents;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(libraryReadStarted, (state) => {
      state.revision += 1;
    }),
});

export const { albumLoaded } = albumsSlice.actions;
export const albumsReducer = albumsSlice.reducer;
