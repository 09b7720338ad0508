import type { SponsorLogo } from '@/api/generated';
import type { ColorName } from '@/theme';

const MAX_ASPECT_RATIO = 3.5;
const BACKGROUND_PADDING_RATIO = 1 / 6;

interface LogoLayout {
  width: number;
  height: number;
  padding: number;
  /** The background that a logo needs when its tone matches the surface. */
  backgroundColor: ColorName | null;
}

/** Fits `logo` and its background into `maxHeight`, and into a width proportional to that. */
export function calculateLogoLayout(
  logo: SponsorLogo,
  maxHeight: number,
  surfaceTone: SponsorLogo['tone'],
): LogoLayout {
  const hasBackground = !logo.isOpaque && logo.tone === surfaceTone;
  const contrastColor = logo.tone === 'dark' ? 'fixedLight' : 'brand';
  const padding = hasBackground ? Math.round(maxHeight * BACKGROUND_PADDING_RATIO) : 0;
  const scale = Math.min(
    (maxHeight * MAX_ASPECT_RATIO - 2 * padding) / logo.width,
    (maxHeight - 2 * padding) / logo.height,
  );
  return {
    width: Math.ceil(logo.width * scale),
    height: Math.ceil(logo.height * scale),
    padding,
    backgroundColor: hasBackground ? contrastColor : null,
  };
}
