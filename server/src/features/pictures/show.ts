import type { PictureSizeName } from '@debei/core/pictures';
import { sightOf } from '@debei/core/visibility';
import type { Actor, Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { followLink } from '../invitations/links';
import type { ShownImage } from '../events/picture-stores';

async function maySee(
  { stores, clock }: Context,
  viewer: Actor,
  shown: ShownImage,
  link?: string,
): Promise<boolean> {
  if (shown.isPublic || shown.draftOf === viewer.id) return true;
  if (shown.isReported && viewer.role === 'curator') return true;
  if (link) return shown.eventIds.includes((await followLink(stores, link, clock.now())).id);
  const events = await stores.ties.withEvents(viewer.id, shown.eventIds);
  return events.some((event) => sightOf(event, viewer, event.ties) !== 'none');
}

/** A picture is as private as what it belongs to. A hidden one and a missing one answer alike. */
export async function showPicture(
  ctx: Context,
  viewer: Actor,
  { id, size, link }: { id: string; size: PictureSizeName; link?: string },
): Promise<ShownImage> {
  const shown = await ctx.stores.pictures.image(id, size);
  if (!shown || !(await maySee(ctx, viewer, shown, link))) throw new Refusal('not_found');
  return shown;
}
