import type { eventForm as english } from '../en/eventForm';

export const eventForm: typeof english = {};
