import {
  drawCircle,
  drawPath,
  drawStroke,
  interpolate,
  mixColors,
  repeat,
  transformMarkup,
  type Canvas,
  type Layer,
  type Point,
  type Range,
} from './Canvas';

export function drawPine(canvas: Canvas, base: Point, height: number, fill: string): string {
  const [x, y] = base;
  const tierCount = Math.min(16, Math.ceil(height / 11) + 2);
  const [leftEdge = [], rightEdge = []] = [-1, 1].map((side) =>
    Array.from({ length: tierCount }, (_, index): Point[] => {
      const progress = (index + 1) / tierCount;
      const reach = height * 0.2 * progress * canvas.random.getFloat(0.7, 1.2) * side;
      const tierY = y - height * (1 - progress * 0.92);
      const innerReach = progress === 1 ? height * 0.015 * side : reach * 0.35;
      return [
        [x + reach, tierY],
        [x + innerReach, tierY - height * 0.012],
      ];
    }).flat(),
  );
  const trunk = `V${y + 8}h${height * 0.03}`;
  return drawPath(
    `M${x} ${y - height} ${leftEdge.join(' ')}${trunk}L${rightEdge.reverse().join(' ')}`,
    fill,
  );
}

export function createPine(x: number, y: number, height: number, color: string): Layer {
  return (canvas) => drawPine(canvas, [x * canvas.width, y], height, color);
}

/** Rows of trunks that thicken and darken towards the viewer, leaving the centre open. */
export function createTrunks(range: Range, farColor: string, nearColor: string): Layer {
  return (canvas) =>
    repeat(5, (_, progress) => {
      const { random, width } = canvas;
      const color = mixColors(farColor, nearColor, progress ** 1.3);
      const y = interpolate(range, progress ** 1.5);
      const count = canvas.scaleCount(interpolate([22, 4], progress ** 0.6));
      const trunks = repeat(count, (index) => {
        const x = ((index + random.getFloat(0.1, 0.9)) / count) * width;
        if (Math.abs(x - width / 2) < progress * 130) return '';
        const size = interpolate([5, 46], progress ** 2) * random.getFloat(0.7, 1.3);
        const lean = random.getFloat(-36, 36);
        const trunk = `M${x - size} ${y + 20}Q${x - size / 2} ${y} ${x - size / 2} ${y - 90}L${x + lean - size / 3} 0h${size * 0.66}L${x + size / 2} ${y - 90}Q${x + size / 2} ${y} ${x + size} ${y + 20}`;
        const branches = repeat(3, () => {
          const height = random.getFloat(0.1, 0.55);
          const reach = random.getItem([-1, 1]) * (24 + size * 2.4);
          const path = `M${x + lean * (1 - height)} ${y * height}q${reach * 0.7} -20 ${reach} ${-Math.abs(reach)}`;
          return drawStroke(path, color, size / 7);
        });
        return drawPath(trunk, color) + branches;
      });
      return (
        drawPath(`M0 ${y + 12}Q${width / 2} ${y - 14} ${width} ${y + 12}V1000H0`, color) + trunks
      );
    });
}

/** Clusters of leaves whose centres lie in `range`. */
export function createFoliage(colors: string[], range: Range, count: number, size = 1): Layer {
  return (canvas) =>
    repeat(canvas.scaleCount(count), () => {
      const { random } = canvas;
      const color = random.getItem(colors);
      const leaves = repeat(46, () => {
        const fill = mixColors(color, '#fff2b0', random.getFloat(0, 0.22));
        const x = random.getFloat(-40, 40) + random.getFloat(-40, 40);
        const y = random.getFloat(-22, 22) + random.getFloat(-22, 22);
        const [dx, dy] = [random.getFloat(-16, 16), random.getFloat(4, 14)];
        return drawPath(
          `M${x} ${y}q${dx / 2 - dy / 2} ${dy / 2 + dx / 2} ${dx} ${dy}q${-dx / 2 + dy / 2} ${-dy / 2 - dx / 2} ${-dx} ${-dy}`,
          fill,
        );
      });
      return transformMarkup(canvas.getRandomPoint(range), size, leaves);
    });
}

