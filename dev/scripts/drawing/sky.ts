import {
  drawCircle,
  drawPath,
  drawRectangle,
  drawStroke,
  HEIGHT,
  repeat,
  transformMarkup,
  type Layer,
  type Range,
} from './Canvas';

/** A vertical gradient that spans `range` and continues to the bottom edge. */
export function createGradient(colors: string[], range: Range = [0, HEIGHT]): Layer {
  return (canvas) => {
    const fill = canvas.defineLinearGradient(colors, range);
    return drawRectangle([0, range[0]], canvas.width, HEIGHT, fill);
  };
}

export function createGlow(x: number, y: number, radius: number, color: string): Layer {
  return (canvas) => {
    const stops = ['d0', '84', '48', '20', '0a', '00'].map((alpha) => color + alpha);
    return drawCircle([x * canvas.width, y], radius, canvas.defineRadialGradient(stops));
  };
}

export function createSun(x: number, y: number, radius: number, glowColor: string): Layer {
  return (canvas) =>
    canvas.draw([createGlow(x, y, 520, glowColor), createGlow(x, y, radius * 3.6, '#fff3d0')]) +
    drawCircle([x * canvas.width, y], radius, '#fffbea');
}

export function createMoon(x: number, y: number, radius: number): Layer {
  return (canvas) => {
    const { random } = canvas;
    const fill = canvas.defineRadialGradient(['#6f7fa840', '#6f7fa828', '#6f7fa800']);
    const craters = repeat(26, () =>
      transformMarkup(
        [0, 0],
        1,
        drawCircle([random.getFloat(0.15, 0.72), 0], random.getFloat(0.06, 0.28), fill),
        random.getFloat(0, 300),
      ),
    );
    return (
      createGlow(x, y, radius * 2 + 260, '#8fb0f0')(canvas) +
      transformMarkup([x * canvas.width, y], radius, drawCircle([0, 0], 1, '#fdf8e6') + craters)
    );
  };
}

export function createStars(bottom: number, count = 420): Layer {
  return (canvas) =>
    repeat(canvas.scaleCount(count), () => {
      const point = canvas.getRandomPoint([0, bottom]);
      const radius = 0.5 + canvas.random.getFloat(0, 1) ** 6 * 1.7;
      return drawCircle(point, radius, '#ffffff', 1 - (point[1] / bottom) ** 2);
    });
}

/** Fractal noise that fades out at both ends of `range`. A low `stretch` gives rounder clouds. */
export function createClouds(color: string, range: Range, stretch = 6): Layer {
  return (canvas) => {
    const fill = canvas.defineLinearGradient([`${color}00`, color, color, `${color}00`], range);
    const [width, height] = [Math.max(2600, canvas.width * 1.2), 7000 / stretch];
    const x = canvas.random.getFloat(canvas.width - width, 0);
    const y = canvas.random.getFloat(range[1] - height, range[0]);
    const mask = canvas.define(
      'mask',
      '',
      `<image href="${canvas.noiseTextureUri}" x="${x}" y="${y}" width="${width}" height="${height}" preserveAspectRatio="none"/>`,
    );
    return `<g mask="${mask}">${drawRectangle([0, range[0]], canvas.width, range[1] - range[0], fill)}</g>`;
  };
}

export function createAurora(lowerColor: string, upperColor: string, y: number): Layer {
  return (canvas) => {
    const { random } = canvas;
    const fill = canvas.defineLinearGradient(
      [`${upperColor}00`, `${upperColor}50`, `${lowerColor}70`, lowerColor, `${lowerColor}00`],
      [-300, 60],
    );
    const ray = drawRectangle([-6, -300], 12, 360, fill);
    const phase = random.getFloat(0, 6);
    const rays = repeat(canvas.scaleCount(520), (_, progress) => {
      const offset = progress * (canvas.width + 240) - 140;
      const x = offset + Math.sin(offset / 62 + phase) * 58;
      const baseline = y + Math.sin(offset / 150 + phase) * 70 - (progress - 0.5) * 190;
      const opacity = random.getFloat(0.08, 0.42);
      return `<g transform="translate(${x} ${baseline}) skewX(-7) scale(1 ${random.getFloat(0.6, 1.15)})" fill-opacity="${opacity}">${ray}</g>`;
    });
    return createGlow(0.5, y, 620, '#0f7a78')(canvas) + rays;
  };
}

