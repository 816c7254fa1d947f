import { expect, test } from 'vitest';
import { at } from '../support/clock';
import { describeApi } from '../support/use-server';

const thursdays = {
  title: 'Football',
  startAt: at('2027-06-03 18:00'),
  recurrence: 'weekly',
  recurrenceUntil: '2027-07-01',
};
const answersOf = async (person, id) =>
  (await person.get(`/events/${id}`)).occurrences.map((date) => date.myAnswer);
const namesFor = async (person, id) =>
  (await person.get(`/events/${id}`)).attendees.map(
    ({ displayName, answer }) => `${displayName} ${answer}`,
  );

describeApi('answers', (server) => {
  async function hosted(input = thursdays) {
    const [host, guest] = [await server.member('Host'), await server.member('Guest')];
    await server.befriend(host, guest);
    const { id } = await host.post('/events', { ...input, inviteeIds: [guest.id] });
    const answer = (answer, occurrenceDate, more = {}) =>
      guest.post(`/events/${id}/rsvp`, { answer, occurrenceDate, ...more });
    return { host, guest, id, answer };
  }

  test('a dated answer beats the series answer, whichever came first, and each date has its counts', async () => {
    const { host, guest, id, answer } = await hosted();
    await answer('no', '2027-06-10');
    await answer('going');
    expect(await answersOf(guest, id)).toEqual(['going', 'no', 'going', 'going']);
    expect((await host.get(`/events/${id}`)).occurrences.map(({ counts }) => counts.going)).toEqual(
      [2, 1, 2, 2],
    );
    await answer('maybe', null, { replaceDates: true });
    expect(await answersOf(guest, id)).toEqual(['maybe', 'maybe', 'maybe', 'maybe']);
  });

  test('a date that is no occurrence, is skipped or is over is refused', async () => {
    const { host, id, answer } = await hosted();
    await host.put(`/events/${id}/skipped-dates/2027-06-17`);
    for (const day of ['2027-06-11', '2027-07-01', '2027-05-27', '2027-06-17']) {
      await expect(answer('going', day)).rejects.toMatchObject({ code: 'not_an_occurrence' });
    }
    server.clock.set(at('2027-06-04 12:00'));
    await expect(answer('going', '2027-06-03')).rejects.toMatchObject({ code: 'event_over' });
  });

  test('quick taps leave one answer', async () => {
    const { host, id, answer } = await hosted();
    await Promise.all(['going', 'maybe', 'no', 'going'].map((choice) => answer(choice)));
    const { going, maybe, no } = (await host.get(`/events/${id}`)).counts;
    expect(going + maybe + no).toBe(2);
  });

  test('a new time or weekday keeps the answers of each week', async () => {
    const { host, guest, id, answer } = await hosted();
    await answer('going');
    await answer('no', '2027-06-10');
    await host.patch(`/events/${id}`, { startAt: at('2027-06-03 19:00') });
    expect(await answersOf(guest, id)).toEqual(['going', 'no', 'going', 'going']);
    await host.patch(`/events/${id}`, { startAt: at('2027-06-04 19:00') });
    expect(await answersOf(guest, id)).toEqual(['going', 'no', 'going', 'going']);
  });

  test('making an event weekly commits its guests to the first date only, and back', async () => {
    const { host, guest, id, answer } = await hosted({ title: 'Once', startAt: thursdays.startAt });
    await answer('going');
    await host.patch(`/events/${id}`, thursdays);
    expect(await answersOf(guest, id)).toEqual(['going', null, null, null]);
    expect(await answersOf(host, id)).toEqual(['going', 'going', 'going', 'going']);
    await host.patch(`/events/${id}`, { recurrence: 'none' });
    expect(await answersOf(guest, id)).toEqual(['going']);
  });

  test('only the host sees who said no and who has not answered', async () => {
    const { host, guest, id, answer } = await hosted();
    const silent = await server.member('Silent');
    await server.befriend(host, silent);
    await host.post(`/events/${id}/guests`, { inviteeIds: [silent.id] });
    await answer('no');
    expect(await namesFor(host, id)).toEqual(['Host going', 'Guest no']);
    expect(await namesFor(silent, id)).toEqual(['Host going']);
    expect((await host.get(`/events/${id}`)).unanswered).toMatchObject([{ id: silent.id }]);
    expect(await guest.get(`/events/${id}`)).toMatchObject({
      unanswered: [],
      invitedBy: { id: host.id },
    });
  });

  test("a public event shows everyone the counts, but only friends' names", async () => {
    const { id } = await server.publicEvent();
    const [me, friend, stranger] = [
      await server.member('Me'),
      await server.member('Friend'),
      await server.member('Stranger'),
    ];
    await server.befriend(me, friend);
    for (const person of [stranger, friend, me])
      await person.post(`/events/${id}/rsvp`, { answer: 'going' });
    expect(await namesFor(me, id)).toEqual(['Me going', 'Friend going']);
    expect(await stranger.get(`/events/${id}`)).toMatchObject({
      counts: { going: 3 },
      friendsGoing: [],
    });
  });

  test('answers reach the host and watchers of a public event live, and nobody else', async () => {
    const { host, guest, id, answer } = await hosted();
    const [open, stranger] = [await server.publicEvent(), await server.member()];
    const [hostSocket, strangerSocket] = [await host.connect(), await stranger.connect()];
    expect(await strangerSocket.emitWithAck('watch', { eventId: id })).toEqual({
      ok: false,
      code: 'not_found',
    });
    await strangerSocket.emitWithAck('watch', { eventId: open.id });
    await answer('going');
    await guest.post(`/events/${open.id}/rsvp`, { answer: 'going' });
    await expect
      .poll(() => new Set(hostSocket.heard('stale')))
      .toEqual(new Set([{ topic: 'event', id, only: 'answers' }, { topic: 'news' }]));
    await expect
      .poll(() => strangerSocket.heard('stale'))
      .toEqual([{ topic: 'event', id: open.id, only: 'answers' }]);
  });
});
