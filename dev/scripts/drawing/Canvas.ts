import { Random } from '../../media/random';

/**
 * Every canvas is 1,000 units high and as wide as its format needs. Layer parameters give `x` as a
 * fraction of the width and all other lengths in units, so one scene fits every format.
 */
export const HEIGHT = 1000;

/** Returns SVG markup. */
export type Layer = (canvas: Canvas) => string;

export type Point = [x: number, y: number];

export type Range = [start: number, end: number];

function formatStops(colors: string[]): string {
  return repeat(
    colors.length,
    (index, progress) => `<stop offset="${progress}" stop-color="${colors[index]}"/>`,
  );
}

export class Canvas {
  readonly random: Random;
  private readonly definitions: string[] = [];

  constructor(
    readonly width: number,
    readonly noiseTextureUri: string,
    seed: string,
  ) {
    this.random = new Random(seed);
  }

  /** Adds an element to `<defs>` and returns its `url()` reference. */
  define(tag: string, attributes: string, content: string): string {
    const id = `definition${this.definitions.length}`;
    this.definitions.push(`<${tag} id="${id}" ${attributes}>${content}</${tag}>`);
    return `url(#${id})`;
  }

  defineLinearGradient(colors: string[], [top, bottom]: Range): string {
    const attributes = `gradientUnits="userSpaceOnUse" x1="0" x2="0" y1="${top}" y2="${bottom}"`;
    return this.define('linearGradient', attributes, formatStops(colors));
  }

  defineRadialGradient(colors: string[]): string {
    return this.define('radialGradient', '', formatStops(colors));
  }

  defineFilter(primitives: string): string {
    const region = `x="-50" y="-50" width="${this.width + 100}" height="${HEIGHT + 100}"`;
    const attributes = `filterUnits="userSpaceOnUse" ${region} color-interpolation-filters="sRGB"`;
    return this.define('filter', attributes, primitives);
  }

  /** Converts a count for a square canvas into the count of equal density for this one. */
  scaleCount(count: number): number {
    return Math.ceil((count * this.width) / HEIGHT);
  }

  getRandomPoint([top, bottom]: Range): Point {
    return [this.random.getFloat(0, this.width), this.random.getFloat(top, bottom)];
  }

  draw(layers: Layer[]): string {
    return layers.map((layer) => layer(this)).join('');
  }

  toSvg(layers: Layer[], pixelWidth: number, pixelHeight: number): string {
    // Full-precision coordinates would double the parse time.
    const content = this.draw(layers).replace(/(\.\d{3})\d+/g, '$1');
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelWidth}" height="${pixelHeight}"
      viewBox="0 0 ${this.width} ${HEIGHT}" preserveAspectRatio="xMidYMid slice">
      <defs>${this.definitions.join('')}</defs>${content}</svg>`;
  }
}

/** Concatenates `count` fragments; `progress` runs from 0 to 1. */
export function repeat(count: number, draw: (index: number, progress: number) => string): string {
  return Array.from({ length: count }, (_, index) =>
    draw(index, index / Math.max(1, count - 1)),
  ).join('');
}

export function interpolate([start, end]: Range, progress: number): number {
  return start + (end - start) * progress;
}

/** Takes and returns `#rrggbb`. */
export function mixColors(first: string, second: string, progress: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(first.slice(offset, offset + 2), 16);
    const end = parseInt(second.slice(offset, offset + 2), 16);
    return Math.round(interpolate([start, end], progress));
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

export function drawPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawCircle([x, y]: Point, radius: number, fill: string, opacity = 1): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawRectangle(
  [x, y]: Point,
  width: number,
  height: number,
  fill: string,
  cornerRadius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function drawStroke(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round"/>`;
}

export function transformMarkup([x, y]: Point, scale: number, markup: string, angle = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${markup}</g>`;
}

/** Positions a layer that is drawn around the origin. */
export function positionLayer(x: number, y: number, scale: number, layer: Layer): Layer {
  return (canvas) => transformMarkup([x * canvas.width, y], scale, layer(canvas));
}

export function blurLayers(radius: number, layers: Layer[]): Layer {
  return (canvas) => {
    const filter = canvas.defineFilter(`<feGaussianBlur stdDeviation="${radius}"/>`);
    return `<g filter="${filter}">${canvas.draw(layers)}</g>`;
  };
}
