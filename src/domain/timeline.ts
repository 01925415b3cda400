import type { Asset } from './asset';
import type { AssetIndex } from './AssetIndex';
import { splitIntoChunks } from './chunk';
import { findCover } from './cover';
import { getMonthRange, type IsoDate } from './dateRange';
import type { DecisionShards } from './decisionShards';
import type { RemainingAssets } from './RemainingAssets';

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

/** Leaves out the rows that lie wholly in the future, unless a wrong clock has dated an asset there. */
export function getMonthRows(
  { year, months }: TimelineYear,
  columnCount: number,
  today: IsoDate,
): TimelineMonth[][] {
  return splitIntoChunks(months, columnCount).filter((row) =>
    row.some(
      ({ month, assetCount }) => assetCount > 0 || getMonthRange(year, month).rangeStart <= today,
    ),
  );
}

/** The years that have assets, newest first. `unswipedAssets` tracks `index.assets`. */
export function buildTimeline(
  index: AssetIndex,
  unswipedAssets: RemainingAssets,
  shards: DecisionShards,
  isExcluded: (asset: Asset) => boolean,
): TimelineYear[] {
  const years = new Map<number, TimelineYear>();
  let startIndex = 0;
  for (const bucket of index.months) {
    const year = years.get(bucket.year) ?? createEmptyYear(bucket.year);
    years.set(bucket.year, year);

    const assetCount = bucket.assets.length;
    const endIndex = startIndex + assetCount;
    const swipedCount = assetCount - unswipedAssets.countBetween(shards, startIndex, endIndex);
    startIndex = endIndex;

    const cover = findCover(bucket.assets, isExcluded);
    year.months[bucket.month - 1] = { month: bucket.month, assetCount, swipedCount, cover };
    year.assetCount += assetCount;
    year.swipedCount += swipedCount;
  }
  return [...years.values()].reverse();
}
