import { Album as NativeAlbum } from 'expo-media-library';
import { Platform } from 'react-native';

import type { Album } from '../../../domain/asset';
import { isAlbumNotFoundError } from './nativeErrors';
import { createAlbumQuery } from './queries';
import { isScreenshotName } from './subtypes';

export async function readAlbums(): Promise<Album[]> {
  if (Platform.OS !== 'android') {
    const albums = await NativeAlbum.getAlbumsMetadata();
    return albums.map(({ id, title }) => ({ id, title }));
  }

  // Android 11 and 12 also list directories that hold only audio or documents.
  const directories = await readAndroidDirectories();
  const hasMediaByIndex = await Promise.all(directories.map(({ id }) => hasMedia(id)));
  return directories.filter((_, index) => hasMediaByIndex[index]);
}

/** Newest first, or null when the app cannot see the album. */
export async function readAlbumAssetIds(albumId: string): Promise<string[] | null> {
  try {
    // `exe()` and `getAssets()` would create two native shared objects for each asset.
    const rows = await createAlbumQuery(albumId).exeForMetadata();
    // An Android album is a directory, which MediaStore knows only through its files.
    if (Platform.OS === 'android' && rows.length === 0) return null;
    return rows.map((row) => row.id);
  } catch (error) {
    if (isAlbumNotFoundError(error)) return null;
    throw error;
  }
}

/** Android only: the members of every directory that is named for screenshots. */
export async function readScreenshotAlbumAssetIds(): Promise<Set<string>> {
  const directories = await readAndroidDirectories();
  const assetIdsByAlbum = await Promise.all(
    directories
      .filter(({ title }) => isScreenshotName(title))
      .map(({ id }) => readAlbumAssetIds(id)),
  );
  return new Set(assetIdsByAlbum.flatMap((assetIds) => assetIds ?? []));
}

// On Android `getAlbumsMetadata()` returns one record per file; `getAll()` de-duplicates natively.
async function readAndroidDirectories(): Promise<Album[]> {
  const nativeAlbums = await NativeAlbum.getAll();
  const directories = await Promise.all(nativeAlbums.map(readAndroidDirectory));
  return directories.filter((directory) => directory !== null);
}

async function readAndroidDirectory(nativeAlbum: NativeAlbum): Promise<Album | null> {
  try {
    return { id: nativeAlbum.id, title: await nativeAlbum.getTitle() };
  } catch (error) {
    // The storage root has no title, and rejects like a deleted directory.
    if (isAlbumNotFoundError(error)) return null;
    throw error;
  }
}

async function hasMedia(albumId: string): Promise<boolean> {
  const rows = await createAlbumQuery(albumId).limit(1).exeForMetadata();
  return rows.length > 0;
}
