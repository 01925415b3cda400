import { createWindmill } from '../drawing/buildings';
import { blurLayers, positionLayer, type Layer } from '../drawing/Canvas';
import { createGrass } from '../drawing/flowers';
import { createBalloon } from '../drawing/objects';
import { createBirds, createClouds, createGlow, createGradient, createSun } from '../drawing/sky';
import { createFieldRows, createRidges } from '../drawing/terrain';
import { createGrove } from '../drawing/trees';

export const COUNTRYSIDE_SCENES = {
  balloonsDawn: [
    createGradient(['#3c8cc4', '#a8d0dc', '#ffd8a8', '#ffb080'], [0, 740]),
    createClouds('#fff0dc', [260, 660]),
    createSun(0.22, 670, 34, '#ffd490'),
    createRidges({
      range: [720, 960],
      count: 5,
      colors: ['#e8a490', '#3c2850'],
      hazeColor: '#ffd4ac',
      amplitude: 24,
    }),
    positionLayer(0.16, 470, 0.42, createBalloon('#14948c', '#fff0d4')),
    positionLayer(0.84, 590, 0.55, createBalloon('#6c44c4', '#ffb8c8')),
    positionLayer(0.38, 640, 0.2, createBalloon('#e8683c', '#ffd890')),
    positionLayer(0.86, 150, 0.26, createBalloon('#f4a42c', '#fff0d4')),
    positionLayer(0.52, 310, 1.6, createBalloon('#e8383c', '#ffc84c')),
  ],
  lavenderRows: [
    createGradient(['#6c64b8', '#f0a4b4', '#ffe0a0'], [0, 480]),
    createClouds('#ffdcc4', [40, 380]),
    createSun(0.5, 410, 32, '#ffc878'),
    createRidges({
      range: [455, 478],
      count: 2,
      colors: ['#c890b0', '#8c649c'],
      hazeColor: '#f4b8a8',
      amplitude: 10,
    }),
    createGrove(488, 80, 5, ['#54506c']),
    createFieldRows(490, ['#8c5ce0', '#7848cc'], '#241844'),
    createGlow(0.5, 470, 300, '#ffe4b8'),
  ],
  tulipRows: [
    createGradient(['#348cdc', '#98d0f4', '#f4f8f0'], [0, 540]),
    createClouds('#ffffff', [40, 480], 2.4),
    createGrove(540, 56, 44, ['#5c9c54', '#7cb05c']),
    positionLayer(0.68, 550, 1.1, createWindmill()),
    createFieldRows(545, ['#f02c3c', '#ffc81c', '#ff6cac', '#ff7c24'], '#1c5428'),
  ],
  greenHills: [
    createGradient(['#64b0e4', '#c8e8f0', '#fff8d4'], [0, 440]),
    createClouds('#ffffff', [20, 340], 3),
    createSun(0.78, 240, 26, '#fff4c0'),
    createRidges({
      range: [430, 640],
      count: 4,
      colors: ['#a4ccb0', '#74b440'],
      hazeColor: '#f4f8b8',
      roughness: 0.2,
      amplitude: 28,
    }),
    createGrove(700, 130, 9, ['#3c8434', '#6ca834']),
    createRidges({
      range: [690, 860],
      count: 2,
      colors: ['#94c83c', '#2c7c2c'],
      hazeColor: '#3c8c34',
      roughness: 0.15,
      amplitude: 12,
    }),
    createGrass(['#5ca434', '#a4d048', '#246c2c'], [870, 1020], 90, 1000),
  ],
  harvestSunset: [
    createGradient(['#3c6488', '#e8a880', '#ff9440'], [0, 580]),
    createClouds('#ffe4b0', [60, 440]),
    createSun(0.36, 510, 46, '#ffc050'),
    createGradient(['#f0ac48', '#a85c1c', '#4c2810'], [580, 1000]),
    positionLayer(0.74, 590, 0.8, createWindmill()),
    blurLayers(1.5, [createGrass(['#f8c458', '#d8902c'], [600, 800], 90, 1400)]),
    createGrass(['#ffd470', '#c07c24', '#7c4414', '#e8a83c'], [780, 1060], 260, 1200),
    createGlow(0.36, 540, 300, '#fff0c0'),
    createBirds(0.4, 290, '#5c3c2c'),
  ],
} satisfies Record<string, Layer[]>;
