// The media that `prepareMedia` renders and that `createSampleLibrary` refers to.

export type Season = 'winter' | 'spring' | 'summer' | 'autumn';

export const ALBUM_TITLES = [
  'Hiking',
  'Seaside',
  'City breaks',
  'Garden',
  'Winter holidays',
  'Stargazing',
  'Countryside',
  'Road trip',
] as const;

export type AlbumTitle = (typeof ALBUM_TITLES)[number];

interface SceneMetadata {
  album: AlbumTitle | null;
  /** The local hour that suits the scene's light. */
  hour: number;
  /** Absent when the scene suits every season. */
  seasons?: Season[];
}

const SCENE_METADATA = {
  blueRidges: { album: 'Hiking', hour: 8 },
  amberRidges: { album: 'Hiking', hour: 18 },
  alpineLake: { album: 'Hiking', hour: 11, seasons: ['spring', 'summer'] },
  alpenglow: { album: 'Hiking', hour: 7 },
  forestRays: { album: 'Hiking', hour: 9, seasons: ['spring', 'summer'] },
  mistyPines: { album: 'Hiking', hour: 8 },
  autumnForest: { album: 'Hiking', hour: 15, seasons: ['autumn'] },
  autumnLake: { album: 'Hiking', hour: 14, seasons: ['autumn'] },
  sunsetSail: { album: 'Seaside', hour: 18 },
  lighthouseDusk: { album: 'Seaside', hour: 20 },
  palmSunset: { album: 'Seaside', hour: 19, seasons: ['summer', 'autumn'] },
  tropicalBeach: { album: 'Seaside', hour: 12, seasons: ['summer'] },
  aerialShore: { album: 'Seaside', hour: 13, seasons: ['summer'] },
  pierDawn: { album: 'Seaside', hour: 6 },
  moonlitSea: { album: 'Seaside', hour: 22 },
  islandBay: { album: 'Seaside', hour: 9, seasons: ['spring', 'autumn'] },
  regatta: { album: 'Seaside', hour: 14, seasons: ['spring', 'summer'] },
  cityNight: { album: 'City breaks', hour: 22 },
  citySunset: { album: 'City breaks', hour: 18 },
  bridgeFog: { album: 'City breaks', hour: 8 },
  ferrisWheel: { album: 'City breaks', hour: 20 },
  fireworks: { album: 'City breaks', hour: 23, seasons: ['winter', 'summer'] },
  canalHouses: { album: 'City breaks', hour: 13 },
  coffee: { album: null, hour: 10 },
  catWindow: { album: null, hour: 19 },
  cosmos: { album: 'Garden', hour: 17, seasons: ['summer', 'autumn'] },
  daisies: { album: 'Garden', hour: 11, seasons: ['spring', 'summer'] },
  sunflowers: { album: 'Garden', hour: 16, seasons: ['summer'] },
  cherryBlossom: { album: 'Garden', hour: 12, seasons: ['spring'] },
  autumnBranch: { album: 'Garden', hour: 15, seasons: ['autumn'] },
  lilyPond: { album: 'Garden', hour: 13, seasons: ['spring', 'summer'] },
  snowyCabin: { album: 'Winter holidays', hour: 17, seasons: ['winter'] },
  snowPeaks: { album: 'Winter holidays', hour: 12, seasons: ['winter'] },
  winterForest: { album: 'Winter holidays', hour: 14, seasons: ['winter'] },
  frostySunrise: { album: 'Winter holidays', hour: 9, seasons: ['winter'] },
  auroraLake: { album: 'Stargazing', hour: 21 },
  auroraSnow: { album: 'Stargazing', hour: 23, seasons: ['winter'] },
  milkyWayCamp: { album: 'Stargazing', hour: 23, seasons: ['summer', 'autumn'] },
  starTrails: { album: 'Stargazing', hour: 22 },
  fullMoon: { album: 'Stargazing', hour: 21 },
  balloonsDawn: { album: 'Countryside', hour: 7 },
  lavenderRows: { album: 'Countryside', hour: 19, seasons: ['summer'] },
  tulipRows: { album: 'Countryside', hour: 10, seasons: ['spring'] },
  greenHills: { album: 'Countryside', hour: 9, seasons: ['spring', 'summer'] },
  poppyField: { album: 'Countryside', hour: 16, seasons: ['spring', 'summer'] },
  harvestSunset: { album: 'Countryside', hour: 18, seasons: ['autumn'] },
  goldenDunes: { album: 'Road trip', hour: 16 },
  nightDunes: { album: 'Road trip', hour: 21 },
  desertRoad: { album: 'Road trip', hour: 14 },
  cactusSunset: { album: 'Road trip', hour: 19 },
} satisfies Record<string, SceneMetadata>;

