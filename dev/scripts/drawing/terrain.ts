import { getCyclicItem } from '../../media/random';
import {
  drawPath,
  drawStroke,
  HEIGHT,
  interpolate,
  mixColors,
  repeat,
  type Canvas,
  type Layer,
  type Point,
  type Range,
} from './Canvas';
import { drawPine } from './trees';

/** Midpoint displacement along both axes; `roughness` is the offset per unit of length. */
function subdivideLine(canvas: Canvas, start: Point, end: Point, roughness: number): Point[] {
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  if (length < 9) return [start];
  const middle: Point = [
    (start[0] + end[0]) / 2 + canvas.random.getFloat(-length, length) * roughness,
    (start[1] + end[1]) / 2 + canvas.random.getFloat(-length, length) * roughness,
  ];
  return [
    ...subdivideLine(canvas, start, middle, roughness),
    ...subdivideLine(canvas, middle, end, roughness),
  ];
}

function createProfile(canvas: Canvas, y: number, amplitude: number, roughness: number): Point[] {
  const phase = canvas.random.getFloat(0, 100);
  return Array.from({ length: canvas.width / 4 + 3 }, (_, index) => {
    let offset = 0;
    for (let octave = 0; octave < 7; octave++) {
      offset +=
        Math.sin((index / 42) * 1.93 ** octave + phase * (octave + 1)) * roughness ** octave;
    }
    return [index * 4 - 4, y + offset * amplitude];
  });
}

interface RidgeOptions {
  range: Range;
  count: number;
  colors: [far: string, near: string];
  hazeColor: string;
  amplitude?: number;
  /** About 0.25 for rolling hills and 0.5 for rock. */
  roughness?: number;
  /** The height of the pines on the nearest ridge. */
  pineHeight?: number;
}

export function createRidges(options: RidgeOptions): Layer {
  const { range, count, colors, hazeColor, amplitude = 34, roughness = 0.48, pineHeight } = options;
  return (canvas) =>
    repeat(count, (_, progress) => {
      const y = interpolate(range, progress ** 1.25);
      const color = mixColors(...colors, progress);
      const baseColor = mixColors(color, hazeColor, 0.62 - progress * 0.55);
      const fill = canvas.defineLinearGradient([color, baseColor], [y - amplitude, y + 130]);
      const profile = createProfile(canvas, y, amplitude, roughness);
      const ground = drawPath(`M-4 ${HEIGHT}L${profile.join(' ')}V${HEIGHT}`, fill);
      if (!pineHeight) return ground;
      const height = pineHeight * (0.14 + 0.86 * progress ** 2);
      const pines = repeat(canvas.scaleCount(Math.min(220, 5200 / height)), () => {
        const [x, groundY] = canvas.random.getItem(profile);
        return drawPine(canvas, [x, groundY + 6], height * canvas.random.getFloat(0.5, 1.1), fill);
      });
      return ground + pines;
    });
}

interface PeakOptions {
  baseline: number;
  height: number;
  colors: [light: string, shadow: string, base: string];
}

/** Each peak is a lit face with shadowed facets, which descend from its right-hand slope. */
export function createPeaks({ baseline, height, colors }: PeakOptions): Layer {
  const [lightColor, shadowColor, baseColor] = colors;
  return (canvas) => {
    const { random, width } = canvas;
    const range: Range = [baseline - height * 0.75, baseline];
    const lightFill = canvas.defineLinearGradient([lightColor, baseColor], range);
    const shadowFill = canvas.defineLinearGradient([shadowColor, shadowColor, baseColor], range);
    const sideCount = Math.ceil(width / 520);
    const foothills = drawPath(`M0 ${baseline}H${width}V${HEIGHT}H0`, baseColor);
    return (
      foothills +
      repeat(sideCount * 2 + 1, (index) => {
        const slot = (sideCount - Math.floor(index / 2)) * (index % 2 ? 1 : -1);
        const peakHeight = slot === 0 ? height : height * random.getFloat(0.55, 0.8);
        const x = width / 2 + slot * 270 + random.getFloat(-60, 60);
        const summit: Point = [x, baseline - peakHeight];
        const left = subdivideLine(canvas, summit, [x - peakHeight * 1.2, baseline + 30], 0.08);
        const right = subdivideLine(canvas, summit, [x + peakHeight * 1.2, baseline + 30], 0.08);
        const spine = subdivideLine(canvas, summit, [x - 30, baseline + 30], 0.17);
        const outline = `M${[...left].reverse().join(' ')} ${right.join(' ')}`;
        const gullies = repeat(22, (gullyIndex) => {
          const isShadow = gullyIndex < 15;
          const start = random.getItem(isShadow ? left : right);
          const length = peakHeight * random.getFloat(0.15, 0.45);
          const end: Point = [start[0] + length * (isShadow ? -0.3 : 0.25), start[1] + length];
          const edges = [
            ...subdivideLine(canvas, start, end, 0.15),
            ...subdivideLine(canvas, end, start, 0.15),
          ];
          return `<g fill-opacity="${isShadow ? 0.6 : 0.25}">${drawPath(`M${edges.join(' ')}`, isShadow ? shadowFill : lightFill)}</g>`;
        });
        const shadow = drawPath(
          `M${[...spine].reverse().join(' ')} ${right.join(' ')}`,
          shadowFill,
        );
        const clip = canvas.define('clipPath', '', drawPath(outline, '#000'));
        return `<g clip-path="${clip}">${drawPath(outline, lightFill)}${shadow}${gullies}</g>`;
      })
    );
  };
}

