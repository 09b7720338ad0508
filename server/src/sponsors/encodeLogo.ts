import sharp, { type OutputInfo } from 'sharp';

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

export interface LogoTask {
  file: Buffer;
  limitPixels: number;
}

export type LogoErrorCode = 'logo_unreadable' | 'logo_blank' | 'logo_too_many_pixels';

interface RgbaImage {
  data: Buffer;
  info: OutputInfo;
}

/** An SVG in a buffer has no base URL, so librsvg refuses every reference except a `data:` URL. */
async function decodeImage({ file, limitPixels }: LogoTask): Promise<RgbaImage | LogoErrorCode> {
  const image = sharp(file, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const { format, width, height } = await image.metadata();
  // An SVG is rendered directly at the target size, whatever size it declares.
  const isRaster = format !== 'svg';
  if (isRaster && width * height > limitPixels) return 'logo_too_many_pixels';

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

/** Weights each pixel by its opacity. Undefined when every pixel is transparent. */
function measureAppearance(pixels: Buffer): Pick<EncodedLogo, 'tone' | 'isOpaque'> | undefined {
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
  if (alphaSum === 0) return undefined;
  return {
    tone: weightedLumaSum / alphaSum >= MIN_LIGHT_LUMA ? 'light' : 'dark',
    isOpaque: alphaSum === (pixels.length / CHANNEL_COUNT) * MAX_CHANNEL_VALUE,
  };
}

/** Converts `file` to a bounded PNG image without metadata or transparent margins. */
export async function encodeLogo(task: LogoTask): Promise<EncodedLogo | LogoErrorCode> {
  const decoded = await decodeImage(task).catch((): LogoErrorCode => 'logo_unreadable');
  if (typeof decoded === 'string') return decoded;
  const { data: pixels, info } = decoded;
  const appearance = measureAppearance(pixels);
  if (!appearance) return 'logo_blank';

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
