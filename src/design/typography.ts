import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = { IBMPlexMono_500Medium, IBMPlexMono_600SemiBold };

const MONO_MEDIUM: keyof typeof FONT_SOURCES = 'IBMPlexMono_500Medium';
const MONO_SEMIBOLD: keyof typeof FONT_SOURCES = 'IBMPlexMono_600SemiBold';

export const typography = {
  title: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.8 },
  heading: { fontSize: 23, lineHeight: 28, fontWeight: '800', letterSpacing: -0.5 },
  section: { fontSize: 19, lineHeight: 24, fontWeight: '800', letterSpacing: -0.3 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  detailStrong: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  controlLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  label: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  monoDisplay: { fontFamily: MONO_SEMIBOLD, fontSize: 52, lineHeight: 62, letterSpacing: -2 },
  monoLarge: { fontFamily: MONO_SEMIBOLD, fontSize: 22, lineHeight: 28 },
  monoBody: { fontFamily: MONO_SEMIBOLD, fontSize: 17, lineHeight: 22 },
  monoCaption: { fontFamily: MONO_MEDIUM, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = {
  default: 2,
  /** Ends at the size that `detail` text reaches, where a long word still fits beside a switch. */
  rowTitle: 1.75,
  /** Display sizes, and text in controls or on photos whose size is fixed. */
  constrained: 1.25,
} as const;
