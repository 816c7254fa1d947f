import { PICTURE_SIZES, type PictureSizeName } from '@debei/core/pictures';
import type { Picture } from '@debei/core/schemas/picture';
import { randomUUID } from 'node:crypto';
import { rgbaToThumbHash } from 'thumbhash';
import type { Actor, Context } from '../../platform/context';
import type { PictureSize, Scaled } from '../../platform/pictures/scaler';
import type { WriteContext } from '../../platform/write';
import { write } from '../accounts/write';

/** Thirty rows and the ten tiles above them stay under 400 kB, whatever the pictures show. */
export const SIZES: Record<PictureSizeName, PictureSize> = {
  row: { width: 240, height: 240, fit: 'cover', format: 'webp', quality: 70, mostBytes: 7_000 },
  tile: { width: 560, height: 280, fit: 'cover', format: 'webp', quality: 70, mostBytes: 18_000 },
  // Messengers drop a preview picture of more than 300 kB.
  screen: {
    width: 1440,
    height: 1440,
    fit: 'inside',
    format: 'jpeg',
    quality: 80,
    mostBytes: 290_000,
  },
};

/** ThumbHash takes at most 100 pixels each way. */
const PIXELS: PictureSize = { width: 64, height: 64, fit: 'inside', format: 'raw', quality: 100 };

/**
 * Scales and stores an image, or refuses it. The result is the value for an event's or a place's
 * `picture`, and any number may share it. One that nothing has after a week is removed.
 */
export async function storePicture(
  ctx: WriteContext & Pick<Context, 'scalePicture'>,
  upload: Buffer,
  {
    id = randomUUID(),
    uploader,
    credit = null,
  }: { id?: string; uploader?: Actor; credit?: string | null } = {},
): Promise<Picture> {
  const sizes = [...PICTURE_SIZES.map((name) => SIZES[name]), PIXELS];
  const [row, tile, screen, pixels] = (await ctx.scalePicture(upload, sizes)) as [
    Scaled,
    Scaled,
    Scaled,
    Scaled,
  ];
  const hash = rgbaToThumbHash(pixels.width, pixels.height, pixels.image);
  const picture = {
    id,
    width: screen.width,
    height: screen.height,
    placeholder: Buffer.from(hash).toString('base64'),
  };
  await write(ctx, uploader ?? null, ({ stores, now }) =>
    stores.pictures.add({
      ...picture,
      row: row.image,
      tile: tile.image,
      screen: screen.image,
      uploaderId: uploader?.id ?? null,
      isDraft: true,
      createdAt: now,
    }),
  );
  return { ...picture, credit };
}
