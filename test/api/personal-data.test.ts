import { DAY, plus } from '@debei/core/time';
import { features } from '@debei/server/features';
import { purgeDeletedAccounts } from '@debei/server/features/privacy/purge';
import { forgetOldCallers } from '@debei/server/features/sign-in/callers';
import { forgetExpiredRequests } from '@debei/server/features/sign-in/mailbox';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { say } from '../support/chat';
import { at } from '../support/clock';
import { publish, report } from '../support/curation';
import { askForMail, signIn } from '../support/mailbox';
import { useServer } from '../support/use-server';

const server = useServer({ realJobs: true });
const PASSWORD = 'lyoner im ring';
const startAt = at('2027-06-05 18:00');

/** The tables, of any schema, in which one of these texts occurs. */
async function tablesHolding(...texts: string[]) {
  const tables = await server.database.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const searches = tables.map(
    ({ name }) => `select '${name}' as name from ${name} whole where whole::text ilike any($1)`,
  );
  const found = await server.database.query(searches.join(' union '), [
    texts.map((text) => `%${text}%`),
  ]);
  return found.map(({ name }) => name.replace(/^public\.|"/g, '')).sort();
}

/** Someone who has used every feature. All that they wrote about themselves holds their name. */
async function busyMember(name: string) {
  const member = await signIn(server, `${name}@example.org`, PASSWORD);
  const { id } = member.user;
  const [friend, stranger, pest] = [
    await server.member('Jonas'),
    await server.member('Lea'),
    await server.member('Pest'),
  ];
  await member.patch('/me', {
    displayName: name,
    username: name,
    homeTown: 'Merzig',
    interests: ['games'],
  });
  const form = new FormData();
  const picture = sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } });
  form.append('file', new Blob([await picture.png().toBuffer()]), 'me.png');
  await member.put('/me/avatar', form);

  await server.befriend({ id }, friend);
  await member.post('/friends/requests', { username: stranger.username });
  await member.put(`/blocks/${pest.id}`);
  await server.group({ id }, [friend]);
  await server.group({ id }, [], { name: `${name} alone` });
  await member.put('/availability', {
    from: server.clock.now(),
    to: at('2027-06-01 22:00'),
    note: `${name} is free`,
  });

  const party = await member.post('/events', {
    title: `Birthday of ${name}`,
    description: `Ring at ${name}`,
    freeAddress: `${name}weg 4, Merzig`,
    startAt,
    inviteeIds: [friend.id],
  });
  await friend.post(`/events/${party.id}/rsvp`, { answer: 'going' });
  await member.post(`/events/${party.id}/invite-link`);
  const quiz = await stranger.post('/events', { title: 'Pub quiz', startAt });
  await member.post(
    `/invites/${(await stranger.post(`/events/${quiz.id}/invite-link`)).token}/accept`,
  );
  await say(member, { channelId: party.chatChannelId }, 'See you all there');
  await member.put('/me/push-token', { token: `phone-of-${name}`, platform: 'ios' });
  await say(friend, { channelId: party.chatChannelId }, 'Looking forward to it');
  await expect.poll(() => server.push.to(id), { timeout: 15_000 }).toHaveLength(1);
  await server.stores.reminders.claim([
    { eventId: quiz.id, userId: id, dueAt: at('2027-06-05 16:00'), startAt },
  ]);
  await report(member, 'person', pest, { note: `He follows ${name}` });
  await report(friend, 'event', party);
  await report(stranger, 'person', { id });
  const sale = await member.post('/events', {
    title: `Yard sale of ${name}`,
    startAt,
    visibility: 'public-request',
  });
  await publish(await server.curator(), sale);
  await stranger.post(`/events/${sale.id}/rsvp`, { answer: 'going' });
  await member.delete(`/friends/met/${stranger.id}`);
  await stranger.delete(`/friends/met/${id}`);
  await askForMail(server, member.user.email);
  return { member, friend, stranger, party, quiz };
}

test('no token, code or password is stored as it was sent', async () => {
  const member = await signIn(server, 'secretive@example.org', PASSWORD);
  const { token, code } = await askForMail(server, 'secretive@example.org');
  expect(await tablesHolding(member.token, PASSWORD, token, code, code.replace('-', ''))).toEqual(
    [],
  );
});

test('an address that never signs in is forgotten, and no counter names it or its network', async () => {
  await askForMail(server, 'typo@example.org');
  expect(await tablesHolding('typo@example.org', '127.0.0.1')).toEqual(['signInRequests']);
  server.clock.advance(DAY);
  await forgetExpiredRequests.run(server.ctx, null);
  expect(await tablesHolding('typo@example.org')).toEqual([]);
});

