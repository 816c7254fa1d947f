import type * as AllScreens from './screens';

/** One import for both routes, because Metro moves what two share into the first screen's scripts. */
export const loadEventForm = (): Promise<typeof AllScreens.screens> =>
  import('./screens').then(({ screens }) => screens);
