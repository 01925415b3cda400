import { positionLayer, type Layer } from '../drawing/Canvas';
import { createGrass } from '../drawing/flowers';
import {
  createBirds,
  createClouds,
  createGlow,
  createGradient,
  createLightRays,
  createMoon,
  createParticles,
  createStars,
  createSun,
} from '../drawing/sky';
import {
  createCliffs,
  createDunes,
  createPeaks,
  createRidges,
  createRoad,
} from '../drawing/terrain';
import { createCactus, createFoliage, createGrove, createTrunks } from '../drawing/trees';
import { createReflection } from '../drawing/water';

export const LANDSCAPE_SCENES = {
  blueRidges: [
    createGradient(['#5f9bd6', '#b4d2ea', '#fde8d2'], [0, 430]),
    createSun(0.7, 280, 26, '#fff0d0'),
    createClouds('#ffffff', [20, 280]),
    createRidges({
      range: [410, 920],
      count: 7,
      colors: ['#a4bfe0', '#0c2448'],
      hazeColor: '#e4eef8',
    }),
    createBirds(0.3, 270, '#35507a'),
  ],
  amberRidges: [
    createGradient(['#b8476a', '#f58a58', '#ffd98c'], [0, 480]),
    createSun(0.42, 380, 62, '#ffc060'),
    createRidges({
      range: [480, 720],
      count: 4,
      colors: ['#f39a62', '#a03a54'],
      hazeColor: '#ffc488',
    }),
    createRidges({
      range: [800, 960],
      count: 2,
      colors: ['#70244a', '#2a0f2e'],
      hazeColor: '#c85a5a',
      pineHeight: 190,
    }),
    createBirds(0.66, 250, '#70244a'),
  ],
  alpineLake: [
    createReflection(620, '#04707e', [
      createGradient(['#1f6fd0', '#6fb6ee', '#dff1fb'], [0, 600]),
      createClouds('#ffffff', [30, 420], 2.5),
      createPeaks({ baseline: 600, height: 400, colors: ['#ffffff', '#6584b8', '#5c82a0'] }),
      createRidges({
        range: [560, 606],
        count: 2,
        colors: ['#357468', '#123f34'],
        hazeColor: '#6aa88a',
        amplitude: 9,
        pineHeight: 80,
      }),
    ]),
  ],
  alpenglow: [
    createGradient(['#27307a', '#8a62b0', '#f7a6a4', '#ffd8b0'], [0, 700]),
    createStars(260, 90),
    createClouds('#ffb8b0', [180, 480]),
    createPeaks({ baseline: 760, height: 470, colors: ['#ffbc9c', '#54488e', '#8a70b4'] }),
    createRidges({
      range: [750, 970],
      count: 3,
      colors: ['#5c4c98', '#161438'],
      hazeColor: '#b898d0',
      pineHeight: 170,
    }),
  ],
  forestRays: [
    createGradient(['#8cc878', '#eaf5b0', '#a8d48a'], [0, 720]),
    createTrunks([660, 950], '#a6d08c', '#0a2a20'),
    createFoliage(['#3f8a40', '#6aac44', '#a2cc52'], [0, 260], 60, 0.8),
    createFoliage(['#12402a', '#1f5c30'], [-20, 110], 30, 1.5),
    createGrass(['#2c6e34', '#4f9438', '#174a2a', '#86b846'], [790, 1030], 110, 1500),
    createLightRays(0.6, 210, '#fff8c0'),
    createSun(0.6, 210, 14, '#fff2a8'),
    createParticles('#fff6b8', 70, [1, 3], [400, 900]),
  ],
  mistyPines: [
    createGradient(['#c2d8d6', '#f4f2e6'], [0, 340]),
    createSun(0.3, 170, 30, '#fffbe8'),
    createRidges({
      range: [290, 560],
      count: 3,
      colors: ['#aac6c4', '#588a88'],
      hazeColor: '#eef4f0',
      amplitude: 44,
      roughness: 0.3,
      pineHeight: 80,
    }),
    createRidges({
      range: [740, 1000],
      count: 2,
      colors: ['#2f6664', '#082a2c'],
      hazeColor: '#b8d4d0',
      roughness: 0.3,
      pineHeight: 330,
    }),
    createBirds(0.62, 170, '#466e6e'),
  ],
  autumnForest: [
    createGradient(['#f2a444', '#ffe8b0', '#f0a850'], [0, 740]),
    createTrunks([680, 950], '#f0b468', '#34140e'),
    createFoliage(['#e0621c', '#f59e1b', '#c2381a'], [0, 330], 95, 1.1),
    createFoliage(['#b8401a', '#e07a1e', '#7c2412'], [800, 1000], 110, 0.9),
    createLightRays(0.48, 380, '#ffe8a8'),
    createGlow(0.48, 420, 340, '#fff0b8'),
  ],
  autumnLake: [
    createReflection(590, '#123a52', [
      createGradient(['#4a8cc4', '#b4d6e8', '#fbeed6'], [0, 480]),
      createClouds('#ffffff', [20, 300], 3),
      createRidges({
        range: [330, 460],
        count: 3,
        colors: ['#9cb0d0', '#4c6478'],
        hazeColor: '#dce4ec',
      }),
      createGrove(560, 190, 34, ['#e8801c', '#2f5e40', '#d8481c']),
      createGrove(590, 140, 38, ['#fbbf24', '#f2701c', '#dc3a20']),
    ]),
  ],
  goldenDunes: [
    createGradient(['#2f86b4', '#9ccad4', '#ffe6bc'], [0, 450]),
    createSun(0.24, 270, 30, '#ffe8b8'),
    createGradient(['#f6c48c', '#e09050'], [450, 700]),
    createDunes(420, '#ffb85c', '#8c3a26', '#fcd8a8'),
  ],
  nightDunes: [
    createGradient(['#080c30', '#262a74', '#8a5ca8'], [0, 540]),
    createStars(520),
    createMoon(0.3, 220, 44),
    createGradient(['#6c58a4', '#2c2868'], [540, 800]),
    createDunes(510, '#8c8ce0', '#14143c', '#7a5ca8'),
  ],
  desertRoad: [
    createGradient(['#1c6cb8', '#74b8e0', '#fce4c4'], [0, 620]),
    createClouds('#ffffff', [40, 460], 3),
    createCliffs(622, 150, ['#c8908c', '#e8b8a0'], 4),
    createCliffs(626, 290, ['#b8442a', '#dc7c48'], 6),
    createGradient(['#e8a068', '#c05c2c', '#8c381c'], [620, 1000]),
    createGrass(['#6c6a30', '#e8bc70', '#7c4420'], [630, 1010], 44, 900),
    createRoad(620),
  ],
  cactusSunset: [
    createGradient(['#35206c', '#c03c78', '#ff8040', '#ffd870'], [0, 760]),
    createClouds('#ff9c78', [120, 560]),
    createSun(0.62, 670, 54, '#ffb040'),
    createRidges({
      range: [740, 920],
      count: 3,
      colors: ['#b84860', '#220c28'],
      hazeColor: '#f07858',
      amplitude: 20,
    }),
    positionLayer(0.28, 960, 1.4, createCactus('#220c28')),
    positionLayer(0.82, 930, 0.55, createCactus('#220c28')),
    createGrass(['#220c28'], [940, 1000], 90, 200),
  ],
} satisfies Record<string, Layer[]>;
