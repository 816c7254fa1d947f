import { MINUTE } from '@debei/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startAccountServer } from '../support/account-server';
import { createClient } from '../support/client';
import { at } from '../support/clock';
import { askForMail, newestMail, signIn } from '../support/mailbox';
import { describeApi } from '../support/use-server';

const invalidCode = { status: 400, code: 'invalid_code' };

describeApi('signing in by mail', (server) => {
  const verify = (proof) => server.anonymous.post('/auth/verify', proof);
  const ask = (email) => server.anonymous.request('POST', '/auth/magic-link', { email });

  test('an account exists only once the mailbox is proved, and starts neutral', async () => {
    const email = 'mara.klein@example.org';
    const { token, link } = await askForMail(server, email, { locale: 'en' });
    expect(link).toBe(`${server.url}/verify?token=${token}`);
    await fetch(link);
    expect(await server.stores.users.byEmail(email)).toBeUndefined();

    const { user, token: session } = await verify({ token });
    expect(user).toMatchObject({
      email,
      locale: 'en',
      role: 'member',
      interests: [],
      personalise: false,
      setupDone: false,
      hasPassword: false,
    });
    expect(user.displayName + user.username).not.toMatch(/mara|klein/i);
    expect(await createClient(server.url, session).get('/me')).toEqual(user);
  });

  test('the address is trimmed and case-blind', async () => {
    const { id } = await server.member('Jonas');
    await ask('  JONAS@Example.org ');
    const { code } = newestMail(server, 'jonas@example.org');
    expect((await verify({ email: 'Jonas@example.ORG\n', code })).user.id).toBe(id);
  });

  test.each(["o'neil+debei@mail.example.org", 'lea@müller.example'])(
    '%s is an address',
    async (email) => {
      expect((await signIn(server, email)).user.email).toBe(email);
    },
  );

  test.each([
    'mara',
    'mara@example',
    'a@example.org,b@example.org',
    'a@example.org\r\nBcc: b@example.org',
    'Mara <a@example.org>',
    'a\0@example.org',
  ])('%j is not', async (email) => {
    expect((await ask(email)).body.fields).toEqual({ email: 'invalid_email' });
  });

  test('replies are the same with and without an account', async () => {
    const { email } = await server.member('Known');
    const replies = async (email) =>
      [
        await ask(email),
        await server.anonymous.request('POST', '/auth/verify', { email, code: '0000-0000' }),
      ].map(({ status, body }) => ({ status, body }));
    expect(await replies(email)).toEqual(await replies('unknown@example.org'));
  });

  test("the mail is in the language asked for, else the account's, else German", async () => {
    const { email } = await server.member('English');
    expect((await askForMail(server, email)).subject).toBe('Sign in to Debei');
    expect((await askForMail(server, email, { locale: 'de' })).html).toContain('lang="de"');
    expect((await askForMail(server, 'neu@example.org')).subject).toBe('Deine Anmeldung bei Debei');
  });

  test.each([
    ['lower', (code) => code.toLowerCase()],
    ['joined', (code) => code.replace('-', '')],
    ['pasted', (code) => ` ${code.replace('-', ' – ')}\n`],
  ])('a code works %s', async (name, retype) => {
    const email = `${name}@example.org`;
    const { code } = await askForMail(server, email);
    expect((await verify({ email, code: retype(code) })).user.email).toBe(email);
  });

  test.each(['link', 'code'])('using the %s spends both link and code', async (first) => {
    const email = `once.${first}@example.org`;
    const { token, code } = await askForMail(server, email);
    await verify(first === 'link' ? { token } : { email, code });
    await expect(verify({ token })).rejects.toMatchObject(invalidCode);
    await expect(verify({ email, code })).rejects.toMatchObject(invalidCode);
  });

  test('links and codes last 15 minutes', async () => {
    const email = 'late@example.org';
    const [early, late] = [await askForMail(server, email), await askForMail(server, email)];
    server.clock.advance(15 * MINUTE - 1);
    await verify({ token: early.token });
    server.clock.advance(1);
    await expect(verify({ token: late.token })).rejects.toMatchObject(invalidCode);
    await expect(verify({ email, code: late.code })).rejects.toMatchObject(invalidCode);
  });

  test('a code stays good beside a newer one, and only for its own address', async () => {
    const email = 'twice@example.org';
    const [older, newest] = [await askForMail(server, email), await askForMail(server, email)];
    await askForMail(server, 'other@example.org');
    await verify({ email, code: older.code });
    await expect(verify({ email: 'other@example.org', code: newest.code })).rejects.toMatchObject(
      invalidCode,
    );
    await verify({ email, code: newest.code });
    await expect(verify({ email, code: older.code })).rejects.toMatchObject(invalidCode);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries at once the right code gives %i', async (tries, status) => {
    const email = `tries${tries}@example.org`;
    const { code } = await askForMail(server, email);
    await Promise.allSettled(
      Array.from({ length: tries }, () => verify({ email, code: '0000-0000' })),
    );
    expect(await server.anonymous.request('POST', '/auth/verify', { email, code })).toMatchObject({
      status,
    });
  });

  test('one link used several times at once gives one session', async () => {
    const { token } = await askForMail(server, 'race@example.org');
    const results = await Promise.allSettled([1, 2, 3, 4].map(() => verify({ token })));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('two first sign-ins at once give one account', async () => {
    const mails = [
      await askForMail(server, 'both@example.org'),
      await askForMail(server, 'both@example.org'),
    ];
    const [a, b] = await Promise.all(mails.map(({ token }) => verify({ token })));
    expect(a.user.id).toBe(b.user.id);
  });

  test('the sixth mail is refused, and the fifth still works', async () => {
    const email = 'eager@example.org';
    for (let mail = 0; mail < 5; mail++) await askForMail(server, email);
    const refused = await ask(email.toUpperCase());
    expect(refused).toMatchObject({ status: 429, body: { code: 'too_many_mails' } });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(server.mailer.to(email)).toHaveLength(5);
    await verify({ email, code: newestMail(server, email).code });
  });

  test.each(['link', 'code'])(
    'a %s works again for the client whose reply was lost',
    async (way) => {
      const email = `lost.${way}@example.org`;
      const { token, code } = await askForMail(server, email, { clientId: 'phone' });
      const proof =
        way === 'link' ? { token } : { email, code, password: 'lyoner im ring', account: 'new' };
      const lost = await verify({ ...proof, clientId: 'phone' });
      for (const clientId of ['laptop', undefined])
        await expect(verify({ ...proof, clientId })).rejects.toMatchObject(invalidCode);

      const again = await verify({ ...proof, clientId: 'phone' });
      expect(again.user).toEqual(lost.user);
      expect(await server.stores.sessions.idsOfUsers([again.user.id])).toHaveLength(1);
      await createClient(server.url, again.token).post('/auth/logout');
      await expect(verify({ ...proof, clientId: 'phone' })).rejects.toMatchObject(invalidCode);
    },
  );

  test('only a new account takes the name, with a free username made from it', async () => {
    const named = async (email, displayName) => {
      const { user } = await verify({
        token: (await askForMail(server, email, { displayName })).token,
      });
      return [user.displayName, user.username];
    };
    expect(await named('j1@example.org', ' Jörg  Müller')).toEqual([
      'Jörg Müller',
      'joerg.mueller',
    ]);
    expect(await named('j1@example.org', 'Someone')).toEqual(['Jörg Müller', 'joerg.mueller']);
    expect((await named('j2@example.org', 'Jörg Müller'))[1]).toMatch(/^joerg\.mueller\d$/);
    expect(await named('j3@example.org', 'Олена')).toEqual([
      'Олена',
      expect.stringMatching(/^gast\d+$/),
    ]);
  });

  test("a deleted account's sessions are told why they ended, and no others", async () => {
    const [phone, laptop] = [
      await signIn(server, 'gone@example.org'),
      await signIn(server, 'gone@example.org'),
    ];
    await laptop.post('/auth/logout');
    await phone.delete('/me');
    expect(await phone.request('DELETE', '/me')).toMatchObject({
      status: 401,
      body: { code: 'unauthorized', endedBy: 'deletion' },
    });
    expect((await laptop.request('GET', '/me')).body).not.toHaveProperty('endedBy');
  });

  test('a mail that cannot be sent is reported, and costs neither the allowance nor the last code', async () => {
    const email = 'patient@example.org';
    const { code } = await askForMail(server, email);
    const send = vi
      .spyOn(server.mailer, 'send')
      .mockRejectedValue(new Error(`451 <${email}> try later`));
    for (let attempt = 0; attempt < 6; attempt++) {
      expect(await ask(email)).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
    }
    send.mockRestore();
    expect(JSON.stringify(server.logs)).not.toContain(email);
    await verify({ email, code });
    expect((await ask(email)).status).toBe(204);
  });

  test('a slow mail server is not waited for, and its mail works when it comes', async () => {
    const email = 'slow@example.org';
    let deliver;
    const send = vi.spyOn(server.mailer, 'send').mockImplementation((mail) => {
      send.mockRestore();
      vi.useFakeTimers({ toFake: ['setTimeout'] });
      queueMicrotask(() => vi.advanceTimersByTime(8000).useRealTimers());
      return new Promise((resolve) => (deliver = () => resolve(server.mailer.send(mail))));
    });
    expect(await ask(email)).toMatchObject({ status: 503, body: { code: 'mail_delayed' } });
    deliver();
    expect((await verify({ email, code: newestMail(server, email).code })).user.email).toBe(email);
  });

  test('a suspended account is refused, but only once the mailbox is proved', async () => {
    const { email } = await server.member('Troll', { suspendedAt: server.clock.now() });
    const { token } = await askForMail(server, email);
    await expect(verify({ token })).rejects.toMatchObject({
      status: 403,
      code: 'account_suspended',
    });
  });

  test('signing out ends that session and its socket, and no other', async () => {
    const [phone, laptop] = [
      await signIn(server, 'two@example.org'),
      await signIn(server, 'two@example.org'),
    ];
    const socket = await phone.connect();
    await phone.post('/auth/logout');
    await expect.poll(() => socket.connected).toBe(false);
    await expect(phone.get('/me')).rejects.toMatchObject({ status: 401 });
    expect(await laptop.get('/me')).toEqual(laptop.user);
  });
});

describeApi('a pending invitation', (server) => {
  async function sharedEvent() {
    const host = await server.member('Host');
    const { id } = await host.post('/events', {
      title: 'Barbecue',
      startAt: at('2027-06-05 18:00'),
    });
    return { host, id, inviteToken: (await host.post(`/events/${id}/invite-link`)).token };
  }

  test('travels with the mailed link, and the guest is going from sign-in on', async () => {
    const { host, id, inviteToken } = await sharedEvent();
    const { token } = await askForMail(server, 'guest@example.org', { inviteToken });
    expect((await host.get(`/events/${id}`)).counts.going).toBe(1);
    const session = await server.anonymous.post('/auth/verify', { token });
    expect(session).toMatchObject({ invite: { eventId: id }, inviteGone: false });
    expect(await createClient(server.url, session.token).get(`/events/${id}`)).toMatchObject({
      myAnswer: 'going',
    });
  });

  test("carries the chosen answer, a public event's too, and the screen to open", async () => {
    const { id, inviteToken } = await sharedEvent();
    const [concert] = await server.publicEvents([{ startAt: at('2027-06-05 20:00') }]);
    const arrive = async (errand) => {
      const { token } = await askForMail(server, 'chooser@example.org', errand);
      const session = await server.anonymous.post('/auth/verify', { token });
      return { ...session, ...createClient(server.url, session.token) };
    };
    const guest = await arrive({ inviteToken, answer: 'no' });
    await arrive({ inviteToken });
    await arrive({ eventId: concert.id, answer: 'maybe' });
    expect((await guest.get(`/events/${id}`)).myAnswer).toBe('no');
    expect((await guest.get(`/events/${concert.id}`)).myAnswer).toBe('maybe');

    expect((await arrive({ next: '/events/new?day=2027-06-05' })).next).toBe(
      '/events/new?day=2027-06-05',
    );
    for (const next of [
      '//example.org',
      '/\\example.org',
      'https://example.org',
      '/\t/example.org',
    ])
      expect((await arrive({ next })).next).toBeNull();
  });

  test('is accepted by a password sign-in too', async () => {
    const { id, inviteToken } = await sharedEvent();
    const [email, password] = ['regular@example.org', 'lyoner im ring'];
    const member = await signIn(server, email, password);
    expect(
      await server.anonymous.post('/auth/password', { email, password, inviteToken }),
    ).toMatchObject({ invite: { eventId: id } });
    expect((await member.get(`/events/${id}`)).myAnswer).toBe('going');
  });

  test('never blocks the sign-in when its link is dead or mangled', async () => {
    const { host, id, inviteToken } = await sharedEvent();
    const dead = await askForMail(server, 'unlucky@example.org', { inviteToken });
    const mangled = await askForMail(server, 'unlucky@example.org', { inviteToken: 'abc\0' });
    await host.post(`/events/${id}/cancel`);
    expect(await server.anonymous.post('/auth/verify', { token: dead.token })).toMatchObject({
      invite: null,
      inviteGone: true,
    });
    expect(await server.anonymous.post('/auth/verify', { token: mangled.token })).toMatchObject({
      invite: null,
    });
  });
});

test('the in-memory account server accepts the tokens that it issued, and no other', async () => {
  const accounts = await startAccountServer();
  onTestFinished(accounts.close);
  const me = (token) => createClient(accounts.url, token).request('GET', '/me');
  expect((await me(await accounts.issueToken('lea@example.org'))).body.email).toBe(
    'lea@example.org',
  );
  expect((await me('made-up')).status).toBe(401);
});
