import { blurLayers, positionLayer, type Layer } from '../drawing/Canvas';
import {
  createFlower,
  createGrass,
  createLilyPads,
  createMapleLeaf,
  createMeadow,
} from '../drawing/flowers';
import {
  createClouds,
  createGlow,
  createGradient,
  createParticles,
  createSun,
} from '../drawing/sky';
import { createRidges } from '../drawing/terrain';
import { createBranch, createFoliage } from '../drawing/trees';

const COSMOS = createFlower({
  petalCount: 8,
  petalWidth: 38,
  palettes: [
    ['#ff9cc8', '#d01c74'],
    ['#ffe4ee', '#f06ca4'],
    ['#f45ca0', '#9c0c54'],
  ],
  centerRadius: 16,
  centerColors: ['#ffd43c', '#c8740c'],
});
const DAISY = createFlower({
  petalCount: 21,
  petalWidth: 13,
  palettes: [['#ffffff', '#c4d0dc']],
  centerRadius: 23,
  centerColors: ['#ffd02c', '#d8880c'],
});
const SUNFLOWER = createFlower({
  petalCount: 26,
  petalWidth: 15,
  palettes: [['#ffd82c', '#e8780c']],
  centerRadius: 42,
  centerColors: ['#94541c', '#2c160c'],
});
const POPPY = createFlower({
  petalCount: 5,
  petalWidth: 80,
  palettes: [
    ['#ff4c2c', '#a80c14'],
    ['#ff6c3c', '#c4141c'],
  ],
  centerRadius: 17,
  centerColors: ['#4c3c3c', '#180c14'],
});
const BLOSSOM = createFlower({
  petalCount: 5,
  petalWidth: 56,
  palettes: [
    ['#fff4f8', '#f478a4'],
    ['#ffd0e0', '#e85890'],
  ],
  centerRadius: 9,
  centerColors: ['#ffe08c', '#c83c6c'],
});
const WATER_LILY = createFlower({
  petalCount: 12,
  petalWidth: 24,
  palettes: [['#fff0f6', '#e8488c']],
  centerRadius: 24,
  centerColors: ['#ffdc4c', '#e8940c'],
});
const MAPLE_LEAF = createMapleLeaf(['#d8241c', '#f0541c', '#b0141c']);

export const GARDEN_SCENES = {
  cosmos: [
    createGradient(['#ffd8a0', '#f4b490', '#6c8c54', '#1c4434']),
    createSun(0.76, 130, 30, '#fff0c0'),
    blurLayers(11, [
      createMeadow({
        flower: COSMOS,
        count: 34,
        range: [320, 950],
        scales: [0.3, 0.7],
        stemColor: '#4c7440',
      }),
    ]),
    createParticles('#fff0c8', 36, [14, 44], [0, 640]),
    createGrass(['#2c5c38', '#487c40'], [1000, 1040], 360, 70),
    createMeadow({
      flower: COSMOS,
      count: 9,
      range: [270, 820],
      scales: [0.85, 1.55],
      stemColor: '#38683c',
    }),
  ],
  daisies: [
    createGradient(['#b8dc74', '#4c9c44', '#10482c']),
    blurLayers(9, [
      createMeadow({
        flower: DAISY,
        count: 50,
        range: [30, 900],
        scales: [0.25, 0.55],
        stemColor: '#6cac4c',
      }),
    ]),
    createParticles('#f8ffc0', 30, [14, 40], [0, 500]),
    createGrass(['#2c7834', '#5ca840', '#8cc44c'], [800, 1060], 380, 200),
    createMeadow({
      flower: DAISY,
      count: 14,
      range: [230, 880],
      scales: [0.6, 1.3],
      stemColor: '#3c8438',
    }),
  ],
  sunflowers: [
    createGradient(['#1c7cd0', '#84c8f0', '#f8f4d0'], [0, 600]),
    createClouds('#ffffff', [60, 500], 2.5),
    createGradient(['#94ac34', '#143c1c'], [580, 1000]),
    blurLayers(4, [
      createMeadow({
        flower: SUNFLOWER,
        count: 70,
        range: [570, 800],
        scales: [0.12, 0.5],
        stemColor: '#3c7428',
      }),
    ]),
    createFoliage(['#2c6c24', '#488c2c', '#1c5020'], [860, 1040], 14, 4),
    createMeadow({
      flower: SUNFLOWER,
      count: 6,
      range: [360, 800],
      scales: [1.6, 1.2],
      stemColor: '#3c7428',
    }),
  ],
  poppyField: [
    createGradient(['#78b4d8', '#f8ecd0'], [0, 380]),
    createClouds('#ffffff', [0, 300], 3),
    createRidges({
      range: [340, 420],
      count: 3,
      colors: ['#a4bcc4', '#84a454'],
      hazeColor: '#e8e8b8',
      roughness: 0.25,
      amplitude: 16,
    }),
    createGradient(['#a4b45400', '#6c943c', '#3c6c2c', '#1c4424'], [400, 1000]),
    createGrass(['#5c8c34', '#94b44c', '#346428'], [480, 1050], 160, 1300),
    createMeadow({
      flower: POPPY,
      count: 170,
      range: [440, 700],
      scales: [0.04, 0.22],
      stemColor: '#4c7c30',
    }),
    createMeadow({
      flower: POPPY,
      count: 22,
      range: [660, 940],
      scales: [0.28, 0.85],
      stemColor: '#2c5c28',
    }),
  ],
  cherryBlossom: [
    createGradient(['#4ca0e4', '#a8d8f4', '#fce4ec']),
    blurLayers(10, [positionLayer(0.2, 1100, 1.3, createBranch(-1, '#9c7484', BLOSSOM))]),
    createParticles('#ffffff', 26, [14, 40], [0, 1000]),
    positionLayer(-0.06, 620, 1.25, createBranch(-0.4, '#44282c', BLOSSOM)),
  ],
  autumnBranch: [
    createGradient(['#ffd47c', '#d8782c', '#44200f']),
    blurLayers(12, [positionLayer(0.3, 1150, 1.5, createBranch(-1.2, '#5c2c14', MAPLE_LEAF))]),
    createGlow(0.75, 240, 460, '#fff4c4'),
    createParticles('#ffe8a0', 50, [14, 48], [0, 1000]),
    positionLayer(-0.1, 140, 1.3, createBranch(0.45, '#34160c', MAPLE_LEAF)),
  ],
  lilyPond: [
    createGradient(['#1c747c', '#0c444c', '#082834']),
    createClouds('#58acb8', [-200, 900], 2),
    createLilyPads(WATER_LILY),
  ],
} satisfies Record<string, Layer[]>;
