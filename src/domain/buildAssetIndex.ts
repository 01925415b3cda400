import type { Asset, AssetMetadata } from './asset';
import { AssetIndex } from './AssetIndex';
import { compareByCaptureTime, resolveCaptureTime } from './captureTime';
import { isInInterval, type TimeInterval } from './dateRange';
import { getShardIndex } from './decisionShards';
import { estimateBytes } from './sizeEstimate';

/** Assets processed between two yields to the UI. */
const CHUNK_SIZE = 2000;

interface MutableMonthBucket extends TimeInterval {
  year: number;
  month: number;
  assets: Asset[];
}

export function createAsset(metadata: AssetMetadata, now: number): Asset {
  return {
    ...metadata,
    captureTime: resolveCaptureTime(metadata, now),
    estimatedBytes: estimateBytes(metadata),
    shardIndex: getShardIndex(metadata.id),
  };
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

/** Sorts month by month, because one sort of the whole library could not yield. */
export async function buildAssetIndex(
  library: readonly AssetMetadata[],
  now: number,
  yieldToUi: () => Promise<void>,
): Promise<AssetIndex> {
  const assetsById = new Map<string, Asset>();
  const buckets = new Map<number, MutableMonthBucket>();
  const undatedAssets: Asset[] = [];
  let bucket: MutableMonthBucket | undefined;

  function addAsset(metadata: AssetMetadata): void {
    if (assetsById.has(metadata.id)) return;
    const asset = createAsset(metadata, now);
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

  return new AssetIndex({ months, undatedAssets, assetsById });
}
