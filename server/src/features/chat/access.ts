/** Gathers the facts for core's chat rule, from the database and anew for each use. */
import { chatAccess, type ChatAccess } from '@debei/core/chat/access';
import type { Actor, Stores } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { admit, sees } from '../events/access';
import type { EventRow } from '../events/tables';
import type { Overview } from './member-stores';

export const accessTo = (chat: Overview, userId: string): ChatAccess =>
  chatAccess(chat, { userId, attends: chat.attends, joined: chat.joined });

/** The chat of an event that the actor sees. */
export async function openChat(stores: Stores, actor: Actor, eventId: string): Promise<Overview> {
  const chat = await stores.chatMembers.overview({ eventId, userId: actor.id });
  return admit(chat, actor, chat?.ties);
}

/** A chat that the actor may read. */
export async function requireChat(
  stores: Stores,
  actor: Actor,
  eventId: string,
): Promise<Overview> {
  const chat = await openChat(stores, actor, eventId);
  if (accessTo(chat, actor.id) === 'none') throw new Refusal('forbidden');
  return chat;
}

/** The sessions that may receive a chat's messages right now, and those of this author. */
export async function readersOnline(
  stores: Stores,
  event: EventRow,
  authorId: string | null,
): Promise<string[]> {
  return (await stores.chatMembers.online(event.id, authorId))
    .filter(({ userId, ties }) => sees(event, userId, ties))
    .map(({ sessionId }) => sessionId);
}