export type SceneName = keyof typeof SCENE_METADATA;

export const SCENES: Record<SceneName, SceneMetadata> = SCENE_METADATA;

// `Object.keys` widens the keys to `string`.
export const SCENE_NAMES = Object.keys(SCENES) as SceneName[];

/** The pixel dimensions that a phone reports. Rendered files keep the aspect ratio. */
export const FORMATS = {
  portrait: { width: 3024, height: 4032 },
  landscape: { width: 4032, height: 3024 },
  panorama: { width: 12600, height: 3600 },
  screenshot: { width: 1170, height: 2532 },
  portraitVideo: { width: 1080, height: 1920 },
  landscapeVideo: { width: 1920, height: 1080 },
};

export type Format = keyof typeof FORMATS;

/** Every scene has a portrait picture. Only these have a landscape one, to bound the render time. */
export const LANDSCAPE_FORMAT_SCENES: SceneName[] = [
  'aerialShore',
  'amberRidges',
  'blueRidges',
  'bridgeFog',
  'cactusSunset',
  'citySunset',
  'cosmos',
  'desertRoad',
  'frostySunrise',
  'fullMoon',
  'goldenDunes',
  'greenHills',
  'mistyPines',
  'moonlitSea',
  'nightDunes',
  'regatta',
  'snowyCabin',
  'starTrails',
];

export const PANORAMA_SCENES: SceneName[] = ['alpenglow', 'cityNight', 'goldenDunes', 'blueRidges'];

export const BURST_SCENES: SceneName[] = ['catWindow', 'lighthouseDusk', 'canalHouses', 'coffee'];

export const BURST_FRAME_COUNT = 7;

export const SCREENSHOT_NAMES = ['chat', 'map', 'music', 'weather'] as const;

export type ScreenshotName = (typeof SCREENSHOT_NAMES)[number];

export interface VideoClip {
  scene: SceneName;
  format: Format;
  durationMs: number;
}

export const VIDEO_CLIPS: VideoClip[] = [
  { scene: 'ferrisWheel', format: 'portraitVideo', durationMs: 8000 },
  { scene: 'balloonsDawn', format: 'landscapeVideo', durationMs: 14000 },
  { scene: 'sunsetSail', format: 'landscapeVideo', durationMs: 23000 },
  { scene: 'amberRidges', format: 'portraitVideo', durationMs: 42000 },
  { scene: 'goldenDunes', format: 'landscapeVideo', durationMs: 67000 },
];

export const SAMPLE_DIRECTORY_URI = '/media/samples';

export function getPictureUri(name: SceneName | ScreenshotName, format: Format): string {
  return `${SAMPLE_DIRECTORY_URI}/${name}-${format}.jpg`;
}

export function getBurstFrameUri(scene: SceneName, frameIndex: number): string {
  return `${SAMPLE_DIRECTORY_URI}/${scene}-burst-${frameIndex}.jpg`;
}

export function getVideoUri({ scene, format }: VideoClip): string {
  return `/videos/${scene}-${format}.webm`;
}

export function getPosterUri(videoUri: string): string {
  return videoUri.replace(/^\/videos(.+)\.webm$/, `${SAMPLE_DIRECTORY_URI}$1.jpg`);
}
