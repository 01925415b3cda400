import type { Album } from '../../domain/asset';
import type { PhotoLibrary } from '../../services/PhotoLibrary';
import { selectPermissionStatus } from '../library/librarySelectors';
import { selectExcludedAlbumIds } from '../settings/exclusionSelectors';
import type { AppThunk, RootState } from '../types';
import { selectAlbumContents, selectAlbumRevision } from './albumSelectors';
import { albumLoaded, type AlbumContents } from './albumsSlice';

export type AlbumListResult =
  { status: 'ready'; albums: Album[] } | { status: 'none' | 'restricted' | 'failed' };

function areAlbumsRestricted(state: RootState, { capabilities }: PhotoLibrary): boolean {
  return selectPermissionStatus(state) === 'limited' && !capabilities.listsAlbumsUnderLimitedAccess;
}

export function listAlbums(): AppThunk<Promise<AlbumListResult>> {
  return async (_dispatch, getState, { photoLibrary }) => {
    if (areAlbumsRestricted(getState(), photoLibrary)) return { status: 'restricted' };
    try {
      const albums = await photoLibrary.getAlbums();
      return albums.length > 0 ? { status: 'ready', albums } : { status: 'none' };
    } catch {
      return { status: 'failed' };
    }
  };
}

function readAlbum(albumId: string): AppThunk<Promise<Omit<AlbumContents, 'revision'>>> {
  return async (_dispatch, getState, { photoLibrary }) => {
    // The last known members keep an excluded album hidden while it cannot be read.
    const knownAssetIds = selectAlbumContents(getState(), albumId)?.assetIds ?? [];
    if (areAlbumsRestricted(getState(), photoLibrary))
      return { status: 'restricted', assetIds: knownAssetIds };
    try {
      const assetIds = await photoLibrary.getAlbumAssetIds(albumId);
      return assetIds ? { status: 'ready', assetIds } : { status: 'missing', assetIds: [] };
    } catch {
      return { status: 'failed', assetIds: knownAssetIds };
    }
  };
}

/** Reads the album's members unless they are current. `signal` cancels a read that still waits. */
export function loadAlbum(albumId: string, signal?: AbortSignal): AppThunk<Promise<void>> {
  return (dispatch, getState, { albumReadQueue }) =>
    albumReadQueue(async () => {
      const revision = selectAlbumRevision(getState());
      const contents = selectAlbumContents(getState(), albumId);
      const isCurrent = contents?.revision === revision && contents.status !== 'failed';
      if (isCurrent || signal?.aborted) return;

      const result = await dispatch(readAlbum(albumId));
      dispatch(albumLoaded({ albumId, contents: { ...result, revision } }));
    });
}

/** Rejects if an excluded album cannot be read, since its assets would otherwise be shown. */
export function loadExcludedAlbums(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const albumId of selectExcludedAlbumIds(getState())) {
      await dispatch(loadAlbum(albumId));
      if (selectAlbumContents(getState(), albumId)?.status === 'failed') {
        throw new Error(`Reading the excluded album with albumId=${albumId} failed.`);
      }
    }
  };
}
