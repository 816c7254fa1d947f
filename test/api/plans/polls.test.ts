import { MINUTE } from '@debei/core/time';
import { GROUP_COLORS } from '@debei/core/vocabulary';
import { accountSuspended } from '@debei/server/features/accounts/hooks';
import { write } from '@debei/server/features/accounts/write';
import { expect, test } from 'vitest';
import { at } from '../../support/clock';
import { planAmong } from '../../support/plans';
import { describeApi } from '../../support/use-server';

const [THU, SAT, LATE] = ['2027-06-03', '2027-06-05', '2027-07-20'];
const dateOptions = [at(`${THU} 19:00`), at(`${SAT} 18:00`), at(`${LATE} 19:00`)];
const poll = { title: 'Dinner', startAt: dateOptions[0], endAt: at(`${THU} 22:00`), dateOptions };

describeApi('polls', (server) => {
  test('votes show for each day, a no only to the host, and become the answers of the picked one', async () => {
    const {
      host,
      guests: [a, b, c],
      path,
      say,
      seenBy,
      newsOf,
    } = await planAmong(server, [...'ABC'], poll);
    await say(a, 'going', SAT);
    await say(a, 'no', THU);
    await say(b, 'going', THU);
    const votesOf = async (viewer, voter) =>
      (await seenBy(viewer)).voters.find(({ id }) => id === voter.id).votes;
    expect(await votesOf(host, a)).toEqual(['no', 'going', null]);
    expect(await votesOf(b, a)).toEqual([null, 'going', null]);
    expect((await seenBy(c)).occurrences.map(({ counts }) => counts.going)).toEqual([2, 2, 1]);
    expect((await c.get('/calendar/invitations')).items).toMatchObject([{ optionCount: 3 }]);
    const invitation = async () => (await c.get('/activity')).items.at(-1);
    expect(await invitation()).toMatchObject({ canVote: true, question: null });

    const pick = (occurrenceDate) => host.post(`${path}/pick-date`, { occurrenceDate });
    await expect(pick('2027-06-04')).rejects.toMatchObject({ code: 'not_an_occurrence' });
    await pick(SAT);
    expect(await pick(SAT)).toMatchObject({
      startAt: dateOptions[1],
      endAt: at(`${SAT} 21:00`),
      dateOptions: [],
      counts: { going: 2, no: 0 },
    });
    await expect(pick(THU)).rejects.toMatchObject({ code: 'already_decided' });
    expect([(await seenBy(a)).myAnswer, (await seenBy(b)).myAnswer]).toEqual(['going', null]);
    for (const guest of [a, b, c]) expect(await newsOf(guest)).toEqual(['datePicked']);
    expect(await invitation()).toMatchObject({ canVote: false, question: { myAnswer: null } });
  });

  test('its chat and its group’s list know that the day is open, until one is picked', async () => {
    const host = await server.member('Nele');
    const group = await host.post('/groups', { name: 'Flat', color: GROUP_COLORS.blue });
    const { id } = await host.post('/events', { ...poll, category: 'food', groupId: group.id });
    const marks = () =>
      Promise.all(
        ['/chats', `/groups/${group.id}/events`].map(
          async (path) => (await host.get(path)).items[0].isPoll,
        ),
      );
    expect(await marks()).toEqual([true, true]);
    await host.post(`/events/${id}/pick-date`, { occurrenceDate: SAT });
    expect(await marks()).toEqual([false, false]);
  });

  test.each(['cancelled', 'paused'])('one that is %s names no day as its date', async (kind) => {
    const {
      host,
      guests: [a],
      path,
      say,
      newsOf,
    } = await planAmong(server, ['A'], poll);
    await say(a, 'going', SAT);
    if (kind === 'cancelled') await host.post(`${path}/cancel`);
    else await write(server.ctx, null, (tx) => tx.raise(accountSuspended, { userId: host.id }));
    expect(await newsOf(a)).toEqual([kind]);
    const [{ body }] = (await a.get('/activity')).items;
    const { text } = server.mailer.to(a.email).at(-1);
    expect(text).toContain(body);
    expect(text).not.toMatch(/Jun/);
  });

  test('until then its days are tentative, nothing reminds, and its link outlives the first day', async () => {
    const {
      host,
      guests: [a],
      path,
      say,
    } = await planAmong(server, ['A'], poll);
    const { token } = await host.post(`${path}/invite-link`);
    await say(a, 'going', THU);
    server.clock.set(at(`${THU} 17:30`));
    await server.runJobs();
    expect(server.mailer.to(a.email), 'only the invitation').toHaveLength(1);
    server.clock.set(at('2027-07-01 12:00'));
    expect((await a.get(`/calendar?from=${LATE}&to=${LATE}`)).items).toMatchObject([
      { tentative: true },
    ]);
    expect((await server.anonymous.get(`/invites/${token}`)).title).toBe('Dinner');
  });

  test('votes take no places, and get them in the order in which they were cast', async () => {
    const { host, guests, path, say, seenBy } = await planAmong(server, [...'ABC'], {
      ...poll,
      capacity: 2,
    });
    for (const guest of guests.toReversed()) {
      server.clock.advance(MINUTE);
      expect((await say(guest, 'going', SAT)).myWaitingPlace).toBeNull();
    }
    await host.post(`${path}/pick-date`, { occurrenceDate: SAT });
    expect(
      await Promise.all(guests.map(async (guest) => (await seenBy(guest)).myWaitingPlace)),
    ).toEqual([2, 1, null]);
  });

  test('those who have blocked each other are hidden from each other in the grid', async () => {
    const {
      guests: [a, b],
      say,
      seenBy,
    } = await planAmong(server, [...'AB'], poll);
    for (const guest of [a, b]) await say(guest, 'going', SAT);
    await a.put(`/blocks/${b.id}`);
    for (const guest of [a, b])
      expect((await seenBy(guest)).voters.map(({ displayName }) => displayName)).toEqual([
        guest.displayName,
        'Host',
      ]);
  });

  test.each([
    [{ dateOptions: [dateOptions[0]] }, { dateOptions: 'too_few_days:2' }],
    [{ dateOptions: Array(9).fill(dateOptions[0]) }, { dateOptions: 'too_many_days:8' }],
    [{ dateOptions: [dateOptions[0], at(`${THU} 21:00`)] }, { dateOptions: 'same_day' }],
    [{ dateOptions: dateOptions.slice(1) }, { dateOptions: 'invalid' }],
    [{ recurrence: 'weekly' }, { dateOptions: 'invalid' }],
    [{ visibility: 'public-request' }, { visibility: 'poll_not_public' }],
  ])('what makes no poll is refused (%#)', async (input, fields) => {
    const host = await server.member();
    await expect(host.post('/events', { ...poll, ...input })).rejects.toMatchObject({ fields });
  });
});