export function createMilkyWay(): Layer {
  return (canvas) => {
    const { random } = canvas;
    const fills = ['#8b6cf0', '#f0a0c8', '#5a8cf0', '#ffd9b0', '#0a0c28'].map((color) =>
      canvas.defineRadialGradient([`${color}38`, `${color}18`, `${color}00`]),
    );
    const band = repeat(3400, (index) => {
      const x = random.getFloat(-620, 620);
      const y = random.getFloat(-90, 90) + random.getFloat(-90, 90);
      return index < 190
        ? drawCircle([x, y * 0.6], random.getFloat(30, 130), random.getItem(fills))
        : drawCircle([x, y], random.getFloat(0.3, 1.1), '#ffffff', random.getFloat(0.2, 1));
    });
    return transformMarkup([canvas.width * 0.52, 380], 1, band, -62);
  };
}

export function createStarTrails(x: number, y: number): Layer {
  return ({ random, width }) =>
    repeat(620, () => {
      const radius = Math.sqrt(random.getFloat(0, 1)) * 950;
      const arc = `M${radius} 0A${radius} ${radius} 0 0 1 ${radius * Math.cos(0.4)} ${radius * Math.sin(0.4)}`;
      const color = random.getItem(['#ffffff', '#a5d0ff', '#ffd9b0']);
      const trail = drawStroke(arc, color, random.getFloat(0.6, 2), random.getFloat(0.15, 0.9));
      return transformMarkup([x * width, y], 1, trail, random.getFloat(0, 360));
    });
}

export function createLightRays(x: number, y: number, color: string): Layer {
  return (canvas) => {
    const { random } = canvas;
    const fill = canvas.defineLinearGradient([`${color}48`, `${color}20`, `${color}00`], [0, 900]);
    return repeat(22, () => {
      const halfWidth = random.getFloat(8, 52);
      const ray = drawPath(`M0 0L${-halfWidth} 900H${halfWidth}Z`, fill);
      return transformMarkup([x * canvas.width, y], 1, ray, random.getFloat(-45, 70));
    });
  };
}

export function createFirework(x: number, y: number, radius: number, color: string): Layer {
  return (canvas) => {
    const { random } = canvas;
    const sparks = repeat(150, () => {
      const angle = random.getFloat(0, Math.PI * 2);
      const length = radius * Math.sqrt(random.getFloat(0.1, 1));
      const [endX, endY] = [Math.cos(angle) * length, Math.sin(angle) * length];
      const path = `M${endX * 0.35} ${endY * 0.35}Q${endX * 0.8} ${endY * 0.8} ${endX} ${endY + 16}`;
      return drawStroke(path, color, 1.4, 0.7) + drawCircle([endX, endY + 16], 1.9, '#fff6e0');
    });
    const glow = createGlow(x, y, radius * 1.5, color)(canvas);
    return glow + transformMarkup([x * canvas.width, y], 1, sparks);
  };
}

export function createBirds(x: number, y: number, color: string): Layer {
  const bird = drawPath('M-14-4Q-6-8 0 0Q6-9 15-6Q6-5 0 3Q-6-4-14-4', color);
  return ({ random, width }) =>
    repeat(6, (index) =>
      transformMarkup(
        [x * width + index * 30 - 75, y + random.getFloat(-42, 42)],
        random.getFloat(0.5, 1.1),
        bird,
        random.getFloat(-20, 20),
      ),
    );
}

/** Snow, fireflies or out-of-focus highlights, depending on `radii`. */
export function createParticles(color: string, count: number, radii: Range, range: Range): Layer {
  return (canvas) => {
    const { random } = canvas;
    const fill = canvas.defineRadialGradient([color, color, color, `${color}e0`, `${color}00`]);
    return repeat(canvas.scaleCount(count), () => {
      const radius = random.getFloat(...radii);
      const opacity = random.getFloat(0.3, 1) * (radius > 10 ? 0.36 : 1);
      return drawCircle(canvas.getRandomPoint(range), radius, fill, opacity);
    });
  };
}
