import { dayOf } from '@debei/core/time';
import { expect, test } from 'vitest';
import { createClient } from '../support/client';
import { planAmong } from '../support/plans';
import { useServer } from '../support/use-server';
import { aProcess, nextWeek } from './stage';

/** Only sets the scene; the players never talk to it. */
const backstage = useServer();

test('a rush from two processes fills exactly the places, and those who wait move up in their order', async () => {
  backstage.clock.set(new Date().toISOString());
  const startAt = nextWeek();
  const firstDay = dayOf(startAt);
  const { host, guests, say, seenBy } = await planAmong(backstage, Array(30).fill('Player'), {
    startAt,
    recurrence: 'weekly',
    capacity: 10,
  });
  const servers = await Promise.all([0, 1].map(() => aProcess(backstage.database.url)));
  const players = guests.map(({ id, token }, index) => ({
    id,
    ...createClient(servers[index % 2].url, token),
  }));
  async function standing() {
    const { attendees, counts } = await seenBy(host);
    const going = attendees.filter(({ id, answer }) => answer === 'going' && id !== host.id);
    const line = going
      .filter((each) => each.waitingPlace)
      .sort((a, b) => a.waitingPlace - b.waitingPlace);
    expect(counts.going).toBe(10);
    expect(line.map((each) => each.waitingPlace)).toEqual(line.map((_, index) => index + 1));
    return {
      seated: going.filter((each) => !each.waitingPlace).map(({ id }) => id),
      line: line.map(({ id }) => id),
    };
  }

  await Promise.all(
    players.map((player, index) => say(player, 'going', index % 3 ? firstDay : null)),
  );
  const before = await standing();
  expect(before.line).toHaveLength(21);

  const leaving = before.seated.slice(0, 5);
  await Promise.all(
    players.map((player) => say(player, leaving.includes(player.id) ? 'no' : 'going', firstDay)),
  );
  const after = await standing();
  expect(after.seated.sort()).toEqual(
    [...before.seated.slice(5), ...before.line.slice(0, 5)].sort(),
  );
  expect(after.line).toEqual(before.line.slice(5));
});
