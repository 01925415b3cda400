import { getFingerprint, type Asset, type AssetFingerprint } from './asset';

/** `failed` is retried at the next foreground; `refused` only when the user asks. */
export type FavoriteSyncStatus = 'queued' | 'failed' | 'refused' | 'synced';

export interface FavoriteEvent {
  id: string;
  assetId: string;
  value: boolean;
  at: string;
  status: FavoriteSyncStatus;
  fingerprint: AssetFingerprint;
}

/** The latest event of each asset, by asset id. */
export type FavoriteEvents = Record<string, FavoriteEvent>;

export function createFavoriteEvent(
  id: string,
  asset: Asset,
  value: boolean,
  time: Date,
): FavoriteEvent {
  return {
    id,
    assetId: asset.id,
    value,
    at: time.toISOString(),
    status: 'queued',
    fingerprint: getFingerprint(asset),
  };
}