/** A line of broadleaf trees with stippled crowns. */
export function createGrove(y: number, height: number, count: number, colors: string[]): Layer {
  return (canvas) =>
    repeat(canvas.scaleCount(count), () => {
      const { random } = canvas;
      const color = random.getItem(colors);
      const crown = repeat(110, (_, progress) => {
        const angle = random.getFloat(0, Math.PI * 2);
        const distance = Math.sqrt(random.getFloat(0, 1));
        const point: Point = [
          Math.cos(angle) * distance * 27,
          Math.sin(angle) * distance * 40 - 56,
        ];
        const shade = Math.max(0, (point[0] + point[1] + 80) / 170);
        return drawCircle(point, 8 - progress * 6, mixColors(color, '#1c1420', shade));
      });
      const scale = (height / 100) * random.getFloat(0.55, 1.1);
      const tree = drawStroke('M0 0V-40', '#2c1e1e', 3) + crown;
      return transformMarkup(canvas.getRandomPoint([y, y + 8]), scale, tree);
    });
}

export function createPalm(lean: number, trunkColor: string, frondColor: string): Layer {
  return ({ random }) => {
    const trunk = drawPath(`M-17 0Q0-330 ${lean - 6}-560h12Q20-330 17 0`, trunkColor);
    const fronds = repeat(14, (_, progress) => {
      const angle = interpolate([-3.6, 0.46], progress) + random.getFloat(-0.1, 0.1);
      const length = random.getFloat(170, 230);
      const leaflets = repeat(34, (__, distance) => {
        const x = Math.cos(angle) * length * distance;
        const y = Math.sin(angle) * length * distance + 95 * distance ** 2;
        const size = 8 + 46 * Math.sin(Math.PI * distance ** 0.8);
        const tipX = Math.cos(angle) * size * 0.5;
        return `M${x - 4} ${y}l${tipX + size * 0.3} ${size}L${x + 5} ${y - 2}ZM${x - 4} ${y}l${tipX - size * 0.4} ${size * 0.6}L${x + 5} ${y - 2}Z`;
      });
      return drawPath(leaflets, mixColors(frondColor, trunkColor, random.getFloat(0, 0.5)));
    });
    return trunk + transformMarkup([lean, -560], 1, fronds);
  };
}

export function createCactus(color: string): Layer {
  return () =>
    drawStroke('M0 0V-330', color, 44) +
    drawStroke('M0-130H-36Q-72-130-72-170V-250M0-180H34Q68-180 68-216V-282', color, 31);
}

/** A recursively forking branch that grows to the right, with `ornament` along its twigs. */
export function createBranch(angle: number, color: string, ornament: Layer): Layer {
  return (canvas) => {
    const { random } = canvas;
    const ornaments: string[] = [];
    const drawSegment = ([x, y]: Point, direction: number, depth: number): string => {
      const length = random.getFloat(70, 110) + depth * 12;
      const end: Point = [x + Math.cos(direction) * length, y + Math.sin(direction) * length];
      const path = `M${x} ${y}Q${(x + end[0]) / 2} ${(y + end[1]) / 2 + 14} ${end.join(' ')}`;
      for (let index = 0; index < (depth < 4 ? 2 : 0); index++) {
        const point: Point = [end[0] + random.getFloat(-34, 34), end[1] + random.getFloat(-34, 34)];
        const scale = random.getFloat(0.22, 0.42);
        ornaments.push(transformMarkup(point, scale, ornament(canvas), random.getFloat(0, 360)));
      }
      const forks = repeat(depth === 0 ? 0 : 2, (side) =>
        drawSegment(end, direction + (side - 0.5) * random.getFloat(0.3, 1.3), depth - 1),
      );
      return drawStroke(path, color, 2 + depth ** 1.8) + forks;
    };
    return drawSegment([0, 0], angle, 4) + ornaments.join('');
  };
}
