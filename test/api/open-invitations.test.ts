import { DAY, plus } from '@debei/core/time';
import { expect, test } from 'vitest';
import { at } from '../support/clock';
import { describeApi } from '../support/use-server';

const thursdays = { title: 'Football', startAt: at('2027-06-03 18:00'), recurrence: 'weekly' };

describeApi('open invitations', (server) => {
  async function friends() {
    const [mara, lea] = [await server.member('Mara'), await server.member('Lea')];
    await server.befriend(mara, lea);
    return {
      mara,
      lea,
      invite: (title, start, more = {}) =>
        lea.post('/events', { title, startAt: at(start), inviteeIds: [mara.id], ...more }),
      open: async () => (await mara.get('/calendar/invitations')).items,
    };
  }

  test('they wait, soonest first, until they are answered, cancelled, taken back or over', async () => {
    const { mara, lea, invite, open } = await friends();
    const answered = await invite('Answered', '2027-06-09 18:00');
    const cancelled = await invite('Cancelled', '2027-06-08 18:00');
    const withdrawn = await invite('Withdrawn', '2027-06-07 18:00');
    await invite('Missed', '2027-06-02 18:00');
    await invite('Wedding', '2028-05-06 14:00');
    expect((await open()).map(({ title, invitedBy }) => `${title} ${invitedBy.username}`)).toEqual(
      ['Missed', 'Withdrawn', 'Cancelled', 'Answered', 'Wedding'].map((title) => `${title} lea`),
    );

    await mara.post(`/events/${answered.id}/rsvp`, { answer: 'no' });
    await lea.post(`/events/${cancelled.id}/cancel`);
    await lea.delete(`/events/${withdrawn.id}/guests/${mara.id}`);
    server.clock.set(at('2027-06-02 21:00'));
    expect(await open()).toMatchObject([{ title: 'Wedding' }]);
    await mara.put(`/blocks/${lea.id}`);
    expect(await open()).toEqual([]);
  });

  test('they come 100 a page', async () => {
    const { mara, lea } = await friends();
    const createdAt = server.clock.now();
    const starts = Array.from({ length: 101 }, (_, index) => plus(createdAt, (index + 1) * DAY));
    const events = await server.publicEvents(starts.toReversed().map((startAt) => ({ startAt })));
    const guest = { userId: mara.id, inviterId: lea.id, status: 'invited', occurrenceDate: null };
    await server.stores.guests.add(events.map(({ id }) => ({ ...guest, eventId: id, createdAt })));
    const first = await mara.get('/calendar/invitations');
    expect(first.items.map(({ startAt }) => startAt)).toEqual(starts.slice(0, 100));
    expect(await mara.get(`/calendar/invitations?cursor=${first.nextCursor}`)).toMatchObject({
      items: [{ startAt: starts[100] }],
      nextCursor: null,
    });
  });

  test('a series asks at its next date, until any of its dates is answered', async () => {
    const { mara, invite, open } = await friends();
    const { id } = await invite('Football', '2027-06-03 18:00', thursdays);
    server.clock.set(at('2027-06-04 12:00'));
    expect(await open()).toMatchObject([{ occurrenceDate: '2027-06-10', invitedDate: null }]);
    await mara.post(`/events/${id}/rsvp`, { answer: 'going', occurrenceDate: '2027-06-17' });
    expect(await open()).toEqual([]);
  });

  test('an invitation to one date of a public series is about that date alone', async () => {
    const { mara, lea, open } = await friends();
    const { id } = await server.publicEvent(thursdays);
    const occurrenceDate = '2027-06-17';
    await lea.post(`/events/${id}/guests`, { inviteeIds: [mara.id], occurrenceDate });
    expect((await mara.get('/calendar?from=2027-06-01&to=2027-06-30')).items).toMatchObject([
      { occurrenceDate, source: 'friends' },
    ]);
    await mara.post(`/events/${id}/rsvp`, { answer: 'going', occurrenceDate: '2027-06-10' });
    expect(await open()).toMatchObject([{ occurrenceDate, invitedDate: occurrenceDate }]);
    await mara.post(`/events/${id}/rsvp`, { answer: 'maybe', occurrenceDate });
    expect(await open()).toEqual([]);
  });
});
