/** Every way to learn of an event, and what each person must get from it. */
import { GROUP_COLORS } from '@debei/core/vocabulary';
import { send } from '../../support/chat';
import { askForMail } from '../../support/mailbox';
import {
  AUDIENCES,
  DAY,
  NEXT_WEEK,
  PASSWORD,
  SHUT_OUT,
  type Kind,
  type Role,
  type Scene,
} from './scene';

/** `ok`, `absent` from a list, or the code of a refusal. */
type Outcome = string;
type Rule = (role: Role, kind: Kind) => Outcome;
type Attempt = (scene: Scene, role: Role, name: string) => Promise<Outcome>;
export type Probes = Record<string, [Rule, Attempt]>;

const sees = (role: Role, kind: Kind) => AUDIENCES[kind].includes(role);
const reviews = (role: Role, kind: Kind) => role === 'curator' && kind === 'public-request';
const isListed = (kind: Kind) => kind === 'public' || kind === 'meetup';
/** A removed guest still reads what the public can. */
const finds = (role: Role, kind: Kind) =>
  sees(role, kind) || (role === 'removed' && kind === 'meetup');

/** Only those who may read the event are told that they lack a right. */
const only =
  (may: typeof sees): Rule =>
  (role, kind) => {
    if (may(role, kind)) return 'ok';
    return finds(role, kind) || reviews(role, kind) ? 'forbidden' : 'not_found';
  };
const readers = only((role, kind) => finds(role, kind) || reviews(role, kind));
const audience = only(sees);
const editor = only((role, kind) => role === (kind === 'public' ? 'curator' : 'host'));
const editorOrCurator: Rule = (role, kind) =>
  role === 'curator' && kind === 'meetup' ? 'ok' : editor(role, kind);
const anyone: Rule = () => 'ok';
const notShutOut: Rule = (role, kind) =>
  SHUT_OUT.includes(role) && kind !== 'public' ? 'link_gone' : 'ok';

const presence = (isThere: boolean): Outcome => (isThere ? 'ok' : 'absent');
const shownToAudience: Rule = (role, kind) => presence(sees(role, kind));
const shownIfListed: Rule = (role, kind) => presence(isListed(kind) && finds(role, kind));
const shownIfFound: Rule = (role, kind) => presence(finds(role, kind));
const forCurators =
  (rule: Rule): Rule =>
  (role, kind) =>
    role === 'curator' ? rule(role, kind) : 'forbidden';
// The probe names a revision that nobody read, so the request stays open.
const verdict = (ifApproved: Outcome) =>
  forCurators(
    (_role, kind) =>
      ({ 'public-request': 'request_changed', meetup: ifApproved })[kind] ?? 'not_found',
  );

const mentions = ({ event, secret }: Scene, reply: unknown) =>
  presence(new RegExp(`${event.id}|${event.chatChannelId}|${secret}`).test(JSON.stringify(reply)));

function request(scene: Scene, role: Role, route: string, body?: unknown) {
  const [method, path] = route
    .replace('/places/:id', `/places/${scene.place.id}`)
    .replace('/groups/:id', `/groups/${scene.group.id}`)
    .replace('/blocks/:id', `/blocks/${scene.people.host.id}`)
    .replace('/friends/:id', `/friends/${scene.bystander.id}`)
    .replace(':id', scene.event.id)
    .replace(':userId', scene.bystander.id)
    .replace(':token', scene.token)
    .replace(':day', NEXT_WEEK)
    .split(' /api');
  return scene.people[role].request(method, path, body);
}

const call =
  (body?: (scene: Scene) => unknown): Attempt =>
  async (scene, role, route) => {
    const reply = await request(scene, role, route, body?.(scene));
    return reply.status < 400 ? 'ok' : reply.body.code;
  };

const list =
  (query = ''): Attempt =>
  async (scene, role, route) => {
    const { status, body } = await request(scene, role, route + query);
    return status < 400 ? mentions(scene, body) : body.code;
  };

const emit =
  (payload: (scene: Scene) => unknown): Attempt =>
  async (scene, role, name) =>
    (await scene.sockets[role].emitWithAck(name, payload(scene))).code ?? 'ok';

const calendar = list(`?from=${DAY}&to=${NEXT_WEEK}`);

