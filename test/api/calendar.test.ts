import { agendas } from '@debei/core/calendar/days';
import { daySpan } from '@debei/core/time';
import { GROUP_COLORS } from '@debei/core/vocabulary';
import { afterEach, expect, test } from 'vitest';
import { at } from '../support/clock';
import { describeApi } from '../support/use-server';

const JUNE = '/calendar?from=2027-06-01&to=2027-06-30';
const saturday = { startAt: at('2027-06-05 18:00') };
const thursdays = {
  title: 'Football',
  startAt: at('2027-06-03 18:00'),
  recurrence: 'weekly',
  recurrenceUntil: '2027-07-01',
};

const listed = async (person, ...fields) =>
  (await person.get(JUNE)).items.map((item) => fields.map((field) => `${item[field]}`).join(' '));
const publicOn = async (person, day) =>
  (await person.get(`/calendar/${day}/public`)).items.map(({ title }) => title);
const answer = (person, { id }, answer, occurrenceDate?) =>
  person.post(`/events/${id}/rsvp`, { answer, occurrenceDate });

describeApi('the calendar', (server) => {
  // Public events are in everyone's calendar, so none may outlast its test.
  afterEach(async () => {
    const { catalogue, events } = server.stores;
    const left = await catalogue.eventsAround(daySpan('2026-01-01', '2029-01-01'));
    await events.remove(left.map(({ id }) => id));
  });

  async function friends() {
    const [mara, lea] = [await server.member('Mara'), await server.member('Lea')];
    await server.befriend(mara, lea);
    return { mara, lea };
  }

  test('an event is a friend’s or public until one attends it, and has its group’s colour throughout', async () => {
    const { mara, lea } = await friends();
    const group = await server.group(lea, [mara]);
    const dinner = await lea.post('/events', {
      ...saturday,
      title: 'Dinner',
      visibility: 'friends',
      groupId: group.id,
    });
    const place = await server.place();
    const gig = await server.publicEvent({ title: 'Gig', startAt: at('2027-06-05 21:00'), place });
    await answer(lea, gig, 'going');
    expect(await mara.get(JUNE)).toMatchObject({
      items: [
        { eventId: dinner.id, source: 'friends', color: GROUP_COLORS.green, hostName: 'Lea' },
      ],
      publicCounts: { '2027-06-05': 1 },
    });
    expect((await mara.get('/calendar/2027-06-05/public')).items).toMatchObject([
      { source: 'public', venue: place.name, friendsGoing: { name: 'Lea', count: 1 } },
    ]);

    await answer(mara, dinner, 'going');
    await answer(mara, gig, 'maybe');
    expect(await listed(mara, 'title', 'source', 'color', 'myAnswer', 'goingCount')).toEqual([
      `Dinner own ${GROUP_COLORS.green} going 2`,
      'Gig own null maybe 1',
    ]);
    expect((await mara.get(JUNE)).publicCounts).toEqual({});
    expect(await publicOn(mara, '2027-06-05')).toEqual([]);
  });

  test('it lists exactly the members’ events that one can open', async () => {
    const { mara, lea } = await friends();
    const [teammate, blocker, stranger] = await Promise.all(
      ['Teammate', 'Blocker', 'Stranger'].map((name) => server.member(name)),
    );
    const shared = { visibility: 'friends' };
    const team = { ...shared, groupId: (await server.group(lea, [mara, teammate, blocker])).id };
    const plan = (host, title, fields = {}) =>
      host.post('/events', { ...saturday, title, ...fields });
    const events = [
      await plan(lea, 'Removed', shared),
      await plan(stranger, 'Linked'),
      await plan(lea, 'Private'),
      await plan(lea, 'Invited', { inviteeIds: [mara.id] }),
      await plan(lea, 'Shared', { ...shared, groupId: (await server.group(lea)).id }),
      await plan(teammate, 'Team', team),
      await plan(blocker, 'Blocked', team),
      await plan(stranger, 'Strange', shared),
    ];
    await lea.delete(`/events/${events[0].id}/guests/${mara.id}`);
    const { token } = await stranger.post(`/events/${events[1].id}/invite-link`);
    await mara.post(`/invites/${token}/accept`);
    await answer(mara, events[4], 'going');
    await blocker.put(`/blocks/${mara.id}`);

    expect((await listed(mara, 'title', 'groupName', 'color')).sort()).toEqual([
      'Invited null null',
      'Linked null null',
      'Shared null null',
      `Team Kickers ${GROUP_COLORS.green}`,
    ]);
    const ids = await listed(mara, 'eventId');
    for (const { id } of events) {
      const opens = await mara.get(`/events/${id}`).then(Boolean, () => false);
      expect(opens).toBe(ids.includes(id));
    }
    await expect(server.anonymous.get(JUNE)).rejects.toMatchObject({ status: 401 });
  });

  test('a declined date and a skipped one stay, and are marked', async () => {
    const { mara, lea } = await friends();
    const series = await lea.post('/events', { ...thursdays, inviteeIds: [mara.id] });
    await answer(mara, series, 'going');
    await answer(mara, series, 'no', '2027-06-10');
    await lea.put(`/events/${series.id}/skipped-dates/2027-06-17`);
    await answer(mara, await server.publicEvent(saturday), 'no');
    expect(await listed(mara, 'occurrenceDate', 'source', 'myAnswer', 'status')).toEqual([
      '2027-06-03 own going active',
      '2027-06-05 own no active',
      '2027-06-10 own no active',
      '2027-06-17 own going cancelled',
      '2027-06-24 own going active',
    ]);
    expect((await mara.get(JUNE)).publicCounts).toEqual({});
  });

  test('one date of a public series is one’s own, and the others stay public', async () => {
    const mara = await server.member();
    await answer(mara, await server.publicEvent(thursdays), 'going', '2027-06-10');
    const { items, publicCounts } = await mara.get(JUNE);
    expect(items).toMatchObject([{ occurrenceDate: '2027-06-10', source: 'own' }]);
    expect(publicCounts).toEqual({ '2027-06-03': 1, '2027-06-17': 1, '2027-06-24': 1 });
  });

  test('a cancelled event stays for those who answered, and for nobody else', async () => {
    const { mara, lea } = await friends();
    const [jonas, curator] = [await server.member('Jonas'), await server.curator()];
    await server.befriend(lea, jonas);
    const dinner = await lea.post('/events', {
      ...saturday,
      title: 'Dinner',
      visibility: 'friends',
    });
    const gig = await server.publicEvent({ title: 'Gig', startAt: at('2027-06-06 20:00') });
    await answer(mara, dinner, 'maybe');
    await answer(mara, gig, 'going');
    await lea.post(`/events/${dinner.id}/cancel`);
    await curator.post(`/events/${gig.id}/cancel`);
    expect(await listed(mara, 'title', 'status')).toEqual(['Dinner cancelled', 'Gig cancelled']);
    const { items, publicCounts } = await jonas.get(JUNE);
    expect([items, publicCounts]).toEqual([[], {}]);
  });

  test('a cancelled endless series marks the dates that it had ahead, and neither past nor later ones', async () => {
    const { mara, lea } = await friends();
    const endless = { ...thursdays, recurrenceUntil: null, inviteeIds: [mara.id] };
    const series = await lea.post('/events', endless);
    await answer(mara, series, 'going');
    server.clock.set(at('2027-06-12 12:00'));
    await lea.post(`/events/${series.id}/cancel`);
    expect(await listed(mara, 'status')).toEqual(['active', 'active', 'cancelled', 'cancelled']);

    server.clock.set(at('2027-06-30 12:00'));
    const { items } = await mara.get('/calendar?from=2027-09-01&to=2027-09-30');
    expect(items).toMatchObject([{ occurrenceDate: '2027-09-02', status: 'cancelled' }]);
  });

  test.each([
    ['23:00 to 05:00 is on both days', '2027-06-11 23:00', '2027-06-12 05:00', [11, 12]],
    ['20:00 to 00:00 is on one day', '2027-06-11 20:00', '2027-06-12 00:00', [11]],
    ['23:00 with no end is on one day', '2027-06-11 23:00', null, [11]],
    ['00:30, which is 22:30Z, is on the day of the region', '2027-06-12 00:30', null, [12]],
    ['a festival is on each of its days', '2027-06-10 16:00', '2027-06-12 12:00', [10, 11, 12]],
  ])('%s', async (title, start, end, dates) => {
    const mara = await server.member();
    const fields = { title, startAt: at(start), endAt: end && at(end) };
    await mara.post('/events', fields);
    await server.publicEvent(fields);
    const month = await mara.get(JUNE);
    expect(month.items).toHaveLength(1);
    for (const date of [10, 11, 12, 13]) {
      const day = `2027-06-${date}`;
      const counts = [
        agendas(month.items, month).get(day).length,
        month.publicCounts[day] ?? 0,
        (await mara.get(`/calendar?from=${day}&to=${day}`)).items.length,
        (await publicOn(mara, day)).length,
      ];
      expect(counts, day).toEqual(Array(4).fill(Number(dates.includes(date))));
    }
  });

  test.each(['2026-11-03', '2027-05-20', '2027-08-15', '2028-03-01'])(
    'public events are counted and listed outside Discover’s window, on %s',
    async (day) => {
      const mara = await server.member();
      await server.publicEvent({ title: 'Fair', startAt: at(`${day} 10:00`) });
      const { publicCounts } = await mara.get(`/calendar?from=${day}&to=${day}`);
      expect(publicCounts).toEqual({ [day]: 1 });
      expect(await publicOn(mara, day)).toEqual(['Fair']);
    },
  );

  test('a day’s pages start with what is still to come, and end with what is over', async () => {
    const mara = await server.member();
    await server.publicEvents([
      { title: 'Breakfast', startAt: at('2027-06-01 08:00') },
      { title: 'Exhibition', startAt: at('2027-05-01 10:00'), endAt: at('2027-07-01 18:00') },
      { title: 'Party', startAt: at('2027-06-01 22:00') },
      { title: 'Lunch', startAt: at('2027-06-01 12:30') },
    ]);
    const path = '/calendar/2027-06-01/public?limit=2';
    const first = await mara.get(path);
    server.clock.set(at('2027-06-01 20:00'));
    const second = await mara.get(`${path}&cursor=${first.nextCursor}`);
    expect([first, second].map(({ items }) => items.map(({ title }) => title))).toEqual([
      ['Lunch', 'Party'],
      ['Exhibition', 'Breakfast'],
    ]);
    expect(second.nextCursor).toBeNull();
  });

  test('a range has up to 100 days, and bad input is refused with its cause', async () => {
    const mara = await server.member();
    const instants = `from=${at('2027-06-01 00:00')}&to=${at('2027-09-09 00:00')}`;
    expect(await mara.get(`/calendar?${instants}`)).toMatchObject({
      from: '2027-06-01',
      to: '2027-09-08',
    });
    for (const [path, fields] of [
      ['?from=2027-06-01&to=2027-09-09', { to: 'too_many_days:100' }],
      ['?from=2027-06-02&to=2027-06-01', { to: 'end_before_start' }],
      ['?from=2027-02-30&to=2027-03-01', { from: 'invalid' }],
      ['/2027-06-01/public?cursor=nonsense', { cursor: 'invalid' }],
      ['/2027-06-01/public?limit=101', { limit: 'too_many:100' }],
    ]) {
      await expect(mara.get(`/calendar${path}`)).rejects.toMatchObject({ status: 400, fields });
    }
  });
});
