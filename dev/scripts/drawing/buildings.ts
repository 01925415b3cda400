import { getCyclicItem } from '../../media/random';
import {
  drawCircle,
  drawPath,
  drawRectangle,
  drawStroke,
  mixColors,
  repeat,
  transformMarkup,
  type Layer,
} from './Canvas';
import { createGlow } from './sky';

const WINDOW_COLORS = ['#ffd98a', '#ffeec2', '#ffb765', '#a8dcff'];

export function createSkyline(
  baseline: number,
  height: number,
  colors: string[],
  litFraction: number,
): Layer {
  return (canvas) => {
    const { random, width } = canvas;
    const fill = canvas.defineLinearGradient(colors, [baseline - height, baseline]);
    let markup = '';
    for (let x = -20; x < width;) {
      const columnCount = random.getInteger(3, 7);
      const towerWidth = columnCount * 9 + 6;
      const centrality = 1 - Math.abs(x / width - 0.5) * 1.2;
      const towerHeight = height * centrality * random.getFloat(0.35, 1);
      const roof = random.getItem([
        `h${towerWidth}`,
        `l${towerWidth} -18`,
        `h8v-14h${towerWidth - 16}v14h8`,
        `l${towerWidth / 2 - 1} -24 1 -50 1 50 ${towerWidth / 2 - 1} 24`,
      ]);
      const top = baseline - towerHeight;
      markup += drawPath(`M${x} ${baseline}V${top}${roof}V${baseline}`, fill);
      markup += repeat(Math.floor(towerHeight / 13 - 1) * columnCount, (index) => {
        if (!random.getBoolean(litFraction)) return '';
        const left = x + 5 + (index % columnCount) * 9;
        const y = top + 9 + Math.floor(index / columnCount) * 13;
        return drawRectangle(
          [left, y],
          5,
          6,
          random.getItem(WINDOW_COLORS) + random.getItem(['ff', '90']),
        );
      });
      x += towerWidth + random.getFloat(-4, 8);
    }
    return markup;
  };
}

export function createCanalHouses(baseline: number): Layer {
  const colors = ['#d9534a', '#f2b544', '#3f7fa8', '#f3e3c8', '#e58548', '#3f8a7a', '#d98a96'];
  const roofs = [
    'l62-70 62 70',
    'h16v-22h16v-22h16v-22h28v22h16v22h16v22h16',
    'q34-4 36-48q26-40 52 0q2 44 36 48',
  ];
  return ({ random, width }) =>
    repeat(Math.ceil(width / 126) + 1, (index) => {
      const floorCount = random.getInteger(4, 5);
      const height = floorCount * 62 + 14;
      const color = getCyclicItem(colors, index * 3);
      const facade = `M0 0V${-height}${random.getItem(roofs)}V0`;
      const windows = repeat(floorCount * 3, (windowIndex) => {
        const [x, y] = [
          15 + (windowIndex % 3) * 35,
          -height + 16 + Math.floor(windowIndex / 3) * 62,
        ];
        return (
          drawRectangle([x, y], 24, 40, '#fffaf0') +
          drawRectangle([x + 3, y + 3], 18, 34, random.getBoolean(0.2) ? '#ffd98a' : '#2c4460') +
          drawStroke(`M${x + 12} ${y + 2}v36M${x + 2} ${y + 16}h20`, '#fffaf0', 1.6)
        );
      });
      const house =
        drawPath(facade, color) +
        drawStroke(facade, mixColors(color, '#201820', 0.4), 4) +
        drawCircle([62, -height - 22], 10, '#fffaf0') +
        drawCircle([62, -height - 22], 7, '#2c4460');
      return transformMarkup([index * 126 - 50, baseline - 18], 1, house + windows);
    }) + drawRectangle([0, baseline - 20], width, 20, '#4c4048');
}

