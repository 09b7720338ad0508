// The packages' root modules would bundle every weight.
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';

import FairpaceIcons from './icons/FairpaceIcons.ttf';

const FONT_SOURCES = {
  FairpaceIcons,
  Inter_400Regular,
  Inter_600SemiBold,
  BarlowSemiCondensed_700Bold,
};

/**
 * Loads the fonts and returns whether text can be rendered. A phone does not lay out mounted text
 * again when its font arrives, so it must wait.
 */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
