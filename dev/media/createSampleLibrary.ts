import type { AssetMetadata } from '../../src/domain/asset';
import type { LibraryContents } from './MediaManifest';
import { hashString, Random } from './random';
import { ALBUM_TITLES, FORMATS, type Format } from './sampleCatalog';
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

const PHOTO_FILE_TYPE = { extension: 'HEIC', uuidSuffix: '-91C4-4E7A-B2D8-5A3B1E0C7D42' };
const VIDEO_FILE_TYPE = { extension: 'MOV', uuidSuffix: '-3F60-4B19-8C57-E94D02A6F1B3' };
const FILE_TYPES: Record<Format, typeof PHOTO_FILE_TYPE> = {
  portrait: PHOTO_FILE_TYPE,
  landscape: PHOTO_FILE_TYPE,
  panorama: PHOTO_FILE_TYPE,
  screenshot: { extension: 'PNG', uuidSuffix: '-D825-47F3-A16E-7C08B5493E2A' },
  portraitVideo: VIDEO_FILE_TYPE,
  landscapeVideo: VIDEO_FILE_TYPE,
};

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
      const random = new Random(`${monthIndex}/${passIndex}`);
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
  const shotsByTime = new Map<number, Shot>();
  for (const shot of generateShots(today)) {
    if (shotsByTime.size >= count) break;
    if (!shotsByTime.has(shot.timeSeconds)) shotsByTime.set(shot.timeSeconds, shot);
  }
  return [...shotsByTime.values()].sort((first, second) => second.timeSeconds - first.timeSeconds);
}

/** The id encodes everything that the filename and the creation time are derived from. */
function createAsset({ uri, format, timeSeconds, subtype, durationMs }: Shot): AssetMetadata {
  const { extension, uuidSuffix } = FILE_TYPES[format];
  const uuid = timeSeconds.toString(16).toUpperCase().padStart(8, '0') + uuidSuffix;
  const time = timeSeconds === 0 ? null : timeSeconds * 1000;
  return {
    id: `ph://${uuid}/L0/001`,
    uri,
    filename: `IMG_${1000 + (timeSeconds % 9000)}.${extension}`,
    mediaType: durationMs > 0 ? 'video' : 'photo',
    subtype,
    width: FORMATS[format].width,
    height: FORMATS[format].height,
    durationMs,
    creationTime: time,
    modificationTime: time,
    isFavorite: false,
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
  const idsByAlbumTitle = new Map(ALBUM_TITLES.map((title) => [title, [] as string[]]));
  const assets = collectShots(today, assetCount).map((shot) => {
    const asset = createAsset(shot);
    if (shot.album) idsByAlbumTitle.get(shot.album)?.push(asset.id);
    return asset;
  });

  const albums = Array.from({ length: albumCount }, (_, albumIndex) => {
    const id = `album-${albumIndex + 1}`;
    const title = ALBUM_TITLES[albumIndex];
    if (title) return { id, title, assetIds: idsByAlbumTitle.get(title) ?? [] };

    const startIndex = hashString(id) % assets.length;
    return {
      id,
      title: `Trip ${albumIndex + 1 - ALBUM_TITLES.length}`,
      assetIds: assets.slice(startIndex, startIndex + NUMBERED_ALBUM_SIZE).map((asset) => asset.id),
    };
  });
  return { assets, albums };
}
