import { LIMITS } from '@debei/core/limits';
import type { User } from '@debei/core/schemas/user';
import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { announceProfile } from './announce-profile';
import { lockUser, presentUser } from './profile';

const EDGE = 384;

// Uploads reach only these three decoders, and never that of SVG or TIFF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((kind) => `VipsForeignLoad${kind}Buffer`) });

// Decoding a large picture can take hundreds of megabytes.
const inTurn = pLimit(2);

/** An upright square JPEG. sharp copies no metadata, such as where a photo was taken. */
async function reencode(upload: Buffer): Promise<Buffer> {
  try {
    const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
    if (width * height > LIMITS.avatarPixels) throw new Refusal('image_too_large');
    return await sharp(upload, { autoOrient: true, failOn: 'error' })
      .resize(EDGE, EDGE)
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unreadable_image');
  }
}

/** Null removes the picture. Each picture has an address of its own, so caches never go stale. */
export async function setAvatar(
  ctx: Context,
  userId: string,
  upload: Buffer | null,
): Promise<User> {
  const avatar = upload && { id: randomUUID(), userId, image: await inTurn(reencode, upload) };
  const avatarId = avatar?.id ?? null;
  const saved = await ctx.stores.transaction(async (stores) => {
    const user = await lockUser(stores, userId);
    await stores.avatars.removeOfUser(userId);
    if (avatar) await stores.avatars.add(avatar);
    await stores.users.update(userId, { avatarId });
    return presentUser(ctx, { ...user, avatarId });
  });
  await announceProfile(ctx, userId);
  return saved;
}
