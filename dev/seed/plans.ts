/** A made-up poll, and a weekly game with more players than places. */
import type { Place } from '@debei/core/schemas/place';
import { addDays, atLocal, dayOf, type Day } from '@debei/core/time';
import { answerEvent } from '@debei/server/features/events/answers/service';
import { createEvent } from '@debei/server/features/events/service';
import { editDate } from '@debei/server/features/plans/dates';
import type { Context } from '@debei/server/platform/context';
import { seedConversation } from './conversations';
import type { People } from './people';

export async function seedPlans(
  ctx: Context,
  cast: People['cast'],
  places: readonly Place[],
): Promise<void> {
  const { nele, jonas, mara, lea, samir } = cast;
  const inDays = (days: number): Day => addDays(dayOf(ctx.clock.now()), days);
  const inviteeIds = [jonas.id, mara.id, lea.id, samir.id];

  const days = [3, 5, 6].map(inDays);
  const barbecue = await createEvent(ctx, nele, {
    title: 'Schwenken im Garten',
    category: 'food',
    startAt: atLocal(inDays(3), '18:00'),
    dateOptions: days.map((day) => atLocal(day, '18:00')),
    freeAddress: 'Lindenallee 12, Saarbrücken',
    maxCompanions: 1,
    inviteeIds,
  });
  for (const [voter, votes] of [
    [mara, ['no', 'going', 'going']],
    [lea, ['maybe', 'going', 'no']],
    [samir, ['going', 'going', 'maybe']],
  ] as const) {
    for (const [index, answer] of votes.entries())
      await answerEvent(ctx, voter, barbecue, { answer, occurrenceDate: days[index] });
  }

  const doubles = await createEvent(ctx, nele, {
    title: 'Badminton-Doppel',
    category: 'sport',
    startAt: atLocal(inDays(2), '19:00'),
    endAt: atLocal(inDays(2), '20:30'),
    recurrence: 'weekly',
    placeId: places.find(({ name }) => name === 'Sportpark Saarwiesen')?.id,
    capacity: 4,
    maxCompanions: 1,
    confirmEachDate: true,
    inviteeIds,
  });
  await answerEvent(ctx, mara, doubles, { answer: 'going', companions: 1 });
  for (const player of [samir, jonas]) await answerEvent(ctx, player, doubles, { answer: 'going' });
  await seedConversation(ctx, doubles, [
    [mara, 'Ich bring meine Schwester mit.'],
    [nele, 'Gern, ich hab noch einen Schläger übrig.'],
  ]);
  await editDate(
    ctx,
    nele,
    { id: doubles, day: inDays(16) },
    { startAt: atLocal(inDays(17), '20:00') },
  );
}
