import { DAY, plus } from '@debei/core/time';
import { randomUUID } from 'node:crypto';
import type { Member } from './arrange';
import type { TestServer } from './test-server';

/** A private event tomorrow, to which all the guests are going. */
export async function chatAmong(server: TestServer, host: Member, guests: Member[], fields = {}) {
  const event = await host.post('/events', {
    title: 'Indoor football',
    category: 'sport',
    startAt: plus(server.clock.now(), DAY),
    ...fields,
  });
  const { token } = await host.post(`/events/${event.id}/invite-link`);
  for (const guest of guests) await guest.post(`/invites/${token}/accept`);
  return { id: event.id, channelId: event.chatChannelId, path: `/events/${event.id}` };
}

/** Gives the acknowledgement, or the refusal with its `code`. */
export function send(socket, message: { channelId?: string; text: unknown; clientId?: string }) {
  const { clientId = randomUUID() } = message;
  return new Promise<Record<string, unknown>>((resolve) => {
    function hear(answer) {
      if (answer.clientId !== clientId) return;
      socket.off('message:ack', hear).off('message:error', hear);
      resolve(answer);
    }
    socket.on('message:ack', hear).on('message:error', hear);
    socket.emit('message', { ...message, clientId });
  });
}

/** Sends texts over a socket of their own, and returns once they have been handed on. */
export async function say(
  author: Member,
  { channelId }: { channelId: string },
  ...texts: string[]
) {
  const socket = await author.connect();
  const acks = [];
  try {
    for (const text of texts) acks.push(await send(socket, { channelId, text }));
    // A socket's events are handled in turn, so this reply follows the last delivery.
    await socket.emitWithAck('join', { channelId });
  } finally {
    socket.close();
  }
  const refusal = acks.find(({ code }) => code);
  if (refusal) throw Object.assign(new Error(`Refused with ${refusal.code}`), refusal);
  return acks;
}

export const textsOf = (messages) => messages.map(({ text }) => text);
