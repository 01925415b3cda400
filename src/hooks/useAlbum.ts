import { useEffect } from 'react';

import { getFilterAlbumId, type DeckFilter } from '../domain/deckFilter';
import { selectAlbumContents, selectAlbumRevision } from '../store/albums/albumSelectors';
import type { AlbumContents, AlbumError } from '../store/albums/albumsSlice';
import { loadAlbum } from '../store/albums/albumThunks';
import { useAppDispatch, useAppSelector } from './useStore';

/** Loads the album's members, and reloads them with each library read. */
export function useAlbumContents(albumId: string | undefined): AlbumContents | undefined {
  const dispatch = useAppDispatch();
  const revision = useAppSelector(selectAlbumRevision);

  useEffect(() => {
    if (albumId === undefined) return;
    const controller = new AbortController();
    void dispatch(loadAlbum(albumId, controller.signal));
    return () => controller.abort();
  }, [albumId, revision, dispatch]);

  return useAppSelector((state) =>
    albumId === undefined ? undefined : selectAlbumContents(state, albumId),
  );
}

/** Loads the filter's album. Null while it loads or is readable, and for other filters. */
export function useAlbumError(filter: DeckFilter | undefined): AlbumError | null {
  const status = useAlbumContents(filter && getFilterAlbumId(filter))?.status ?? 'ready';
  return status === 'ready' ? null : status;
}
