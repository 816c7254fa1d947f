import { expect, test } from 'vitest';
import { createClient } from '../support/client';
import { newestMail, signIn } from '../support/mailbox';
import { useServer } from '../support/use-server';

const server = useServer();
const PASSWORD = 'lyoner im ring';

/** Gives `ok` or the refusal's code. The address only stands in the proxy's header. */
const from =
  (ip: string, clientId?: string, deviceId?: string) => async (route: string, body: object) => {
    const headers = { 'x-forwarded-for': ip };
    const reply = await server.anonymous.request(
      'POST',
      `/auth/${route}`,
      { clientId, deviceId, ...body },
      headers,
    );
    return reply.status < 400 ? 'ok' : reply.body.code;
  };
const times = (count: number, attempt: (index: number) => Promise<string>) =>
  Promise.all(Array.from({ length: count }, (_, index) => attempt(index)));
const countOf = (outcomes: string[], wanted: string) =>
  outcomes.filter((code) => code === wanted).length;

async function signUp(client: ReturnType<typeof from>, email: string, password?: string) {
  await client('magic-link', { email });
  return client('verify', { email, code: newestMail(server, email).code, password });
}

test("a stranger's mails and wrong codes cost the owner nothing, even on the same network", async () => {
  const email = 'owner@example.org';
  const [owner, stranger] = [from('192.0.2.1', 'phone'), from('192.0.2.1', 'laptop')];
  await owner('magic-link', { email });
  const { code } = newestMail(server, email);
  expect(countOf(await times(8, () => stranger('magic-link', { email })), 'ok')).toBe(5);
  await times(8, () => stranger('verify', { email, code: '0000-0000' }));
  await times(53, (index) => from('192.0.2.1', `other ${index}`)('verify', { email, code: '0' }));

  for (const guesser of [stranger, from('192.0.2.1', 'yet another')])
    expect(await guesser('verify', { email, code })).toBe('invalid_code');
  expect(await owner('verify', { email, code })).toBe('ok');
  expect(await signUp(owner, email)).toBe('ok');
});

test('a mailbox gets at most 30 mails, and any of them lets its owner in', async () => {
  const email = 'flooded@example.org';
  await times(35, (index) => from(`198.51.100.${index}`)('magic-link', { email }));
  const owner = from('192.0.2.2', 'phone');
  expect(await owner('magic-link', { email })).toBe('too_many_mails');
  expect(server.mailer.to(email)).toHaveLength(30);
  expect(await owner('verify', { email, code: newestMail(server, email).code })).toBe('ok');
});

test('a password takes 10 guesses from a network and 30 from all, while its owner gets in', async () => {
  const email = 'guessed@example.org';
  const [right, wrong] = [
    { email, password: PASSWORD },
    { email, password: 'guess' },
  ];
  const home = from('192.0.2.3');
  await signUp(home, email, PASSWORD);

  const oneNetwork = await times(12, (index) => from(`2001:db8::${index + 1}`)('password', wrong));
  expect(countOf(oneNetwork, 'wrong_credentials')).toBe(10);
  expect(await from('2001:db8:0:1::1')('password', right)).toBe('ok');

  const manyNetworks = await times(25, (index) => from(`203.0.113.${index}`)('password', wrong));
  expect(countOf(manyNetworks, 'wrong_credentials')).toBe(20);
  expect(await home('password', right)).toBe('ok');
  expect(await signUp(from('192.0.2.4'), email)).toBe('ok');
});

test("a stranger on the owner's network bars neither password nor code, and cannot guess on", async () => {
  const email = 'neighbour@example.org';
  const [owner, stranger] = [from('192.0.2.6', 'phone'), from('192.0.2.6', 'laptop')];
  const wrong = { email, password: 'guess' };
  await signUp(from('192.0.2.7'), email, PASSWORD);
  await times(6, () => stranger('magic-link', { email }));
  await times(6, () => from('192.0.2.6')('verify', { email, code: '0000-0000' }));
  expect(countOf(await times(12, () => stranger('password', wrong)), 'wrong_credentials')).toBe(10);

  expect(await owner('password', { email, password: PASSWORD })).toBe('ok');
  expect(await owner('verify', { email, code: newestMail(server, email).code })).toBe('ok');
  const renamed = await times(16, (index) => from('192.0.2.6', `new ${index}`)('password', wrong));
  expect(countOf(renamed, 'wrong_credentials')).toBe(14);
});

