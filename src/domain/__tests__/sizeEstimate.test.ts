import { createMetadata } from '../../../testing/factories';
import type { AssetMetadata } from '../asset';
import { estimateBytes } from '../sizeEstimate';

function estimateSize(overrides: Partial<AssetMetadata>): number {
  return estimateBytes(createMetadata(overrides));
}

it('estimates 3 MB for a 12-megapixel photo', () => {
  expect(estimateSize({ width: 4000, height: 3000 })).toBe(3_000_000);
});

it('estimates about 75 MB for a minute of 1080p video', () => {
  const bytes = estimateSize({ mediaType: 'video', width: 1920, height: 1080, durationMs: 60_000 });

  expect(Math.round(bytes / 1_000_000)).toBe(75);
});

it('scales a photo with its pixel count', () => {
  expect(estimateSize({ width: 2000 })).toBe(2 * estimateSize({ width: 1000 }));
});

it.each(['screenshot', 'livePhoto'] as const)('estimates more for a %s', (subtype) => {
  expect(estimateSize({ subtype })).toBeGreaterThan(estimateSize({ subtype: null }));
});

it.each(['photo', 'video'] as const)('estimates a %s of unknown dimensions', (mediaType) => {
  expect(estimateSize({ mediaType, width: 0, height: 0, durationMs: 0 })).toBeGreaterThan(0);
});
