// The packages' root modules would bundle every weight.
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const FONT_SOURCES = {
  ...MaterialCommunityIcons.font,
  Inter_400Regular: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  Inter_600SemiBold: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
  BarlowSemiCondensed_700Bold: { uri: BarlowSemiCondensed_700Bold, display: FontDisplay.SWAP },
};

/**
 * Loads the fonts and returns whether text can be rendered. A phone does not lay out mounted text
 * again when its font arrives, so it must wait; a browser swaps the font in.
 */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return Platform.OS === 'web' || isLoaded || error !== null;
}
