import { millisecondsInDay } from 'date-fns/constants';

import type { AssetMetadata } from '../../src/domain/asset';
import { createAsset } from '../../src/domain/buildAssetIndex';
import { addIsoDays, getSummerRange, getYearRange, toIsoDate } from '../../src/domain/dateRange';
import { INITIAL_DECK_COUNTS, type Deck } from '../../src/domain/deck';
import { createRangeFilter, type DeckFilter } from '../../src/domain/deckFilter';
import { createDecision } from '../../src/domain/decision';
import { applyDecisionChanges, createEmptyShards } from '../../src/domain/decisionShards';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { Stats } from '../../src/domain/stats';
import { getCollectionKey, getShardKey } from '../../src/store/persistence/storageFormat';
import type { Preview } from './Preview';

/** From 13 days ago to today. */
const DAILY_SWIPE_COUNTS = [6, 0, 9, 14, 5, 0, 0, 11, 16, 9, 24, 19, 14, 12];

export interface HistoryCounts {
  keptCount: number;
  pendingCount: number;
  favoriteCount: number;
}

/** A fixed permutation, so that the decisions are spread over all dates. */
function interleave(assets: readonly AssetMetadata[]): AssetMetadata[] {
  const stride = 17;
  return Array.from({ length: stride }, (_, offset) =>
    assets.filter((_asset, index) => index % stride === (offset + 5) % stride),
  ).flat();
}

function createDecks(albumId: string, albumTitle: string): Deck[] {
  const year = new Date().getFullYear();
  const filters: DeckFilter[] = [
    createRangeFilter(getSummerRange(year - 3)),
    { type: 'album', albumId, albumTitle },
    createRangeFilter(getYearRange(year - 8)),
    { type: 'oldest' },
    { type: 'monthOfYear', monthOfYear: 5 },
    { type: 'album', albumId: 'deleted-album', albumTitle: 'Lisbon' },
  ];
  return filters.map((filter, index) => {
    const openedAt = new Date(Date.now() - (index + 1) * millisecondsInDay).toISOString();
    const cursor = 4 + index * 3;
    return {
      ...INITIAL_DECK_COUNTS,
      id: `deck-${index}`,
      name: '',
      filter,
      includeSwiped: false,
      isSaved: true,
      seed: index,
      createdAt: openedAt,
      lastOpenedAt: openedAt,
      cursor,
      keptCount: cursor,
    };
  });
}

function createStats({ keptCount, pendingCount, favoriteCount }: HistoryCounts): Stats {
  const today = toIsoDate(Date.now());
  const letGoTotal = pendingCount * 3;
  return {
    swipedTotal: keptCount + letGoTotal,
    keptTotal: keptCount,
    letGoTotal,
    favoritedTotal: favoriteCount,
    rescuedTotal: 2,
    deletedTotal: pendingCount * 2 - 2,
    clearedBytes: pendingCount * 30e6,
    swipeCountsByDate: Object.fromEntries(
      DAILY_SWIPE_COUNTS.map((count, index) => [addIsoDays(today, index - 13), count]),
    ),
  };
}

/**
 * Stores the history of someone who has used the app for a while, and reloads. The default counts
 * are shares of the library. The last pending asset is also a favourite.
 */
export async function seedHistory(preview: Preview, counts?: HistoryCounts): Promise<void> {
  const assets = interleave(await preview.getDeviceAssets());
  const { keptCount, pendingCount, favoriteCount } = counts ?? {
    keptCount: Math.ceil(assets.length * 0.32),
    pendingCount: Math.ceil(Math.sqrt(assets.length) * 0.8),
    favoriteCount: Math.ceil(Math.sqrt(assets.length)),
  };
  const now = Date.now();
  const changes = assets.slice(0, pendingCount + keptCount).map((metadata, index) => {
    const asset = createAsset(metadata, now);
    const action = index < pendingCount ? 'letGo' : 'keep';
    const decidedAt = new Date(now - Math.floor(index / 9) * millisecondsInDay).toISOString();
    const input = {
      asset,
      action,
      deckId: 'deck-3',
      decidedAt,
      previousDecision: undefined,
    } as const;
    return { asset, decision: createDecision(input) };
  });
  const [album] = await preview.page.evaluate(() => window.preview.photoLibrary.device.getAlbums());
  const values: [string, unknown][] = [
    ...applyDecisionChanges(createEmptyShards(), changes).map((shard, index): [string, unknown] => [
      getShardKey(index),
      shard,
    ]),
    [getCollectionKey('decks'), album ? createDecks(album.id, album.title) : []],
    [getCollectionKey('stats'), createStats({ keptCount, pendingCount, favoriteCount })],
    [getCollectionKey('settings'), { ...DEFAULT_SETTINGS, onboardingDone: true }],
  ];

  await preview.page.evaluate(
    async ({ entries, favoriteIds }) => {
      window.preview.photoLibrary.device.setFavorite(favoriteIds, true, { isSilent: true });
      await window.preview.storage.multiSet(entries);
    },
    {
      entries: values.map(([key, value]): [string, string] => [key, JSON.stringify(value)]),
      favoriteIds: assets
        .slice(pendingCount - 1, pendingCount - 1 + favoriteCount)
        .map(({ id }) => id),
    },
  );
  await preview.reload();
  await preview.getByLabel('heading', preview.t('home.title')).waitFor();
  await preview.waitForLoading();
}

export async function openWithHistory(preview: Preview, scenario = 'granted'): Promise<void> {
  await preview.open(`scenario=${scenario}`);
  await seedHistory(preview);
}
