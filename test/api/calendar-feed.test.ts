import { DAY } from '@debei/core/time';
import { expect, test } from 'vitest';
import { readCalendar } from '../support/calendar-reader';
import { at } from '../support/clock';
import { describeApi } from '../support/use-server';

const startAt = at('2027-06-05 18:00');
const brief = (dates) => dates.map(({ start, status }) => `${start} ${status}`);

describeApi('a member’s own calendar', (server) => {
  async function plan(fields = {}) {
    const [host, guest] = [await server.member('Jonas'), await server.member('Mara')];
    await server.befriend(host, guest);
    const { id } = await host.post('/events', {
      title: 'Barbecue',
      startAt,
      inviteeIds: [guest.id],
      ...fields,
    });
    const path = `/events/${id}`;
    return {
      host,
      guest,
      id,
      path,
      answer: (answer, occurrenceDate?) => guest.post(`${path}/rsvp`, { answer, occurrenceDate }),
      file: async (query = '') => readCalendar(await guest.get(`${path}/calendar.ics${query}`)),
    };
  }
  async function feedOf(member) {
    const { url } = await member.post('/me/calendar-feed');
    return readCalendar(await (await fetch(url)).text());
  }

  test('the address needs no session, and lasts until it is reset or the account ends', async () => {
    const mara = await server.member();
    const { url } = await mara.post('/me/calendar-feed');
    expect(await mara.post('/me/calendar-feed')).toEqual({ url });
    const reply = await fetch(url);
    expect(reply.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
    expect(await reply.text()).toContain('REFRESH-INTERVAL;VALUE=DURATION:PT1H');
    expect(JSON.stringify(await mara.get('/me/export'))).not.toContain(url.split('/').at(-2));

    await mara.delete('/me/calendar-feed');
    const next = await mara.post('/me/calendar-feed');
    expect([(await fetch(url)).status, (await fetch(next.url)).status]).toEqual([404, 200]);
    await mara.delete('/me');
    expect((await fetch(next.url)).status).toBe(404);
  });

  test('an entry keeps its UID, and its SEQUENCE rises with each change and with nothing else', async () => {
    const { host, guest, id, path, answer } = await plan();
    expect(await feedOf(guest)).toEqual([]);
    expect(await feedOf(host)).toMatchObject([
      { uid: id, start: '06-05 18:00', end: '06-05 21:00' },
    ]);
    async function leaveAndReturn() {
      await answer('no');
      expect(await feedOf(guest)).toEqual([]);
      await answer('going');
    }

    let last = -1;
    for (const [change, expected] of [
      [() => answer('maybe'), { status: 'TENTATIVE' }],
      [() => answer('going'), { status: 'CONFIRMED' }],
      [() => host.patch(path, { startAt: at('2027-06-26 19:00') }), { start: '06-26 19:00' }],
      [() => host.patch(path, { freeAddress: 'Merzig' }), { location: 'Merzig' }],
      [leaveAndReturn, { status: 'CONFIRMED' }],
      [() => host.post(`${path}/cancel`), { status: 'CANCELLED' }],
    ]) {
      await change();
      const entries = await feedOf(guest);
      expect(entries).toMatchObject([{ uid: id, ...expected }]);
      expect(entries[0].sequence).toBeGreaterThan(last);
      last = entries[0].sequence;
      server.clock.advance(DAY);
      expect(await feedOf(guest)).toEqual(entries);
    }
  });

  test('a public event’s change shows with no other request in between', async () => {
    const [mara, curator, { id }] = [
      await server.member(),
      await server.curator(),
      await server.publicEvent(),
    ];
    await mara.post(`/events/${id}/rsvp`, { answer: 'going' });
    const { url } = await mara.post('/me/calendar-feed');
    await curator.patch(`/events/${id}`, { title: 'Night market' });
    expect(await (await fetch(url)).text()).toContain('SUMMARY:Night market');
  });

  test('a guest who is removed loses the event', async () => {
    const { host, guest, path, answer } = await plan();
    await answer('going');
    await host.delete(`${path}/guests/${guest.id}`);
    expect(await feedOf(guest)).toEqual([]);
  });

  test('going to one date of an endless series gives that date', async () => {
    const { guest, answer, file } = await plan({ recurrence: 'weekly' });
    expect(await file()).toHaveLength(6);
    expect(brief(await file('?date=2027-06-12'))).toEqual(['06-12 18:00 CONFIRMED']);
    await answer('going', '2027-06-19');
    for (const dates of [await file(), await file('?date=2027-06-05'), await feedOf(guest)])
      expect(brief(dates)).toEqual(['06-19 18:00 CONFIRMED']);
  });

  test('a series leaves out declined and skipped dates, and follows a moved one', async () => {
    const { host, guest, id, path, answer, file } = await plan({
      recurrence: 'weekly',
      recurrenceUntil: '2027-07-11',
    });
    await answer('going');
    await answer('no', '2027-06-12');
    await answer('maybe', '2027-06-19');
    await host.put(`${path}/skipped-dates/2027-06-26`);
    await host.patch(`${path}/dates/2027-07-03`, {
      startAt: at('2027-07-04 12:00'),
      freeAddress: 'Merzig',
    });
    for (const dates of [await file(), await feedOf(guest)]) {
      expect(brief(dates)).toEqual([
        '06-05 18:00 CONFIRMED',
        '06-19 18:00 TENTATIVE',
        '07-04 12:00 CONFIRMED',
        '07-10 18:00 CONFIRMED',
      ]);
      expect(dates[2]).toMatchObject({ uid: `${id}-2027-07-03`, location: 'Merzig' });
    }

    server.clock.set(at('2027-06-10 12:00'));
    await host.post(`${path}/cancel`);
    const statuses = (await feedOf(guest)).map(({ status }) => status);
    expect(statuses).toEqual(['CONFIRMED', 'CANCELLED', 'CANCELLED', 'CANCELLED']);
  });

  test('a vote and a place on the waiting list are tentative', async () => {
    const poll = await plan({ dateOptions: [startAt, at('2027-06-06 15:00')] });
    await poll.answer('going', '2027-06-06');
    expect(brief(await feedOf(poll.guest))).toEqual(['06-06 15:00 TENTATIVE']);

    const full = await plan({ capacity: 2, maxCompanions: 1 });
    await full.host.post(`${full.path}/rsvp`, { answer: 'going', companions: 1 });
    await full.answer('going');
    expect(brief(await feedOf(full.guest))).toEqual(['06-05 18:00 TENTATIVE']);
  });
});
