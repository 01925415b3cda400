import type { AssetSubtype } from '../../src/domain/asset';
import { getCyclicItem, hashString, Random } from './random';
import {
  BURST_FRAME_COUNT,
  BURST_SCENES,
  getBurstFrameUri,
  getPictureUri,
  getVideoUri,
  LANDSCAPE_FORMAT_SCENES,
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
  /** Epoch seconds, which hash and compare faster than milliseconds; 0 when undated. */
  timeSeconds: number;
  album: AlbumTitle | null;
  subtype: AssetSubtype | null;
  durationMs: number;
}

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
  timeSeconds: 0,
  album: null,
  subtype: null,
  durationMs: 0,
};

function getShotSeconds(day: Date, hour: number, random: Random): number {
  // Ending ten minutes before the next hour keeps a whole burst on its date.
  return new Date(day).setHours(hour) / 1000 + random.getInteger(0, 50 * 60);
}

function createSceneShot(scene: SceneName, format: Format, day: Date, random: Random): Shot {
  const { album, hour } = SCENES[scene];
  const uri = getPictureUri(scene, format);
  const timeSeconds = getShotSeconds(day, hour, random);
  return { uri, format, timeSeconds, album, subtype: null, durationMs: 0 };
}

function createSpecialFormatShot(day: Date, random: Random): Shot {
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
    timeSeconds: getShotSeconds(day, random.getInteger(8, 22), random),
    album: null,
    subtype: 'screenshot',
    durationMs: 0,
  };
}

/** One to three photos that suit the season, and sometimes a video, panorama or screenshot. */
export function createDayShots(day: Date, sequenceIndex: number): Shot[] {
  const random = new Random(`${day.getTime() / 1000}/${sequenceIndex}`);
  const season = getCyclicItem(SEASONS, Math.floor((day.getMonth() + 1) / 3));
  const photoCount = random.getInteger(1, 3);
  const shots: Shot[] = [];
  for (let index = sequenceIndex * SCENE_STRIDE; shots.length < photoCount; index++) {
    const scene = getCyclicItem(SCENE_CYCLE, index);
    if (SCENES[scene].seasons?.includes(season) === false) continue;
    const isLandscape = LANDSCAPE_FORMAT_SCENES.includes(scene) && random.getBoolean(0.65);
    const format = isLandscape ? 'landscape' : 'portrait';
    const shot = createSceneShot(scene, format, day, random);
    shots.push(random.getBoolean(0.12) ? { ...shot, subtype: 'livePhoto' } : shot);
  }
  if (random.getBoolean(0.34)) shots.push(createSpecialFormatShot(day, random));
  return shots;
}

export function createBurstShots(day: Date): Shot[] {
  const random = new Random(`${day.getTime()}/burst`);
  const scene = random.getItem(BURST_SCENES);
  const firstShot = createSceneShot(scene, 'portrait', day, random);
  return Array.from({ length: random.getInteger(3, BURST_FRAME_COUNT) }, (_, frameIndex) => ({
    ...firstShot,
    uri: getBurstFrameUri(scene, frameIndex),
    timeSeconds: firstShot.timeSeconds + frameIndex * 2,
  }));
}

export function createCoverShots(day: Date): Shot[] {
  const random = new Random(`${day.getTime()}/cover`);
  return COVER_SCENES.map((scene) => createSceneShot(scene, 'portrait', day, random));
}
