import type { Asset } from '../../domain/asset';
import { findCover } from '../../domain/cover';
import type { RootState } from '../types';
import type { AlbumContents } from './albumsSlice';

const COVER_CANDIDATE_COUNT = 10;

export const selectAlbumRevision = (state: RootState): number => state.albums.revision;

/** Undefined until the album has been loaded. */
export const selectAlbumContents = (state: RootState, albumId: string): AlbumContents | undefined =>
  state.albums.contentsByAlbumId[albumId];

export function selectAlbumCover(state: RootState, albumId: string): Asset | undefined {
  const newestIds = selectAlbumContents(state, albumId)?.assetIds.slice(0, COVER_CANDIDATE_COUNT);
  return findCover(
    newestIds?.flatMap((assetId) => state.library.index?.getAsset(assetId) ?? []) ?? [],
  );
}
