export const spacing = {
  tiny: 4,
  small: 8,
  medium: 12,
  large: 16,
  /** The horizontal margin of a screen. */
  screen: 20,
  extraLarge: 24,
  huge: 32,
} as const;

export const radius = {
  thumbnail: 12,
  control: 16,
  card: 20,
  hero: 24,
  photoCard: 28,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;

export const shadows = {
  print: '0 6px 18px rgba(0, 0, 0, 0.35)',
  floating: '0 6px 24px rgba(0, 0, 0, 0.22)',
} as const;
