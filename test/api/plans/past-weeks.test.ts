import { addDays } from '@debei/core/time';
import { ANSWERS } from '@debei/core/vocabulary';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, START } from '../../support/clock';
import { planAmong } from '../../support/plans';
import { describeApi } from '../../support/use-server';

const week = (number: number) => addDays('2027-06-08', 7 * number);

describeApi('the weeks that are over', (server) => {
  const playWeek = (number: number) => server.clock.set(at(`${week(number)} 23:00`));

  test('keep whoever leaves, and gain nobody who joins', async () => {
    const {
      guests: [leaver, joiner],
      path,
      say,
    } = await planAmong(server, [...'AB'], { recurrence: 'weekly' });
    const agendaOf = async (person) =>
      (await person.get(`/calendar?from=${week(0)}&to=${week(3)}`)).items.map(
        ({ myAnswer, goingCount }) => `${myAnswer} ${goingCount}`,
      );
    await say(leaver, 'going');
    await say(leaver, 'maybe', week(1));
    playWeek(1);
    await say(leaver, 'no', null, { replaceDates: true });
    await say(joiner, 'going');
    playWeek(2);
    await joiner.delete(`${path}/rsvp`);

    expect(await agendaOf(leaver)).toEqual(['going 2', 'maybe 1', 'no 2', 'no 1']);
    expect(await agendaOf(joiner)).toEqual(['null 2', 'null 1', 'going 2', 'null 1']);
    expect((await joiner.get('/chats')).items).toEqual([]);
  });

  test('tell who has replied, and who must hear that the series is called off', async () => {
    const plan = await planAmong(server, [...'AB'], {
      recurrence: 'weekly',
      visibility: 'friends',
    });
    const { host, path, say, newsOf } = plan;
    const [picky, silent] = plan.guests;
    const uninvited = await server.member();
    await server.befriend(host, uninvited);
    for (const person of [picky, uninvited]) await say(person, 'going', week(0));
    playWeek(1);
    await host.patch(path, { startAt: at(`${week(2)} 20:00`) });
    const news = () => Promise.all([picky, silent, uninvited].map(newsOf));
    expect(await news()).toEqual([[], ['moved'], []]);
    await host.post(`${path}/cancel`);
    expect((await news()).map((kinds) => kinds.includes('cancelled'))).toEqual([true, true, true]);
  });

  /** Two weeks are over. A came to both, and B waited for a place on the first and said maybe to the second. */
  async function afterTwoWeeks(fields = {}) {
    const plan = await planAmong(server, [...'AB'], {
      recurrence: 'weekly',
      capacity: 2,
      ...fields,
    });
    const { host, say, seenBy } = plan;
    const [a, b] = plan.guests;
    await say(a, 'going');
    await say(a, 'going', week(1));
    await say(b, 'going');
    await say(b, 'maybe', week(1));
    playWeek(1);
    const whoCame = () =>
      Promise.all(
        [0, 1].map(async (number) => {
          const { occurrence, counts, waitingCount } = await seenBy(host, week(number));
          return { startAt: occurrence.startAt, counts, waitingCount };
        }),
      );
    const days = async () =>
      (await host.get(`/calendar?from=${week(0)}&to=${week(5)}`)).items.map(
        ({ occurrenceDate }) => occurrenceDate,
      );
    return { ...plan, a, b, days, whoCame, past: await whoCame() };
  }

  test.each([
    ['is removed', ({ host, path, a }) => host.delete(`${path}/guests/${a.id}`)],
    ['is blocked', ({ host, a }) => host.put(`/blocks/${a.id}`)],
    ['blocks the host', ({ host, a }) => a.put(`/blocks/${host.id}`)],
  ])('keep a guest who %s, and who loses all else', async (_, part) => {
    const plan = await afterTwoWeeks();
    const { host, a, b, path, past, whoCame, say, seenBy, newsOf } = plan;
    await say(a, 'maybe', week(3));
    await part(plan);
    await part(plan);
    await host.patch(path, { freeAddress: 'Park' });

    expect(await whoCame()).toEqual(past);
    for (const number of [2, 3])
      expect(await seenBy(b, week(number))).toMatchObject({
        counts: { going: 2, maybe: 0 },
        myWaitingPlace: null,
      });
    await expect(seenBy(a, week(0))).rejects.toMatchObject({ status: 404 });
    expect((await a.get(`/calendar?from=${week(0)}&to=${week(3)}`)).items).toEqual([]);
    expect((await a.get('/chats')).items).toEqual([]);
    expect(await newsOf(a)).toEqual([]);
    expect((await a.get(`/blocks/${host.id}/effects`)).youLeave).toEqual([]);
  });

  test('tell only the host who has been removed since', async () => {
    const { host, a, b, path, seenBy } = await afterTwoWeeks();
    await host.delete(`${path}/guests/${a.id}`);
    const removedFor = async (person) =>
      (await seenBy(person, week(0))).attendees.filter(({ removed }) => removed);
    expect(await removedFor(host)).toMatchObject([{ id: a.id }]);
    expect(await removedFor(b)).toEqual([]);
  });

  test.each([
    ['is made a single event', { recurrence: 'none' }, []],
    [
      'is made a single event on a day to come',
      { recurrence: 'none', startAt: at('2027-06-23 20:00') },
      ['2027-06-23'],
    ],
    ['gets an end before them', { recurrenceUntil: week(1) }, []],
  ])('stay when the series %s', async (_, edit, coming) => {
    const { host, a, path, days, past, whoCame, seenBy, newsOf } = await afterTwoWeeks();
    await host.patch(path, edit);
    await host.patch(path, edit);

    expect(await days()).toEqual([week(0), week(1), ...coming]);
    expect(await whoCame()).toEqual(past);
    expect((await seenBy(a)).myAnswer).toBe('going');
    expect(await newsOf(a)).toContain('shortened');
  });

  test('gain none when a series that had ended goes on', async () => {
    const { host, path, days, past, whoCame } = await afterTwoWeeks({ recurrenceUntil: week(2) });
    playWeek(3);
    await host.patch(path, { recurrenceUntil: null });
    expect(await days()).toEqual([0, 1, 4, 5].map(week));
    expect(await whoCame()).toEqual(past);
  });

  test('gain none that was skipped', async () => {
    const { host, path } = await afterTwoWeeks();
    const skip = `${path}/skipped-dates/${week(2)}`;
    await host.put(skip);
    playWeek(2);
    await expect(host.delete(skip)).rejects.toMatchObject({ code: 'event_over' });
  });

  test('a single event that is over and gets a new day leaves out whoever was blocked since', async () => {
    const { host, guests, path, say, seenBy } = await planAmong(server, [...'AB'], { capacity: 2 });
    for (const guest of guests) await say(guest, 'going');
    playWeek(0);
    await host.put(`/blocks/${guests[0].id}`);
    expect(await seenBy(guests[1])).toMatchObject({ counts: { going: 2 }, myWaitingPlace: 1 });
    await host.patch(path, { startAt: at(`${week(1)} 19:00`) });
    expect(await seenBy(guests[1])).toMatchObject({ counts: { going: 2 }, myWaitingPlace: null });
  });

  test('a single event that is over gives nobody the place of a guest who is removed', async () => {
    const { host, guests, path, say, seenBy } = await planAmong(server, [...'AB'], { capacity: 2 });
    for (const guest of guests) await say(guest, 'going');
    playWeek(0);
    await host.delete(`${path}/guests/${guests[0].id}`);
    expect(await seenBy(guests[1])).toMatchObject({ counts: { going: 2 }, myWaitingPlace: 1 });
    expect((await guests[0].get('/chats')).items).toEqual([]);
  });

  const step = fc.record({
    guest: fc.nat(2),
    answer: fc.constantFrom('going', ...ANSWERS, null),
    ahead: fc.constantFrom(null, null, 0, 1),
    edit: fc.constantFrom(
      null,
      null,
      null,
      { capacity: 3 },
      { capacity: null },
      { confirmEachDate: true },
      { freeAddress: 'Park' },
    ),
  });
  const weeks = fc.array(fc.array(step, { minLength: 2, maxLength: 4 }), {
    minLength: 3,
    maxLength: 3,
  });

  test('read the same after any answers and edits', () =>
    fc.assert(
      fc.asyncProperty(weeks, async (stepsByWeek) => {
        server.clock.set(START);
        const { host, guests, path, say, seenBy } = await planAmong(server, [...'ABC'], {
          recurrence: 'weekly',
          capacity: 2,
        });
        async function whoCame(number: number) {
          const { counts, attendees, waitingCount } = await seenBy(host, week(number));
          return { counts, attendees, waitingCount };
        }
        const played = [];
        for (const [number, steps] of stepsByWeek.entries()) {
          for (const { guest, answer, ahead, edit } of steps) {
            if (answer)
              await say(guests[guest], answer, ahead === null ? null : week(number + ahead));
            else await guests[guest].delete(`${path}/rsvp`);
            if (edit) await host.patch(path, edit);
          }
          played.push(await whoCame(number));
          playWeek(number);
        }
        expect(await Promise.all(played.map((_, number) => whoCame(number)))).toEqual(played);
      }),
      { numRuns: 10 },
    ));
});
