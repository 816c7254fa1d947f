import { Hook } from '../../platform/hooks';

type About = { userId: string };

/** Their name, username or picture is new. */
export const profileChanged = new Hook<About>();
export const accountSuspended = new Hook<About>();
export const suspensionLifted = new Hook<About>();
/** Take them out of all that others see. It is raised once more before the purge. */
export const accountDeleted = new Hook<About>();
