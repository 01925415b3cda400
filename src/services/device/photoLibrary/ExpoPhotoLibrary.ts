import {
  Asset,
  MediaLibrary,
  PermissionStatus as NativePermissionStatus,
  type MediaLibraryAssetsChangeEvent,
  type MediaTypeFilter,
  type PermissionResponse,
} from 'expo-media-library';
import { Platform } from 'react-native';

import type { Album, AssetMetadata } from '../../../domain/asset';
import {
  MAX_DELETION_BATCH_SIZE,
  type LibraryChange,
  type PermissionStatus,
  type PhotoLibrary,
  type PhotoLibraryCapabilities,
} from '../../PhotoLibrary';
import { readAlbumAssetIds, readAlbums, readScreenshotAlbumAssetIds } from './albums';
import { mapAssetRows } from './mapAssetRows';
import { isUserRefusal } from './nativeErrors';
import { createMediaQuery, createNewestFirstQuery } from './queries';

// Without this list, Android's permission calls also cover audio.
const MEDIA_PERMISSIONS: MediaTypeFilter[] = ['photo', 'video'];
const IS_WRITE_ONLY = false;

const IOS_CAPABILITIES: PhotoLibraryCapabilities = {
  isDeletionPermanent: false,
  promptsOnFavoriteWrite: false,
  backgroundsAppOnPrompt: false,
  downloadsCloudAssets: true,
  reportsLivePhotos: true,
  listsAlbumsUnderLimitedAccess: false,
};

const ANDROID_CAPABILITIES: PhotoLibraryCapabilities = {
  isDeletionPermanent: true,
  promptsOnFavoriteWrite: true,
  backgroundsAppOnPrompt: true,
  downloadsCloudAssets: false,
  reportsLivePhotos: false,
  listsAlbumsUnderLimitedAccess: true,
};

/** PhotoKit on iOS and MediaStore on Android. docs/platform.md lists how they differ. */
export class ExpoPhotoLibrary implements PhotoLibrary {
  readonly capabilities = Platform.OS === 'android' ? ANDROID_CAPABILITIES : IOS_CAPABILITIES;

  async getPermissionStatus(): Promise<PermissionStatus> {
    const response = await MediaLibrary.getPermissions(IS_WRITE_ONLY, MEDIA_PERMISSIONS);
    return toPermissionStatus(response);
  }

  async requestPermission(): Promise<PermissionStatus> {
    const response = await MediaLibrary.requestPermissions(IS_WRITE_ONLY, MEDIA_PERMISSIONS);
    return toPermissionStatus(response);
  }

  async presentLimitedAccessPicker(): Promise<void> {
    await MediaLibrary.presentPermissionsPicker(MEDIA_PERMISSIONS);
  }

  /** Skips Android's screenshot album lookup, which scans the whole library. */
  async getNewestAssets(limit: number): Promise<AssetMetadata[]> {
    return mapAssetRows(await createNewestFirstQuery().limit(limit).exeForMetadata());
  }

  async getAllAssets(): Promise<AssetMetadata[]> {
    const [rows, screenshotAlbumAssetIds] = await Promise.all([
      createMediaQuery().exeForMetadata(),
      Platform.OS === 'android' ? readScreenshotAlbumAssetIds() : undefined,
    ]);
    return mapAssetRows(rows, screenshotAlbumAssetIds);
  }

  getAlbums(): Promise<Album[]> {
    return readAlbums();
  }

  async getAlbumAssetIds(albumId: string): Promise<string[] | null> {
    const assetIds = await readAlbumAssetIds(albumId);
    if (assetIds !== null) return assetIds;
    // Without full access, an album that still exists is reported like a deleted one.
    return (await this.getPermissionStatus()) === 'full' ? null : [];
  }

  async setFavorite(assetId: string, isFavorite: boolean): Promise<'written' | 'refused'> {
    const asset = new Asset(assetId);
    try {
      await asset.setFavorite(isFavorite);
    } catch (error) {
      if (isUserRefusal(error)) return 'refused';
      throw error;
    }

    // The Android module resolves even when the update changed no row.
    if (Platform.OS === 'android' && (await asset.getFavorite()) !== isFavorite) {
      throw new Error(`MediaStore did not store isFavorite=${isFavorite} for ${assetId}.`);
    }
    return 'written';
  }

  async deleteAssets(assetIds: readonly string[]): Promise<'confirmed' | 'cancelled'> {
    if (assetIds.length > MAX_DELETION_BATCH_SIZE) {
      throw new RangeError(
        `assetIds has ${assetIds.length} entries; the maximum is ${MAX_DELETION_BATCH_SIZE}.`,
      );
    }
    try {
      await Asset.delete(assetIds.map((assetId) => new Asset(assetId)));
      return 'confirmed';
    } catch (error) {
      if (isUserRefusal(error)) return 'cancelled';
      throw error;
    }
  }

  subscribeToChanges(listener: (change: LibraryChange) => void): () => void {
    const subscription = MediaLibrary.addListener((event) => listener(toLibraryChange(event)));
    return () => subscription.remove();
  }
}

function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) return response.accessPrivileges === 'limited' ? 'limited' : 'full';
  if (!response.canAskAgain) return 'blocked';
  return response.status === NativePermissionStatus.DENIED ? 'denied' : 'undetermined';
}

function toLibraryChange({
  hasIncrementalChanges,
  insertedAssets = [],
  deletedAssets = [],
  updatedAssets = [],
}: MediaLibraryAssetsChangeEvent): LibraryChange {
  const hasOnlyUpdates =
    hasIncrementalChanges && insertedAssets.length === 0 && deletedAssets.length === 0;
  return hasOnlyUpdates ? { type: 'updated', assetIds: updatedAssets } : { type: 'unspecified' };
}