test("the download holds all of a member's data, and no secret or other people's address", async () => {
  const { member, friend, stranger, party, quiz } = await busyMember('walburga');
  const data = await member.get('/me/export');
  expect(data).toMatchObject({
    profile: { email: 'walburga@example.org', homeTown: 'Merzig' },
    pictures: [expect.stringMatching(/^data:image\/jpeg;base64,\/9j/)],
    friends: [{ username: friend.username }],
    blocked: [{ displayName: 'Pest' }],
    groups: [{ name: 'Kickers' }, { name: 'walburga alone' }],
    availability: [{ note: 'walburga is free' }],
    hostedEvents: expect.arrayContaining([expect.objectContaining({ title: party.title })]),
    messages: [{ eventId: party.id, text: 'See you all there' }],
    devices: [{ platform: 'ios' }],
    chatPushes: [{ eventId: party.id }],
    reminders: [{ eventId: quiz.id }],
    reports: [{ kind: 'person', note: 'He follows walburga' }],
    sharedLinks: [{ eventId: party.id }],
    invitationsReceived: [{ eventId: quiz.id }],
  });
  expect(data.answers).toContainEqual(
    expect.objectContaining({ eventId: quiz.id, answer: 'going' }),
  );
  expect(data.events).toContainEqual({ id: quiz.id, title: 'Pub quiz', startAt });
  for (const secret of ['argon2', 'Hash', 'phone-of', member.token, friend.email, stranger.email]) {
    expect(JSON.stringify(data)).not.toContain(secret);
  }
});

test('known devices and networks are in the download, and go when they expire or the account does', async () => {
  const email = 'traveller@example.org';
  const member = await signIn(server, email, PASSWORD);
  await server.anonymous.post('/auth/password', { email, password: PASSWORD, deviceId: 'phone' });
  const signedInAt = server.clock.now();
  const device = { kind: 'device', signedInAt, expiresAt: plus(signedInAt, 180 * DAY) };
  const network = { kind: 'network', signedInAt, expiresAt: plus(signedInAt, 21 * DAY) };
  const known = async () => new Set((await member.get('/me/export')).knownDevicesAndNetworks);
  expect(await known()).toEqual(new Set([device, network]));

  server.clock.set(network.expiresAt);
  await forgetOldCallers.run(server.ctx, null);
  expect(await known()).toEqual(new Set([device]));

  const [{ hash }] = await server.stores.users.rowsIn('knownCallers', 'userId', member.user.id);
  expect(await tablesHolding(hash)).toEqual(['knownCallers']);
  await member.delete('/me');
  expect(await tablesHolding(hash)).toEqual([]);
});

test('after the purge no table knows the member, and their new account is untouched', async () => {
  const { member } = await busyMember('kunigunde');
  const traces = () => tablesHolding('kunigunde', member.user.id);
  expect(await traces()).toEqual(
    expect.arrayContaining([
      'users',
      'avatars',
      'events',
      'linkUses',
      'blocks',
      'signInRequests',
      'devices',
      'pushWindows',
      'reminders',
      'reports',
      'passedOver',
    ]),
  );

  await member.delete('/me');
  const again = await signIn(server, member.user.email);
  const { id } = await again.post('/events', {
    title: 'Fresh start',
    startAt: at('2027-08-01 18:00'),
  });
  await expect
    .poll(() => server.database.query('select from graphile_worker.jobs where run_at <= now()'), {
      timeout: 15_000,
    })
    .toEqual([]);
  server.clock.advance(29 * DAY);
  await purgeDeletedAccounts.run(server.ctx, null);

  expect(await again.get('/me')).toEqual(again.user);
  expect(await again.get(`/events/${id}`)).toMatchObject({
    title: 'Fresh start',
    status: 'active',
    myAnswer: 'going',
  });
  await server.stores.users.update(again.user.id, { email: 'successor@example.org' });
  expect(await traces()).toEqual([]);
  expect(await tablesHolding('See you all there')).toEqual(['chatMessages']);
});

test('every column that names a member is known to the download, and goes with the account', async () => {
  const columns = await server.database.query(`
    select relname || '.' || attname as name, confdeltype as "onDelete"
    from pg_attribute join pg_class on pg_class.oid = attrelid
    left join pg_constraint on conrelid = attrelid and conkey = array[attnum] and confrelid = 'users'::regclass
    where relkind = 'r' and relnamespace = 'public'::regnamespace
      and (confrelid is not null or attname ~* '(user|author|actor|host|member)Id$')`);
  const declared = features.flatMap(({ personalData = {} }) => Object.keys(personalData));
  expect(['users.id', ...columns.map(({ name }) => name)].sort()).toEqual(declared.sort());

  // A group passes to another member, and presence goes with the session.
  const staying = columns.filter(({ onDelete }) => !['c', 'n'].includes(onDelete));
  expect(staying.map(({ name }) => name).sort()).toEqual(['groups.ownerId', 'presence.userId']);
});
