import type { invite as english } from '../en/invite';

export const invite: typeof english = {};
