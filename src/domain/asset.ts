export type MediaType = 'photo' | 'video';

export type AssetSubtype = 'screenshot' | 'panorama' | 'livePhoto';

/** An asset as the device reports it. Times are epoch milliseconds and may be invalid. */
export interface AssetMetadata {
  id: string;
  /** Source for the image view or the video player. */
  uri: string;
  filename: string | null;
  mediaType: MediaType;
  subtype: AssetSubtype | null;
  /** Pixels; 0 when unknown. */
  width: number;
  height: number;
  /** 0 for photos and when unknown. */
  durationMs: number;
  creationTime: number | null;
  modificationTime: number | null;
  isFavorite: boolean;
}

/** An asset with the values that are derived once, while indexing. */
export interface Asset extends AssetMetadata {
  /** The validated capture time, or null for an undated asset. */
  captureTime: number | null;
  estimatedBytes: number;
  shardIndex: number;
}

/** Android can reassign an id after a restore or rescan, so destructive records also store these. */
export type AssetFingerprint = Pick<AssetMetadata, 'filename' | 'creationTime'>;

export interface Album {
  id: string;
  title: string;
}

export function getFingerprint({ filename, creationTime }: AssetFingerprint): AssetFingerprint {
  return { filename, creationTime };
}

export function hasSameFingerprint(first: AssetFingerprint, second: AssetFingerprint): boolean {
  return first.filename === second.filename && first.creationTime === second.creationTime;
}
