import { useEffect, useState } from 'react';

import { selectAlbumRevision } from '../store/albums/albumSelectors';
import { listAlbums, type AlbumListResult } from '../store/albums/albumThunks';
import { useAppDispatch, useAppSelector } from './useStore';

/** Null until the first listing. Each library read lists the albums again. */
export function useAlbumList(): AlbumListResult | null {
  const dispatch = useAppDispatch();
  const revision = useAppSelector(selectAlbumRevision);
  const [result, setResult] = useState<AlbumListResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void dispatch(listAlbums()).then((newResult) => isCurrent && setResult(newResult));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, revision]);

  return result;
}
