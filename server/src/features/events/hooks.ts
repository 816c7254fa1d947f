import { Hook } from '../../platform/hooks';
import type { Participant } from './tables';

/** Each of these people said going or maybe to the event beside them. */
export const peopleJoined = new Hook<readonly Participant[]>();
/** Each of these people has no answer to the event beside them any more. */
export const peopleLeft = new Hook<readonly Participant[]>();
