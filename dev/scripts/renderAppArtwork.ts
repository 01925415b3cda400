// Regenerates the committed files in assets/: npx tsx dev/scripts/renderAppArtwork.ts

import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { Random } from '../media/random';
import type { SceneName } from '../media/sampleCatalog';
import { drawCircle, drawPath, drawRectangle } from './drawing/Canvas';
import { renderPicture } from './renderPicture';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');
const GLOW_SIZE = 512;
const GLOW_RGB = [0x6d, 0x28, 0xd9];
/** Keeps the prints inside Android's safe zone, a circle of 66/108 of the icon's width. */
const ADAPTIVE_ICON_SCALE = 0.7;

const PRINT_SCENES: Record<string, SceneName> = {
  'print-forest.jpg': 'forestRays',
  'print-sea.jpg': 'sunsetSail',
  'print-flowers.jpg': 'cosmos',
};

const LEFT_TRANSFORM = 'translate(-176 22) rotate(-15) scale(0.86)';
const RIGHT_TRANSFORM = 'translate(176 22) rotate(15) scale(0.86)';
const CENTER_TRANSFORM = 'translate(0 -8)';
const FAR_RIDGE = 'M-170 80L-62-26Q-50-37-38-26L40 52 90 12Q100 4 110 12L170 62V230H-170';
const NEAR_RIDGE = 'M-170 150Q-90 84 0 128T170 112V230H-170';

function defineGradient(id: string, startColor: string, endColor: string, endX = 0): string {
  return `<linearGradient id="${id}" x2="${endX}" y2="1">
    <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
  </linearGradient>`;
}

/** The print's outline, grown by `margin` on every side. */
function drawPrintShape(margin: number, fill: string): string {
  const [width, height] = [380 + margin * 2, 500 + margin * 2];
  return drawRectangle([-width / 2, -height / 2], width, height, fill, 58 + margin);
}

const DEFINITIONS = `<defs>
  ${defineGradient('brand', '#4F46E5', '#7C3AED', 1)}
  ${defineGradient('sunset', '#F8508C', '#FFD978')}
  ${defineGradient('mint', '#A7F3D0', '#22C3D6')}
  ${defineGradient('amber', '#FDE68A', '#FB923C')}
  <clipPath id="picture">${drawPrintShape(-22, '#000')}</clipPath>
  <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
    <feDropShadow dy="10" stdDeviation="16" flood-color="#1E1065" flood-opacity="0.42"/>
  </filter>
</defs>`;

const BACKGROUND = drawRectangle([0, 0], 1024, 1024, 'url(#brand)');

function drawPrint(transform: string, skyId: string, farColor: string, nearColor: string): string {
  const sun = skyId === 'sunset' ? drawCircle([62, -96], 50, '#FFF8E1') : '';
  return `<g transform="${transform}">
    <g filter="url(#shadow)">${drawPrintShape(0, '#FFFFFF')}</g>
    <g clip-path="url(#picture)">
      ${drawPrintShape(0, `url(#${skyId})`)}${sun}
      ${drawPath(FAR_RIDGE, farColor)}${drawPath(NEAR_RIDGE, nearColor)}
    </g>
  </g>`;
}

function drawPrints(scale: number): string {
  return `<g transform="translate(512 512) scale(${scale})">
    ${drawPrint(LEFT_TRANSFORM, 'mint', '#0D9488', '#115E59')}
    ${drawPrint(RIGHT_TRANSFORM, 'amber', '#F0566E', '#B0204C')}
    ${drawPrint(CENTER_TRANSFORM, 'sunset', '#7C3AED', '#37209C')}
  </g>`;
}

/** Android reads only the alpha channel, so gaps separate the prints. */
function drawMonochromePrints(): string {
  return `<mask id="prints"><g transform="translate(512 512) scale(${ADAPTIVE_ICON_SCALE})">
    <g transform="${LEFT_TRANSFORM}">${drawPrintShape(0, '#FFF')}</g>
    <g transform="${RIGHT_TRANSFORM}">${drawPrintShape(0, '#FFF')}</g>
    <g transform="${CENTER_TRANSFORM}">
      ${drawPrintShape(24, '#000')}${drawPrintShape(0, '#FFF')}${drawPrintShape(-28, '#000')}
      ${drawCircle([62, -96], 50, '#FFF')}${drawPath(FAR_RIDGE, '#FFF')}
    </g>
  </g></mask>
  <g mask="url(#prints)">${drawRectangle([0, 0], 1024, 1024, '#FFF')}</g>`;
}

function renderIcon(markup: string): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${DEFINITIONS}${markup}</svg>`;
  return sharp(Buffer.from(svg));
}

/** Computed per pixel, because dithering the alpha channel is what prevents banding. */
function renderGlow(): Sharp {
  const random = new Random('glow');
  const radius = (GLOW_SIZE - 1) / 2;
  const pixels = Buffer.alloc(GLOW_SIZE * GLOW_SIZE * 4);
  for (let index = 0; index < GLOW_SIZE * GLOW_SIZE; index++) {
    const [x, y] = [index % GLOW_SIZE, Math.floor(index / GLOW_SIZE)];
    const distance = Math.min(1, Math.hypot(x - radius, y - radius) / radius);
    const alpha = Math.floor(255 * (1 - distance ** 2) ** 3 + random.getFloat(0, 1));
    pixels.set([...GLOW_RGB, alpha], index * 4);
  }
  return sharp(pixels, { raw: { width: GLOW_SIZE, height: GLOW_SIZE, channels: 4 } });
}

async function renderAppArtwork(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const images: Record<string, Sharp> = {
    'icon.png': renderIcon(BACKGROUND + drawPrints(1.06)).removeAlpha(),
    'adaptive-icon-background.png': renderIcon(BACKGROUND).removeAlpha(),
    'adaptive-icon-foreground.png': renderIcon(drawPrints(ADAPTIVE_ICON_SCALE)),
    'adaptive-icon-monochrome.png': renderIcon(drawMonochromePrints()),
    'splash-icon.png': renderIcon(drawPrints(1.06)),
    'glow.png': renderGlow(),
  };
  for (const [filename, image] of Object.entries(images)) {
    await image
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(path.join(OUTPUT_DIRECTORY, filename));
  }
  for (const [filename, scene] of Object.entries(PRINT_SCENES)) {
    const picture = await renderPicture(scene, 'portrait', 640);
    await picture
      .jpeg({ quality: 88, mozjpeg: true })
      .toFile(path.join(OUTPUT_DIRECTORY, filename));
  }
}

void renderAppArtwork();
