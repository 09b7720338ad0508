import { formatHoleName } from '@fairpace/domain';

import type { ErrorMessages } from './types';

const PIXELS_PER_MEGAPIXEL = 1_000_000;

export const SPONSOR_ERROR_MESSAGES = {
  logo_unreadable: 'That file is not an image we can use. Choose a PNG, JPEG, WebP or SVG file.',
  logo_blank: 'That image is empty. Choose another file.',
  logo_too_complex: 'That image is too complex. Save it as a PNG file and choose that.',
  logo_too_many_pixels: ({ limitPixels }) =>
    `That image is too large. The limit is ${Number(limitPixels) / PIXELS_PER_MEGAPIXEL} megapixels.`,
  logo_expired: 'The logo was uploaded too long ago. Choose the file again.',
  hole_already_sponsored: ({ sponsorName, holeLabel }) =>
    `${sponsorName} already sponsors ${formatHoleName(String(holeLabel))}. Choose another hole.`,
  too_many_sponsors: ({ limit }) => `The limit is ${limit} sponsors. Remove one first.`,
} satisfies ErrorMessages;
