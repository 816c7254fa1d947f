/** Every kind of notice: how it comes about, what it says, and the ways that it does not take. */
import { chatMailJob } from '@debei/server/features/chat/mail';
import { deskMailJob } from '@debei/server/features/curation/desk-mail';
import { changeEvents } from '@debei/server/features/events/changes';
import { askToConfirm } from '@debei/server/features/plans/asking';
import { reminderJob } from '@debei/server/features/reminders/job';
import type { Job } from '@debei/server/platform/jobs/jobs';
import type { Member } from '../../support/arrange';
import { say } from '../../support/chat';
import { at } from '../../support/clock';
import { report } from '../../support/curation';
import { calendar, clearSources, entry, eventsOf, importFile } from '../../support/imports';
import type { TestServer } from '../../support/test-server';

const QUIZ = {
  title: 'Quiz',
  startAt: at('2027-06-05 18:00'),
  freeAddress: 'Poststraße 2, Merzig',
};
const WEEKLY = { recurrence: 'weekly' };
const POLL = { dateOptions: [QUIZ.startAt, at('2027-06-06 18:00')] };
const SKIP = '/skipped-dates/2027-06-12';

/** The reader, and a friend of theirs who hosts. */
export async function sceneFor(server: TestServer, reader: Member) {
  const host = await server.member('Mara');
  await server.befriend(host, reader);
  async function invited(fields = {}) {
    const event = await host.post('/events', { ...QUIZ, inviteeIds: [reader.id], ...fields });
    return { ...event, path: `/events/${event.id}` };
  }
  async function going(fields = {}) {
    const event = await invited(fields);
    await reader.post(`${event.path}/rsvp`, { answer: 'going' });
    return event;
  }
  return { server, reader, host, invited, going };
}

type Scene = Awaited<ReturnType<typeof sceneFor>>;

/** The reader goes to an organiser's weekly quiz, whose calendar then becomes another. */
function importing(uid: string, ...lines: string[]) {
  const quiz = ['SUMMARY:Quiz', 'DTSTART:20270605T180000', 'RRULE:FREQ=WEEKLY'];
  // Readers who are arranged at once share the quiz.
  let imported: Promise<unknown> | undefined;
  return async ({ server, reader }: Scene) => {
    await (imported ??= clearSources(server).then(() =>
      importFile(server, calendar(entry('quiz', ...quiz)), { source: 'Pub' }),
    ));
    imported = undefined;
    await reader.post(`/events/${(await eventsOf(server, 'Pub'))[0].id}/rsvp`, { answer: 'going' });
    return () => importFile(server, calendar(entry(uid, ...lines, ...quiz)), { source: 'Pub' });
  };
}

interface Row {
  says: RegExp;
  not?: ('list' | 'push' | 'mail')[];
  /** No switch stops it, so its mail has no way to unsubscribe. */
  always?: true;
  /** Prepares, and gives what sets the notice off. */
  arrange(scene: Scene): Promise<(() => Promise<unknown>) | void>;
  /** For what a recurring job sends. */
  chore?: [time: string, job: Job];
}

const change =
  (act: (host: Member, path: string) => Promise<unknown>, fields = {}): Row['arrange'] =>
  async ({ host, going }) => {
    const { path } = await going(fields);
    return () => act(host, path);
  };

const nudge =
  (fields = {}): Row['arrange'] =>
  async ({ host, invited }) => {
    const { path } = await invited(fields);
    return () => host.post(`${path}/nudge`);
  };

const verdict =
  (action: string, fields = {}): Row['arrange'] =>
  async ({ server, reader }) => {
    const curator = await server.curator();
    const { id } = await reader.post('/events', { ...QUIZ, visibility: 'public-request' });
    const { items } = await curator.get('/curation/requests?limit=100');
    const { revision } = items.find((request) => request.id === id);
    return () => curator.post(`/curation/requests/${id}/${action}`, { revision, ...fields });
  };

async function suspension(server: TestServer, reporter: Member, member: Member) {
  const curator = await server.curator();
  await report(reporter, 'person', member);
  return {
    impose: () =>
      curator.post(`/curation/reports/${member.id}/decision`, { remove: false, suspend: true }),
    lift: () => curator.delete(`/curation/suspensions/${member.id}`),
  };
}

