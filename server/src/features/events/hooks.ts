import { Hook } from '../../platform/hooks';
import type { EventRow, Participant } from './tables';

/** Each of these people said going or maybe to the event beside them. */
export const peopleJoined = new Hook<readonly Participant[]>();
/** Each of these people has no answer to the event beside them any more. */
export const peopleLeft = new Hook<readonly Participant[]>();

/** Each of these people was put out of the event beside them, by someone else. */
export const peopleShutOut = new Hook<readonly Participant[]>();

/** A curator has approved it, for the first time or again. */
export const eventPublished = new Hook<EventRow>();
