import { generateVAPIDKeys } from 'web-push';
import type { Storage } from '../../platform/context';
import type { PushKeys } from '../../platform/push/web-protocol';

/** The pair that signs Web Push. It is made once: each browser's subscription is tied to it. */
export async function ensurePushKeys({
  stores,
  transaction,
}: Pick<Storage, 'stores' | 'transaction'>): Promise<PushKeys> {
  const stored = await stores.pushKeys.get();
  return stored ?? transaction(({ pushKeys }) => pushKeys.offer(generateVAPIDKeys()));
}
