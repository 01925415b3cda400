import type { Asset, AssetMetadata } from './asset';

// The media library has no cheap file size, so these rates approximate phone camera defaults.
const PHOTO_BYTES_PER_PIXEL = 0.25;
const SCREENSHOT_BYTES_PER_PIXEL = 0.4;
const VIDEO_BYTES_PER_PIXEL_SECOND = 0.6;
const LIVE_PHOTO_MOTION_BYTES = 2_000_000;
const DEFAULT_PHOTO_PIXEL_COUNT = 4032 * 3024;
const DEFAULT_VIDEO_PIXEL_COUNT = 1920 * 1080;

export interface AssetSummary {
  count: number;
  estimatedBytes: number;
}

export function estimateBytes(metadata: AssetMetadata): number {
  const pixelCount = metadata.width * metadata.height;
  if (metadata.mediaType === 'video') {
    const seconds = Math.max(metadata.durationMs / 1000, 1);
    return Math.round(
      (pixelCount || DEFAULT_VIDEO_PIXEL_COUNT) * seconds * VIDEO_BYTES_PER_PIXEL_SECOND,
    );
  }
  const bytesPerPixel =
    metadata.subtype === 'screenshot' ? SCREENSHOT_BYTES_PER_PIXEL : PHOTO_BYTES_PER_PIXEL;
  const motionBytes = metadata.subtype === 'livePhoto' ? LIVE_PHOTO_MOTION_BYTES : 0;
  return Math.round((pixelCount || DEFAULT_PHOTO_PIXEL_COUNT) * bytesPerPixel) + motionBytes;
}

export function sumEstimatedBytes(items: readonly Pick<Asset, 'estimatedBytes'>[]): number {
  return items.reduce((total, item) => total + item.estimatedBytes, 0);
}
