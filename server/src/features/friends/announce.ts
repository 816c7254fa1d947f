import { markStale, type Write } from '../../platform/write';

/** Tells open screens that these people's friends or groups changed, and so the events they see. */
export const announceTies = (
  tx: Write,
  topic: 'friends' | 'groups',
  userIds: readonly string[],
): void => markStale(tx, userIds, { topic }, { topic: 'event' });