export function createDunes(top: number, light: string, shadow: string, haze: string): Layer {
  return (canvas) =>
    repeat(6, (rowIndex, progress) => {
      const y = interpolate([top, 860], progress ** 1.6);
      const size = interpolate([170, 720], progress);
      const hazeAmount = 0.6 * (1 - progress);
      const range: Range = [y, y + size * 0.45];
      const litColor = mixColors(light, haze, hazeAmount);
      const shadowColor = mixColors(shadow, haze, hazeAmount);
      const middleColor = mixColors(litColor, shadowColor, 0.45);
      const lightFill = canvas.defineLinearGradient([litColor, middleColor], range);
      const shadowFill = canvas.defineLinearGradient([shadowColor, middleColor], range);
      return repeat(Math.ceil(canvas.width / size / 1.3) + 1, (index) => {
        const x = (index + (rowIndex % 2) * 0.4 + canvas.random.getFloat(-0.1, 0.2)) * size * 1.3;
        const slope = `M${x} ${y}c${size * 0.25} 0 ${size * 0.6} ${size * 0.3} ${size * 1.4} ${size * 0.45}V${HEIGHT}`;
        const litFace = `${slope}H${x - size * 1.4}V${y + size * 0.45}Q${x - size * 0.5} ${y + size * 0.25} ${x - size * 0.15} ${y + size * 0.04}Q${x - size * 0.07} ${y} ${x} ${y}`;
        const shadowFace = `${slope}H${x}V${y + size * 0.5}C${x - size * 0.45} ${y + size * 0.24} ${x + size * 0.3} ${y + size * 0.2} ${x} ${y}`;
        return drawPath(litFace, lightFill) + drawPath(shadowFace, shadowFill);
      });
    });
}

/** Crop rows that converge on the horizon, each made of many small dabs. */
export function createFieldRows(horizon: number, colors: string[], soilColor: string): Layer {
  return (canvas) => {
    const { random, width } = canvas;
    const ground = drawPath(`M0 ${horizon}H${width}V${HEIGHT}H0`, soilColor);
    const rows = repeat(81, (rowIndex) => {
      const bottomOffset = (rowIndex - 40) * 230;
      const color = getCyclicItem(colors, Math.floor(rowIndex / 2));
      const maximumDepth = Math.min(1.05, width / 1.5 / Math.abs(bottomOffset));
      const wedge = `M${width / 2} ${horizon}L${width / 2 + bottomOffset - 70} ${HEIGHT}h140`;
      const dabs = repeat(Math.round(1000 * maximumDepth ** 1.5), (_, progress) => {
        const depth = progress ** 0.8 * maximumDepth;
        const side = random.getFloat(-1, 1);
        const x = width / 2 + (bottomOffset + side * 88) * depth;
        const y = interpolate([horizon, HEIGHT], depth) - (1 - side ** 2) * 36 * depth;
        const tint = Math.abs(side) > random.getFloat(0.2, 1.1) ? soilColor : '#fff0e0';
        const dabColor = mixColors(color, tint, random.getFloat(0, 0.5));
        return drawStroke(`M${x} ${y}l${side * 7 * depth} ${-13 * depth}`, dabColor, 1 + depth * 8);
      });
      return drawPath(wedge, mixColors(color, soilColor, 0.3)) + dabs;
    });
    return ground + rows;
  };
}

/** Flat-topped buttes or, with a large `cornerRadius`, limestone islands. */
export function createCliffs(
  baseline: number,
  height: number,
  colors: string[],
  cornerRadius: number,
): Layer {
  return (canvas) => {
    const { random } = canvas;
    const fill = canvas.defineLinearGradient(colors, [baseline - height, baseline]);
    const count = canvas.scaleCount(2.5);
    return repeat(count, (index) => {
      const x = ((index + random.getFloat(0.1, 0.9)) / count) * canvas.width;
      const size = height * random.getFloat(0.55, 1);
      const halfWidth = size * random.getFloat(0.2, 0.36);
      const slope: Point[] = [
        [halfWidth * 2.6, 0],
        [halfWidth * 1.15, size * 0.38],
        [halfWidth, size - cornerRadius],
        [halfWidth * 0.5, size],
      ];
      const corners: Point[] = [
        ...slope.map(([offset, rise]): Point => [x - offset, baseline - rise]),
        ...slope.map(([offset, rise]): Point => [x + offset, baseline - rise]).reverse(),
      ];
      const outline = corners.flatMap((corner, cornerIndex) =>
        subdivideLine(canvas, corner, corners[cornerIndex + 1] ?? corner, 0.08),
      );
      const shadow = `M${outline.slice(outline.length * 0.54).join(' ')}H${x + halfWidth * 0.9}L${x + halfWidth * 0.4} ${baseline - size * 0.4}`;
      return drawPath(`M${outline.join(' ')}`, fill) + drawPath(shadow, '#20103026');
    });
  };
}

export function createRoad(horizon: number): Layer {
  return (canvas) => {
    const center = canvas.width / 2;
    const fill = canvas.defineLinearGradient(['#9a8088', '#3d3548', '#26222f'], [horizon, HEIGHT]);
    const drawWedge = (offset: number, width: number, color: string): string =>
      drawPath(`M${center} ${horizon}L${center + offset - width / 2} ${HEIGHT}h${width}`, color);
    return (
      drawWedge(0, 760, fill) +
      drawWedge(-340, 12, '#f4e9dc') +
      drawWedge(340, 12, '#f4e9dc') +
      drawWedge(-13, 12, '#fbbf24') +
      drawWedge(13, 12, '#fbbf24')
    );
  };
}
