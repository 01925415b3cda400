import type { AssetMetadata } from '../../src/domain/asset';
import type { LibraryContents } from './MediaManifest';
import { createRandom, hashString } from './random';
import { ALBUM_TITLES, FORMATS, SAMPLE_DIRECTORY_URI } from './sampleCatalog';
import {
  createBurstShots,
  createCoverShots,
  createDayShots,
  UNDATED_SHOT,
  type Shot,
} from './sampleShots';

const DEFAULT_ASSET_COUNT = 300;
const HISTORY_MONTH_COUNT = 15 * 12;
const ANNIVERSARY_YEAR_OFFSETS = [1, 3, 4, 8, 12];
/** A multiple of four, so that the date also exists when today is 29 February. */
const BURST_YEAR_OFFSET = 4;
const RECENT_DAY_OFFSETS = [2, 4, 5];
const NUMBERED_ALBUM_SIZE = 12;

/** Shots whose dates follow `today`, so that every date-based feature has content. */
function* generateRelativeShots(today: Date): Generator<Shot> {
  const [year, month, date] = [today.getFullYear(), today.getMonth(), today.getDate()];
  yield* createCoverShots(new Date(year, month, date - 1));
  for (const dayOffset of RECENT_DAY_OFFSETS) {
    const day = new Date(year, month, date - dayOffset);
    yield* createDayShots(day, day.getDate());
  }
  for (const yearOffset of ANNIVERSARY_YEAR_OFFSETS) {
    const day = new Date(year - yearOffset, month, date);
    yield* createDayShots(day, day.getFullYear());
    if (yearOffset === BURST_YEAR_OFFSET) yield* createBurstShots(day);
  }
  const lastSummerYear = month >= 8 ? year : year - 1;
  for (const summerDate of [11, 12, 13, 14]) {
    yield* createDayShots(new Date(lastSummerYear, 6, summerDate), summerDate);
  }
}

/**
 * Endless: each pass adds one day to every month. Months are visited in hash order, so a prefix
 * spans all the years and barely changes when `today` advances.
 */
function* generateHistoryShots(today: Date): Generator<Shot> {
  const lastWeek = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 7);
  const endMonthIndex = lastWeek.getFullYear() * 12 + lastWeek.getMonth();
  const monthIndexes = Array.from(
    { length: HISTORY_MONTH_COUNT },
    (_, offset) => endMonthIndex - 1 - offset,
  ).sort((first, second) => hashString(`${first}`) - hashString(`${second}`));

  for (let passIndex = 0; ; passIndex++) {
    for (const monthIndex of monthIndexes) {
      const random = createRandom(`${monthIndex}/${passIndex}`);
      const day = new Date(Math.floor(monthIndex / 12), monthIndex % 12, random.getInteger(1, 28));
      yield* createDayShots(day, monthIndex + passIndex);
      if (random.getBoolean(0.05)) yield* createBurstShots(day);
    }
  }
}

function* generateShots(today: Date): Generator<Shot> {
  yield* generateRelativeShots(today);
  yield UNDATED_SHOT;
  yield* generateHistoryShots(today);
}

/** The first `count` shots with distinct times, newest first. */
function collectShots(today: Date, count: number): Shot[] {
  const shotsByTime = new Map<number | null, Shot>();
  for (const shot of generateShots(today)) {
    if (shotsByTime.size >= count) break;
    if (!shotsByTime.has(shot.time)) shotsByTime.set(shot.time, shot);
  }
  return [...shotsByTime.values()].sort((first, second) => (second.time ?? 0) - (first.time ?? 0));
}

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

/** The id encodes the time and the picture, so it can never name an asset with other values. */
function createAsset({ uri, format, time, subtype, durationMs }: Shot): AssetMetadata {
  const hash = hashString(`${time}${uri}`);
  const timeHex = formatHex(time ?? 0, 12);
  const uuid = `${formatHex(hash, 8)}-${timeHex.slice(0, 4)}-${timeHex.slice(4, 8)}-${timeHex.slice(8)}-5A3B1E0C7D42`;
  const photoExtension = subtype === 'screenshot' ? 'PNG' : 'HEIC';
  return {
    id: `ph://${uuid}/L0/001`,
    uri,
    filename: `IMG_${1000 + (hash % 9000)}.${durationMs ? 'MOV' : photoExtension}`,
    mediaType: durationMs ? 'video' : 'photo',
    subtype: subtype ?? null,
    width: FORMATS[format].width,
    height: FORMATS[format].height,
    durationMs: durationMs ?? 0,
    creationTime: time,
    modificationTime: time,
    isFavorite: false,
  };
}

/** Albums beyond the titled ones hold a run of consecutive assets. */
function createAlbum(
  albumIndex: number,
  shots: Shot[],
  assets: AssetMetadata[],
): LibraryContents['albums'][number] {
  const title = ALBUM_TITLES[albumIndex];
  const startIndex = hashString(`${albumIndex}`) % assets.length;
  const albumAssets = title
    ? assets.filter((_, index) => shots[index]?.album === title)
    : assets.slice(startIndex, startIndex + NUMBERED_ALBUM_SIZE);
  return {
    id: `album-${albumIndex + 1}`,
    title: title ?? `Trip ${albumIndex + 1 - ALBUM_TITLES.length}`,
    assetIds: albumAssets.map((asset) => asset.id),
  };
}

/** Exactly `assetCount` assets. They and each album's ids are ordered newest first. */
export function createSampleLibrary({
  today,
  assetCount = DEFAULT_ASSET_COUNT,
  albumCount = ALBUM_TITLES.length,
}: {
  today: Date;
  assetCount?: number;
  albumCount?: number;
}): LibraryContents {
  const shots = collectShots(today, assetCount);
  const assets = shots.map(createAsset);
  const albums = Array.from({ length: albumCount }, (_, albumIndex) =>
    createAlbum(albumIndex, shots, assets),
  );
  return { assets, albums };
}

export function getPosterUri(videoUri: string): string {
  return videoUri.replace(/^\/videos(.+)\.webm$/, `${SAMPLE_DIRECTORY_URI}$1.jpg`);
}