export function createLighthouse(): Layer {
  return (canvas) => {
    const beam = canvas.defineLinearGradient(['#fff2c0b0', '#fff2c030', '#fff2c000'], [0, 700]);
    const stripes = repeat(5, (index) => {
      const halfWidth = 44 - index * 4;
      const path = `M${-halfWidth} ${index * -56}l4-56h${halfWidth * 2 - 8}l4 56`;
      return drawPath(path, index % 2 ? '#d6404a' : '#fbe9e0');
    });
    return (
      transformMarkup([0, -308], 1, drawPath('M-8 0L-110 700H110L8 0', beam), 96) +
      stripes +
      drawPath('M10-280H24L44 0H18', '#2a184850') +
      drawRectangle([-17, -328], 34, 42, '#fff2b8') +
      drawPath(
        'M-34-280v-8h68v8M-25-326L0-354 25-326M-9 0v-26q9-12 18 0V0M-4-150h8v16h-8',
        '#241a3c',
      ) +
      drawStroke('M-32-286v-14h64v14M-17-286v-42M17-286v-42', '#241a3c', 2) +
      createGlow(0, -308, 120, '#ffe9a8')(canvas) +
      drawPath(
        'M-250 190L-196 120-160 112-128 52-92 40-66-4H90L150 26 260 12 700 60V400H-330L-300 230',
        '#1b1530',
      ) +
      drawPath(
        'M-66-4L-92 40-128 52-160 112-110 84-84 130-60 50-20 20 30-4M-196 120L-250 190-170 160',
        '#43305a',
      )
    );
  };
}

export function createBridge(): Layer {
  return () => {
    const tower =
      drawPath('M-44 260L-34-420h18L-20 260M44 260L34-420H16L20 260', '#c8402c') +
      repeat(4, (index) => drawRectangle([-30, index * 96 - 404], 60, 22, '#a83226'));
    const sides = repeat(2, (side) => {
      const hangers = repeat(44, (index) => {
        const x = 30 + index * 20;
        return `M${x} 0V${-18 - 396 * (1 - (x - 25) / 880) ** 2}`;
      });
      const cables =
        drawStroke(hangers, '#c8402c', 1.3, 0.8) +
        drawStroke('M25-414Q465-18 905-18', '#c8402c', 5);
      return `<g transform="scale(${side ? 1 : -1} 1)">${cables}</g>`;
    });
    return sides + drawRectangle([-1000, -4], 2000, 18, '#8f2c26') + tower;
  };
}

export function createFerrisWheel(): Layer {
  return (canvas) => {
    const spokes = repeat(20, (index) => {
      const [x, y] = [Math.cos((index * Math.PI) / 10), Math.sin((index * Math.PI) / 10)];
      const color = getCyclicItem(['#ff7ab8', '#ffd166', '#7de3ff', '#c4a0ff'], index);
      return (
        drawStroke(`M0 0L${x * 230} ${y * 230}`, color, 1.6, 0.8) +
        repeat(8, (bulb) =>
          drawCircle([x * (bulb + 1) * 28, y * (bulb + 1) * 28], 2.4, '#fff6dc'),
        ) +
        drawRectangle([x * 230 - 13, y * 230 + 3], 26, 26, '#24143e', 9) +
        drawRectangle([x * 230 - 9, y * 230 + 8], 18, 10, color, 3)
      );
    });
    return `${createGlow(0, 0, 380, '#ff6fb0')(canvas)}
      <g fill="none" stroke="#ffe3f0"><circle r="230" stroke-width="4"/><circle r="196"/></g>
      ${spokes}${drawStroke('M-100 310L0 0 100 310', '#24143e', 11)}${drawCircle([0, 0], 15, '#fff6dc')}`;
  };
}

export function createCabin(): Layer {
  return (canvas) =>
    createGlow(0, -10, 230, '#ffb45e')(canvas) +
    drawPath('M-80 0V-80L0-140 80-80V0M40-100v-52h20v60', '#5a2c26') +
    repeat(6, (index) => drawStroke(`M-79 ${-10 - index * 14}H79`, '#381a1c', 1.5)) +
    drawStroke('M-96-72L0-146 96-72M38-154H62', '#eef3ff', 17) +
    drawPath('M-58-62h38v34h-38M18-62h34V0H18M-9-108H9v18H-9', '#ffd27a') +
    drawStroke('M-39-62v34M-58-45h38', '#5a2c26', 3) +
    drawPath('M-120 8Q-60-10 0-1T120 8', '#e6dce8');
}

export function createWindmill(): Layer {
  const sail =
    drawPath('M4-26H34V-150H4', '#fff6e8d0') +
    drawStroke(
      `M0 0V-154M18-26V-150${repeat(8, (index) => `M0 ${-26 - index * 17.7}H34`)}`,
      '#4a3028',
      2,
    );
  return () =>
    drawPath('M-52 0L-28-170Q0-214 28-170L52 0', '#6a4034') +
    drawPath('M8-192Q20-184 28-170L52 0H16M-22 0v-34h18V0', '#422820') +
    repeat(4, (index) => transformMarkup([0, -166], 1, sail, 28 + index * 90));
}
