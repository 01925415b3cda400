// Writes the media that the preview serves: the samples, or the photos in PHOTO_DIRECTORY.

import { rm, writeFile } from 'node:fs/promises';

import { MEDIA_MANIFEST_URL, type MediaManifest } from '../media/MediaManifest';
import { IMPORT_DIRECTORY_URI, importPhotoDirectory } from './importPhotoDirectory';
import { getPublicPath } from './paths';
import { renderSamples } from './renderSamples';

async function prepareMedia(photoDirectory: string | undefined): Promise<void> {
  await rm(getPublicPath(IMPORT_DIRECTORY_URI), { recursive: true, force: true });
  if (!photoDirectory) await renderSamples();
  const manifest: MediaManifest = photoDirectory
    ? { type: 'directory', ...(await importPhotoDirectory(photoDirectory)) }
    : { type: 'sample' };
  await writeFile(getPublicPath(MEDIA_MANIFEST_URL), JSON.stringify(manifest));
}

prepareMedia(process.env.PHOTO_DIRECTORY).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
