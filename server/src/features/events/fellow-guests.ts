/** What a guest learns of the others beyond the guest list. */
import { answersOn, isAttending, rowsOn } from '@debei/core/answers';
import type { Person } from '@debei/core/schemas/user';
import type { Day } from '@debei/core/time';
import { isAmongStrangers } from '@debei/core/visibility';
import type { Actor, Context, Viewer } from '../../platform/context';
import { loadPeople } from '../accounts/people';
import { sees, type Opened } from './access';
import type { AnsweredDate } from './answers/turnout-stores';

export async function isOpenToMeet(
  { stores }: Context,
  viewer: Actor,
  { eventId, day }: AnsweredDate,
): Promise<boolean> {
  return (
    rowsOn(await stores.answers.ofEvents([eventId], [viewer.id]), day).get(viewer.id)?.openToMeet ??
    false
  );
}

/** Those whom the viewer blocked and may run into. Among strangers that would tell where someone goes. */
export async function blockedGuests(
  ctx: Context,
  viewer: Pick<Viewer, 'id' | 'blocks'>,
  { event, sight }: Opened,
  day: Day,
): Promise<Person[]> {
  const ids = (viewer.blocks ?? [])
    .filter(({ blockerId }) => blockerId === viewer.id)
    .map(({ blockedId }) => blockedId);
  if (ids.length === 0 || sight !== 'full' || isAmongStrangers(event) || event.hostId === viewer.id)
    return [];
  const [given, tied] = await Promise.all([
    ctx.stores.answers.ofEvents([event.id], ids),
    ctx.stores.ties.of(ids.map((userId) => ({ eventId: event.id, userId }))),
  ]);
  const answers = answersOn(given, day);
  const guests = tied.filter(
    ({ userId, ties }) =>
      sees(event, userId, ties) &&
      (answers.has(userId) ? isAttending(answers.get(userId)) : ties.guest),
  );
  return [
    ...(
      await loadPeople(
        ctx,
        guests.map(({ userId }) => userId),
      )
    ).values(),
  ];
}
