/** What the service worker and the app's pages say to each other. */
import type { PushTarget } from '@debei/core/push';

/** A page answers `arrived` through the port that comes with it: true if it shows that already. */
export interface PushMessage {
  type: 'arrived' | 'tapped';
  target: PushTarget;
}

/** From a page of the newest release, to the worker that came with it. */
export const TAKE_OVER = 'take over';