const finding: Probes = {
  'GET /api/pictures/:id/:size': [
    // What a visitor may see is kept from no member.
    (role, kind) => (sees('stranger', kind) ? 'ok' : readers(role, kind)),
    (scene, role) => call()(scene, role, `GET /api/pictures/${scene.event.picture.id}/row`),
  ],
  'GET /api/events': [shownIfListed, list()],
  'GET /api/events/recommended': [shownIfListed, list()],
  'GET /api/events/pins': [
    shownIfListed,
    async ({ people }, role) => presence((await people[role].get('/events/pins')).items.length > 0),
  ],
  'GET /api/friends/:id/suggestions': [shownIfListed, list()],
  'GET /api/places': [
    (_role, kind) => presence(isListed(kind)),
    async ({ people }, role) =>
      presence((await people[role].get('/places')).items.some(({ eventCount }) => eventCount > 0)),
  ],
  'GET /api/places/:id': [shownIfFound, list()],
  'GET /api/places/:id/events': [shownIfFound, list()],
  'GET /api/groups/:id/events': [
    (role, kind) =>
      ['host', 'groupMember', 'laterMember', 'removed'].includes(role)
        ? presence(kind !== 'public' && sees(role, kind))
        : 'not_found',
    list(),
  ],
  'GET /api/blocks/:id/effects': [
    (role, kind) =>
      presence(
        kind !== 'public' && (role === 'host' || (role === 'linkGuest' && kind !== 'meetup')),
      ),
    list(),
  ],
  'GET /api/calendar/invitations': [
    (role, kind) =>
      presence(
        role === 'invitee' ||
          (kind === 'wholeGroup' && ['groupMember', 'laterMember'].includes(role)),
      ),
    list(),
  ],
  // It leaves out what the calendar itself lists, so the two count as one.
  'GET /api/calendar/:day/public': [
    shownIfFound,
    async (scene, role, route) => {
      const outcome = await list()(scene, role, route);
      return outcome === 'absent' ? calendar(scene, role, 'GET /api/calendar') : outcome;
    },
  ],
  'GET /api/weather/chips': [shownToAudience, list(`?dates=:id:${DAY}`)],
  'GET /api/events/:id': [readers, call()],
  'GET /api/events/:id/guests': [readers, call()],
  'GET /api/events/:id/weather': [readers, call()],
  'GET /api/events/:id/calendar.ics': [audience, call()],
  watch: [readers, emit(({ event }) => ({ eventId: event.id }))],
};

const curating: Probes = {
  'GET /api/curation/events': [forCurators((_role, kind) => presence(isListed(kind))), list()],
  'GET /api/curation/requests': [
    forCurators((role, kind) => presence(reviews(role, kind))),
    list(),
  ],
  'POST /api/curation/requests/:id/approve': [verdict('ok'), call(() => ({ revision: 'unread' }))],
  'POST /api/curation/requests/:id/decline': [
    verdict('already_decided'),
    call(() => ({ revision: 'unread' })),
  ],
  'GET /api/curation/reports': [forCurators(() => 'absent'), list()],
  'POST /api/curation/reports/:id/decision': [
    forCurators(() => 'already_decided'),
    call(() => ({ remove: true, suspend: false })),
  ],
  'POST /api/reports': [
    (role, kind) => (role === 'host' && kind !== 'public' ? 'thats_you' : readers(role, kind)),
    call(({ event }) => ({ target: { kind: 'event', id: event.id }, reason: 'spam' })),
  ],
};

const takingPart: Probes = {
  'POST /api/events/:id/rsvp': [audience, call(() => ({ answer: 'going' }))],
  'GET /api/calendar': [shownToAudience, calendar],
  'GET /api/chats': [shownToAudience, list()],
  'GET /api/me/export': [
    shownToAudience,
    // One's own old invitations keep the event's id, which tells nothing new.
    async ({ people, secret }, role) =>
      presence(JSON.stringify(await people[role].get('/me/export')).includes(secret)),
  ],
  'GET /api/calendar-feeds/:token/debei.ics': [
    () => 'no leak',
    async ({ people, event, secret }, role) => {
      const { url } = await people[role].post('/me/calendar-feed');
      const isListed = (await (await fetch(url)).text()).includes(secret);
      const { status } = await people[role].request('GET', `/events/${event.id}/calendar.ics`);
      return isListed && status !== 200 ? 'shown' : 'no leak';
    },
  ],
  join: [audience, emit(({ event }) => ({ channelId: event.chatChannelId }))],
  message: [
    audience,
    async ({ sockets, event }, role) =>
      (await send(sockets[role], { channelId: event.chatChannelId, text: 'Hi' })).code ?? 'ok',
  ],
  'GET /api/events/:id/messages': [audience, call()],
  'GET /api/events/:id/chat': [audience, call()],
  'PATCH /api/events/:id/chat': [audience, call(() => ({ muted: true }))],
  'PUT /api/events/:id/chat/read': [audience, call(() => ({ seq: 1 }))],
  'DELETE /api/events/:id/chat/membership': [audience, call()],
  'PUT /api/events/:id/chat/membership': [audience, call()],
  'POST /api/events/:id/invite-link': [audience, call()],
  'DELETE /api/events/:id/rsvp': [audience, call()],
};

