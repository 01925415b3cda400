export type ColorScheme = 'light' | 'dark';

const darkColors = {
  background: '#0B0B10',
  surface: '#161826',
  surfaceRaised: '#20243A',
  border: '#2A2F44',
  text: '#FFFFFF',
  textMuted: '#A7B0C0',
  accent: '#A78BFA',
  keep: '#34D399',
  letGo: '#FB7185',
  favorite: '#FBBF24',
  unfavorite: '#7DD3FC',
  /** Text and icons on a solid accent, keep, letGo, favorite or unfavorite fill. */
  onFill: '#0B0B10',
};

export type Colors = typeof darkColors;

const lightColors: Colors = {
  background: '#F6F7FB',
  surface: '#FFFFFF',
  surfaceRaised: '#E9ECF4',
  border: '#DDE1EB',
  text: '#1B1F2A',
  textMuted: '#565E6D',
  accent: '#6D28D9',
  keep: '#047857',
  letGo: '#BE123C',
  favorite: '#B45309',
  unfavorite: '#0369A1',
  onFill: '#FFFFFF',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The same in both themes, because they sit on photos or on the brand gradient. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  badge: '#E11D48',
  brandStart: '#4F46E5',
  brandEnd: '#7C3AED',
  scrim: 'rgba(0, 0, 0, 0.62)',
  translucentWhite: 'rgba(255, 255, 255, 0.28)',
} as const;

export type ColorName = keyof Colors | 'white' | 'brandStart';

/** `color` is `#RRGGBB`. */
export function applyAlpha(color: string, alpha: number): string {
  return (
    color +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function getTint(color: string): string {
  return applyAlpha(color, 0.14);
}
