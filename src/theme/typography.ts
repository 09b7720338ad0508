import { Platform, type TextStyle } from 'react-native';

interface FontStyle extends Pick<TextStyle, 'fontVariant' | 'textTransform'> {
  fontFamily: string;
  fontWeight: 'normal';
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

// A browser paints with the fallback while the font file downloads.
function createFontStack(family: string): string {
  return Platform.select({ web: `${family}, system-ui, sans-serif`, default: family });
}

/** Each weight is its own family. Never set `fontWeight`: Android would use the system font. */
export const fontFamilies = {
  regular: createFontStack('Inter_400Regular'),
  semiBold: createFontStack('Inter_600SemiBold'),
  display: createFontStack('BarlowSemiCondensed_700Bold'),
};

function createTextFont(fontFamily: string, fontSize: number, lineHeight: number): FontStyle {
  return { fontFamily, fontWeight: 'normal', fontSize, lineHeight, letterSpacing: 0 };
}

function createDisplayFont(fontSize: number, lineHeight: number): FontStyle {
  return {
    ...createTextFont(fontFamilies.display, fontSize, lineHeight),
    fontVariant: ['tabular-nums'],
  };
}

const textVariants = {
  displayLarge: createDisplayFont(72, 80),
  displayMedium: createDisplayFont(56, 62),
  displaySmall: createDisplayFont(36, 42),
  headlineLarge: createDisplayFont(30, 36),
  headlineMedium: createDisplayFont(26, 32),
  headlineSmall: createDisplayFont(22, 28),
  titleLarge: createDisplayFont(18, 24),
  titleMedium: createTextFont(fontFamilies.semiBold, 15, 22),
  titleSmall: createTextFont(fontFamilies.semiBold, 14, 20),
  bodyLarge: createTextFont(fontFamilies.regular, 16, 24),
  bodyMedium: createTextFont(fontFamilies.regular, 14, 20),
  bodySmall: createTextFont(fontFamilies.regular, 13, 18),
  labelLarge: createTextFont(fontFamilies.semiBold, 15, 20),
  labelMedium: createTextFont(fontFamilies.semiBold, 13, 18),
  labelSmall: createTextFont(fontFamilies.semiBold, 12, 16),
  tagline: createTextFont(fontFamilies.regular, 18, 26),
  caption: createTextFont(fontFamilies.regular, 11, 14),
  overline: {
    ...createTextFont(fontFamilies.semiBold, 11, 16),
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  figureSmall: createDisplayFont(14, 18),
} satisfies Record<string, FontStyle>;

export type TextVariant = keyof typeof textVariants;

export const fonts = {
  ...textVariants,
  default: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 } as const,
};
