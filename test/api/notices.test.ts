import { MINUTE } from '@debei/core/time';
import { reminderJob } from '@debei/server/features/reminders/job';
import { describe, expect, it, vi } from 'vitest';
import { chatAmong } from '../support/chat';
import { at } from '../support/clock';
import { memberWithPhone } from '../support/phones';
import { describeApi } from '../support/use-server';

describeApi('notices', (server) => {
  const SATURDAY = { title: 'Quiz', startAt: at('2027-06-05 18:00') };

  async function people() {
    const mara = await memberWithPhone(server, 'Mara');
    const jonas = await memberWithPhone(server, 'Jonas');
    const lea = await memberWithPhone(server, 'Lea', { locale: 'de' });
    await mara.patch('/me', { notifications: { answers: false } });
    return { mara, jonas, lea };
  }
  /** Mara hosts, and the others are going. */
  async function plan(fields = {}, ...others) {
    const { mara, jonas, lea } = await people();
    const { path } = await chatAmong(server, mara, [jonas, lea, ...others], {
      ...SATURDAY,
      ...fields,
    });
    for (const guest of [jonas, lea])
      await guest.post(`${path}/rsvp`, { answer: 'going', replaceDates: true });
    return { mara, jonas, lea, path };
  }
  async function told(...members) {
    await server.runJobs();
    return members.map(({ id }) => server.push.to(id).map(({ body }) => body));
  }

  it('tells of an invitation in each language, and leads to the event', async () => {
    const { mara, jonas, lea } = await people();
    await server.befriend(mara, jonas, lea);
    const placeId = (await server.place()).id;
    const { id } = await mara.post('/events', {
      ...SATURDAY,
      placeId,
      inviteeIds: [jonas.id, lea.id],
    });
    expect(await told(mara, jonas, lea)).toEqual([
      [],
      ['Mara invites you: Sat 18:00 · Alte Werft, Saarbrücken'],
      ['Mara lädt dich ein: Sa. 18:00 · Alte Werft, Saarbrücken'],
    ]);
    expect(server.push.to(jonas.id)[0]).toMatchObject({ title: 'Quiz', path: `/events/${id}` });
    expect(server.push.to(jonas.id)[0]).not.toHaveProperty('channelId');
  });

  it('tells of a friend request, unless its sender has been blocked since', async () => {
    const { mara, jonas, lea } = await people();
    for (const { username } of [jonas, lea]) await mara.post('/friends/requests', { username });
    await lea.put(`/blocks/${mara.id}`);
    expect(await told(jonas, lea)).toEqual([
      [`Mara (@${mara.username}) wants to be your friend.`],
      [],
    ]);
    expect(server.push.to(jonas.id)[0].path).toBe('/friends');
  });

  it('tells those going or maybe of a new time or place, and of nothing else', async () => {
    const { mara, jonas, lea, path } = await plan();
    await jonas.post(`${path}/rsvp`, { answer: 'maybe' });
    await lea.post(`${path}/rsvp`, { answer: 'no' });
    for (const change of [
      { description: 'Bring a pen' },
      { startAt: at('2027-06-05 19:00') },
      { freeAddress: 'Poststraße 2, Merzig' },
      { startAt: at('2027-06-02 20:00'), freeAddress: null },
    ]) {
      await mara.patch(path, change);
      await server.runJobs();
    }
    expect(await told(mara, lea, jonas)).toEqual([
      [],
      ['Neue Zeit und neuer Ort: Morgen, 20:00 · noch offen'],
      [
        'New time: Saturday, 19:00',
        'New place: Poststraße 2, Merzig',
        'New time and place: Tomorrow, 20:00 · to be decided',
      ],
    ]);
  });

  it('tells those who meant to come of a skipped date, a restored one and an early end', async () => {
    const { mara, jonas, lea, path } = await plan({ recurrence: 'weekly' });
    await lea.post(`${path}/rsvp`, { answer: 'no', occurrenceDate: '2027-06-12' });
    for (const change of [mara.put, mara.delete]) {
      await change(`${path}/skipped-dates/2027-06-12`);
      await server.runJobs();
    }
    await mara.patch(path, { recurrenceUntil: '2027-06-20' });
    expect(await told(jonas, lea)).toEqual([
      [
        'Not taking place on Saturday, 12 June.',
        'Taking place after all: Saturday, 12 June, 18:00',
        'The series ends early. Last date: Saturday, 19 June',
      ],
      ['Die Reihe endet früher. Letzter Termin: Samstag, 19. Juni'],
    ]);
    expect(server.push.to(jonas.id)[1].path).toBe(`${path}?date=2027-06-12`);
  });

  describe('a cancellation', () => {
    it('ignores mute and switches, and goes by mail to those with no phone', async () => {
      const guest = await server.member('Gast', { locale: 'de' });
      const { mara, jonas, lea, path } = await plan({ title: 'Quiz <3' }, guest);
      await jonas.patch(`${path}/chat`, { muted: true });
      await jonas.patch('/me', { notifications: { changes: false } });
      await lea.post(`${path}/rsvp`, { answer: 'no' });
      await mara.post(`${path}/cancel`);
      expect(await told(mara, jonas, lea)).toEqual([
        [],
        ['It was planned for Saturday, 5 June 2027, 18:00.'],
        ['Geplant war: Samstag, 5. Juni 2027, 18:00.'],
      ]);
      expect(server.push.to(jonas.id)[0]).toMatchObject({ title: 'Cancelled: Quiz <3', path });
      expect(server.mailer.to(jonas.email)).toEqual([]);
      expect(server.mailer.to(guest.email)).toMatchObject([
        {
          subject: 'Abgesagt: Quiz <3',
          text: expect.stringContaining(server.url + path),
          html: expect.stringContaining('Quiz &lt;3'),
        },
      ]);
    });

    it('outlives a deleted event, and does not lead to it', async () => {
      const { jonas } = await people();
      const { id } = await server.publicEvent(SATURDAY);
      await jonas.post(`/events/${id}/rsvp`, { answer: 'going' });
      await (await server.curator()).delete(`/events/${id}`);
      await server.runJobs();
      expect(server.push.to(jonas.id)).toMatchObject([
        { title: 'Cancelled: Quiz', path: '/calendar' },
      ]);
    });

    it('mails everyone once, also when one mail is refused at first', async () => {
      const guests = await Promise.all(Array.from({ length: 7 }, () => server.member('Guest')));
      const { mara, path } = await plan({ recurrence: 'weekly' }, ...guests);
      vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('Try later'));
      await mara.post(`${path}/cancel`);
      await server.runJobs();
      server.clock.advance(MINUTE);
      await server.runJobs();
      const text = expect.stringMatching(/all later ones are cancelled\.\s+Saturday, 5 June/);
      for (const { email } of guests) expect(server.mailer.to(email)).toMatchObject([{ text }]);
    });
  });

  async function remindAt(...times: string[]) {
    for (const time of times) {
      server.clock.set(at(time));
      await reminderJob.run(server.ctx, null);
      await server.runJobs();
    }
  }

  describe('a reminder', () => {
    const reminders = async (member) =>
      (await told(member))[0].filter((body) => body.startsWith('Coming up'));

    it('comes once, two hours before, to those who are going', async () => {
      const { mara, jonas, lea, path } = await plan({ freeAddress: 'Merzig' });
      await lea.post(`${path}/rsvp`, { answer: 'maybe' });
      await remindAt('2027-06-05 15:59');
      expect(await told(jonas)).toEqual([[]]);
      await remindAt('2027-06-05 16:00');
      const reminder = [expect.stringMatching(/^Coming up: Today 18:00 · Merzig\nForecast: /)];
      const expected = [reminder, reminder, []];
      expect(await told(mara, jonas, lea)).toEqual(expected);
      // Someone who decides this late has it in mind.
      await lea.post(`${path}/rsvp`, { answer: 'going' });
      await remindAt('2027-06-05 16:01', '2027-06-05 17:59', '2027-06-05 18:01');
      expect(await told(mara, jonas, lea)).toEqual(expected);
    });

    it('comes for each date of a series, late after an outage, and never after the start', async () => {
      const { mara, jonas, path } = await plan({ recurrence: 'weekly' });
      await jonas.patch('/me', { notifications: { changes: false } });
      await jonas.post(`${path}/rsvp`, { answer: 'no', occurrenceDate: '2027-06-12' });
      await mara.put(`${path}/skipped-dates/2027-06-19`);
      await remindAt('2027-06-05 16:00', '2027-06-12 16:00', '2027-06-19 16:00');
      await remindAt('2027-06-26 17:30', '2027-07-03 18:00');
      expect(server.push.to(jonas.id).map((push) => push.path)).toEqual([
        `${path}?date=2027-06-05`,
        `${path}?date=2027-06-26`,
      ]);
    });

    it('follows a move, comes again only after a long one, and ends with a cancellation', async () => {
      const { mara, jonas, path } = await plan();
      const moveTo = (time: string) => mara.patch(path, { startAt: at(time) });
      await moveTo('2027-06-05 20:00');
      await remindAt('2027-06-05 16:00', '2027-06-05 18:00');
      await moveTo('2027-06-05 20:30');
      await remindAt('2027-06-05 18:30');
      await moveTo('2027-06-06 11:00');
      await remindAt('2027-06-06 09:00');
      await moveTo('2027-06-07 12:00');
      await mara.post(`${path}/cancel`);
      await remindAt('2027-06-07 10:00');
      expect(await reminders(jonas)).toEqual(['Coming up: Today 20:00', 'Coming up: Today 11:00']);
    });

    it('comes on the evening before an all-day event, once among several processes', async () => {
      const { jonas } = await people();
      const { id } = await server.publicEvent({
        allDay: true,
        startAt: at('2027-06-05 00:00'),
        endAt: at('2027-06-06 00:00'),
      });
      await jonas.post(`/events/${id}/rsvp`, { answer: 'going' });
      server.clock.set(at('2027-06-04 18:00'));
      await Promise.all([1, 2, 3].map(() => reminderJob.run(server.ctx, null)));
      await remindAt('2027-06-04 22:00');
      expect(await reminders(jonas)).toEqual(['Coming up: Tomorrow, all day']);
    });
  });

  it.each([
    ['friendRequests', /friend/],
    ['invitations', /invites/],
    ['changes', /New time/],
    ['reminders', /Coming up/],
  ])('switching off %s silences those alone', async (kind, words) => {
    const { mara, jonas } = await people();
    await jonas.patch('/me', { notifications: { [kind]: false } });
    const request = await mara.post('/friends/requests', { username: jonas.username });
    await server.runJobs();
    await jonas.post(`/friends/requests/${request.id}/accept`);
    const { id } = await mara.post('/events', { ...SATURDAY, inviteeIds: [jonas.id] });
    await jonas.post(`/events/${id}/rsvp`, { answer: 'going' });
    await mara.patch(`/events/${id}`, { startAt: at('2027-06-05 19:00') });
    await remindAt('2027-06-05 17:00');
    const [bodies] = await told(jonas);
    expect(bodies).toHaveLength(3);
    expect(bodies.join()).not.toMatch(words);
  });
});
