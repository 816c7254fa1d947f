import type { friends as english } from '../en/friends';

export const friends: typeof english = {};
