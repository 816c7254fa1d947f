/** Pictures that files point to. They are fetched only where a curator has confirmed that we may use them. */
import { byId, groupBy } from '@debei/core/collections';
import type { Picture } from '@debei/core/schemas/picture';
import type { Context } from '../../../platform/context';
import type { Job } from '../../../platform/jobs/jobs';
import { FetchError } from '../../../platform/outgoing/http-client';
import { Refusal } from '../../../platform/refusal';
import type { Write } from '../../../platform/write';
import { write } from '../../accounts/write';
import { saveChanges } from '../../events/changes';
import { storePicture } from '../../pictures/store-picture';
import type { PictureLink } from '../rows';

export type PlacePicture = PictureLink & { placeId: string };

const PICTURES_A_JOB = 20;

/** Null where there is none to be had, and undefined where another try may find one. */
async function fetchPicture(
  ctx: Context,
  { url, credit }: PictureLink,
): Promise<Picture | null | undefined> {
  try {
    const { status, bytes } = await ctx.http(url);
    if (status === 429 || status >= 500) return undefined;
    return status === 200 ? await storePicture(ctx, bytes, { credit }) : null;
  } catch (error) {
    if (error instanceof FetchError)
      return ['timeout', 'unreachable'].includes(error.reason) ? undefined : null;
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** A picture that a curator chose, or took away, stays as it is. */
async function givePicture(
  tx: Write,
  listingIds: string[],
  url: string | null,
  picture: Picture | null,
): Promise<void> {
  const { stores } = tx;
  await stores.imported.takeTurn();
  const listings = await stores.listings.byIds(listingIds);
  const events = byId(await stores.events.lock(listings.map(({ eventId }) => eventId)));
  const changes = listings.flatMap(({ eventId, fetched }) => {
    const before = events.get(eventId);
    const isOurs = (before?.picture?.id ?? null) === (fetched?.pictureId ?? null);
    return before && isOurs && (picture || !url)
      ? { before, after: { ...before, picture }, shift: 0 }
      : [];
  });
  await saveChanges(tx, changes);
  await stores.listings.put(
    listings.map((listing) => ({
      ...listing,
      fetched: url ? { url, pictureId: picture?.id ?? listing.fetched?.pictureId ?? null } : null,
    })),
  );
}

export const fetchSourcePictures: Job<{ sourceId: string }> = {
  name: 'fetch-source-pictures',
  isLong: true,
  async run(ctx, { sourceId }) {
    const source = await ctx.stores.sources.find(sourceId);
    if (!source) return;
    const outdated = await ctx.stores.listings.withOutdatedPicture(
      sourceId,
      source.mayUsePictures,
      ctx.clock.now(),
      500,
    );
    const byUrl = groupBy(
      outdated,
      ({ picture }) => (source.mayUsePictures && picture?.url) || null,
    );
    let hasProgressed = false;
    for (const [url, listings] of [...byUrl].slice(0, PICTURES_A_JOB)) {
      const picture = url
        ? await fetchPicture(ctx, { url, credit: listings[0]?.picture?.credit ?? source.name })
        : null;
      if (picture === undefined) continue;
      await write(ctx, null, (tx) =>
        givePicture(
          tx,
          listings.map(({ id }) => id),
          url,
          picture,
        ),
      );
      hasProgressed = true;
    }
    // The next round also takes them away again if the permission ended meanwhile.
    if (hasProgressed) await write(ctx, null, async (tx) => queuePictures(tx, sourceId));
  },
};

/** Fetches what is new, or removes what may no longer be shown. */
export function queuePictures(tx: Write, sourceId: string): void {
  tx.queue(fetchSourcePictures, { sourceId }, { key: `pictures ${sourceId}` });
}

export const fetchPlacePictures: Job<PlacePicture[]> = {
  name: 'fetch-place-pictures',
  isLong: true,
  async run(ctx, wanted) {
    for (const link of wanted.slice(0, PICTURES_A_JOB)) {
      const picture = await fetchPicture(ctx, link);
      if (!picture) continue;
      await write(ctx, null, async ({ stores }) => {
        const [place] = await stores.places.lock([link.placeId]);
        if (place && !place.picture) await stores.places.put([{ ...place, picture }]);
      });
    }
    const rest = wanted.slice(PICTURES_A_JOB);
    if (rest.length > 0) await write(ctx, null, async (tx) => tx.queue(fetchPlacePictures, rest));
  },
};
