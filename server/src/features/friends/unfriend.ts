import type { Context } from '../../platform/context';
import { write } from '../accounts/write';
import { announceTies } from './announce';
import { peopleParted } from './hooks';

export const unfriend = (ctx: Context, userId: string, friendId: string): Promise<void> =>
  write(ctx, { id: userId, with: [friendId] }, async (tx) => {
    const pair = [userId, friendId] as const;
    const friendship = await tx.stores.friendships.between(pair);
    if (friendship?.status !== 'accepted') return;
    await tx.stores.friendships.remove([friendship.id]);
    announceTies(tx, 'friends', pair);
    await tx.raise(peopleParted, { pair });
  });
