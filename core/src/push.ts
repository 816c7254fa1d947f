/** What the server and the app agree on about pushes. */

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type DevicePlatform = (typeof PUSH_PLATFORMS)[number] | 'web';

/** Android shows a push only in a channel that the app has made. */
export const ANDROID_CHANNEL = 'default';

export interface PushTarget {
  /** The screen that a tap opens. */
  path: string;
  /** On chat pushes only, so that the open chat can keep its own from showing. */
  channelId?: string;
}

/** What the service worker is handed. */
export interface WebPushPayload extends PushTarget {
  title: string;
  body: string;
  /** A repeat has the same one, and replaces the first. */
  tag: string;
}
