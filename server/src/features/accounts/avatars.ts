import type { User } from '@debei/core/schemas/user';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import type { PictureSize } from '../../platform/pictures/scaler';
import { markStale } from '../../platform/write';
import { profileChanged } from './hooks';
import { presentUser } from './profile';
import { write } from './write';

const SIZE: PictureSize = { width: 384, height: 384, fit: 'cover', format: 'jpeg', quality: 82 };

/** Null removes the picture. Each picture has an address of its own, so caches never go stale. */
export async function setAvatar(
  ctx: Context,
  userId: string,
  upload: Buffer | null,
): Promise<User> {
  const [scaled] = upload ? await ctx.scalePicture(upload, [SIZE]) : [];
  const avatar = scaled && { id: randomUUID(), userId, image: scaled.image };
  const avatarId = avatar?.id ?? null;
  return write(ctx, { id: userId }, async (tx, user) => {
    await tx.stores.avatars.removeOfUser(userId);
    if (avatar) await tx.stores.avatars.add(avatar);
    await tx.stores.users.update(userId, { avatarId });
    await tx.raise(profileChanged, { userId });
    markStale(tx, [userId], { topic: 'me' });
    return presentUser(ctx, { ...user, avatarId });
  });
}
