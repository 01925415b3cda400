import type { Album, AssetMetadata } from '../../src/domain/asset';

export interface LibraryContents {
  assets: AssetMetadata[];
  albums: (Album & { assetIds: string[] })[];
}

export const MEDIA_MANIFEST_URL = '/media/manifest.json';

/** The sample library depends on the current date and the URL, so the preview generates it. */
export type MediaManifest = { type: 'sample' } | ({ type: 'directory' } & LibraryContents);
