import { createLighthouse } from '../drawing/buildings';
import { positionLayer, type Layer } from '../drawing/Canvas';
import { createSailboat, createUmbrella } from '../drawing/objects';
import {
  createBirds,
  createClouds,
  createGradient,
  createMoon,
  createStars,
  createSun,
} from '../drawing/sky';
import { createCliffs, createRidges } from '../drawing/terrain';
import { createPalm } from '../drawing/trees';
import { createPier, createReflection, createShore, createWaves } from '../drawing/water';

export const SEASCAPE_SCENES = {
  sunsetSail: [
    createGradient(['#2c3580', '#a4529c', '#ff8468', '#ffd27c'], [0, 600]),
    createClouds('#ffa48c', [60, 420]),
    createSun(0.58, 540, 56, '#ffb454'),
    createClouds('#b8548c', [340, 490], 12),
    createGradient(['#f59470', '#80488c', '#1c2460'], [600, 1000]),
    createWaves(600, '#2a2468'),
    createWaves(600, '#ffe4a0', 0.58, 0.2),
    positionLayer(0.33, 700, 1.15, createSailboat('#1e1438', '#3a2050', '#5a2c5c')),
    createBirds(0.72, 330, '#40245c'),
  ],
  lighthouseDusk: [
    createGradient(['#10204c', '#38589c', '#c890b4', '#ffc8a0'], [0, 680]),
    createStars(340, 160),
    createClouds('#f4b4b4', [380, 660]),
    createGradient(['#a484ac', '#2c4480', '#101c44'], [680, 1000]),
    createWaves(680, '#ffd0c0'),
    positionLayer(0.62, 720, 1.25, createLighthouse()),
  ],
  palmSunset: [
    createGradient(['#e83c78', '#ff8458', '#ffdc80'], [0, 720]),
    createClouds('#ffd0a0', [80, 560]),
    createSun(0.5, 650, 70, '#ffd060'),
    createGradient(['#ff9c68', '#c04478', '#4c1c5c'], [720, 1000]),
    createWaves(720, '#fff0b0', 0.5, 0.25),
    positionLayer(0.1, 1020, 1.3, createPalm(130, '#260c2c', '#38103c')),
    positionLayer(0.92, 1020, 0.95, createPalm(-110, '#260c2c', '#38103c')),
  ],
  tropicalBeach: [
    createGradient(['#1484dc', '#68c4f4', '#dcf6fc'], [0, 540]),
    createClouds('#ffffff', [200, 540], 2.5),
    createGradient(['#0874b4', '#14bcc8', '#78e8d8'], [540, 820]),
    createWaves(540, '#ffffff'),
    createShore(790, 880),
    positionLayer(0.14, 1010, 1.25, createPalm(190, '#5c4028', '#1c8c3c')),
  ],
  aerialShore: [
    createGradient(['#04486c', '#0894a8', '#38d4c4'], [0, 640]),
    createClouds('#04587c', [-100, 420], 1),
    createShore(520, 700),
    positionLayer(0.2, 760, 1, createUmbrella('#f0484c')),
    positionLayer(0.48, 880, 1, createUmbrella('#f8a81c')),
    positionLayer(0.78, 860, 1, createUmbrella('#1c8cc8')),
  ],
  pierDawn: [
    createReflection(500, '#4c5ca4', [
      createGradient(['#7484d0', '#d8a8d4', '#ffd8c0'], [0, 500]),
      createClouds('#ffe4dc', [60, 420]),
      createSun(0.5, 462, 24, '#ffd0a8'),
      createRidges({
        range: [480, 494],
        count: 2,
        colors: ['#c8a0c4', '#9078b0'],
        hazeColor: '#e8c0cc',
        amplitude: 8,
      }),
    ]),
    createPier(500, '#2c2040'),
  ],
  moonlitSea: [
    createGradient(['#040a24', '#10285c', '#34609c'], [0, 600]),
    createStars(560),
    createMoon(0.5, 290, 72),
    createClouds('#7c9cd0', [300, 560]),
    createGradient(['#1c4078', '#040c28'], [600, 1000]),
    createWaves(600, '#3c68ac'),
    createWaves(600, '#f4f4e4', 0.5, 0.22),
  ],
  islandBay: [
    createReflection(660, '#08686c', [
      createGradient(['#78bcc4', '#d8ecd8', '#fff0c8'], [0, 620]),
      createSun(0.56, 290, 38, '#fff4c8'),
      createCliffs(660, 250, ['#98c4b8', '#dcecd4'], 50),
      createCliffs(660, 310, ['#58988c', '#b4d8c4'], 60),
      createCliffs(660, 380, ['#14544c', '#4c8c7c'], 70),
    ]),
    positionLayer(0.56, 800, 0.8, createSailboat('#2c1c1c', '#d8482c', '#f07838')),
    createBirds(0.4, 190, '#2c6460'),
  ],
  regatta: [
    createGradient(['#2c7cd8', '#8cc8f4', '#f0f8fc'], [0, 620]),
    createClouds('#ffffff', [120, 600], 2.2),
    createGradient(['#2c8cc8', '#0c5ca0', '#08346c'], [620, 1000]),
    createWaves(620, '#d8f4ff'),
    createWaves(620, '#062c60'),
    positionLayer(0.14, 650, 0.55, createSailboat('#14284c', '#ffffff', '#20b4a4')),
    positionLayer(0.84, 690, 0.95, createSailboat('#14284c', '#ffffff', '#fbbf24')),
    positionLayer(0.44, 820, 2.3, createSailboat('#14284c', '#fffaf0', '#f0443c')),
  ],
} satisfies Record<string, Layer[]>;
