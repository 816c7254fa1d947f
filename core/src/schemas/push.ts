import * as z from 'zod';
import { PUSH_PLATFORMS } from '../push';
import { requiredText } from './fields';

const LONGEST_TOKEN = 1024;

export const pushToken = z.object({
  token: requiredText(LONGEST_TOKEN).regex(/^[!-~]*$/, 'invalid'),
  platform: z.enum(PUSH_PLATFORMS),
});
export type PushToken = z.infer<typeof pushToken>;

const base64Url = (length: number) =>
  z.string().regex(new RegExp(`^[\\w-]{${length}}={0,2}$`), 'invalid');

/** What a browser's `PushSubscription.toJSON()` gives. */
export const pushSubscription = z.object({
  endpoint: z.url({ protocol: /^https?$/, error: 'invalid' }).regex(/^[!-~]{1,2048}$/, 'invalid'),
  keys: z.object({ p256dh: base64Url(87), auth: base64Url(22) }),
});
export type PushSubscription = z.infer<typeof pushSubscription>;

export const pushKey = z.object({ publicKey: z.string() });
export type PushKey = z.infer<typeof pushKey>;
