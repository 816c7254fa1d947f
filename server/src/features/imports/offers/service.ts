/** Programmes that members offer. Nothing is fetched or read until a curator opens one. */
import { LIMITS } from '@debei/core/limits';
import type { NewOffer, ProgrammeOffer } from '@debei/core/schemas/sources';
import type { Actor, Context } from '../../../platform/context';
import { Refusal } from '../../../platform/refusal';
import { idFor } from '../../../platform/tokens';
import type { Write } from '../../../platform/write';
import { write } from '../../accounts/write';
import { notify } from '../../notices/notify';
import type { OfferVerdict } from '../notices';
import { ImportRefusal } from '../rows';

export const offerProgramme = (
  ctx: Context,
  member: Actor,
  { clientId, ...fields }: NewOffer,
  file: Buffer | null = null,
): Promise<ProgrammeOffer> =>
  write(ctx, member, async ({ stores, now }) => {
    if (file?.length === 0) throw new ImportRefusal('emptyFile');
    const id = idFor('offer', member.id, clientId);
    const earlier = await stores.offers.find(id);
    if (earlier) return earlier;
    if (
      (await stores.offers.count({ userId: member.id, state: 'pending' })) >= LIMITS.waitingOffers
    )
      throw new Refusal('too_many_offers');
    const offer = {
      id,
      address: null,
      fileName: null,
      ...fields,
      state: 'pending',
      reason: null,
      createdAt: now,
    } as const;
    await stores.offers.add({ ...offer, userId: member.id, file });
    return offer;
  });

/** Only the first verdict counts. */
export async function decideOffer(
  tx: Write,
  id: string,
  state: 'accepted' | 'declined',
  reason: string | null = null,
): Promise<void> {
  const offer = await tx.stores.offers.decide(id, { state, reason });
  if (offer)
    notify<OfferVerdict>(tx, [offer.userId], {
      kind: 'offerDecided',
      name: offer.name,
      state,
      reason,
    });
}

export const declineOffer = (
  ctx: Context,
  curator: Actor,
  id: string,
  reason?: string | null,
): Promise<void> =>
  write(ctx, curator, async (tx) => {
    const offer = await tx.stores.offers.find(id);
    if (!offer) throw new Refusal('not_found');
    if (offer.state === 'accepted') throw new Refusal('already_decided');
    await decideOffer(tx, id, 'declined', reason);
  });
