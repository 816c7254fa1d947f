import type { Actor, Viewer } from './context';

/** No account has this id, so queries find no friend, answer or invitation for it. */
const NOBODY = '00000000-0000-0000-0000-000000000000';

/** Someone who reads the catalogue without an account. */
export const newVisitor = (): Viewer => ({
  id: NOBODY,
  sessionId: NOBODY,
  role: 'member',
  interests: [],
  personalise: false,
  origin: null,
});

/** A visitor is shown counts, and never a person. */
export const isVisitor = ({ id }: Pick<Actor, 'id'>): boolean => id === NOBODY;
