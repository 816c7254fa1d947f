import { useOutgoing } from './useOutgoing';

/** How many messages are queued or were refused, and so would be lost by signing out. */
export const useUnsentCount = (): number => useOutgoing().filter(({ seq }) => !seq).length;
