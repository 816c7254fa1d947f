/** What the server and the app agree on about pushes. */

export const PUSH_PLATFORMS = ['ios', 'android'] as const;

/** Android shows a push only in a channel that the app has made. */
export const ANDROID_CHANNEL = 'default';

export interface PushTarget {
  /** The screen that a tap opens. */
  path: string;
  /** On chat pushes only, so that the open chat can keep its own from showing. */
  channelId?: string;
}
