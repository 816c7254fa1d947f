import { at } from './clock';
import type { TestServer } from './test-server';

/** A host's event, to which their friends with these names are invited. */
export async function planAmong(server: TestServer, names: string[], fields = {}) {
  const [host, ...guests] = await Promise.all(
    ['Host', ...names].map((name) => server.member(name)),
  );
  await server.befriend(host, ...guests);
  const { id } = await host.post('/events', {
    title: 'Football',
    startAt: at('2027-06-08 19:00'),
    inviteeIds: guests.map((guest) => guest.id),
    ...fields,
  });
  await server.runJobs();
  const path = `/events/${id}`;
  return {
    id,
    path,
    host,
    guests,
    say: (person, answer: string, occurrenceDate?: string, more = {}) =>
      person.post(`${path}/rsvp`, { answer, occurrenceDate, ...more }),
    seenBy: (person, day?: string) => person.get(day ? `${path}?occurrenceDate=${day}` : path),
    /** The kinds in someone's news since their invitation, the oldest first. */
    async newsOf(person) {
      await server.runJobs();
      const { items } = await person.get('/activity');
      return items
        .map(({ kind }) => kind)
        .filter((kind) => kind !== 'invitation')
        .reverse();
    },
  };
}
