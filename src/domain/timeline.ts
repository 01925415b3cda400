import type { Asset } from './asset';
import type { AssetIndex, MonthBucket } from './AssetIndex';
import { findCover } from './cover';
import { isInEffect } from './decision';
import type { DecisionShards } from './decisionShards';

export interface Progress {
  assetCount: number;
  swipedCount: number;
}

export interface TimelineMonth extends Progress {
  /** 1 to 12. */
  month: number;
  cover: Asset | undefined;
}

export interface TimelineYear extends Progress {
  year: number;
  /** Always twelve, from January. */
  months: TimelineMonth[];
}

function createEmptyYear(year: number): TimelineYear {
  const months = Array.from({ length: 12 }, (_, index) => ({
    month: index + 1,
    assetCount: 0,
    swipedCount: 0,
    cover: undefined,
  }));
  return { year, months, assetCount: 0, swipedCount: 0 };
}

function countSwiped({ assets }: MonthBucket, shards: DecisionShards): number {
  let swipedCount = 0;
  for (const { id, shardIndex } of assets) {
    // getDecision is inlined, because a call for each asset of the library is measurable.
    if (isInEffect(shards[shardIndex]?.[id])) swipedCount += 1;
  }
  return swipedCount;
}

/** The years that have assets, newest first. */
export function buildTimeline(
  index: AssetIndex,
  shards: DecisionShards,
  isExcluded: (asset: Asset) => boolean,
): TimelineYear[] {
  const years = new Map<number, TimelineYear>();
  for (const bucket of index.months) {
    const year = years.get(bucket.year) ?? createEmptyYear(bucket.year);
    years.set(bucket.year, year);

    const assetCount = bucket.assets.length;
    const swipedCount = countSwiped(bucket, shards);
    const cover = findCover(bucket.assets, isExcluded);
    year.months[bucket.month - 1] = { month: bucket.month, assetCount, swipedCount, cover };
    year.assetCount += assetCount;
    year.swipedCount += swipedCount;
  }
  return [...years.values()].reverse();
}
