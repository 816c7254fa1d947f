import type { PushTarget } from '@debei/core/push';
import { shorten } from '@debei/core/text';
import { DAY, plus, SECOND, type Instant } from '@debei/core/time';
import { hash } from 'node:crypto';
import type { Push } from './push-sender';

/** At six bytes for an escaped character, this keeps a payload within its 4,096 bytes. */
const LONGEST = { title: 100, body: 400 };
/** Google refuses more than four weeks. */
const LONGEST_WAIT_MS = 28 * DAY;

/** A push as every kind of device gets it. */
export interface Parcel {
  title: string;
  body: string;
  target: PushTarget;
  /** After a timeout nobody knows what arrived. A repeat with the same tag replaces the first. */
  tag: string;
  /** Unix time. */
  expiresAtSecond: number;
  secondsLeft: number;
}

/** `gone`: the device will never take one again. `unserved`: nothing is set up for its platform. */
export type Outcome = 'taken' | 'gone' | 'unserved';

export function pack({ title, body, expiresAt, ...target }: Push, now: Instant): Parcel {
  const latest = plus(now, LONGEST_WAIT_MS);
  const end = Date.parse(expiresAt && expiresAt < latest ? expiresAt : latest);
  return {
    title: shorten(title, LONGEST.title),
    body: shorten(body, LONGEST.body),
    target,
    tag: hash('sha256', JSON.stringify([title, body, target]), 'base64url'),
    expiresAtSecond: Math.floor(end / SECOND),
    secondsLeft: Math.max(0, Math.floor((end - Date.parse(now)) / SECOND)),
  };
}
