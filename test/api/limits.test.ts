/** The limits that no single feature's tests cover. */
import { byId } from '@debei/core/collections';
import { ANSWERS } from '@debei/core/vocabulary';
import { newUser } from '@debei/server/features/accounts/new-user';
import { expect, test } from 'vitest';
import { at } from '../support/clock';
import { describeApi } from '../support/use-server';

const plan = { title: 'Party', startAt: at('2027-06-05 20:00') };

async function guestPages(host, id: string) {
  const pages = [await host.get(`/events/${id}`)];
  while (pages.at(-1).guestsCursor)
    pages.push(await host.get(`/events/${id}/guests?cursor=${pages.at(-1).guestsCursor}`));
  return pages;
}

describeApi('limits', (server) => {
  test('a body past 64 kB is refused by name', async () => {
    const { status, body } = await (
      await server.member()
    ).request('POST', '/events', { ...plan, padding: 'x'.repeat(65_536) });
    expect([status, body.message]).toEqual([413, expect.stringContaining('64 kB')]);
  });

  test('an event takes 500 invitees and no more, at once or in turns', async () => {
    const host = await server.member();
    const friends = Array.from({ length: 501 }, (_, n) => ({
      ...newUser(`friend${n}@example.org`, 'en', server.clock.now()),
      username: `friend${n}`,
    }));
    await server.stores.users.add(friends);
    await server.befriend(host, ...friends);
    const ids = friends.map(({ id }) => id);
    await expect(host.post('/events', { ...plan, inviteeIds: ids })).rejects.toMatchObject({
      fields: { inviteeIds: 'too_many:500' },
    });
    const { id } = await host.post('/events', { ...plan, inviteeIds: ids.slice(1) });
    await expect(host.post(`/events/${id}/guests`, { inviteeIds: [ids[0]] })).rejects.toMatchObject(
      { code: 'too_many_invitees' },
    );
    const pages = await guestPages(host, id);
    expect(pages.map(({ unanswered }) => unanswered.length)).toEqual([99, 100, 100, 100, 100, 1]);
    expect(byId(pages.flatMap(({ unanswered }) => unanswered)).size).toBe(500);
  });

  test('a long guest list comes answer by answer, and goes on past a suspended guest', async () => {
    const [host, now] = [await server.member(), server.clock.now()];
    const { id: eventId } = await host.post('/events', plan);
    const guests = Array.from({ length: 210 }, (_, n) => ({
      ...newUser(`guest${n}@example.org`, 'en', now),
      username: `guest${n}`,
      suspendedAt: n === 0 ? now : null,
    }));
    await server.stores.users.add(guests);
    await server.stores.answers.put(
      guests.map(({ id: userId }, n) => ({
        eventId,
        userId,
        occurrenceDate: null,
        answer: ANSWERS[n % 3],
        updatedAt: now,
      })),
    );
    const attendees = (await guestPages(host, eventId)).flatMap((page) => page.attendees);
    expect(attendees.map(({ answer }) => answer)).toEqual(
      ANSWERS.flatMap((answer) => Array(70).fill(answer)),
    );
  });

  test("a member's 301st write in a minute waits, while their reads and others' writes go on", async () => {
    const [busy, other] = [await server.member(), await server.member()];
    for (let write = 0; write < 300; write++)
      expect((await busy.request('POST', '/events', {})).status).toBe(400);
    const { status, body, headers } = await busy.request('POST', '/events', plan);
    expect([status, body.code]).toEqual([429, 'too_many_writes']);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    expect(await busy.get('/me')).toMatchObject({ id: busy.id });
    expect(await other.post('/events', plan)).toMatchObject({ title: 'Party' });
  });
});
