// Regenerates docs/screenshots.jpg after `npm run screenshots`:
// npx tsx dev/scripts/renderReadmeImage.ts
import sharp from 'sharp';

const SCREENSHOT_PATHS = [
  'dark-en-390/home.png',
  'dark-en-390/swipe-drag-left.png',
  'light-en-390/review.png',
  'dark-en-390/timeline.png',
  'light-en-390/stats.png',
].map((path) => `screenshots/${path}`);

const WIDTH = 390;
const HEIGHT = 844;
const GAP = 20;
const CORNER_MASK = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="40"/></svg>`,
);

async function renderReadmeImage(): Promise<void> {
  const layers = await Promise.all(
    SCREENSHOT_PATHS.map(async (path, index) => ({
      input: await sharp(path)
        .resize(WIDTH, HEIGHT)
        .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
        .png()
        .toBuffer(),
      left: GAP + index * (WIDTH + GAP),
      top: GAP,
    })),
  );
  const width = GAP + layers.length * (WIDTH + GAP);
  await sharp({ create: { width, height: HEIGHT + 2 * GAP, channels: 3, background: '#2A2F44' } })
    .composite(layers)
    .jpeg({ quality: 88, mozjpeg: true })
    .toFile('docs/screenshots.jpg');
}

void renderReadmeImage();