const hostOnly = only((role, kind) => role === 'host' && kind !== 'public');

const refusedAs =
  (code: string, attempt: Attempt): Attempt =>
  async (...given) => {
    const outcome = await attempt(...given);
    return outcome === code ? 'ok' : outcome;
  };

const hosting: Probes = {
  'POST /api/events/:id/guests': [
    only((role, kind) => role === 'host' || (isListed(kind) && sees(role, kind))),
    call(({ bystander }) => ({ inviteeIds: [bystander.id] })),
  ],
  'DELETE /api/events/:id/guests/:userId': [
    only((role, kind) => role === 'host' && kind !== 'public'),
    call(),
  ],
  'POST /api/events/:id/group': [
    hostOnly,
    call(() => ({ name: 'Guests', color: GROUP_COLORS.blue })),
  ],
  'PATCH /api/events/:id': [editorOrCurator, call(() => ({ category: 'sport' }))],
  'PATCH /api/events/:id/dates/:day': [editor, call(() => ({ startAt: `${NEXT_WEEK}T18:00:00Z` }))],
  'DELETE /api/events/:id/dates/:day': [editor, call()],
  // These three pass the check of access, and are then refused for what they ask.
  'POST /api/events/:id/pick-date': [
    editor,
    refusedAs(
      'already_decided',
      call(() => ({ occurrenceDate: DAY })),
    ),
  ],
  'POST /api/events/:id/nudge': [
    hostOnly,
    refusedAs('not_an_occurrence', list('?occurrenceDate=2027-01-01')),
  ],
  'PUT /api/events/:id/guests/:userId/answer': [
    hostOnly,
    refusedAs('thats_you', (scene, role, route) =>
      call(() => ({ answer: 'no' }))(scene, role, route.replace(':userId', scene.people.host.id)),
    ),
  ],
  'PUT /api/events/:id/skipped-dates/:day': [editor, call()],
  'DELETE /api/events/:id/skipped-dates/:day': [editor, call()],
  'DELETE /api/events/:id/invite-link': [editor, call()],
  'POST /api/events/:id/cancel': [editorOrCurator, call()],
  // By now the curator has taken a meetup out of the catalogue.
  'DELETE /api/events/:id': [
    (role, kind) => editor(role, kind === 'meetup' ? 'friends' : kind),
    call(),
  ],
};

/** All that a socket was sent so far: the reply to `watch` comes after it. */
const overhear: Attempt = async (scene, role, name) => {
  await scene.sockets[role].emitWithAck('watch', { eventId: null });
  return mentions(scene, scene.sockets[role].heard(name));
};

/** In this order, on one scene: they answer before they chat, and the event is deleted last. */
export const WITHOUT_LINK: Probes = {
  ...finding,
  ...curating,
  ...takingPart,
  ...hosting,
  'message:new': [shownToAudience, overhear],
  stale: [shownIfFound, overhear],
};

/** A link is the key: whoever holds it gets in, unless the host has shut them out. */
export const WITH_LINK: Probes = {
  'GET /i/:token': [
    anyone,
    async (scene) =>
      mentions(scene, await (await fetch(`${scene.server.url}/i/${scene.token}`)).text()),
  ],
  'GET /api/invites/:token': [anyone, call()],
  'POST /api/invites/:token/accept': [notShutOut, call()],
  'POST /api/auth/password': [
    notShutOut,
    async ({ server, people, token }, role) => {
      const credentials = { email: people[role].email, password: PASSWORD, inviteToken: token };
      const { invite } = await server.anonymous.post('/auth/password', credentials);
      return invite ? 'ok' : 'link_gone';
    },
  ],
  'POST /api/auth/verify': [
    notShutOut,
    async ({ server, people, token }, role) => {
      const { email } = people[role];
      const { code } = await askForMail(server, email, { inviteToken: token });
      const { invite } = await server.anonymous.post('/auth/verify', { email, code });
      return invite ? 'ok' : 'link_gone';
    },
  ],
};
