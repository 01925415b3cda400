// Regenerates the committed clips, and needs ffmpeg: npx tsx dev/scripts/renderVideos.ts

import { execFileSync } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { FORMATS, getVideoUri, VIDEO_CLIPS, type VideoClip } from '../media/sampleCatalog';
import { getPublicPath } from './paths';
import { renderPicture } from './renderPicture';

const FRAMES_PER_SECOND = 12;
const OUTPUT_SCALE = 1 / 3;
/** ffmpeg crops at whole pixels, so a large source is needed for a smooth pan. */
const SOURCE_LONG_SIDE_PIXELS = 2880;
const VISIBLE_FRACTION = 0.9;
const QUALITY_CRF = 32;

async function renderVideo(clip: VideoClip): Promise<void> {
  const outputPath = getPublicPath(getVideoUri(clip));
  const picture = await renderPicture(clip.scene, clip.format, SOURCE_LONG_SIDE_PIXELS);
  const { width, height } = FORMATS[clip.format];
  const durationSeconds = clip.durationMs / 1000;
  const filters = [
    'loop=loop=-1:size=1',
    `crop=iw*${VISIBLE_FRACTION}:ih*${VISIBLE_FRACTION}:(iw-ow)*t/${durationSeconds}:(ih-oh)/2`,
    `scale=${width * OUTPUT_SCALE}:${height * OUTPUT_SCALE}`,
  ];
  const inputOptions = `-y -loglevel error -f png_pipe -framerate ${FRAMES_PER_SECOND} -i -`;
  const outputOptions = `-vf ${filters.join(',')} -t ${durationSeconds} -pix_fmt yuv420p -c:v libvpx-vp9 -crf ${QUALITY_CRF} -b:v 0 -g 9999 -cpu-used 3`;
  await mkdir(path.dirname(outputPath), { recursive: true });
  execFileSync('ffmpeg', [...inputOptions.split(' '), ...outputOptions.split(' '), outputPath], {
    input: await picture.png().toBuffer(),
  });
}

async function renderVideos(): Promise<void> {
  for (const clip of VIDEO_CLIPS) await renderVideo(clip);
}

void renderVideos();
