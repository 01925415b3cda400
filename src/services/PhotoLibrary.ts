import type { Album, AssetMetadata } from '../domain/asset';

/** After `denied` the system prompt can be shown again; after `blocked` only settings can grant. */
export type PermissionStatus = 'undetermined' | 'denied' | 'blocked' | 'limited' | 'full';

export interface PhotoLibraryCapabilities {
  isDeletionPermanent: boolean;
  promptsOnFavoriteWrite: boolean;
  /** A system prompt sends the app to the background and back. */
  backgroundsAppOnPrompt: boolean;
  /** The system may download a cloud-only asset in order to show it. */
  downloadsCloudAssets: boolean;
  reportsLivePhotos: boolean;
  listsAlbumsUnderLimitedAccess: boolean;
}

/** `updated` means that only existing assets changed. Every other change is `unspecified`. */
export type LibraryChange = { type: 'updated'; assetIds: string[] } | { type: 'unspecified' };

/** MediaStore rejects a delete request with more than 2,000 URIs. */
export const MAX_DELETION_BATCH_SIZE = 2000;

/**
 * The device's photos and videos. A user's refusal is a result; every other failure rejects.
 * Callers run at most one prompting method at a time.
 */
export interface PhotoLibrary {
  readonly capabilities: PhotoLibraryCapabilities;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Lets the user change the limited selection. May resolve before the user has chosen. */
  presentLimitedAccessPicker(): Promise<void>;
  /** Newest first. */
  getNewestAssets(limit: number): Promise<AssetMetadata[]>;
  /** One complete read, in any order. */
  getAllAssets(): Promise<AssetMetadata[]>;
  getAlbums(): Promise<Album[]>;
  /** Newest first, or null when the album no longer exists. */
  getAlbumAssetIds(albumId: string): Promise<string[] | null>;
  setFavorite(assetId: string, isFavorite: boolean): Promise<'written' | 'refused'>;
  /**
   * Shows the system confirmation for at most `MAX_DELETION_BATCH_SIZE` ids. `confirmed` does not
   * prove that the assets are gone; only another read does.
   */
  deleteAssets(assetIds: readonly string[]): Promise<'confirmed' | 'cancelled'>;
  /** Call only while access is granted. Returns the unsubscribe function. */
  subscribeToChanges(listener: (change: LibraryChange) => void): () => void;
}
