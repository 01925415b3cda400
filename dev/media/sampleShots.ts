import type { AssetSubtype } from '../../src/domain/asset';
import { createRandom, getCyclicItem, hashString, type Random } from './random';
import {
  BURST_FRAME_COUNT,
  BURST_SCENES,
  getBurstFrameUri,
  getPictureUri,
  getVideoUri,
  PANORAMA_SCENES,
  SCENE_NAMES,
  SCENES,
  SCREENSHOT_NAMES,
  VIDEO_CLIPS,
  type AlbumTitle,
  type Format,
  type SceneName,
  type Season,
} from './sampleCatalog';

/** One capture, from which an asset's id and filename are derived. */
export interface Shot {
  uri: string;
  format: Format;
  time: number | null;
  album: AlbumTitle | null;
  subtype?: AssetSubtype;
  durationMs?: number;
}

const HOUR_MS = 3_600_000;
const SEASONS: Season[] = ['winter', 'spring', 'summer', 'autumn'];
const COVER_SCENES: SceneName[] = ['balloonsDawn', 'sunsetSail', 'auroraLake'];
/** Larger than the span that one day reads, so consecutive indexes share no scene. */
const SCENE_STRIDE = 7;

/** Hash order separates the scenes of one album. */
const SCENE_CYCLE = SCENE_NAMES.filter((scene) => !COVER_SCENES.includes(scene)).sort(
  (first, second) => hashString(first) - hashString(second),
);

export const UNDATED_SHOT: Shot = {
  uri: getPictureUri('starTrails', 'landscape'),
  format: 'landscape',
  time: null,
  album: null,
};

function getShotTime(day: Date, hour: number, random: Random): number {
  // Ending before the full hour keeps a late shot on its date across a clock change.
  const hourStart = new Date(day).setHours(hour, 0, 0, 0);
  return hourStart + Math.floor(random.getFloat(0, 0.9) * HOUR_MS);
}

function createSceneShot(scene: SceneName, format: Format, day: Date, random: Random): Shot {
  const { album, hour } = SCENES[scene];
  const time = getShotTime(day, hour, random);
  return { uri: getPictureUri(scene, format), format, time, album };
}

function createNonStandardShot(day: Date, random: Random): Shot {
  const selector = random.getFloat(0, 1);
  if (selector < 0.42) {
    const clip = random.getItem(VIDEO_CLIPS);
    const shot = createSceneShot(clip.scene, clip.format, day, random);
    return { ...shot, uri: getVideoUri(clip), durationMs: clip.durationMs };
  }
  if (selector < 0.62) {
    const shot = createSceneShot(random.getItem(PANORAMA_SCENES), 'panorama', day, random);
    return { ...shot, subtype: 'panorama' };
  }
  return {
    uri: getPictureUri(random.getItem(SCREENSHOT_NAMES), 'screenshot'),
    format: 'screenshot',
    time: getShotTime(day, random.getInteger(8, 22), random),
    album: null,
    subtype: 'screenshot',
  };
}

/** One to three photos that suit the season, and sometimes a video, panorama or screenshot. */
export function createDayShots(day: Date, sequenceIndex: number): Shot[] {
  const random = createRandom(`${day.getTime()}/${sequenceIndex}`);
  const season = getCyclicItem(SEASONS, Math.floor((day.getMonth() + 1) / 3));
  const photoCount = random.getInteger(1, 3);
  const shots: Shot[] = [];
  for (let index = sequenceIndex * SCENE_STRIDE; shots.length < photoCount; index++) {
    const scene = getCyclicItem(SCENE_CYCLE, index);
    if (SCENES[scene].seasons?.includes(season) === false) continue;
    const format = random.getBoolean(0.66) ? 'portrait' : 'landscape';
    const shot = createSceneShot(scene, format, day, random);
    shots.push(random.getBoolean(0.12) ? { ...shot, subtype: 'livePhoto' } : shot);
  }
  if (random.getBoolean(0.34)) shots.push(createNonStandardShot(day, random));
  return shots;
}

export function createBurstShots(day: Date): Shot[] {
  const random = createRandom(`${day.getTime()}/burst`);
  const scene = random.getItem(BURST_SCENES);
  const { album, hour } = SCENES[scene];
  const startTime = getShotTime(day, hour, random);
  return Array.from({ length: random.getInteger(3, BURST_FRAME_COUNT) }, (_, frameIndex) => ({
    uri: getBurstFrameUri(scene, frameIndex),
    format: 'portrait',
    time: startTime + frameIndex * 2000,
    album,
  }));
}

export function createCoverShots(day: Date): Shot[] {
  const random = createRandom(`${day.getTime()}/cover`);
  return COVER_SCENES.map((scene) => createSceneShot(scene, 'portrait', day, random));
}
