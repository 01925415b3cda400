import { MediaType, type AssetMetadata as NativeAssetRow } from 'expo-media-library';
import { Platform } from 'react-native';

import type { AssetMetadata, AssetSubtype } from '../../../domain/asset';
import { yieldToUi } from '../../yieldToUi';
import { getIosSubtype, inferAndroidSubtype } from './subtypes';

const ROWS_PER_CHUNK = 2500;

/** Yields between chunks, so that touches and renders are handled during a large read. */
export async function mapAssetRows(
  rows: readonly NativeAssetRow[],
  screenshotAlbumAssetIds: ReadonlySet<string> = new Set(),
): Promise<AssetMetadata[]> {
  const isAndroid = Platform.OS === 'android';
  const assets: AssetMetadata[] = [];

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_CHUNK) {
    if (startIndex > 0) await yieldToUi();
    for (const row of rows.slice(startIndex, startIndex + ROWS_PER_CHUNK)) {
      const subtype = isAndroid
        ? inferAndroidSubtype(row, screenshotAlbumAssetIds.has(row.id))
        : getIosSubtype(row);
      assets.push(toAssetMetadata(row, subtype));
    }
  }
  return assets;
}

// Both native modules report times and durations in milliseconds.
function toAssetMetadata(row: NativeAssetRow, subtype: AssetSubtype | null): AssetMetadata {
  const isVideo = row.mediaType === MediaType.VIDEO;
  return {
    id: row.id,
    // The id is a ph:// or content:// URI. `getUri()` could download an iCloud original.
    uri: row.id,
    filename: row.filename ?? null,
    mediaType: isVideo ? 'video' : 'photo',
    subtype,
    // MediaStore columns can be null or negative for a file that it failed to scan.
    width: Math.max(row.width ?? 0, 0),
    height: Math.max(row.height ?? 0, 0),
    durationMs: isVideo ? Math.max(row.duration ?? 0, 0) : 0,
    creationTime: row.creationTime ?? null,
    modificationTime: row.modificationTime ?? null,
    isFavorite: row.isFavorite,
  };
}
