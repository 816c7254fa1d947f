import { MOOD_CATEGORIES, restOf, withoutEdges } from '@debei/core/availability';
import type { Suggestion } from '@debei/core/schemas/availability';
import type { Context, Viewer } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { suggestEvents } from '../discover/ranking';

const SUGGESTIONS = 3;

/** Public events that suit a friend's free time and mood, by the viewer's score. */
export async function suggestFor(
  ctx: Context,
  viewer: Viewer,
  friendId: string,
): Promise<Suggestion[]> {
  const { stores, clock } = ctx;
  const friendship = await stores.friendships.between([viewer.id, friendId]);
  if (friendship?.status !== 'accepted') throw new Refusal('not_found');
  const [free] = await stores.availability.ofUsers([friendId]);
  const rest = free && restOf(free, clock.now());
  if (!rest) return [];

  const cards = await suggestEvents(ctx, viewer, {
    span: withoutEdges(rest),
    categories: free.mood ? MOOD_CATEGORIES[free.mood] : undefined,
    limit: SUGGESTIONS,
  });
  const invitations = await stores.guests.ofUser(friendId);
  return cards.map((card) => ({
    ...card,
    invited: invitations.some(
      ({ eventId, inviterId }) => eventId === card.id && inviterId === viewer.id,
    ),
  }));
}
