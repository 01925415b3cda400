import { millisecondsInDay } from 'date-fns/constants';

import type { Asset, AssetMetadata } from '../src/domain/asset';
import type { AssetIndex } from '../src/domain/AssetIndex';
import { buildAssetIndex, createAsset } from '../src/domain/buildAssetIndex';
import type { Decision } from '../src/domain/decision';

/** The `now` against which the factories validate capture times. */
export const INDEXING_TIME = Date.UTC(2026, 9, 14);

/** Parses `yyyy-MM-ddTHH:mm[:ss.SSS]` in the current time zone. */
export function parseLocalTime(dateTime: string): number {
  return new Date(dateTime).getTime();
}

export function createMetadata(overrides: Partial<AssetMetadata> = {}): AssetMetadata {
  const id = overrides.id ?? 'asset-0';
  return {
    id,
    uri: `ph://${id}`,
    filename: `${id}.jpg`,
    mediaType: 'photo',
    subtype: null,
    width: 4000,
    height: 3000,
    durationMs: 0,
    creationTime: parseLocalTime('2019-01-01T12:00'),
    modificationTime: null,
    isFavorite: false,
    ...overrides,
  };
}

/** A photo whose id is its local capture time, so that an expectation reads as a list of times. */
export function createMetadataAt(
  dateTime: string,
  overrides: Partial<AssetMetadata> = {},
): AssetMetadata {
  return createMetadata({ id: dateTime, creationTime: parseLocalTime(dateTime), ...overrides });
}

/** Photos `asset-0`, `asset-1`, … in capture order, from 1 January 2019 and within one year. */
export function createLibrary(
  assetCount: number,
  getOverrides: (index: number) => Partial<AssetMetadata> = () => ({}),
): AssetMetadata[] {
  const startTime = parseLocalTime('2019-01-01T12:00');
  const intervalMs = Math.floor(millisecondsInDay * Math.min(1, 364 / assetCount));
  return Array.from({ length: assetCount }, (_, index) =>
    createMetadata({
      id: `asset-${index}`,
      creationTime: startTime + index * intervalMs,
      ...getOverrides(index),
    }),
  );
}

export function createIndexedAsset(overrides: Partial<AssetMetadata> = {}): Asset {
  return createAsset(createMetadata(overrides), INDEXING_TIME);
}

export function createIndex(
  library: readonly AssetMetadata[],
  previousIndex?: AssetIndex,
): Promise<AssetIndex> {
  return buildAssetIndex(library, INDEXING_TIME, async () => {}, previousIndex);
}

export function createDecisionRecord(overrides: Partial<Decision> = {}): Decision {
  return {
    action: 'keep',
    state: 'active',
    deckId: null,
    decidedAt: '2020-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function getIds(items: readonly { id: string }[]): string[] {
  return items.map(({ id }) => id);
}
