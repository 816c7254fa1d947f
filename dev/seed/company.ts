import { LIMITS } from '@debei/core/limits';
import type { Place } from '@debei/core/schemas/place';
import { addDays, atLocal, DAY, dayOf, plus } from '@debei/core/time';
import { GROUP_COLORS } from '@debei/core/vocabulary';
import { approvePublicRequest, listPublicRequests } from '@debei/server/features/curation/requests';
import { answerEvent } from '@debei/server/features/events/answers/service';
import { createEvent } from '@debei/server/features/events/service';
import { acceptLink, shareLink } from '@debei/server/features/invitations/links';
import { makeGroupOfGuests } from '@debei/server/features/teams/service';
import type { Context } from '@debei/server/platform/context';
import { seedConversation } from './conversations';
import type { People } from './people';

/** A made-up open meetup and guests who would like company, for someone who knows nobody yet. */
export async function seedCompany(
  ctx: Context,
  { cast: { theo, finn, carla }, crowd }: People,
  places: readonly Place[],
): Promise<void> {
  const now = ctx.clock.now();
  const going = { answer: 'going', openToMeet: true } as const;
  const regulars = crowd.slice(1, 5);

  const meetup = await createEvent(ctx, theo, {
    title: 'Spieleabend für Neue',
    category: 'games',
    description: 'Komm einfach allein vorbei. Wir erklären alle Regeln.',
    startAt: atLocal(addDays(dayOf(now), 2), '19:00'),
    placeId: places.find(({ name }) => name === 'Café Würfel')?.id,
    visibility: 'public-request',
    showHost: true,
  });
  const { items } = await listPublicRequests(ctx, { limit: LIMITS.page });
  for (const { id, revision } of items)
    if (id === meetup) await approvePublicRequest(ctx, carla, id, { revision });
  for (const guest of regulars) await answerEvent(ctx, guest, meetup, going);
  await seedConversation(ctx, meetup, [
    [theo, 'Willkommen! Ihr findet uns am großen Tisch hinten.'],
  ]);

  const picks = [...ctx.catalogue.events.values()].filter(
    ({ recommended, startAt }) => recommended && startAt > now,
  );
  for (const { id } of picks.slice(0, 3))
    for (const guest of regulars.slice(1)) await answerEvent(ctx, guest, id, going);

  const earlier = { ...ctx, clock: { now: () => plus(now, -3 * DAY) } };
  const walk = await createEvent(earlier, theo, {
    title: 'Wanderung zur Cloef',
    category: 'sport',
    startAt: plus(now, -2 * DAY),
    freeAddress: 'Orscholz',
  });
  const { token } = await shareLink(earlier, theo, walk);
  for (const guest of [finn, ...regulars.slice(0, 2)]) await acceptLink(earlier, guest.id, token);
  await makeGroupOfGuests(ctx, theo, walk, { name: 'Sonntagswanderer', color: GROUP_COLORS.teal });
}
