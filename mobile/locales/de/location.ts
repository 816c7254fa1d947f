import type { location as english } from '../en/location';

export const location: typeof english = {};
