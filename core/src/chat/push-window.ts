/** At most one push per chat and person in 30 seconds: the first at once, the rest as one. */
import { plus, SECOND, type Instant } from '../time';

export const PUSH_INTERVAL = 30 * SECOND;

/** The quiet time after a push. */
export interface PushWindow {
  nextAt: Instant;
  /** The messages above this number wait for its end. Null while none does. */
  heldAfter: number | null;
}

interface Progress {
  /** Messages above this number are new. */
  seenSeq: number;
  lastSeq: number;
  readSeq: number;
}

export const windowFrom = (now: Instant): PushWindow => ({
  nextAt: plus(now, PUSH_INTERVAL),
  heldAfter: null,
});

/** Either the window goes on, or the messages above `after` are to be pushed now. */
export function nextStep(
  window: PushWindow | undefined,
  { seenSeq, lastSeq, readSeq }: Progress,
  now: Instant,
): PushWindow | { after: number } {
  const heldAfter = window?.heldAfter ?? null;
  if (window && now < window.nextAt)
    return { nextAt: window.nextAt, heldAfter: heldAfter ?? (lastSeq > seenSeq ? seenSeq : null) };
  // What was read is no news, and a newcomer to a meetup starts at its approval.
  return { after: Math.max(heldAfter ?? seenSeq, readSeq) };
}
