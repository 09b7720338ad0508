import sharp, { type OutputInfo, type Region, type Sharp } from 'sharp';

import type { SponsorLogo } from './sponsors.schemas.ts';

const MAX_OUTPUT_WIDTH_PIXELS = 720;
const MAX_OUTPUT_HEIGHT_PIXELS = 240;
/** Larger than the output, so that a logo is still sharp after its margins are trimmed. */
const MAX_DECODED_SIDE_PIXELS = 1440;
/** libvips cannot trim a smaller image. */
const MIN_TRIM_SIDE_PIXELS = 3;
/** Compression leaves faint blocks in a plain background. */
const JPEG_NOISE_THRESHOLD = 24;
/** Keeps a mark clear of the rounded corners of its background. */
const OPAQUE_PADDING_SHARE = 0.12;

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

export interface LogoReply {
  outcome: EncodedLogo | LogoErrorCode;
  isProcessReusable: boolean;
}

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
    // Indexing is several times faster than `readUInt8`.
    const alpha = pixels[offset + ALPHA_OFFSET] ?? 0;
    const luma =
      LUMA_WEIGHTS.red * (pixels[offset] ?? 0) +
      LUMA_WEIGHTS.green * (pixels[offset + 1] ?? 0) +
      LUMA_WEIGHTS.blue * (pixels[offset + 2] ?? 0);
    alphaSum += alpha;
    weightedLumaSum += alpha * luma;
  }
  if (alphaSum === 0) return undefined;
  return {
    tone: weightedLumaSum / alphaSum >= MIN_LIGHT_LUMA ? 'light' : 'dark',
    isOpaque: alphaSum === (pixels.length / CHANNEL_COUNT) * MAX_CHANNEL_VALUE,
  };
}

function createImage({ data, info: { width, height } }: RgbaImage): Sharp {
  return sharp(data, { raw: { width, height, channels: CHANNEL_COUNT } });
}

/** The part inside the margins of the top left pixel's colour. An opaque mark keeps a narrow one. */
async function findContentRegion(image: RgbaImage): Promise<Region> {
  const { width, height } = image.info;
  if (Math.min(width, height) < MIN_TRIM_SIDE_PIXELS) return { left: 0, top: 0, width, height };

  const isTransparent = image.data[ALPHA_OFFSET] === 0;
  const { info } = await createImage(image)
    .trim(isTransparent ? { lineArt: true } : { lineArt: true, threshold: JPEG_NOISE_THRESHOLD })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const [markLeft, markTop] = [
    Math.abs(info.trimOffsetLeft ?? 0),
    Math.abs(info.trimOffsetTop ?? 0),
  ];
  const padding = isTransparent
    ? 0
    : Math.round(Math.min(info.width, info.height) * OPAQUE_PADDING_SHARE);
  const [left, top] = [Math.max(markLeft - padding, 0), Math.max(markTop - padding, 0)];
  return {
    left,
    top,
    width: Math.min(markLeft + info.width + padding, width) - left,
    height: Math.min(markTop + info.height + padding, height) - top,
  };
}

/** Converts `file` to a bounded PNG image without metadata or empty margins. */
export async function encodeLogo(task: LogoTask): Promise<EncodedLogo | LogoErrorCode> {
  const decoded = await decodeImage(task).catch((): LogoErrorCode => 'logo_unreadable');
  if (typeof decoded === 'string') return decoded;
  const appearance = measureAppearance(decoded.data);
  if (!appearance) return 'logo_blank';

  const output = await createImage(decoded)
    .extract(await findContentRegion(decoded))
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
