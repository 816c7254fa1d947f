import { LIMITS } from '@debei/core/limits';
import sharp, { type Metadata } from 'sharp';
import { Refusal } from '../refusal';
import type { PictureScaler, Scaled } from './scaler';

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

export const scalePicture: PictureScaler = async (upload, sizes) => {
  try {
    if (isTooLarge(await sharp(upload, { limitInputPixels: false }).metadata()))
      throw new Refusal('image_too_large');
    const scaled: Scaled[] = [];
    for (const { format, quality, ...size } of sizes) {
      const { data: image, info } = await sharp(upload, { autoOrient: true, failOn: 'error' })
        .resize({ ...size, withoutEnlargement: size.fit === 'inside' })
        .flatten({ background: 'white' })
        .toFormat(format, { quality })
        .toBuffer({ resolveWithObject: true });
      scaled.push({ image, width: info.width, height: info.height });
    }
    return scaled;
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unreadable_image');
  }
};
