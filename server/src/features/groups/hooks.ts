import { Hook } from '../../platform/hooks';

/** These people are out of the group. If that ends it, its row is still there. */
export const membersLeft = new Hook<{ groupId: string; userIds: readonly string[] }>();
