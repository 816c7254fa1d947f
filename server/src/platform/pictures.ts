/** Decodes pictures that others send, within bounds on memory. */
import { LIMITS } from '@debei/core/limits';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal } from './refusal';

// Uploads reach only these three decoders, and never that of SVG or TIFF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((kind) => `VipsForeignLoad${kind}Buffer`) });
sharp.cache(false);
sharp.concurrency(1);

const inTurn = pLimit(1);
/** Enough for a progressive photo of 13 megapixels. */
const MOST_DECODED_BYTES = 80_000_000;

type Decoder = ReturnType<typeof sharp>;

/** A plain JPEG or PNG is read line by line. The others lie in memory whole. */
function isTooLarge(picture: Awaited<ReturnType<Decoder['metadata']>>): boolean {
  const { format, width, height, channels, depth, isProgressive } = picture;
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  const linesHeld = isProgressive || format === 'webp' ? height : Math.min(height, 500);
  return (
    width * height > LIMITS.avatarPixels ||
    width * linesHeld * channels * bytesPerSample > MOST_DECODED_BYTES
  );
}

/** `encode` gets it upright. sharp copies no metadata, such as where a photo was taken. */
export const reencode = <Result>(
  upload: Buffer,
  encode: (picture: Decoder) => Promise<Result>,
): Promise<Result> =>
  inTurn(async () => {
    try {
      if (isTooLarge(await sharp(upload, { limitInputPixels: false }).metadata()))
        throw new Refusal('image_too_large');
      return await encode(sharp(upload, { autoOrient: true, failOn: 'error' }));
    } catch (error) {
      throw error instanceof Refusal ? error : new Refusal('unreadable_image');
    }
  });
