import { colorsByScheme, fixedColors, getTint } from '../colors';

/** WCAG 2.2, success criterion 1.4.3. */
const MIN_TEXT_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

const ACTION_COLORS = ['accent', 'keep', 'letGo', 'favorite', 'unfavorite'] as const;

/** `color` is `#RRGGBB` or `#RRGGBBAA`. The result is 0 to 1. */
function getChannel(color: string, channelIndex: number): number {
  const start = 1 + channelIndex * 2;
  return parseInt(color.slice(start, start + 2) || 'ff', 16) / 255;
}

/** The relative luminance of `color` drawn over the opaque `backdrop`. */
function getLuminance(color: string, backdrop = color): number {
  const alpha = getChannel(color, 3);
  return LUMINANCE_WEIGHTS.reduce((luminance, weight, index) => {
    const value = getChannel(color, index) * alpha + getChannel(backdrop, index) * (1 - alpha);
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearValue;
  }, 0);
}

function getContrast(textColor: string, fillColor: string, backdrop?: string): number {
  const luminances = [getLuminance(textColor), getLuminance(fillColor, backdrop)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('getContrast', () => {
  it('matches the reference ratio of #767676 on white', () => {
    expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
  });
});

describe.each(Object.entries(colorsByScheme))('the %s theme', (_scheme, colors) => {
  describe.each(['background', 'surface'] as const)('on %s', (backdropName) => {
    const backdrop = colors[backdropName];

    it.each(['text', 'textMuted', ...ACTION_COLORS] as const)('%s has text contrast', (name) => {
      expect(getContrast(colors[name], backdrop)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    // Selected tiles and chips, and destructive buttons. Other tints hold only icons.
    it.each([
      ['accent', 'accent'],
      ['textMuted', 'accent'],
      ['letGo', 'letGo'],
    ] as const)('%s has text contrast over the %s tint', (name, tintName) => {
      const contrast = getContrast(colors[name], getTint(colors[tintName]), backdrop);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  it.each(['text', 'textMuted', 'accent'] as const)(
    '%s has text contrast on surfaceRaised',
    (name) => {
      expect(getContrast(colors[name], colors.surfaceRaised)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  it.each(ACTION_COLORS)('onFill has text contrast on %s', (name) => {
    expect(getContrast(colors.onFill, colors[name])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

describe('the fixed colours', () => {
  it.each(['badge', 'brandStart', 'brandEnd'] as const)('white has text contrast on %s', (name) => {
    expect(getContrast(fixedColors.white, fixedColors[name])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
