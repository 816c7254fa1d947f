/** A member's copy of their data. It tells nothing about others that the app would not. */
import { distinct } from '@debei/core/collections';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { visibleAmong } from '../events/access';
import { listBlocked } from '../friends/blocks';
import { listFriends } from '../friends/list';
import { listRequests } from '../friends/requests';
import { listGroups } from '../groups/service';
import { presentUser, requireUser } from './profile';
import type { Viewer } from './viewer';

export async function exportAccount(
  ctx: Context,
  viewer: Viewer,
): Promise<Record<string, unknown>> {
  const { stores, clock } = ctx;
  const { id } = viewer;
  const eventIds: string[] = [];

  /** Columns are named one by one, so that no secret comes along when a table grows. */
  async function rows<Table extends keyof Database>(
    table: Table,
    owner: keyof Database[Table] & string,
    columns: (keyof Database[Table])[],
  ): Promise<object[]> {
    return (await stores.users.rowsIn(table, owner, id)).map((row) => {
      if ('eventId' in row && typeof row.eventId === 'string') eventIds.push(row.eventId);
      return Object.fromEntries(columns.map((column) => [column, row[column]]));
    });
  }

  const data = {
    exportedAt: clock.now(),
    profile: presentUser(ctx, await requireUser(stores, id)),
    pictures: (await stores.users.rowsIn('avatars', 'userId', id)).map(
      ({ image }) => `data:image/jpeg;base64,${image.toString('base64')}`,
    ),
    sessions: await rows('sessions', 'userId', ['createdAt']),
    devices: await rows('devices', 'userId', ['platform']),
    friends: (await listFriends(ctx, { id })).map(({ username, displayName }) => ({
      username,
      displayName,
    })),
    friendRequests: await listRequests(ctx, id),
    blocked: await listBlocked(ctx, id),
    groups: await listGroups(ctx, id),
    availability: await rows('availability', 'userId', ['from', 'to', 'mood', 'note']),
    hostedEvents: (await stores.events.byKey('hostId', [id])).map(
      ({ clientKey: _clientKey, ...event }) => event,
    ),
    answers: await rows('rsvps', 'userId', ['eventId', 'occurrenceDate', 'answer', 'updatedAt']),
    invitationsReceived: await rows('guests', 'userId', ['eventId', 'inviterId', 'createdAt']),
    invitationsSent: await rows('guests', 'inviterId', ['eventId', 'createdAt']),
    sharedLinks: await rows('links', 'inviterId', ['eventId', 'revoked', 'createdAt']),
    chats: await rows('chatMembers', 'userId', ['eventId', 'muted']),
    messages: await rows('chatMessages', 'authorId', ['eventId', 'text', 'sentAt', 'removed']),
    chatPushes: await rows('pushWindows', 'userId', ['eventId', 'nextAt']),
    reminders: await rows('reminders', 'userId', ['eventId', 'dueAt']),
    publishedEvents: await rows('publications', 'authorId', ['eventId']),
    reports: await rows('reports', 'reporterId', ['kind', 'reason', 'note', 'createdAt']),
    imports: await rows('importRuns', 'curatorId', ['options', 'state', 'createdAt']),
  };
  const events = await visibleAmong(stores, viewer, await stores.events.byIds(distinct(eventIds)));
  return { ...data, events: events.map(({ id, title, startAt }) => ({ id, title, startAt })) };
}
