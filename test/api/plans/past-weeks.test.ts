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
