import { timeOf } from '@debei/core/time';
import { expect, test } from 'vitest';
import { at } from '../../support/clock';
import { planAmong } from '../../support/plans';
import { describeApi } from '../../support/use-server';

const tuesdays = {
  recurrence: 'weekly',
  endAt: at('2027-06-08 21:00'),
  recurrenceUntil: '2027-07-07',
  freeAddress: 'Hall, Homburg',
};
const agendaOf = async (person) =>
  (await person.get('/calendar?from=2027-06-01&to=2027-07-31')).items.map(
    ({ occurrenceDate, startAt, venue, myAnswer, status }) =>
      `${occurrenceDate.slice(5)} ${timeOf(startAt)} ${venue} ${status === 'active' ? myAnswer : 'off'}`,
  );

describeApi('changing a series', (server) => {
  test.each(['06-09', '06-16'])(
    'Tuesdays move to Wednesdays from %s: the past stays, and each week keeps its answers and its skip',
    async (day) => {
      const {
        host,
        guests: [a],
        path,
        say,
        newsOf,
      } = await planAmong(server, ['A'], tuesdays);
      const once = await server.member();
      await server.befriend(host, once);
      await host.post(`${path}/guests`, { inviteeIds: [once.id], occurrenceDate: '2027-07-06' });
      await host.put(`${path}/skipped-dates/2027-06-29`);
      await say(a, 'going');
      await say(a, 'no', '2027-06-22');
      await say(once, 'maybe', '2027-06-15');
      server.clock.set(at('2027-06-10 12:00'));

      await host.patch(path, {
        startAt: at(`2027-${day} 20:00`),
        endAt: at(`2027-${day} 22:00`),
        freeAddress: 'Park',
      });
      expect(await agendaOf(a)).toEqual([
        '06-08 19:00 Hall, Homburg going',
        '06-16 20:00 Park going',
        '06-23 20:00 Park no',
        '06-30 20:00 Park off',
        '07-07 20:00 Park going',
      ]);
      expect((await a.get('/calendar?from=2027-06-08&to=2027-06-08')).items).toHaveLength(1);
      expect((await once.get(path)).myAnswer).toBe('maybe');
      expect((await once.get('/calendar/invitations')).items).toMatchObject([
        { invitedDate: '2027-07-07' },
      ]);
      expect((await newsOf(a)).filter((kind) => kind !== 'skipped')).toEqual(['moved']);
    },
  );

  test('one date moves with its name and answers, only its people hear, and it can be put back', async () => {
    const {
      host,
      guests: [a, b],
      path,
      say,
      seenBy,
      newsOf,
    } = await planAmong(server, [...'AB'], tuesdays);
    const [place, curator] = [await server.place(), await server.curator()];
    await say(a, 'going', '2027-06-15');
    await say(b, 'going', '2027-06-22');
    const date = `${path}/dates/2027-06-15`;
    await expect(host.patch(date, { startAt: at('2027-05-20 18:00') })).rejects.toMatchObject({
      fields: { startAt: 'in_the_past' },
    });
    await host.patch(date, { startAt: at('2027-07-29 18:00'), placeId: place.id });

    expect(await seenBy(a, '2027-06-15')).toMatchObject({
      occurrence: {
        occurrenceDate: '2027-06-15',
        startAt: at('2027-07-29 18:00'),
        endAt: at('2027-07-29 20:00'),
      },
      place: { id: place.id },
      freeAddress: null,
      usual: { freeAddress: 'Hall, Homburg' },
    });
    expect((await a.get('/calendar?from=2027-07-29&to=2027-07-29')).items).toMatchObject([
      { venue: place.name, myAnswer: 'going' },
    ]);
    expect(await seenBy(b, '2027-06-22')).toMatchObject({
      freeAddress: 'Hall, Homburg',
      usual: null,
    });
    expect([await newsOf(a), await newsOf(b)]).toEqual([['moved'], []]);

    await curator.delete(`/places/${place.id}`);
    expect((await seenBy(a, '2027-06-15')).freeAddress).toContain(place.name);
    expect(await host.delete(date)).toMatchObject({
      occurrence: { startAt: at('2027-06-15 19:00') },
      usual: null,
    });
  });

  test('a week that a later start leaves out is called off, not called the end of the series', async () => {
    const {
      host,
      guests: [a],
      path,
      say,
      newsOf,
    } = await planAmong(server, ['A'], tuesdays);
    await say(a, 'going', '2027-06-08');
    await host.patch(path, { startAt: at('2027-06-15 19:00'), endAt: at('2027-06-15 21:00') });
    expect(await newsOf(a)).toEqual(['skipped']);
  });

  test('a week that took place does not open as cancelled', async () => {
    const { host, path, seenBy } = await planAmong(server, [], tuesdays);
    server.clock.set(at('2027-06-10 12:00'));
    await host.post(`${path}/cancel`);
    expect(await seenBy(host, '2027-06-08')).toMatchObject({ status: 'active', occurrences: [] });
    expect((await seenBy(host)).status).toBe('cancelled');
  });

  test('the calendar tells where a series goes on past twelve weeks', async () => {
    const { host } = await planAmong(server, [], { ...tuesdays, recurrenceUntil: '2027-09-01' });
    const { items, laterDates } = await host.get('/calendar?from=2027-08-15&to=2027-09-30');
    expect([items, laterDates].map((dates) => dates.map((date) => date.occurrenceDate))).toEqual([
      ['2027-08-17'],
      ['2027-08-24', '2027-08-31'],
    ]);
  });

  test('a friend who answered stays a guest when the event becomes private', async () => {
    const {
      host,
      guests: [a, b],
      path,
      say,
      seenBy,
      newsOf,
    } = await planAmong(server, [...'AB'], { visibility: 'friends', inviteeIds: [] });
    await say(a, 'going');
    await host.patch(path, { visibility: 'private' });
    expect((await seenBy(a)).myAnswer).toBe('going');
    await expect(seenBy(b)).rejects.toMatchObject({ code: 'not_found' });
    await host.post(`${path}/cancel`);
    expect(await newsOf(a)).toEqual(['cancelled']);
  });

  test('planning again invites link guests, but only for their own host', async () => {
    const {
      host,
      guests: [a],
      id,
      path,
    } = await planAmong(server, ['A']);
    const byLink = await server.member();
    await byLink.post(`/invites/${(await host.post(`${path}/invite-link`)).token}/accept`);
    const again = {
      title: 'Again',
      startAt: at('2027-06-15 19:00'),
      inviteeIds: [byLink.id],
      copyOf: id,
    };
    expect((await host.post('/events', again)).unanswered).toMatchObject([{ id: byLink.id }]);
    await expect(a.post('/events', again)).rejects.toMatchObject({ code: 'not_friends' });
  });
});
