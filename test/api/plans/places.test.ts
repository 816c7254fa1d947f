import { DAY, HOUR, MINUTE } from '@debei/core/time';
import { askToConfirm } from '@debei/server/features/plans/asking';
import { reminderJob } from '@debei/server/features/reminders/job';
import { expect, test } from 'vitest';
import { at } from '../../support/clock';
import { planAmong } from '../../support/plans';
import { describeApi } from '../../support/use-server';

const weekly = { recurrence: 'weekly' };
const [FIRST, SECOND] = ['2027-06-08', '2027-06-15'];

describeApi('places', (server) => {
  async function askAfter(ms) {
    server.clock.advance(ms);
    await Promise.all([askToConfirm.run(server.ctx), askToConfirm.run(server.ctx)]);
  }

  test('later yeses wait in order, and move up for a no, a removal, a deleted account and a new place', async () => {
    const { host, guests, path, say, seenBy, newsOf } = await planAmong(server, [...'ABCDEF'], {
      capacity: 2,
    });
    const [a, b, c, d, e, f] = guests;
    for (const guest of guests) await say(guest, 'going');
    expect(await say(c, 'going')).toMatchObject({
      counts: { going: 2 },
      waitingCount: 5,
      myAnswer: 'going',
      myWaitingPlace: 2,
    });
    expect((await c.get(`/calendar?from=${FIRST}&to=${FIRST}`)).items).toMatchObject([
      { goingCount: 2, capacity: 2, myWaitingPlace: 2 },
    ]);

    for (const [act, next] of [
      [() => say(a, 'no'), b],
      [() => host.delete(`${path}/guests/${b.id}`), c],
      [() => c.delete('/me'), d],
      [() => host.patch(path, { capacity: 3 }), e],
    ]) {
      await act();
      expect((await seenBy(next)).myWaitingPlace).toBeNull();
      expect(await newsOf(next)).toEqual(['movedUp']);
    }
    await host.patch(path, { capacity: 1 });
    expect(await seenBy(f)).toMatchObject({ counts: { going: 3 }, myWaitingPlace: 1 });
    server.clock.set(at(`${FIRST} 17:30`));
    await reminderJob.run(server.ctx);
    await server.runJobs();
    expect(server.mailer.to(f.email), 'only the invitation, and no reminder').toHaveLength(1);
    await host.patch(path, { capacity: null });
    expect(await seenBy(f)).toMatchObject({ counts: { going: 4 }, waitingCount: 0 });
  });

  test('companions count, push nobody out, and stay until they are changed', async () => {
    const {
      host,
      guests: [a, b, c],
      say,
      seenBy,
    } = await planAmong(server, [...'ABC'], { capacity: 4, maxCompanions: 2 });
    await expect(say(a, 'going', null, { companions: 3 })).rejects.toMatchObject({
      fields: { companions: 'too_many:2' },
    });
    await say(a, 'going', null, { companions: 1 });
    expect((await say(a, 'going')).counts.going).toBe(3);
    expect((await say(b, 'going', null, { companions: 1 })).myWaitingPlace).toBe(1);
    expect(await say(c, 'going')).toMatchObject({ counts: { going: 4 }, myWaitingPlace: null });
    await expect(say(a, 'going', null, { companions: 2 })).rejects.toMatchObject({
      code: 'not_enough_places',
    });
    await say(a, 'maybe');
    expect(await seenBy(host)).toMatchObject({ counts: { going: 4, maybe: 1 }, waitingCount: 0 });
    expect((await b.get('/me/export')).answers).toMatchObject([{ companions: 1, byHost: false }]);
  });

  test('in a series a week off frees that week only, and coming back means waiting', async () => {
    const {
      guests: [a, b],
      path,
      say,
      seenBy,
      newsOf,
    } = await planAmong(server, [...'AB'], { ...weekly, capacity: 2 });
    const turnsOf = async (person) =>
      (await seenBy(person)).occurrences.slice(0, 3).map((date) => date.myWaitingPlace);
    await say(a, 'going');
    await say(b, 'going');
    await say(a, 'no', SECOND);
    expect(await turnsOf(b)).toEqual([1, null, 1]);
    expect(await newsOf(b)).toEqual(['movedUp']);
    await a.delete(`${path}/rsvp?occurrenceDate=${SECOND}`);
    expect([await turnsOf(a), await turnsOf(b)]).toEqual([
      [null, 1, null],
      [1, null, 1],
    ]);
  });

  test('where each week is confirmed, a yes holds for one date and the silent are asked once, three days before', async () => {
    const {
      host,
      guests: [a, away],
      path,
      say,
      seenBy,
      newsOf,
    } = await planAmong(server, [...'AB'], { ...weekly, confirmEachDate: true });
    const byLink = await server.member();
    await byLink.post(`/invites/${(await host.post(`${path}/invite-link`)).token}/accept`);
    await say(away, 'no');
    expect((await seenBy(byLink)).occurrences.slice(0, 2).map((date) => date.myAnswer)).toEqual([
      'going',
      null,
    ]);

    server.clock.set(at('2027-06-05 18:58'));
    await askAfter(MINUTE);
    expect(await newsOf(a)).toEqual([]);
    for (const wait of [2 * MINUTE, HOUR]) {
      await askAfter(wait);
      expect([await newsOf(a), await newsOf(byLink)]).toEqual([['confirm'], []]);
    }
    await askAfter(7 * DAY);
    expect([await newsOf(byLink), await newsOf(away)]).toEqual([['confirm'], []]);
    expect(server.mailer.to(byLink.email).at(-1).text).toContain('Are you in this time?');
  });

  test('a date that was moved past another is asked about before its new day, and so is the other', async () => {
    const {
      host,
      guests: [a],
      path,
      newsOf,
    } = await planAmong(server, ['A'], { ...weekly, confirmEachDate: true });
    await host.patch(`${path}/dates/${FIRST}`, { startAt: at('2027-06-19 19:00') });
    server.clock.set(at('2027-06-12 19:00'));
    await askAfter(MINUTE);
    expect(await newsOf(a)).toEqual(['moved', 'confirm']);
    await askAfter(4 * DAY);
    expect(await newsOf(a)).toEqual(['moved', 'confirm', 'confirm']);
  });

  test('asking for confirmation later on keeps the weeks that were and the next', async () => {
    const {
      host,
      guests: [a],
      path,
      say,
      seenBy,
    } = await planAmong(server, ['A'], weekly);
    await say(a, 'going');
    server.clock.set(at('2027-06-10 12:00'));
    await host.patch(path, { confirmEachDate: true });
    const answers = await Promise.all(
      [FIRST, SECOND, '2027-06-22'].map(async (day) => (await seenBy(a, day)).myAnswer),
    );
    expect(answers).toEqual(['going', 'going', null]);
  });

  test('the host reminds the silent once a day', async () => {
    const {
      host,
      guests: [a, b],
      path,
      say,
      seenBy,
      newsOf,
    } = await planAmong(server, [...'AB']);
    await say(a, 'no');
    expect((await host.post(`${path}/nudge`)).nudgedAt).toBe(server.clock.now());
    await expect(host.post(`${path}/nudge`)).rejects.toMatchObject({ code: 'already_reminded' });
    expect([await newsOf(a), await newsOf(b), (await seenBy(b)).nudgedAt]).toEqual([
      [],
      ['nudge'],
      null,
    ]);
    server.clock.advance(DAY);
    await host.post(`${path}/nudge`);
    expect(await newsOf(b)).toEqual(['nudge', 'nudge']);
  });

  test("the host's entry is marked, told and the guest's to overrule, and only guests get one", async () => {
    const {
      host,
      guests: [a],
      path,
      say,
      newsOf,
    } = await planAmong(server, ['A']);
    const enter = ({ id }) => host.put(`${path}/guests/${id}/answer`, { answer: 'going' });
    await enter(a);
    expect((await enter(a)).attendees[1]).toMatchObject({
      id: a.id,
      answer: 'going',
      byHost: true,
    });
    expect(await newsOf(a)).toEqual(['answerEntered']);
    expect((await say(a, 'maybe')).attendees[0]).toMatchObject({ answer: 'maybe', byHost: false });
    await expect(enter(await server.member())).rejects.toMatchObject({ code: 'not_found' });
  });
});
