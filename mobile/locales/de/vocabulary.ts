import type { vocabulary as english } from '../en/vocabulary';

export const vocabulary: typeof english = {};
