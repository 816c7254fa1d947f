import type { User } from '@debei/core/schemas/user';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import { reencode } from '../../platform/pictures';
import { profileChanged } from './hooks';
import { presentUser } from './profile';
import { write } from './write';

const EDGE = 384;

const toAvatar = (upload: Buffer): Promise<Buffer> =>
  reencode(upload, (picture) =>
    picture.resize(EDGE, EDGE).flatten({ background: 'white' }).jpeg({ quality: 82 }).toBuffer(),
  );

/** Null removes the picture. Each picture has an address of its own, so caches never go stale. */
export async function setAvatar(
  ctx: Context,
  userId: string,
  upload: Buffer | null,
): Promise<User> {
  const avatar = upload && { id: randomUUID(), userId, image: await toAvatar(upload) };
  const avatarId = avatar?.id ?? null;
  return write(ctx, { id: userId }, async (tx, user) => {
    await tx.stores.avatars.removeOfUser(userId);
    if (avatar) await tx.stores.avatars.add(avatar);
    await tx.stores.users.update(userId, { avatarId });
    await tx.raise(profileChanged, { userId });
    return presentUser(ctx, { ...user, avatarId });
  });
}
