import { Hook } from '../../platform/hooks';

/** These people are out of these groups. If that ends one, its row is still there. */
export const membersLeft = new Hook<{
  groupIds: readonly string[];
  userIds: readonly string[];
  isDissolved?: boolean;
}>();

export const membersJoined = new Hook<{ groupId: string; userIds: readonly string[] }>();
