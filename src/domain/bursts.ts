import type { Asset } from './asset';

const MAX_GAP_MS = 10_000;
const MAX_SPAN_MS = 60_000;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

export interface AssetGroup {
  isBurst: boolean;
  assets: Asset[];
}

function continuesRun(run: readonly Asset[], asset: Asset): boolean {
  const first = run[0];
  const last = run[run.length - 1];
  if (first?.mediaType !== 'photo' || !last || asset.mediaType !== 'photo') return false;
  if (asset.captureTime === null || first.captureTime === null || last.captureTime === null) {
    return false;
  }
  return (
    asset.captureTime - last.captureTime <= MAX_GAP_MS &&
    asset.captureTime - first.captureTime <= MAX_SPAN_MS
  );
}

/** One frame shape for all shots, so that they line up: that of the first shot with dimensions. */
export function getBurstAspectRatio(assets: readonly Asset[]): number {
  const asset = assets.find(({ width, height }) => width > 0 && height > 0);
  const aspectRatio = asset ? asset.width / asset.height : 1;
  return Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** Splits `assets` (oldest first) into bursts and the stretches of single shots between them. */
export function groupBursts(assets: readonly Asset[]): AssetGroup[] {
  const runs: Asset[][] = [];
  for (const asset of assets) {
    const run = runs[runs.length - 1];
    if (run && continuesRun(run, asset)) run.push(asset);
    else runs.push([asset]);
  }

  const groups: AssetGroup[] = [];
  for (const run of runs) {
    const isBurst = run.length > 1;
    const lastGroup = groups[groups.length - 1];
    if (!isBurst && lastGroup?.isBurst === false) lastGroup.assets.push(...run);
    else groups.push({ isBurst, assets: run });
  }
  return groups;
}
