/** Standard Web Push: RFC 8030, encrypted by RFC 8291 and signed by RFC 8292. */
import type { WebPushPayload } from '@debei/core/push';
import type { PushSubscription } from '@debei/core/schemas/push';
import { SECOND } from '@debei/core/time';
import { ECDH } from 'node:crypto';
import { generateRequestDetails } from 'web-push';
import { FetchError, type HttpClient } from '../outgoing/http-client';
import type { Outcome, Parcel } from './parcel';

const BOUNDS = { timeoutMs: 5 * SECOND, maxBytes: 64 * 1024 };

export interface PushKeys {
  publicKey: string;
  privateKey: string;
}

export function isCurvePoint(key: string): boolean {
  try {
    return ECDH.convertKey(key, 'prime256v1', 'base64url').length > 0;
  } catch {
    return false;
  }
}

/** Whom a push service may turn to. It accepts no http address. */
const contactOf = (publicUrl: string): string =>
  publicUrl.startsWith('https:') ? publicUrl : `mailto:postmaster@${new URL(publicUrl).hostname}`;

export async function postWebPush(
  { http, keys, publicUrl }: { http: HttpClient; keys: PushKeys; publicUrl: string },
  subscription: PushSubscription,
  { title, body, target, tag, secondsLeft }: Parcel,
): Promise<Outcome> {
  const payload: WebPushPayload = { title, body, tag, ...target };
  const request = generateRequestDetails(subscription, JSON.stringify(payload), {
    vapidDetails: { ...keys, subject: contactOf(publicUrl) },
    TTL: secondsLeft,
    urgency: 'high',
  });
  const headers = Object.fromEntries(
    Object.entries(request.headers).map(([name, value]) => [name, String(value)]),
  );
  try {
    const posted = { method: 'POST', headers, body: request.body, ...BOUNDS } as const;
    const { status } = await http(subscription.endpoint, posted);
    if (status === 404 || status === 410) return 'gone';
    if (status >= 300) throw new Error(`A browser's push service answered ${status}`);
    return 'taken';
  } catch (error) {
    if (error instanceof FetchError && error.reason === 'not_public') return 'gone';
    throw error;
  }
}
