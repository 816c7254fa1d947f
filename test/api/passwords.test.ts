import { MINUTE } from '@debei/core/time';
import { expect, test } from 'vitest';
import { askForMail, signIn } from '../support/mailbox';
import { describeApi } from '../support/use-server';

const [OLD, NEW] = ['lyoner im ring', 'dibbelabbes 66'];
const wrong = { status: 400, code: 'wrong_credentials' };

describeApi('passwords', (server) => {
  const logIn = (email, password) => server.anonymous.post('/auth/password', { email, password });
  const verify = (proof) => server.anonymous.post('/auth/verify', proof);

  test('a sign-up takes effect only with the typed code', async () => {
    const email = 'new@example.org';
    await expect(logIn(email, OLD)).rejects.toMatchObject(wrong);
    const { code, link } = await askForMail(server, email, { purpose: 'password', password: OLD });
    expect(link).toBeUndefined();
    await expect(logIn(email, OLD)).rejects.toMatchObject(wrong);
    const { user } = await verify({ email, code, password: OLD });
    expect(user.hasPassword).toBe(true);
    expect((await logIn(' NEW@example.org', OLD)).user).toEqual(user);
    expect((await server.stores.users.byEmail(email)).passwordHash).toMatch(
      /^\$argon2id\$v=19\$m=19456,t=2/,
    );
  });

  test('the third mail for a password has a link too, which signs up without one and spends the code', async () => {
    const email = 'third@example.org';
    const ask = () => askForMail(server, email, { purpose: 'password' });
    expect([(await ask()).link, (await ask()).link]).toEqual([undefined, undefined]);
    const { token, code } = await ask();
    const lost = await verify({ token, clientId: 'phone' });
    expect(lost.user.hasPassword).toBe(false);
    expect((await verify({ token, clientId: 'phone' })).user).toEqual(lost.user);
    for (const proof of [{ token }, { email, code, password: OLD }])
      await expect(verify(proof)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('a link sets no password, and a refused password spends nothing', async () => {
    const email = 'careful@example.org';
    const { token, code } = await askForMail(server, email);
    await expect(verify({ token, password: OLD })).rejects.toMatchObject({
      fields: { password: 'invalid' },
    });
    await expect(verify({ email, code, password: 'short' })).rejects.toMatchObject({
      fields: { password: 'too_short:8' },
    });
    await expect(verify({ email, code, password: 'x'.repeat(201) })).rejects.toMatchObject({
      fields: { password: 'too_long:200' },
    });
    await verify({ email, code, password: OLD });
  });

  test('an umlaut matches however the keyboard composes it', async () => {
    await signIn(server, 'umlaut@example.org', 'Saarbrücken!'.normalize('NFD'));
    expect(await logIn('umlaut@example.org', 'Saarbrücken!')).toHaveProperty('token');
  });

  test('a wrong password, no password and no account answer alike, and sign nobody out', async () => {
    const member = await signIn(server, 'has@example.org', OLD);
    const { email: passwordless } = await server.member('Linker');
    const replies = await Promise.all(
      ['has@example.org', passwordless, 'nobody@example.org'].map(async (email) => {
        const { status, body } = await member.request('POST', '/auth/password', {
          email,
          password: NEW,
        });
        return { status, ...body };
      }),
    );
    expect(replies).toEqual(Array(3).fill({ ...wrong, message: replies[0].message }));
    await member.get('/me');
  });

  test('a reset ends other sessions and the old password; a plain sign-in ends neither', async () => {
    const email = 'forgetful@example.org';
    const before = await signIn(server, email, OLD);
    await signIn(server, email);
    await logIn(email, OLD);
    const socket = await before.connect();

    const after = await signIn(server, email, NEW);
    await expect.poll(() => socket.connected).toBe(false);
    await expect(before.get('/me')).rejects.toMatchObject({ status: 401 });
    await expect(logIn(email, OLD)).rejects.toMatchObject(wrong);
    expect((await after.get('/me')).id).toBe(before.user.id);
  });

  test('ten wrong passwords, even at once, bar their network until a reset; right ones cost nothing', async () => {
    const email = 'guessed@example.org';
    await signIn(server, email, OLD);
    await logIn(email, OLD);
    const guesses = await Promise.all(
      Array.from({ length: 13 }, () => logIn(email, 'guess').catch(({ code }) => code)),
    );
    expect(guesses.filter((code) => code === 'wrong_credentials')).toHaveLength(10);
    await expect(logIn(email, OLD)).rejects.toMatchObject({
      status: 429,
      code: 'too_many_passwords',
    });
    await signIn(server, email, NEW);
    await logIn(email, NEW);
  });

  test('once the mailbox is proved, a reset says that there is no account and a sign-up that there is one', async () => {
    const email = 'unsure@example.org';
    const first = { email, code: (await askForMail(server, email)).code, password: OLD };
    await expect(verify({ ...first, code: '0', account: 'existing' })).rejects.toMatchObject({
      code: 'invalid_code',
    });
    await expect(verify({ ...first, account: 'existing' })).rejects.toMatchObject({
      status: 409,
      code: 'no_account',
    });
    expect(await server.stores.users.byEmail(email)).toBeUndefined();
    await verify({ ...first, account: 'new' });

    const second = { email, code: (await askForMail(server, email)).code };
    await expect(verify({ ...second, password: NEW, account: 'new' })).rejects.toMatchObject({
      code: 'account_exists',
    });
    await verify(second);
    await logIn(email, OLD);
  });

  test('checking a code tells whether there is an account, and spends only wrong tries', async () => {
    const email = 'checking@example.org';
    const check = (code, clientId?) =>
      server.anonymous.post('/auth/check-code', { email, code, clientId });
    const expectRefused = (code) =>
      expect(check(code)).rejects.toMatchObject({ code: 'invalid_code' });
    const { code } = await askForMail(server, email);
    expect(await check(code)).toEqual({ hasAccount: false });
    await verify({ email, code, password: OLD, account: 'new', clientId: 'phone' });
    expect(await check(code, 'phone')).toEqual({ hasAccount: true });
    await expectRefused(code);

    const guessed = await askForMail(server, email);
    for (const attempt of [...'12345', guessed.code]) await expectRefused(attempt);
    const late = await askForMail(server, email);
    server.clock.advance(15 * MINUTE);
    await expectRefused(late.code);
  });

  test('a new password ends unused links and codes, and may be sent again after a lost reply', async () => {
    const email = 'tidy@example.org';
    const beforeReset = await askForMail(server, email);
    const member = await signIn(server, email, OLD);
    await expect(verify({ token: beforeReset.token })).rejects.toMatchObject({
      code: 'invalid_code',
    });

    const { code } = await askForMail(server, email);
    const change = () => member.put('/me/password', { password: NEW, currentPassword: OLD });
    expect(await change()).toEqual(await change());
    await expect(verify({ email, code })).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('only the right password learns of a suspension', async () => {
    const { user } = await signIn(server, 'troll@example.org', OLD);
    await server.stores.users.update(user.id, { suspendedAt: server.clock.now() });
    await expect(logIn(user.email, NEW)).rejects.toMatchObject(wrong);
    await expect(logIn(user.email, OLD)).rejects.toMatchObject({
      status: 403,
      code: 'account_suspended',
    });
  });

  test('a member sets a first password, and needs it to choose another', async () => {
    const member = await server.member('Lea');
    const change = (body) => member.put('/me/password', body);
    expect((await change({ password: OLD })).hasPassword).toBe(true);
    const elsewhere = await signIn(server, member.email);

    await expect(change({ password: NEW })).rejects.toMatchObject({
      fields: { currentPassword: 'required' },
    });
    await expect(change({ password: NEW, currentPassword: 'guess' })).rejects.toMatchObject(wrong);
    await change({ password: NEW, currentPassword: OLD });
    await logIn(member.email, NEW);
    await member.get('/me');
    await expect(elsewhere.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  test('a mailed code stands in for a forgotten current password, once', async () => {
    const email = 'blank@example.org';
    const member = await signIn(server, email, OLD);
    const { code } = await askForMail(server, email, { purpose: 'password' });
    await member.put('/me/password', { password: NEW, code });
    await expect(member.put('/me/password', { password: OLD, code })).rejects.toMatchObject({
      code: 'invalid_code',
    });
    await logIn(email, NEW);
  });
});
