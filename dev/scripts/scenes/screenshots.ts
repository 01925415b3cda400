// Bars stand for text, because the rasteriser's fonts differ between machines.

import type { ScreenshotName } from '../../media/sampleCatalog';
import {
  drawCircle,
  drawPath,
  drawRectangle,
  drawStroke,
  repeat,
  transformMarkup,
  type Layer,
} from '../drawing/Canvas';
import { createClouds, createGradient, createSun } from '../drawing/sky';

function createSystemBars(color: string): Layer {
  return () =>
    drawRectangle([48, 26], 46, 14, color, 7) +
    drawRectangle([166, 14], 130, 38, '#000000', 19) +
    repeat(4, (index) =>
      drawRectangle([348 + index * 7, 35 - index * 3], 5, 6 + index * 3, color, 1),
    ) +
    drawRectangle([390, 26], 32, 15, color, 5) +
    drawRectangle([151, 982], 160, 6, color, 3);
}

const drawChat: Layer = ({ random }) =>
  drawCircle([231, 98], 28, '#f59e6c') +
  drawRectangle([196, 136], 70, 9, '#3c4050', 5) +
  drawStroke('M38 88L24 102 38 116', '#1c84fc', 4) +
  repeat(8, (index) => {
    const isOutgoing = index % 3 === 1 || index === 5;
    const width = random.getFloat(170, 310);
    const textColor = isOutgoing ? '#ffffffd0' : '#8c90a0';
    const bubble =
      drawRectangle([0, 0], width, 70, isOutgoing ? '#1c84fc' : '#e8e9ee', 24) +
      drawRectangle([20, 20], width - 40, 10, textColor, 5) +
      drawRectangle([20, 41], width * random.getFloat(0.3, 0.7), 10, textColor, 5);
    return transformMarkup([isOutgoing ? 442 - width : 20, 184 + index * 88], 1, bubble);
  }) +
  drawRectangle([20, 910], 422, 48, '#eff0f4', 24) +
  drawCircle([417, 934], 18, '#1c84fc');

const drawMap: Layer = ({ random }) => {
  const blocks = repeat(150, (index) => {
    const color = random.getBoolean(0.12) ? '#b4e0a4' : '#e8e4dc';
    return drawRectangle([(index % 10) * 80, Math.floor(index / 10) * 90], 70, 80, color, 6);
  });
  const route = 'M235 715V535H395V355H475';
  const markers = drawCircle([235, 715], 15, '#1c74f4') + drawCircle([475, 355], 15, '#f0443c');
  const river = drawStroke('M0 420C300 360 260 700 800 620', '#9cd0f8', 56);
  return (
    transformMarkup(
      [-20, -140],
      1,
      blocks + river + drawStroke(route, '#1c74f4', 9) + markers,
      10,
    ) +
    drawRectangle([0, 780], 462, 260, '#ffffff', 28) +
    drawRectangle([26, 816], 190, 20, '#242834', 10) +
    drawRectangle([26, 850], 280, 11, '#a4a8b4', 6) +
    drawRectangle([26, 892], 410, 58, '#28b45c', 18)
  );
};

const drawMusicPlayer: Layer = (canvas) =>
  drawRectangle(
    [36, 140],
    390,
    390,
    canvas.defineLinearGradient(['#fc5c8c', '#ffb45c'], [140, 530]),
    20,
  ) +
  repeat(6, (index) => drawCircle([231, 335], 170 - index * 28, '#44105c', 0.22)) +
  drawRectangle([36, 584], 230, 20, '#ffffff', 10) +
  drawRectangle([36, 620], 140, 13, '#ffffff80', 7) +
  drawRectangle([36, 690], 390, 7, '#ffffff40', 4) +
  drawRectangle([36, 690], 150, 7, '#ffffff', 4) +
  drawCircle([231, 810], 46, '#ffffff') +
  drawPath('M218 788L254 810 218 832', '#34144c') +
  drawPath(
    'M124 792L94 810 124 828M88 792h6v36h-6M338 792L368 810 338 828M368 792h6v36h-6',
    '#ffffff',
  );

const drawForecast: Layer = ({ random }) =>
  drawRectangle([141, 350], 180, 24, '#ffffff', 12) +
  drawRectangle([171, 390], 120, 12, '#ffffffa0', 6) +
  drawRectangle([22, 460], 418, 480, '#0c3c8450', 24) +
  repeat(7, (index) => {
    const y = 504 + index * 64;
    return (
      drawRectangle([46, y], 60, 12, '#ffffff', 6) +
      drawCircle([156, y + 6], 13, random.getItem(['#ffd44c', '#ffd44c', '#e4eefc'])) +
      drawRectangle([216, y + 2], 200, 8, '#0c2c6450', 4) +
      drawRectangle([random.getFloat(220, 290), y + 2], random.getFloat(70, 120), 8, '#ffc44c', 4)
    );
  });

export const SCREENSHOTS: Record<ScreenshotName, Layer[]> = {
  chat: [createGradient(['#f6f6fa', '#ffffff'], [0, 200]), drawChat, createSystemBars('#14141c')],
  map: [createGradient(['#fcfaf6', '#ffffff']), drawMap, createSystemBars('#14141c')],
  music: [createGradient(['#74286c', '#1c1034']), drawMusicPlayer, createSystemBars('#ffffff')],
  weather: [
    createGradient(['#2478dc', '#6cb4f0']),
    createSun(0.5, 210, 56, '#ffe49c'),
    createClouds('#ffffff', [190, 350], 3),
    drawForecast,
    createSystemBars('#ffffff'),
  ],
};
