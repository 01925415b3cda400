import { hasSameFingerprint, type Asset, type AssetFingerprint } from './asset';
import { compareByCaptureTime } from './captureTime';
import type { TimeInterval } from './dateRange';

export interface MonthBucket extends TimeInterval {
  year: number;
  /** 1 to 12. */
  month: number;
  /** Oldest first; never empty. */
  assets: readonly Asset[];
}

interface AssetIndexParts {
  months: readonly MonthBucket[];
  undatedAssets: readonly Asset[];
  assetsById: ReadonlyMap<string, Asset>;
}

/** A read-only snapshot of the library. Being a class instance, it is never drafted by Immer. */
export class AssetIndex {
  /** Oldest first, undated last. */
  readonly assets: readonly Asset[];
  /** Oldest first, in the local time zone at the time of indexing. */
  readonly months: readonly MonthBucket[];
  private readonly assetsById: ReadonlyMap<string, Asset>;

  constructor({ months, undatedAssets, assetsById }: AssetIndexParts) {
    this.assets = concatAssets([...months.map((bucket) => bucket.assets), undatedAssets]);
    this.months = months;
    this.assetsById = assetsById;
  }

  getAsset(assetId: string): Asset | undefined {
    return this.assetsById.get(assetId);
  }

  /** Returns the asset only if `assetId` still names the photo that `fingerprint` was taken of. */
  getVerifiedAsset(assetId: string, fingerprint: AssetFingerprint | undefined): Asset | undefined {
    const asset = this.assetsById.get(assetId);
    return asset && fingerprint && hasSameFingerprint(asset, fingerprint) ? asset : undefined;
  }

  /** The listed members of `assetIds`, oldest first. */
  getAssetsByIds(assetIds: readonly string[]): Asset[] {
    return assetIds
      .map((assetId) => this.assetsById.get(assetId))
      .filter((asset) => asset !== undefined)
      .sort(compareByCaptureTime);
  }

  getAssetsInInterval({ startTime, endTime }: TimeInterval): readonly Asset[] {
    return this.assets.slice(this.countAssetsBefore(startTime), this.countAssetsBefore(endTime));
  }

  /** Compares assets by identity. The months' start times reveal a change of time zone. */
  hasSameContents({ assets, months }: AssetIndex): boolean {
    return (
      assets.length === this.assets.length &&
      assets.every((asset, index) => asset === this.assets[index]) &&
      months.every(({ startTime }, index) => startTime === this.months[index]?.startTime)
    );
  }

  private countAssetsBefore(time: number): number {
    let low = 0;
    let high = this.assets.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.assets[middle]?.captureTime ?? Infinity) < time) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

/** `concat` copies whole arrays, whereas `flat` visits each element. */
export function concatAssets(lists: readonly (readonly Asset[])[]): Asset[] {
  return ([] as Asset[]).concat(...lists);
}
