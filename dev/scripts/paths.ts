import path from 'node:path';

const PUBLIC_DIRECTORY = path.resolve(__dirname, '../public');

/** The file that the dev server serves at `uri`. */
export function getPublicPath(uri: string): string {
  return path.join(PUBLIC_DIRECTORY, uri);
}
