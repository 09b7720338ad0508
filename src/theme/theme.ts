import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { darkChartColors, lightChartColors, type ChartColors } from './chartColors';
import { darkColors, lightColors, type ThemeColors } from './colors';
import { darkMapColors, lightMapColors, type MapColors } from './mapColors';
import { darkTones, lightTones, type Tone, type ToneColors } from './tones';
import { fonts } from './typography';

export interface AppTheme extends MD3Theme {
  colors: ThemeColors;
  fonts: typeof fonts;
  tones: Record<Tone, ToneColors>;
  map: MapColors;
  chart: ChartColors;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; raised: string };
}

export const lightTheme: AppTheme = {
  ...MD3LightTheme,
  colors: lightColors,
  fonts,
  tones: lightTones,
  map: lightMapColors,
  chart: lightChartColors,
  shadows: { card: '0 1px 3px #1320191F', raised: '0 4px 16px #06140C3D' },
};

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  mode: 'exact',
  colors: darkColors,
  fonts,
  tones: darkTones,
  map: darkMapColors,
  chart: darkChartColors,
  shadows: { card: '0 1px 3px #00000066', raised: '0 4px 16px #00000099' },
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function useReducedMotion(): boolean {
  return useAppTheme().animation.scale === 0;
}
