import { MAX_LOGO_PIXELS } from '@fairpace/domain';
import sharp, { type OutputInfo } from 'sharp';

import { ApiError } from '../errors/apiError.ts';
import type { SponsorLogo } from './sponsors.schemas.ts';

const MAX_OUTPUT_WIDTH_PIXELS = 720;
const MAX_OUTPUT_HEIGHT_PIXELS = 240;
/** Larger than the output, so that a logo is still sharp after its margins are trimmed. */
const MAX_DECODED_SIDE_PIXELS = 1440;
/** libvips cannot trim a smaller image. */
const MIN_TRIM_SIDE_PIXELS = 3;

const CHANNEL_COUNT = 4;
const ALPHA_OFFSET = 3;
const MAX_CHANNEL_VALUE = 255;
const LUMA_WEIGHTS = { red: 0.2126, green: 0.7152, blue: 0.0722 };
/** About the grey that has equal contrast with white and with the app's dark green. */
const MIN_LIGHT_LUMA = 140;

export interface EncodedLogo extends Omit<SponsorLogo, 'id' | 'path'> {
  content: Buffer;
}

interface RgbaImage {
  data: Buffer;
  info: OutputInfo;
}

/** An SVG in a buffer has no base URL, so librsvg refuses every reference except a `data:` URL. */
async function decodeImage(file: Buffer): Promise<RgbaImage> {
  const image = sharp(file, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const { format, width, height } = await image.metadata();
  // An SVG is rendered directly at the target size, whatever size it declares.
  const isRaster = format !== 'svg';
  if (isRaster && width * height > MAX_LOGO_PIXELS)
    throw new ApiError(
      'logo_too_many_pixels',
      `file has ${width} x ${height} pixels, which exceeds the limit of ${MAX_LOGO_PIXELS} pixels`,
      { limitPixels: MAX_LOGO_PIXELS },
    );

  return image
    .resize(MAX_DECODED_SIDE_PIXELS, MAX_DECODED_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: isRaster,
    })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** Weights each pixel by its opacity, so that a transparent background has no effect. */
function measureAppearance(pixels: Buffer): Pick<EncodedLogo, 'tone' | 'isOpaque'> {
  let alphaSum = 0;
  let weightedLumaSum = 0;
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const alpha = pixels.readUInt8(offset + ALPHA_OFFSET);
    const luma =
      LUMA_WEIGHTS.red * pixels.readUInt8(offset) +
      LUMA_WEIGHTS.green * pixels.readUInt8(offset + 1) +
      LUMA_WEIGHTS.blue * pixels.readUInt8(offset + 2);
    alphaSum += alpha;
    weightedLumaSum += alpha * luma;
  }
  if (alphaSum === 0) throw new ApiError('logo_blank', 'Every pixel of file is transparent');
  return {
    tone: weightedLumaSum / alphaSum >= MIN_LIGHT_LUMA ? 'light' : 'dark',
    isOpaque: alphaSum === (pixels.length / CHANNEL_COUNT) * MAX_CHANNEL_VALUE,
  };
}

/** Converts `file` to a bounded PNG image without metadata or transparent margins. */
export async function encodeLogo(file: Buffer): Promise<EncodedLogo> {
  const { data: pixels, info } = await decodeImage(file).catch((error: unknown) => {
    if (error instanceof ApiError) throw error;
    throw new ApiError('logo_unreadable', 'file is not a valid PNG, JPEG, WebP or SVG image');
  });
  const appearance = measureAppearance(pixels);

  const image = sharp(pixels, {
    raw: { width: info.width, height: info.height, channels: CHANNEL_COUNT },
  });
  const canTrim =
    pixels[ALPHA_OFFSET] === 0 && Math.min(info.width, info.height) >= MIN_TRIM_SIDE_PIXELS;
  if (canTrim) image.trim({ lineArt: true });
  const output = await image
    .resize(MAX_OUTPUT_WIDTH_PIXELS, MAX_OUTPUT_HEIGHT_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .png({ compressionLevel: 9 })
    .toBuffer({ resolveWithObject: true });
  return {
    content: output.data,
    width: output.info.width,
    height: output.info.height,
    ...appearance,
  };
}
