/** Made-up friendships, groups and plans, made through the services as members would make them. */
import type { Place } from '@debei/core/schemas/place';
import { addDays, atLocal, dayOf, HOUR, plus, tonightSpan, type Instant } from '@debei/core/time';
import { GROUP_COLORS } from '@debei/core/vocabulary';
import { setAvailability } from '@debei/server/features/availability/service';
import { answerEvent } from '@debei/server/features/events/answers/service';
import { createEvent } from '@debei/server/features/events/service';
import { requestFriendship } from '@debei/server/features/friends/requests';
import { createGroup } from '@debei/server/features/groups/service';
import type { Context } from '@debei/server/platform/context';
import { seedConversation } from './conversations';
import type { People } from './people';

export async function seedSocialLife(
  ctx: Context,
  cast: People['cast'],
  places: readonly Place[],
): Promise<void> {
  const { nele, jonas, mara, lea, samir, theo } = cast;
  const now = ctx.clock.now();
  const inDays = (days: number, time: string): Instant => atLocal(addDays(dayOf(now), days), time);
  const placeId = (name: string): string | null =>
    places.find((place) => place.name === name)?.id ?? null;

  const circle = [nele, jonas, mara, lea, samir];
  for (const one of circle) {
    for (const other of circle)
      if (one !== other) await requestFriendship(ctx, one.id, other.username);
  }
  await requestFriendship(ctx, theo.id, nele.username);

  const players = [nele.id, mara.id, samir.id];
  const team = await createGroup(ctx, jonas.id, {
    name: 'Hallenkicker',
    color: GROUP_COLORS.green,
    memberIds: players,
  });
  const flat = await createGroup(ctx, nele.id, {
    name: 'WG und Co.',
    color: GROUP_COLORS.blue,
    memberIds: [mara.id, lea.id],
  });

  await setAvailability(ctx, mara.id, {
    ...tonightSpan(now),
    mood: 'games',
    note: 'Wer hat Lust auf Doppelkopf?',
  });
  await setAvailability(ctx, jonas.id, {
    from: now,
    to: plus(now, 5 * HOUR),
    mood: 'food',
    note: null,
  });

  const football = await createEvent(ctx, jonas, {
    title: 'Kicken in der Halle',
    category: 'sport',
    description: 'Fünf gegen fünf. Die Hallenmiete teilen wir.',
    startAt: inDays(1, '18:00'),
    endAt: inDays(1, '19:30'),
    recurrence: 'weekly',
    placeId: placeId('Soccerhalle Ost'),
    groupId: team.id,
    wholeGroup: true,
  });
  for (const player of [nele, mara, samir])
    await answerEvent(ctx, player, football, { answer: 'going' });
  await seedConversation(ctx, football, [
    [jonas, 'Die Halle ist morgen ab 17:45 offen.'],
    [mara, 'Uns fehlt noch einer. Kennt ihr wen?'],
    [nele, 'Ich frag Samir.'],
    [samir, 'Bin dabei! Brauche ich Hallenschuhe?'],
  ]);

  const brunch = await createEvent(ctx, nele, {
    title: 'WG-Brunch',
    category: 'food',
    startAt: inDays(3, '11:00'),
    freeAddress: 'Lindenallee 12, Saarbrücken',
    groupId: flat.id,
    inviteeIds: [mara.id, lea.id, jonas.id],
  });
  await answerEvent(ctx, mara, brunch, { answer: 'going' });
  await answerEvent(ctx, lea, brunch, { answer: 'maybe' });
  await seedConversation(ctx, brunch, [
    [nele, 'Kaffee und Eier hab ich. Wer bringt Weck mit?'],
    [mara, 'Mach ich, und Lyoner dazu.'],
  ]);

  await createEvent(ctx, lea, {
    title: 'Kochabend bei Lea',
    category: 'food',
    startAt: inDays(1, '20:00'),
    endAt: inDays(1, '22:00'),
    freeAddress: 'St. Ingbert',
    visibility: 'friends',
  });
  await createEvent(ctx, samir, {
    title: 'Kino und danach Pizza',
    category: 'culture',
    startAt: inDays(4, '19:45'),
    placeId: placeId('Kino Kulisse'),
    inviteeIds: [nele.id, jonas.id],
  });
  await createEvent(ctx, mara, {
    title: 'Offene Doppelkopfrunde',
    category: 'games',
    description: 'Wir bringen es dir auch bei.',
    startAt: inDays(9, '19:00'),
    placeId: placeId('Café Würfel'),
    visibility: 'public-request',
  });
}
