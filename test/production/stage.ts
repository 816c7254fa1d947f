/** Databases, processes and mail servers that end with the test that asked for them. */
import { onTestFinished } from 'vitest';
import { createClient } from '../support/client';
import { createTestDatabase } from '../support/database';
import { startProduction } from '../support/production';
import { startSmtpServer } from '../support/smtp-server';

export async function aDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database;
}

export async function aMailServer(options?) {
  const smtp = await startSmtpServer(options);
  onTestFinished(async () => void (await smtp.close()));
  return smtp;
}

export async function aProcess(databaseUrl: string, env = {}) {
  const running = await startProduction(databaseUrl, { env });
  onTestFinished(async () => void (await running.stop('SIGKILL')));
  return { ...running, anonymous: createClient(running.url) };
}

export async function signUp(server, smtp, email = 'nele@example.org') {
  await server.anonymous.post('/auth/magic-link', { email });
  const [code] = /^\w{4}-\w{4}$/m.exec(smtp.mails.findLast(({ to }) => to.text === email).text);
  const session = await server.anonymous.post('/auth/verify', { email, code });
  return { ...session, code, ...createClient(server.url, session.token) };
}

export const nextWeek = () => new Date(Date.now() + 7 * 86_400_000).toISOString();
