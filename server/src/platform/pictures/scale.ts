import { LIMITS } from '@debei/core/limits';
import sharp, { type Metadata } from 'sharp';
import { Refusal } from '../refusal';
import type { PictureScaler, PictureSize, Scaled } from './scaler';

// Uploads reach only these three decoders, and never that of SVG or TIFF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((kind) => `VipsForeignLoad${kind}Buffer`) });
sharp.cache(false);

/** Enough for a progressive photo of 13 megapixels. */
const MOST_DECODED_BYTES = 80_000_000;

/** A plain JPEG or PNG is read some lines at a time. The others lie in memory whole. */
function isTooLarge({ format, width, height, channels, depth, isProgressive }: Metadata): boolean {
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  const linesHeld = isProgressive || format === 'webp' ? height : Math.min(height, 500);
  return (
    width * height > LIMITS.avatarPixels ||
    width * linesHeld * channels * bytesPerSample > MOST_DECODED_BYTES
  );
}

async function scaleTo(
  upload: Buffer,
  { format, quality, mostBytes = Infinity, ...size }: PictureSize,
): Promise<Scaled> {
  const {
    data: pixels,
    info: { width, height, channels },
  } = await sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize({ ...size, withoutEnlargement: size.fit === 'inside' })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  for (let attempt = 0; ; attempt++) {
    const picture = sharp(pixels, { raw: { width, height, channels } });
    if (attempt > 1) picture.resize(Math.ceil(width * 0.8 ** (attempt - 1)));
    if (format === 'raw') picture.ensureAlpha();
    const { data: image, info } = await picture
      .toFormat(format, { quality: attempt > 0 ? quality - 20 : quality })
      .toBuffer({ resolveWithObject: true });
    if (image.length <= mostBytes) return { image, width: info.width, height: info.height };
  }
}

export const scalePicture: PictureScaler = async (upload, sizes) => {
  try {
    if (isTooLarge(await sharp(upload, { limitInputPixels: false }).metadata()))
      throw new Refusal('image_too_large');
    const scaled: Scaled[] = [];
    for (const size of sizes) scaled.push(await scaleTo(upload, size));
    return scaled;
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unreadable_image');
  }
};
