import type { curator as english } from '../en/curator';

export const curator: typeof english = {};
