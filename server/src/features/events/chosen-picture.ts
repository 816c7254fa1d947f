import type { Picture, PictureChoice } from '@debei/core/schemas/picture';
import type { Actor, Stores } from '../../platform/context';
import { invalidInput } from '../../platform/refusal';

/** The picture that an event or place has after a form was saved. Nobody can take another's upload. */
export async function chosenPicture(
  stores: Stores,
  actor: Actor,
  before: Picture | null,
  choice: PictureChoice | undefined,
): Promise<Picture | null> {
  if (!choice) return choice === null ? null : before;
  const kept = choice.id === before?.id ? before : null;
  const picture = kept ?? (await stores.pictures.take(choice.id, actor));
  if (!picture) throw invalidInput({ picture: 'unknown_picture' });
  return {
    ...picture,
    credit: choice.credit === undefined ? (kept?.credit ?? null) : choice.credit,
  };
}
