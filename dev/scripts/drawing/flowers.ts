import {
  drawCircle,
  drawPath,
  drawStroke,
  HEIGHT,
  interpolate,
  mixColors,
  repeat,
  transformMarkup,
  type Layer,
  type Range,
} from './Canvas';

interface FlowerOptions {
  petalCount: number;
  petalWidth: number;
  /** One pair is chosen for each flower. */
  palettes: [tip: string, base: string][];
  centerRadius: number;
  centerColors: [light: string, dark: string];
}

/** A flower head of radius 100 around the origin. */
export function createFlower(options: FlowerOptions): Layer {
  const { petalCount, petalWidth: width, palettes, centerRadius, centerColors } = options;
  return (canvas) => {
    const { random } = canvas;
    const [tipColor, baseColor] = random.getItem(palettes);
    const colors = [tipColor, mixColors(tipColor, baseColor, 0.25), baseColor];
    const fill = canvas.defineLinearGradient(colors, [-100, -centerRadius * 0.8]);
    const outline = `M0 0C${-width * 0.6}-30 ${-width * 1.3}-88 0-100C${width * 1.3}-88 ${width * 0.6}-30 0 0`;
    const veins = `${outline}M0-10V-76M0-10L${width * 0.3}-70M0-10L${-width * 0.3}-70`;
    const petal = drawPath(outline, fill) + drawStroke(veins, baseColor, 0.8, 0.4);
    const petals = repeat(petalCount, (index) => {
      const angle = (index * 360) / petalCount + random.getFloat(-4, 4);
      return transformMarkup([0, 0], random.getFloat(0.88, 1.04), petal, angle);
    });
    const seeds = repeat(centerRadius * 3, (index, progress) => {
      const distance = Math.sqrt(progress) * centerRadius;
      // The golden angle, in radians, packs the seeds evenly.
      const angle = index * 2.39996;
      const color = mixColors(centerColors[1], centerColors[0], 0.3 + progress * 0.7);
      return drawCircle([Math.cos(angle) * distance, Math.sin(angle) * distance], 2.4, color);
    });
    return petals + drawCircle([0, 0], centerRadius, centerColors[1]) + seeds;
  };
}

export function createMapleLeaf(colors: string[]): Layer {
  const half = 'M0-115L18-72 36-80 30-22 64-56 70-36 104-42 88-2 102 8 50 46 56 66 0 56Z';
  return (canvas) => {
    const fill = canvas.defineLinearGradient(
      [canvas.random.getItem(colors), '#f9a825'],
      [-60, 130],
    );
    const side = drawPath(half, fill) + drawStroke('M0 96V-90M0 50L80-26', '#7c2d12', 2.4, 0.6);
    return `${side}<g transform="translate(1 0) scale(-1 1)">${side}</g>`;
  };
}

interface MeadowOptions {
  flower: Layer;
  count: number;
  range: Range;
  /** The flower scale at the start and at the end of `range`. */
  scales: Range;
  stemColor: string;
}

export function createMeadow({ flower, count, range, scales, stemColor }: MeadowOptions): Layer {
  return (canvas) =>
    repeat(canvas.scaleCount(count), (index, progress) => {
      const { random } = canvas;
      // Golden-ratio steps spread the heads without clumps.
      const x = ((index * 0.618 + 0.3 + random.getFloat(0, 0.08)) % 1) * canvas.width;
      const y = interpolate(range, progress ** 1.3);
      const scale = interpolate(scales, progress ** 1.3) * random.getFloat(0.8, 1.15);
      const bend = random.getFloat(-60, 60) * scale;
      const stem = `M${x} ${y}q${bend} ${200 * scale} ${bend / 2} ${1100 * scale}`;
      const head = `<g transform="scale(1 ${random.getFloat(0.66, 1)})">${flower(canvas)}</g>`;
      return (
        drawStroke(stem, stemColor, 6 * scale) +
        transformMarkup([x, y], scale, head, random.getFloat(-30, 30))
      );
    });
}

export function createGrass(colors: string[], range: Range, height: number, count = 500): Layer {
  return (canvas) =>
    repeat(canvas.scaleCount(count), (_, progress) => {
      const { random } = canvas;
      const length = height * random.getFloat(0.5, 1) * (0.3 + progress * 0.7);
      const lean = length * random.getFloat(-0.3, 0.4);
      const start = `M${random.getFloat(0, canvas.width)} ${interpolate(range, progress)}`;
      const blade = `${start}q0 ${-length * 0.6} ${lean} ${-length}q${2 - lean} ${length * 0.4} ${length / 28 - lean} ${length}`;
      return drawPath(blade, random.getItem(colors));
    });
}

export function createLilyPads(flower: Layer): Layer {
  return (canvas) => {
    const { random } = canvas;
    const count = canvas.scaleCount(30);
    const veins = repeat(13, (index) =>
      transformMarkup([0, 0], 1, drawStroke('M4 0H90', '#d9f99d', 1, 0.3), 36 + index * 24),
    );
    const outline = 'M0 0L98-18A100 100 0 1 0 98 18Z';
    const pads = repeat(count, (index, progress) => {
      const color = random.getItem(['#3f9150', '#5aa850', '#2c7a52', '#86b84e']);
      const fill = canvas.defineRadialGradient([mixColors(color, '#e8f8a0', 0.4), color]);
      const pad = drawStroke(outline, '#04282c', 12, 0.3) + drawPath(outline, fill) + veins;
      const x = ((index * 0.618 + random.getFloat(0, 0.1)) % 1) * canvas.width;
      const scale = random.getFloat(0.45, 1.1);
      return transformMarkup([x, progress * HEIGHT], scale, pad, random.getFloat(0, 360));
    });
    const blossoms = repeat(3, (index) => {
      const rings = repeat(3, (ring) =>
        transformMarkup([0, 0], 1 - ring * 0.24, flower(canvas), ring * 17),
      );
      const x = canvas.width * (0.3 + (index % 2) * 0.36);
      return transformMarkup([x, 220 + index * 290], index === 1 ? 1.4 : 0.85, rings);
    });
    return pads + blossoms;
  };
}
