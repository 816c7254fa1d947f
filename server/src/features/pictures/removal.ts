import { DAY, plus } from '@debei/core/time';
import { accountDeleted } from '../accounts/hooks';
import { chore } from '../accounts/write';
import { saveChanges } from '../events/changes';

/** A half-written event may wait some days for its host. */
const DRAFT_LIFE = 7 * DAY;

/** Nobody is shown a picture that was replaced or whose event is gone. This frees its bytes. */
export const removeUnusedPictures = chore('remove-unused-pictures', 60, ({ stores, now }) =>
  stores.pictures.removeUnused(plus(now, -DRAFT_LIFE)),
);

/** What a curator put on the catalogue's events and places stays. */
export const removePicturesOfAccount = accountDeleted.on(async (tx, { userId }) => {
  const { events, pictures } = tx.stores;
  const pictured = (await events.byKey('hostId', [userId])).filter(({ picture }) => picture);
  const locked = await events.lock(pictured.map(({ id }) => id));
  await saveChanges(
    tx,
    locked.map((before) => ({ before, after: { ...before, picture: null } })),
  );
  await pictures.removeUnused(tx.now, userId);
});
