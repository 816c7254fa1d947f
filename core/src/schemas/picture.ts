import { LIMITS } from '../limits';
import { id, optionalText } from './fields';
import * as z from 'zod';

/** An event's or a place's picture. `GET /pictures/:id/:size` gives the image. */
export const picture = z.object({
  id,
  /** Of the size `screen`, which shows all of it. */
  width: z.int(),
  height: z.int(),
  /** A ThumbHash in base64: the blur that shows while the image loads. */
  placeholder: z.string(),
  credit: z.string().nullable(),
});
export type Picture = z.infer<typeof picture>;

/** One's own upload, or the picture that is there already. Null removes it. */
export const pictureChoice = z
  .object({ id, credit: optionalText(LIMITS.pictureCredit).optional() })
  .nullable();
export type PictureChoice = z.infer<typeof pictureChoice>;
