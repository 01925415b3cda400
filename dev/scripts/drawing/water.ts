import {
  drawPath,
  drawRectangle,
  drawStroke,
  HEIGHT,
  interpolate,
  repeat,
  type Layer,
} from './Canvas';

/** Draws `layers` above `horizon`, and below it their rippled mirror image under `tintColor`. */
export function createReflection(horizon: number, tintColor: string, layers: Layer[]): Layer {
  return (canvas) => {
    const { random, width } = canvas;
    const markup = canvas.draw(layers);
    const waterHeight = HEIGHT - horizon;
    const clip = canvas.define('clipPath', '', drawRectangle([0, horizon], width, HEIGHT, '#000'));
    // The final composite fills the gaps that the displacement leaves at the edges.
    const ripple = canvas.define(
      'filter',
      `filterUnits="userSpaceOnUse" x="0" y="${horizon - 10}" width="${width}" height="${waterHeight + 10}"
        color-interpolation-filters="sRGB"`,
      `<feTurbulence type="fractalNoise" baseFrequency="0.008 0.16" seed="${random.getInteger(1, 99)}"/>
      <feColorMatrix values="1 0 0 0 0 0 0 0 0 0.5 0 0 0 0 0 0 0 0 0 1"/>
      <feDisplacementMap in="SourceGraphic" scale="34" xChannelSelector="R" yChannelSelector="G"/>
      <feComposite in2="SourceGraphic"/>`,
    );
    const mirror = `<g transform="translate(0 ${horizon * 2}) scale(1 -1)">${markup}</g>`;
    const tint = canvas.defineLinearGradient(
      [`${tintColor}30`, `${tintColor}b0`],
      [horizon, HEIGHT],
    );
    return `${markup}<g clip-path="${clip}"><g filter="${ripple}">${mirror}</g>
      ${drawRectangle([0, horizon], width, waterHeight, tint)}</g>`;
  };
}

/** Lens-shaped highlights in perspective. `spread` is the width they cover, as a fraction. */
export function createWaves(horizon: number, color: string, x = 0.5, spread = 2): Layer {
  return ({ random, width }) =>
    repeat(spread < 1 ? 460 : 700, () => {
      const depth = random.getFloat(0, 1) ** 2;
      const offset = (random.getFloat(-0.5, 0.5) + random.getFloat(-0.5, 0.5)) * spread * width;
      const length = random.getFloat(8, 34) * (0.5 + depth * 3);
      const left = x * width + offset * (0.4 + depth) - length / 2;
      const y = interpolate([horizon + 2, HEIGHT], depth);
      const thickness = 1 + depth * 5;
      const path = `M${left} ${y}q${length / 2} ${-thickness} ${length} 0q${-length / 2} ${thickness / 2} ${-length} 0`;
      return `<path d="${path}" fill="${color}" fill-opacity="${random.getFloat(0.15, spread < 1 ? 0.95 : 0.5)}"/>`;
    });
}

/** Sand below a foam line that runs from `leftY` to `rightY`. */
export function createShore(leftY: number, rightY: number): Layer {
  return (canvas) => {
    const { random, width } = canvas;
    const createEdge = (offset: number): string => {
      const phase = random.getFloat(0, 1.4);
      return repeat(61, (index, progress) => {
        const wobble =
          Math.sin(progress * 9 + phase) * 18 + Math.sin(progress * 23 + phase * 4) * 7;
        const y = interpolate([leftY, rightY], progress) + offset + wobble;
        return `${index ? 'L' : 'M'}${progress * (width + 80) - 40} ${y}`;
      });
    };
    const drawBand = (offset: number, fill: string): string =>
      drawPath(`${createEdge(offset)}V${HEIGHT + 40}H-40`, fill);
    const foamFilter = canvas.defineFilter(
      `<feTurbulence type="fractalNoise" baseFrequency="0.045" numOctaves="2"/>
      <feDisplacementMap in="SourceGraphic" scale="38" xChannelSelector="R" yChannelSelector="G"/>`,
    );
    const shallows = repeat(16, (index) => drawBand(index * 14 - 220, '#b8f5e01c'));
    const foam = repeat(7, (index) =>
      drawStroke(createEdge(-(index ** 1.7) * 7), '#ffffff', 24 / (index + 1), 1 - index * 0.12),
    );
    const sand =
      drawBand(0, '#dcc094') + repeat(8, (index) => drawBand(30 + index * 8, '#fbeccd50'));
    return `${shallows}${sand}<g filter="${foamFilter}">${foam}</g>`;
  };
}

export function createPier(horizon: number, color: string): Layer {
  return (canvas) => {
    const center = canvas.width / 2;
    const fill = canvas.defineLinearGradient(['#c9909c', '#5c4262', color], [horizon, HEIGHT]);
    return repeat(34, (index) => {
      const [depth, nextDepth] = [1 / (6 - index * 0.15), 1 / (5.87 - index * 0.15)];
      const y = interpolate([horizon, HEIGHT + 30], depth);
      const nextY = interpolate([horizon, HEIGHT + 30], nextDepth);
      const plank = `M${center - 250 * depth} ${y}h${500 * depth}L${center + 250 * nextDepth} ${nextY}h${-500 * nextDepth}Z`;
      const posts = repeat(index % 5 ? 0 : 2, (side) => {
        const x = center + (side ? 252 : -274) * depth;
        return drawRectangle([x, y - 130 * depth], 22 * depth, 190 * depth, color, 4 * depth);
      });
      return drawStroke(plank, color, 9 * depth) + drawPath(plank, fill) + posts;
    });
  };
}
