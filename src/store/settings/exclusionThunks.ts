import type { AlbumFilter } from '../../domain/deckFilter';
import { selectAlbumContents } from '../albums/albumSelectors';
import { loadAlbum } from '../albums/albumThunks';
import { refreshLibrary } from '../library/refreshLibrary';
import type { AppThunk } from '../types';
import { exclusionFilterAdded } from './settingsSlice';

export function excludeAlbum(album: AlbumFilter): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(exclusionFilterAdded(album));
    await dispatch(loadAlbum(album.albumId));
    // A refresh tries the album again, and tells the user if it still cannot be read.
    if (selectAlbumContents(getState(), album.albumId)?.status === 'failed') {
      await dispatch(refreshLibrary());
    }
  };
}
