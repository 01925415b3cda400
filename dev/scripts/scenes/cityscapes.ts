import {
  createBridge,
  createCanalHouses,
  createFerrisWheel,
  createSkyline,
} from '../drawing/buildings';
import { blurLayers, positionLayer, type Layer } from '../drawing/Canvas';
import { createCatOnWindowsill, createCoffeeCup, createTable } from '../drawing/objects';
import {
  createBirds,
  createClouds,
  createFirework,
  createGlow,
  createGradient,
  createMoon,
  createParticles,
  createStars,
  createSun,
} from '../drawing/sky';
import { createRidges } from '../drawing/terrain';
import { createReflection } from '../drawing/water';

export const CITY_SCENES = {
  cityNight: [
    createReflection(680, '#080c30', [
      createGradient(['#060a2c', '#1c2c7c', '#b04ca0'], [0, 680]),
      createStars(380, 140),
      createMoon(0.8, 150, 26),
      createSkyline(680, 480, ['#283080', '#7448a4'], 0.12),
      createSkyline(680, 360, ['#0c1038', '#1c1850'], 0.5),
    ]),
  ],
  citySunset: [
    createGradient(['#4c5ca4', '#f0948c', '#ffdc94'], [0, 640]),
    createClouds('#ffd0a8', [60, 420]),
    createSun(0.34, 450, 48, '#ffc470'),
    createSkyline(760, 380, ['#dc8c84', '#fcc08c'], 0),
    createSkyline(880, 440, ['#8c4c78', '#d8807c'], 0.05),
    createSkyline(1010, 420, ['#241c48', '#3c2450'], 0.22),
    createGradient(['#241c4800', '#241c48'], [740, 900]),
    createSkyline(1010, 230, ['#140f30', '#140f30'], 0.3),
    createBirds(0.7, 250, '#54345c'),
  ],
  bridgeFog: [
    createGradient(['#5c9cc8', '#c4dce4', '#ffe4c4'], [0, 600]),
    createSun(0.8, 400, 28, '#ffe8c0'),
    createRidges({
      range: [560, 640],
      count: 2,
      colors: ['#a8b4cc', '#7c90b0'],
      hazeColor: '#fcece0',
    }),
    positionLayer(0.4, 680, 1.2, createBridge()),
    createGradient(['#fcece400', '#f4e8e8', '#a8bcd8'], [660, 1000]),
    createClouds('#ffffff', [620, 1040], 3),
  ],
  ferrisWheel: [
    createReflection(760, '#140c38', [
      createGradient(['#14144c', '#54308c', '#f07c8c'], [0, 760]),
      createStars(360, 120),
      createSkyline(760, 150, ['#3c2468', '#542c74'], 0.25),
      positionLayer(0.5, 420, 1.15, createFerrisWheel()),
    ]),
  ],
  fireworks: [
    createReflection(790, '#060820', [
      createGradient(['#04061c', '#141444', '#44286c'], [0, 790]),
      createFirework(0.36, 270, 210, '#ffb43c'),
      createFirework(0.74, 420, 150, '#ff4c94'),
      createFirework(0.22, 540, 95, '#4cc8ff'),
      createFirework(0.8, 140, 80, '#a884ff'),
      createSkyline(790, 160, ['#0a0a24', '#100c2c'], 0.4),
    ]),
  ],
  canalHouses: [
    createReflection(660, '#0c3c54', [
      createGradient(['#4c9ce0', '#d4ecf8'], [0, 480]),
      createClouds('#ffffff', [0, 340], 2.5),
      createCanalHouses(660),
    ]),
    createBirds(0.6, 140, '#2c4460'),
  ],
  coffee: [
    createGradient(['#c8905c', '#7c4a28']),
    createTable(),
    createGlow(0.1, 60, 700, '#ffdca0'),
    positionLayer(0.48, 490, 1.15, createCoffeeCup()),
  ],
  catWindow: [
    createGradient(['#4c449c', '#e8749c', '#ffc878'], [0, 760]),
    createSun(0.66, 560, 38, '#ffc070'),
    blurLayers(4, [createSkyline(840, 270, ['#a8548c', '#dc7c84'], 0.2)]),
    createParticles('#ffe4a8', 40, [11, 22], [640, 830]),
    positionLayer(0.5, 830, 1, createCatOnWindowsill()),
  ],
} satisfies Record<string, Layer[]>;
