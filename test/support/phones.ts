import { startSession } from '@debei/server/features/accounts/sessions';
import { randomUUID } from 'node:crypto';
import type { Member } from './arrange';
import { createClient } from './client';
import type { TestServer } from './test-server';

export async function registerPhone(client: Pick<Member, 'put'>, platform = 'ios') {
  const token = randomUUID();
  await client.put('/me/push-token', { token, platform });
  return token;
}

/** A member whose phone has registered for pushes. `phone` is its token. */
export async function memberWithPhone(server: TestServer, name: string, fields = {}) {
  const member = await server.member(name, fields);
  return { ...member, phone: await registerPhone(member) };
}

/** The same member, signed in on one more phone. */
export async function secondPhone(server: TestServer, { id }: Member, platform = 'android') {
  const client = createClient(server.url, await server.write((tx) => startSession(tx, id)));
  return { ...client, phone: await registerPhone(client, platform) };
}
