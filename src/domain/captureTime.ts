import { millisecondsInDay } from 'date-fns/constants';

import type { Asset, AssetMetadata } from './asset';

export const MIN_VALID_TIME = new Date(1900, 0, 1).getTime();

function isValidTime(time: number | null, now: number): boolean {
  // Files without a date are often reported as 0, which would otherwise read as 1970.
  return time !== null && time !== 0 && time >= MIN_VALID_TIME && time <= now + millisecondsInDay;
}

export function resolveCaptureTime(metadata: AssetMetadata, now: number): number | null {
  if (isValidTime(metadata.creationTime, now)) return metadata.creationTime;
  if (isValidTime(metadata.modificationTime, now)) return metadata.modificationTime;
  return null;
}

/** Oldest first, undated last, ties by id. */
export function compareByCaptureTime(first: Asset, second: Asset): number {
  if (first.captureTime === second.captureTime) return first.id < second.id ? -1 : 1;
  return (first.captureTime ?? Infinity) - (second.captureTime ?? Infinity);
}
