import type { event as english } from '../en/event';

export const event: typeof english = {};
