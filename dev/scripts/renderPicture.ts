import sharp, { type Sharp } from 'sharp';

import { FORMATS, type Format, type SceneName, type ScreenshotName } from '../media/sampleCatalog';
import { Canvas, HEIGHT, type Layer } from './drawing/Canvas';
import { CITY_SCENES } from './scenes/cityscapes';
import { COUNTRYSIDE_SCENES } from './scenes/countryside';
import { GARDEN_SCENES } from './scenes/gardens';
import { LANDSCAPE_SCENES } from './scenes/landscapes';
import { SCREENSHOTS } from './scenes/screenshots';
import { SEASCAPE_SCENES } from './scenes/seascapes';
import { WINTER_AND_NIGHT_SCENES } from './scenes/winterAndNight';

const LAYERS: Record<SceneName | ScreenshotName, Layer[]> = {
  ...CITY_SCENES,
  ...COUNTRYSIDE_SCENES,
  ...GARDEN_SCENES,
  ...LANDSCAPE_SCENES,
  ...SEASCAPE_SCENES,
  ...WINTER_AND_NIGHT_SCENES,
  ...SCREENSHOTS,
};

const NOISE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="520" height="1040">
  <filter id="noise" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="0.015 0.02" numOctaves="4" seed="7"/>
    <feColorMatrix values="0 0 0 4.2 -2 0 0 0 4.2 -2 0 0 0 4.2 -2 0 0 0 0 1"/>
  </filter>
  <rect width="520" height="1040" filter="url(#noise)"/>
</svg>`;

let noiseTexture: Promise<Buffer> | undefined;

/** Rasterised once and stretched over every sky, because `feTurbulence` is slow at full size. */
async function getNoiseTextureUri(): Promise<string> {
  noiseTexture ??= sharp(Buffer.from(NOISE_SVG)).jpeg({ quality: 95 }).toBuffer();
  return `data:image/jpeg;base64,${(await noiseTexture).toString('base64')}`;
}

/** The format is part of the seed, so a scene's terrain differs between its formats. */
export async function renderPicture(
  name: SceneName | ScreenshotName,
  format: Format,
  longSidePixels: number,
): Promise<Sharp> {
  const { width, height } = FORMATS[format];
  const scale = longSidePixels / Math.max(width, height);
  const noiseTextureUri = await getNoiseTextureUri();
  const canvas = new Canvas((HEIGHT * width) / height, noiseTextureUri, `${name}/${format}`);
  const svg = canvas.toSvg(LAYERS[name], Math.round(width * scale), Math.round(height * scale));
  return sharp(Buffer.from(svg)).removeAlpha();
}