export const KINDS: Record<string, Row> = {
  friendRequest: {
    says: /wants to be your friend/,
    async arrange({ server, reader: { username } }) {
      const stranger = await server.member('Theo');
      return () => stranger.post('/friends/requests', { username });
    },
  },
  friendAccepted: {
    says: /Theo has accepted your request/,
    async arrange({ server, reader }) {
      const stranger = await server.member('Theo');
      const { id } = await reader.post('/friends/requests', { username: stranger.username });
      return () => stranger.post(`/friends/requests/${id}/accept`);
    },
  },
  invitation: { says: /Mara invites you/, arrange: async ({ invited }) => invited },
  answered: {
    says: /Mara said yes/,
    not: ['mail'],
    async arrange({ reader, host: friend }) {
      const { id } = await reader.post('/events', { ...QUIZ, inviteeIds: [friend.id] });
      return () => friend.post(`/events/${id}/rsvp`, { answer: 'going' });
    },
  },
  moved: {
    says: /New time and place.*Sunday.*19:00.*Homburg/s,
    arrange: change((host, path) =>
      host.patch(path, { startAt: at('2027-06-06 19:00'), freeAddress: 'Talstraße 8, Homburg' }),
    ),
  },
  skipped: {
    says: /Not taking place on Saturday, 12 June/,
    arrange: change((host, path) => host.put(path + SKIP), WEEKLY),
  },
  restored: {
    says: /Taking place after all.*12 June/s,
    async arrange({ host, going }) {
      const { path } = await going(WEEKLY);
      await host.put(path + SKIP);
      return () => host.delete(path + SKIP);
    },
  },
  shortened: {
    says: /ends early. Last date: Saturday, 19 June/,
    arrange: change((host, path) => host.patch(path, { recurrenceUntil: '2027-06-20' }), WEEKLY),
  },
  cancelled: {
    says: /Cancelled: Quiz.*I have the flu/s,
    always: true,
    arrange: change((host, path) => host.post(`${path}/cancel`, { reason: 'I have the flu' })),
  },
  revived: {
    says: /No longer cancelled/,
    async arrange({ server, host, going }) {
      const { id, path } = await going();
      await host.post(`${path}/cancel`);
      const [before] = await server.stores.events.byIds([id]);
      return () =>
        server.write((tx) =>
          changeEvents(tx, [{ before, after: { ...before, status: 'active' } }]),
        );
    },
  },
  reminder: {
    says: /Coming up.*18:00.*Merzig.*Forecast: \d+ °C/s,
    not: ['list'],
    arrange: async ({ going }) => void (await going()),
    chore: ['2027-06-05 16:00', reminderJob],
  },
  unreadChat: {
    says: /One unread message.*Mara: Bring a pen/s,
    not: ['list', 'push'],
    async arrange({ host, reader, going }) {
      const { chatChannelId: channelId } = await going();
      // A message that was pushed is not mailed.
      await reader.patch('/me', { notifications: { push: false } });
      await say(host, { channelId }, 'Bring a pen');
    },
    chore: ['2027-06-01 12:15', chatMailJob],
  },
  desk: {
    says: /Reports: \d/,
    not: ['list', 'push'],
    async arrange({ server, reader, host }) {
      await server.stores.users.update(reader.id, { role: 'curator' });
      await report(reader, 'person', host);
    },
    chore: ['2027-06-03 13:00', deskMailJob],
  },

  datePicked: {
    says: /The date is set/,
    arrange: change(
      (host, path) => host.post(`${path}/pick-date`, { occurrenceDate: '2027-06-06' }),
      POLL,
    ),
  },
  daysChanged: {
    says: /Other days to choose from.*5 Jun or 7 Jun/s,
    arrange: change(
      (host, path) => host.patch(path, { dateOptions: [QUIZ.startAt, at('2027-06-07 18:00')] }),
      POLL,
    ),
  },
  movedUp: {
    says: /A place came free/,
    async arrange({ server, host, reader, invited }) {
      const quicker = await server.member('Lea');
      await server.befriend(host, quicker);
      const { path } = await invited({ capacity: 2, visibility: 'friends' });
      for (const guest of [quicker, reader]) await guest.post(`${path}/rsvp`, { answer: 'going' });
      return () => quicker.post(`${path}/rsvp`, { answer: 'no' });
    },
  },
  confirm: {
    says: /Are you in this time/,
    arrange: async ({ going }) => void (await going({ ...WEEKLY, confirmEachDate: true })),
    chore: ['2027-06-09 18:00', askToConfirm],
  },
  nudge: { says: /Mara is waiting for your answer/, arrange: nudge() },
  nudgeToVote: { says: /Mara would like to know when you can/, arrange: nudge(POLL) },
  answerEntered: {
    says: /Mara entered an answer for you/,
    async arrange({ host, reader, invited }) {
      const { path } = await invited();
      return () => host.put(`${path}/guests/${reader.id}/answer`, { answer: 'going' });
    },
  },

  approved: { says: /Your event is public/, arrange: verdict('approve') },
  declined: {
    says: /not in Discover.*No address/s,
    arrange: verdict('decline', { reason: 'No address' }),
  },
  groupInvitation: {
    says: /Mara invites you to this group/,
    arrange: change((host, path) =>
      host.post(`${path}/group`, { name: 'Quiz team', color: '#2E7D32' }),
    ),
  },
  blockedGuest: {
    says: /Someone you blocked is a guest too/,
    async arrange({ server, host, reader, going }) {
      const blocked = await server.member('Theo');
      await server.befriend(host, blocked);
      await reader.put(`/blocks/${blocked.id}`);
      const { path } = await going({ visibility: 'friends' });
      return () => blocked.post(`${path}/rsvp`, { answer: 'going' });
    },
  },
  paused: {
    says: /One of your plans is paused/,
    async arrange({ server, host, reader, going }) {
      await going();
      return (await suspension(server, reader, host)).impose;
    },
  },
  resumed: {
    says: /no longer paused/,
    async arrange({ server, host, reader, going }) {
      await going();
      const { impose, lift } = await suspension(server, reader, host);
      await impose();
      return lift;
    },
  },
  suspended: {
    says: /spam or scam/,
    not: ['list', 'push'],
    always: true,
    arrange: async ({ server, host, reader }) => (await suspension(server, host, reader)).impose,
  },
  withdrawn: {
    says: /left the organiser’s programme/,
    always: true,
    arrange: importing('darts', 'SUMMARY:Darts'),
  },
  datesChanged: {
    says: /Not taking place: .*12.*19/,
    arrange: importing('quiz', 'EXDATE:20270612T180000,20270619T180000'),
  },
  offerDecided: {
    says: /not taken on/,
    async arrange({ server, reader }) {
      const { id } = await reader.post('/me/programme-offers', {
        name: 'Pub',
        contact: '0681',
        address: 'pub.example',
      });
      const curator = await server.curator();
      return () => curator.post(`/curation/offers/${id}/decline`, {});
    },
  },
  reinstated: {
    says: /Your account is open again/,
    not: ['list', 'push'],
    always: true,
    async arrange({ server, host, reader }) {
      const { impose, lift } = await suspension(server, host, reader);
      await impose();
      return lift;
    },
  },
};
