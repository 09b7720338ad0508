import barlowBold from '@fontsource/barlow-semi-condensed/files/barlow-semi-condensed-latin-700-normal.woff2';
import barlowBoldExtended from '@fontsource/barlow-semi-condensed/files/barlow-semi-condensed-latin-ext-700-normal.woff2';
import interRegular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import interSemiBold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import interRegularExtended from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import interSemiBoldExtended from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2';
import { once } from 'es-toolkit';
import { useLayoutEffect } from 'react';

import iconFont from './icons/FairpaceIcons.ttf';

/** A browser downloads these files only for a name that needs them. Other scripts use its own fonts. */
const LATIN_EXTENDED_RANGE = 'U+100-2FF, U+1E00-1EFF';

function addFontFace(family: string, url: string, descriptors: FontFaceDescriptors): void {
  document.fonts.add(new FontFace(family, `url("${url}")`, descriptors));
}

function addTextFont(family: string, latinUrl: string, latinExtendedUrl: string): void {
  addFontFace(family, latinExtendedUrl, { display: 'swap', unicodeRange: LATIN_EXTENDED_RANGE });
  addFontFace(family, latinUrl, { display: 'swap' });
}

const addFonts = once(() => {
  addFontFace('FairpaceIcons', String(iconFont), { display: 'block' });
  addTextFont('Inter_400Regular', interRegular, interRegularExtended);
  addTextFont('Inter_600SemiBold', interSemiBold, interSemiBoldExtended);
  addTextFont('BarlowSemiCondensed_700Bold', barlowBold, barlowBoldExtended);
});

/** Always true: a browser renders with a fallback, and swaps each font in when it arrives. */
export function useAppFonts(): boolean {
  useLayoutEffect(addFonts, []);
  return true;
}
