import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import { Random } from '../media/random';
import {
  BURST_FRAME_COUNT,
  BURST_SCENES,
  getBurstFrameUri,
  getPictureUri,
  getPosterUri,
  getVideoUri,
  LANDSCAPE_FORMAT_SCENES,
  PANORAMA_SCENES,
  SAMPLE_DIRECTORY_URI,
  SCENE_NAMES,
  SCREENSHOT_NAMES,
  VIDEO_CLIPS,
  type SceneName,
} from '../media/sampleCatalog';
import { getPublicPath } from './paths';
import { renderPicture } from './renderPicture';

const LONG_SIDE_PIXELS = 1200;
const PANORAMA_WIDTH_PIXELS = 1960;

async function hashSources(): Promise<string> {
  const hash = createHash('sha256');
  for (const directory of [__dirname, path.resolve(__dirname, '../media')]) {
    const files = await readdir(directory, { recursive: true });
    for (const file of files.filter((name) => name.endsWith('.ts')).sort()) {
      hash.update(await readFile(path.join(directory, file)));
    }
  }
  return hash.digest('hex');
}

async function writeJpeg(picture: Sharp, uri: string): Promise<void> {
  await picture.jpeg({ quality: 88 }).toFile(getPublicPath(uri));
}

/** Slightly different crops and exposures of one picture, as from a hand-held camera. */
async function writeBurstFrames(scene: SceneName): Promise<void> {
  const source = getPublicPath(getPictureUri(scene, 'portrait'));
  const random = new Random(scene);
  for (let frameIndex = 0; frameIndex < BURST_FRAME_COUNT; frameIndex++) {
    const [left, top] = [random.getInteger(0, 72), random.getInteger(0, 96)];
    const frame = sharp(source)
      .extract({ left, top, width: 828, height: 1104 })
      .linear(random.getFloat(0.9, 1.08));
    await writeJpeg(frame, getBurstFrameUri(scene, frameIndex));
  }
}

/** Does nothing when the output was rendered from the current sources. */
export async function renderSamples(): Promise<void> {
  const outputDirectory = getPublicPath(SAMPLE_DIRECTORY_URI);
  const markerPath = path.join(outputDirectory, `${await hashSources()}.complete`);
  if (existsSync(markerPath)) return;

  console.log('Rendering the sample pictures…');
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  const limit = pLimit(availableParallelism());
  const pictures = [
    ...PANORAMA_SCENES.map((name) => [name, 'panorama'] as const),
    ...SCENE_NAMES.map((name) => [name, 'portrait'] as const),
    ...LANDSCAPE_FORMAT_SCENES.map((name) => [name, 'landscape'] as const),
    ...SCREENSHOT_NAMES.map((name) => [name, 'screenshot'] as const),
  ];
  await limit.map(pictures, async ([name, format]) => {
    const longSidePixels = format === 'panorama' ? PANORAMA_WIDTH_PIXELS : LONG_SIDE_PIXELS;
    return writeJpeg(
      await renderPicture(name, format, longSidePixels),
      getPictureUri(name, format),
    );
  });
  await limit.map(VIDEO_CLIPS, async (clip) =>
    writeJpeg(
      await renderPicture(clip.scene, clip.format, LONG_SIDE_PIXELS),
      getPosterUri(getVideoUri(clip)),
    ),
  );
  await limit.map(BURST_SCENES, writeBurstFrames);
  await writeFile(markerPath, '');
}
