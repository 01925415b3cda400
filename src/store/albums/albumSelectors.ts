import type { Asset } from '../../domain/asset';
import type { RootState } from '../types';
import type { AlbumContents } from './albumsSlice';

export const selectAlbumRevision = (state: RootState): number => state.albums.revision;

/** Undefined until the album has been loaded. */
export const selectAlbumContents = (state: RootState, albumId: string): AlbumContents | undefined =>
  state.albums.contentsByAlbumId[albumId];

export function selectAlbumCover(state: RootState, albumId: string): Asset | undefined {
  const newestAssetId = selectAlbumContents(state, albumId)?.assetIds[0];
  return newestAssetId === undefined ? undefined : state.library.index?.getAsset(newestAssetId);
}
