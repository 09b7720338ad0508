export { default as AppThemeProvider } from './AppThemeProvider';
export type { ColorName } from './colors';
export { default as IconGlyph, type IconName } from './icons/IconGlyph';
export type { MapColors } from './mapColors';
export { DISABLED_OPACITY, durationsMs, MIN_TOUCH_SIZE, radii, spacing } from './metrics';
export { lightTheme, useAppTheme, useReducedMotion, type AppTheme } from './theme';
export type { Tone } from './tones';
export { fontFamilies, type TextVariant } from './typography';
export { useAppFonts } from './useAppFonts';
