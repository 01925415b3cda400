import type { Asset } from '../../domain/asset';
import { createFavoriteEvent } from '../../domain/favoriteEvent';
import type { AppThunk } from '../types';
import { favoriteChanged } from './favoritesSlice';

export function unfavoriteAsset(asset: Asset): AppThunk {
  return (dispatch, _getState, { createUuid }) => {
    dispatch(favoriteChanged(createFavoriteEvent(createUuid(), asset, false, new Date())));
  };
}
