import type { Asset, AssetMetadata } from './asset';
import { AssetIndex, type MonthBucket } from './AssetIndex';
import { compareByCaptureTime, resolveCaptureTime } from './captureTime';
import { isInInterval } from './dateRange';
import { getShardIndex } from './decisionShards';
import { estimateBytes } from './sizeEstimate';

/** Assets processed between two yields to the UI. */
const CHUNK_SIZE = 2000;

interface MutableMonthBucket extends MonthBucket {
  assets: Asset[];
}

export function createAsset(metadata: AssetMetadata, now: number): Asset {
  // A spread is several times slower, and can give each asset a hidden class of its own.
  return {
    id: metadata.id,
    uri: metadata.uri,
    filename: metadata.filename,
    mediaType: metadata.mediaType,
    subtype: metadata.subtype,
    width: metadata.width,
    height: metadata.height,
    durationMs: metadata.durationMs,
    creationTime: metadata.creationTime,
    modificationTime: metadata.modificationTime,
    isFavorite: metadata.isFavorite,
    captureTime: resolveCaptureTime(metadata, now),
    estimatedBytes: estimateBytes(metadata),
    shardIndex: getShardIndex(metadata.id),
  };
}

function isUpToDate(asset: Asset, metadata: AssetMetadata, now: number): boolean {
  let key: keyof AssetMetadata;
  for (key in metadata) {
    if (asset[key] !== metadata[key]) return false;
  }
  return asset.captureTime === resolveCaptureTime(metadata, now);
}

function getOrCreateBucket(
  buckets: Map<number, MutableMonthBucket>,
  time: number,
): MutableMonthBucket {
  const date = new Date(time);
  const year = date.getFullYear();
  const monthIndex = date.getMonth();
  const key = year * 12 + monthIndex;
  const bucket = buckets.get(key) ?? {
    year,
    month: monthIndex + 1,
    startTime: new Date(year, monthIndex).getTime(),
    endTime: new Date(year, monthIndex + 1).getTime(),
    assets: [],
  };
  buckets.set(key, bucket);
  return bucket;
}

/**
 * Sorts month by month, because one sort of the whole library could not yield. Reuses the unchanged
 * assets of `previousIndex`, and returns that index if nothing changed, so that its caches survive.
 */
export async function buildAssetIndex(
  library: readonly AssetMetadata[],
  now: number,
  yieldToUi: () => Promise<void>,
  previousIndex: AssetIndex | null = null,
): Promise<AssetIndex> {
  const assetsById = new Map<string, Asset>();
  const buckets = new Map<number, MutableMonthBucket>();
  const undatedAssets: Asset[] = [];
  let bucket: MutableMonthBucket | undefined;

  function addAsset(metadata: AssetMetadata): void {
    if (assetsById.has(metadata.id)) return;
    const previousAsset = previousIndex?.getAsset(metadata.id);
    const isReusable = previousAsset && isUpToDate(previousAsset, metadata, now);
    const asset = isReusable ? previousAsset : createAsset(metadata, now);
    assetsById.set(asset.id, asset);
    if (asset.captureTime === null) {
      undatedAssets.push(asset);
      return;
    }
    // Local-time Date calls are slow on Hermes, and consecutive rows mostly share a month.
    if (!bucket || !isInInterval(asset.captureTime, bucket)) {
      bucket = getOrCreateBucket(buckets, asset.captureTime);
    }
    bucket.assets.push(asset);
  }

  for (let start = 0; start < library.length; start += CHUNK_SIZE) {
    if (start > 0) await yieldToUi();
    library.slice(start, start + CHUNK_SIZE).forEach(addAsset);
  }

  const months = [...buckets.values()].sort((first, second) => first.startTime - second.startTime);
  let sortedSinceYieldCount = 0;
  for (const assets of [...months.map((month) => month.assets), undatedAssets]) {
    assets.sort(compareByCaptureTime);
    sortedSinceYieldCount += assets.length;
    if (sortedSinceYieldCount >= CHUNK_SIZE) {
      sortedSinceYieldCount = 0;
      await yieldToUi();
    }
  }

  const index = new AssetIndex({ months, undatedAssets, assetsById });
  return previousIndex?.hasSameContents(index) ? previousIndex : index;
}
