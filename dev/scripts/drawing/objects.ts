// Subjects drawn around the origin, for use with `positionLayer`.

import {
  drawCircle,
  drawPath,
  drawRectangle,
  drawStroke,
  repeat,
  transformMarkup,
  type Layer,
} from './Canvas';
import { createGlow } from './sky';

export function createSailboat(hullColor: string, mainColor: string, jibColor: string): Layer {
  return () =>
    drawPath('M-62 12H66L30 62H-30', `${hullColor}38`) +
    drawPath('M-4-196Q-22-100-66-20H-4', mainColor) +
    drawPath('M4-180Q66-100 70-16Q34-30 6-18Q18-100 4-180', jibColor) +
    drawStroke('M0-204V-6', hullColor, 3) +
    drawPath('M-72-10L82-12Q66 12 44 14H-58', hullColor);
}

export function createBalloon(firstColor: string, secondColor: string): Layer {
  return (canvas) => {
    const createOutline = (size: number): string =>
      `M${-18 * size} 118C${-40 * size} 80 ${-100 * size} 46 ${-100 * size}-14C${-100 * size}-72 ${-54 * size}-106 0-106C${54 * size}-106 ${100 * size}-72 ${100 * size}-14C${100 * size} 46 ${40 * size} 80 ${18 * size} 118`;
    const panels = [1, 0.88, 0.68, 0.43, 0.15].map((size, index) =>
      drawPath(createOutline(size), index % 2 ? secondColor : firstColor),
    );
    const shading = canvas.define(
      'radialGradient',
      'cx="0.3" cy="0.3" r="0.8"',
      `<stop stop-color="#fff4d050"/><stop offset="0.45" stop-color="#fff4d000"/>
      <stop offset="0.46" stop-color="#30104000"/><stop offset="1" stop-color="#30104090"/>`,
    );
    return (
      panels.join('') +
      drawPath(createOutline(1), shading) +
      drawStroke('M-17 118L-10 142M17 118L10 142', '#3c2430', 1.4) +
      drawRectangle([-12, 140], 24, 18, '#54322c', 4) +
      createGlow(0, 122, 26, '#ffd060')(canvas)
    );
  };
}

export function createTent(): Layer {
  return (canvas) =>
    createGlow(0, -20, 240, '#ff9440')(canvas) +
    drawPath('M-20-96L66-86 130 0H40', '#e8702a') +
    drawPath('M-100 0L-20-96 56 2', '#ffb347') +
    drawPath('M-48 1L-20-74 8 1', '#fff2c0');
}

export function createUmbrella(color: string): Layer {
  return () =>
    drawCircle([16, 18], 50, '#7a5a3040') +
    drawRectangle([44, 6], 36, 78, `${color}c0`, 3) +
    repeat(8, (index) =>
      transformMarkup(
        [0, 0],
        1,
        drawPath('M0 0H52L36.8 36.8', index % 2 ? color : '#fffaf0'),
        index * 45,
      ),
    );
}

export function createTable(): Layer {
  return (canvas) =>
    repeat(420, () => {
      const { random, width } = canvas;
      const path = `M0 ${random.getFloat(-40, 1040)}q${width / 2} ${random.getFloat(-14, 14)} ${width} 24`;
      const color = random.getItem(['#5c3418', '#e8b880']);
      return drawStroke(path, color, random.getFloat(0.5, 3), random.getFloat(0.05, 0.24));
    }) +
    repeat(4, (index) =>
      drawStroke(`M0 ${130 + index * 250}l${canvas.width} 24`, '#402410', 4, 0.7),
    );
}

export function createCoffeeCup(): Layer {
  return (canvas) => {
    const shadow = canvas.defineRadialGradient([
      '#180c04',
      '#180c04',
      '#180c04',
      '#180c0490',
      '#180c0400',
    ]);
    const saucer = canvas.defineRadialGradient(['#0c4a50', '#0c4a50', '#17767a', '#39a8a4']);
    const crema = canvas.defineRadialGradient(['#dba468', '#cf904e', '#b8702f', '#6e3814']);
    const heart = 'M0 92C-130 10-90-96 0-52C90-96 130 10 0 92';
    return (
      drawCircle([26, 34], 310, shadow, 0.6) +
      drawCircle([0, 0], 262, saucer) +
      drawCircle([20, 26], 215, shadow, 0.45) +
      transformMarkup([0, 0], 1, drawRectangle([150, -26], 104, 52, '#efe8dc', 24), 32) +
      drawCircle([0, 0], 176, '#fbf7ef') +
      drawCircle([0, 0], 160, '#dfd5c4') +
      drawCircle([0, 0], 150, crema) +
      repeat(7, (index) =>
        transformMarkup(
          [0, index * -2],
          1.1 - index * 0.13,
          drawPath(heart, index % 2 ? '#d9a468' : '#fff6e6'),
        ),
      ) +
      drawStroke('M-226-90A243 243 0 0 1-90-226', '#ffffff', 6, 0.45)
    );
  };
}

export function createCatOnWindowsill(): Layer {
  const color = '#170f26';
  const cat =
    'M-78 0C-122-30-104-128-52-186C-42-198-42-208-50-220C-66-242-60-268-52-282L-54-332-16-302Q4-306 22-301L58-332 56-280C68-258 62-234 48-218C42-204 58-180 66-140C74-100 96-30 70 0';
  return () =>
    drawPath('M-1000-900H1000V300H-1000ZM-300 0H300V-480A300 300 0 0 0-300-480Z', '#2a1a38') +
    drawStroke('M-300-480H300M0-480V-780M0-480L212-692M0-480L-212-692', '#2a1a38', 11) +
    drawRectangle([-340, -2], 680, 30, '#54345a', 6) +
    transformMarkup([-52, -1], 1, drawPath(cat, '#ffb070')) +
    transformMarkup(
      [-56, 0],
      1,
      drawPath(cat, color) +
        drawStroke('M40-10C130 0 70 110 128 140', color, 24) +
        drawStroke('M50-244l54-10M50-238l54 6M-50-244l-54-10M-50-238l-54 6', color, 1.3),
    ) +
    drawPath('M178 0L166-70H250L238 0', color) +
    repeat(7, (index) =>
      transformMarkup(
        [208, -66],
        1,
        drawPath('M0 0Q-22-70 0-130Q22-70 0 0', color),
        index * 16 - 48,
      ),
    );
}
