import * as z from 'zod';
import { PUSH_PLATFORMS } from '../push';
import { requiredText } from './fields';

const LONGEST_TOKEN = 1024;

export const pushToken = z.object({
  token: requiredText(LONGEST_TOKEN).regex(/^[!-~]*$/, 'invalid'),
  platform: z.enum(PUSH_PLATFORMS),
});
export type PushToken = z.infer<typeof pushToken>;
