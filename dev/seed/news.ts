/** Made-up changes of plan, so that there is news to read. */
import { addDays, atLocal, dayOf, type Instant } from '@debei/core/time';
import { answerEvent } from '@debei/server/features/events/answers/service';
import {
  cancelEvent,
  createEvent,
  editEvent,
  skipDate,
} from '@debei/server/features/events/service';
import type { Context } from '@debei/server/platform/context';
import { seedConversation } from './conversations';
import type { People } from './people';

export async function seedNews(
  ctx: Context,
  { nele, jonas, mara, lea }: People['cast'],
): Promise<void> {
  const inDays = (days: number, time: string): Instant =>
    atLocal(addDays(dayOf(ctx.clock.now()), days), time);
  const inviteeIds = [nele.id, jonas.id];

  const hike = await createEvent(ctx, lea, {
    title: 'Wanderung zur Saarschleife',
    category: 'sport',
    startAt: inDays(2, '10:00'),
    freeAddress: 'Mettlach',
    inviteeIds,
  });
  const run = await createEvent(ctx, lea, {
    title: 'Laufrunde am Staden',
    category: 'sport',
    startAt: inDays(5, '07:30'),
    recurrence: 'weekly',
    freeAddress: 'Am Staden, Saarbrücken',
    inviteeIds,
  });
  const party = await createEvent(ctx, mara, {
    title: 'Maras Geburtstag',
    category: 'nightlife',
    startAt: inDays(4, '19:00'),
    freeAddress: 'Kirchweg 3, Saarlouis',
    inviteeIds,
  });
  for (const id of [hike, run, party]) await answerEvent(ctx, nele, id, { answer: 'going' });
  await seedConversation(ctx, run, [
    [lea, 'Fünf Kilometer, ganz gemütlich.'],
    [nele, 'Und danach Kaffee!'],
  ]);
  await seedConversation(ctx, party, [
    [mara, 'Bei mir wird es zu eng. Ich such was Größeres.'],
    [nele, 'Ich bring Kuchen mit, egal wohin.'],
  ]);

  await cancelEvent(ctx, lea, hike, 'Ich hab mir den Fuß verknackst. Wir holen das nach!');
  await skipDate(ctx, lea, run, dayOf(inDays(5, '07:30')));
  await editEvent(ctx, mara, party, {
    startAt: inDays(5, '20:00'),
    freeAddress: 'Talstraße 8, Homburg',
  });
}
