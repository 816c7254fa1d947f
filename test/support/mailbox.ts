import { createClient } from './client';
import type { TestServer } from './test-server';

/** What a person would read in the newest mail to this address. */
export function newestMail({ mailer }: Pick<TestServer, 'mailer'>, email: string) {
  const mail = mailer.to(email).at(-1);
  if (!mail) throw new Error(`No mail has gone to ${email}`);
  const link = /^http\S+\/verify\S+$/m.exec(mail.text)?.[0];
  return {
    ...mail,
    link,
    token: link && new URL(link).searchParams.get('token'),
    code: /^[A-Z0-9]{4}-[A-Z0-9]{4}$/m.exec(mail.text)?.[0],
  };
}

export async function askForMail(server: TestServer, email: string, fields = {}) {
  await server.anonymous.post('/auth/magic-link', { email, ...fields });
  return newestMail(server, email);
}

/** Signs in or up by mailed code, and gives the reply with a client for the new session. */
export async function signIn(server: TestServer, email: string, password?: string) {
  const { code } = await askForMail(server, email);
  const session = await server.anonymous.post('/auth/verify', { email, code, password });
  return { ...session, ...createClient(server.url, session.token) };
}
