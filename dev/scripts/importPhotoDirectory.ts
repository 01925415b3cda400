import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { parse as parseExif } from 'exifr';
import pLimit from 'p-limit';
import sharp from 'sharp';

import type { AssetMetadata } from '../../src/domain/asset';
import type { LibraryContents } from '../media/MediaManifest';
import { getPublicPath } from './paths';

export const IMPORT_DIRECTORY_URI = '/media/imported';

const PHOTO_EXTENSION_PATTERN = /\.(avif|gif|heic|heif|jpe?g|png|tiff?|webp)$/i;
const HIDDEN_PATH_PATTERN = /(^|[\\/])\./;
const LONG_SIDE_PIXELS = 2048;

function hashPath(relativePath: string): string {
  return createHash('sha256').update(relativePath).digest('hex').slice(0, 32);
}

async function readCaptureTime(contents: Buffer): Promise<number | null> {
  // exifr rejects a file without readable metadata, which is an undated photo here.
  const tags = await parseExif(contents, ['DateTimeOriginal', 'CreateDate']).catch(() => null);
  const date: unknown = tags?.DateTimeOriginal ?? tags?.CreateDate;
  return date instanceof Date && !Number.isNaN(date.getTime()) ? date.getTime() : null;
}

/** Writes an upright, downscaled copy and returns the original's upright dimensions. */
async function writeCopy(
  contents: Buffer,
  uri: string,
): Promise<{ width: number; height: number }> {
  const image = sharp(contents);
  const { autoOrient } = await image.metadata();
  await image
    .autoOrient()
    .resize(LONG_SIDE_PIXELS, LONG_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 88 })
    .toFile(getPublicPath(uri));
  return autoOrient;
}

async function importPhoto(directory: string, relativePath: string): Promise<AssetMetadata> {
  const contents = await readFile(path.join(directory, relativePath));
  const id = hashPath(relativePath);
  const uri = `${IMPORT_DIRECTORY_URI}/${id}.jpg`;
  const { width, height } = await writeCopy(contents, uri).catch(async () => {
    // A phone lists a damaged photo too. The empty file makes the browser fail to load it.
    console.warn(`Cannot decode ${relativePath}; it is listed and will fail to load.`);
    await writeFile(getPublicPath(uri), '');
    return { width: 0, height: 0 };
  });
  const captureTime = await readCaptureTime(contents);
  return {
    id,
    uri,
    filename: path.basename(relativePath),
    mediaType: 'photo',
    subtype: null,
    width,
    height,
    durationMs: 0,
    creationTime: captureTime,
    // The file's own modification time only tells when it was copied.
    modificationTime: captureTime,
    isFavorite: false,
  };
}

/** Only reads `directory`. Each subdirectory that holds photos becomes an album. */
export async function importPhotoDirectory(directory: string): Promise<LibraryContents> {
  if (!existsSync(directory) || !(await stat(directory)).isDirectory()) {
    throw new Error(`PHOTO_DIRECTORY is not a directory: ${directory}`);
  }
  const relativePaths = (await readdir(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && PHOTO_EXTENSION_PATTERN.test(entry.name))
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .filter((relativePath) => !HIDDEN_PATH_PATTERN.test(relativePath))
    .sort();

  await mkdir(getPublicPath(IMPORT_DIRECTORY_URI), { recursive: true });
  const photos = await pLimit(availableParallelism()).map(relativePaths, async (relativePath) => ({
    albumPath: path.dirname(relativePath),
    asset: await importPhoto(directory, relativePath),
  }));
  photos.sort(
    (first, second) => (second.asset.creationTime ?? 0) - (first.asset.creationTime ?? 0),
  );

  const albumPaths = new Set(relativePaths.map((relativePath) => path.dirname(relativePath)));
  albumPaths.delete('.');
  return {
    assets: photos.map(({ asset }) => asset),
    albums: [...albumPaths].map((albumPath) => ({
      id: hashPath(albumPath),
      title: path.basename(albumPath),
      assetIds: photos
        .filter((photo) => photo.albumPath === albumPath)
        .map(({ asset }) => asset.id),
    })),
  };
}