test("strangers who use up a network's tries bar no device that the owner has signed in on", async () => {
  const email = 'regular@example.org';
  const [right, wrong] = [
    { email, password: PASSWORD },
    { email, password: 'guess' },
  ];
  const atVenue = (device: string) => from('192.0.2.8', `client of ${device}`, device);
  await signUp(from('192.0.2.9', 'at home', 'phone'), email, PASSWORD);
  const guesses = await times(16, (index) => atVenue(`other ${index}`)('password', wrong));
  expect(countOf(guesses, 'wrong_credentials')).toBe(14);
  await times(10, (index) => atVenue(`other ${index}`)('magic-link', { email }));
  expect(await atVenue('new')('password', right)).toBe('too_many_passwords');
  expect(await atVenue('new')('magic-link', { email })).toBe('too_many_mails');

  const phone = atVenue('phone');
  expect(await phone('password', right)).toBe('ok');
  expect(await signUp(phone, email)).toBe('ok');
  expect(countOf(await times(12, () => phone('password', wrong)), 'wrong_credentials')).toBe(10);
});

test.each([undefined, 'password'])(
  "a stranger who uses up passwords, codes and mails (purpose: %s) leaves a new device the latest mail's link",
  async (purpose) => {
    const email = `besieged.${purpose}@example.org`;
    const atVenue = (client: unknown) => from('192.0.2.10', `client ${client}`, `device ${client}`);
    await signUp(from('192.0.2.11'), email, PASSWORD);
    await times(14, (index) => atVenue(index)('password', { email, password: 'guess' }));
    for (let index = 0; index < 10; index++) await atVenue(index)('magic-link', { email, purpose });
    await times(50, (index) => atVenue(10 + index)('verify', { email, code: '0' }));

    const owner = atVenue('new phone');
    const { code, token } = newestMail(server, email);
    expect(await owner('password', { email, password: PASSWORD })).toBe('too_many_passwords');
    expect(await owner('magic-link', { email })).toBe('too_many_mails');
    expect(await owner('verify', { email, code })).toBe('invalid_code');
    expect(await owner('verify', { token })).toBe('ok');
  },
);

test.each(['reset', 'change'])(
  'after a password %s only the device that made it is known, and ended mails bar no new one',
  async (way) => {
    const email = `${way}@example.org`;
    const on = (device: string) => from('192.0.2.12', `client of ${device}`, device);
    const useUpMails = (round: string) =>
      times(10, (index) => on(`${round} ${index}`)('magic-link', { email }));
    await signUp(on('stolen'), email, PASSWORD);
    const { token } = await server.anonymous.post('/auth/password', {
      email,
      password: PASSWORD,
      deviceId: 'phone',
    });
    await useUpMails('before');

    const password = 'dibbelabbes 66';
    const change = { currentPassword: PASSWORD, password };
    const headers = { 'x-forwarded-for': '192.0.2.12' };
    if (way === 'reset') await signUp(on('phone'), email, password);
    else await createClient(server.url, token).request('PUT', '/me/password', change, headers);

    expect(countOf(await useUpMails('after'), 'ok')).toBe(10);
    expect(await on('stolen')('magic-link', { email })).toBe('too_many_mails');
    expect(await on('phone')('magic-link', { email })).toBe('ok');
  },
);

test('guesses on their network keep no member from changing their password', async () => {
  const email = 'member@example.org';
  const member = await signIn(server, email, PASSWORD);
  const guess = () => server.anonymous.post('/auth/password', { email, password: 'guess' });
  expect(await times(11, () => guess().catch(({ code }) => code))).toContain('too_many_passwords');
  const change = { currentPassword: PASSWORD, password: 'dibbelabbes 66' };
  expect((await member.put('/me/password', change)).hasPassword).toBe(true);
});

test("170 people sign up on a venue's Wi-Fi", async () => {
  for (let wave = 0; wave < 17; wave++) {
    const outcomes = await times(10, (index) =>
      signUp(from('192.0.2.5', `phone ${wave} ${index}`), `fan.${wave}.${index}@example.org`),
    );
    expect(countOf(outcomes, 'ok')).toBe(10);
  }
});
