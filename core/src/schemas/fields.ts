/** Building blocks of the schemas. Their messages are the keys of `FIELD_ERRORS`. */
import { LIMITS } from '../limits';
import { lengthOf, tidy } from '../text';
import { toInstant } from '../time';
import * as z from 'zod';

// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const text = (max: number) =>
  z
    .string({ error: ({ input }) => (input === undefined ? 'required' : 'invalid') })
    .overwrite(tidy)
    .refine((value) => !UNSTORABLE.test(value), 'invalid')
    .refine((value) => lengthOf(value) <= max, `too_long:${max}`)
    .meta({ maxLength: max });

export const requiredText = (max: number) => text(max).min(1, 'required');

// Those that turn the text after them round would also turn whatever stands beside a name.
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
// The last five count as letters or symbols, but are blank.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

/** A name or a title. Pasted line breaks become spaces, and what shows nothing counts as empty. */
export const requiredLine = (max: number) =>
  requiredText(max)
    .overwrite((value) =>
      value
        .replace(DIRECTION_OVERRIDES, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    )
    .refine((value) => VISIBLE.test(value), 'required');

/** Left empty, it is stored as null. */
export const optionalText = (max: number) =>
  text(max)
    .nullable()
    .overwrite((value) => value || null);

const isThisCentury = (value: string): boolean => value.startsWith('20');

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const day = z.iso.date({ abort: true }).refine(isThisCentury, { abort: true });
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isThisCentury, { abort: true })
  .overwrite(toInstant);

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

const httpUrl = z.url({ protocol: /^https?$/ });
export const webLink = optionalText(LIMITS.link).refine(
  (value) => value === null || httpUrl.safeParse(value).success,
  'invalid_link',
);

/** Chosen by the client, so that a repeated request has its effect once. */
export const clientId = requiredText(64);

export const pageQuery = z.object({
  cursor: text(500).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.page, `too_many:${LIMITS.page}`).default(20),
});
export type PageQuery = z.infer<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** For lists whose pages have a fixed size. */
export const offsetQuery = z.object({ cursor: z.coerce.number().int().min(0).max(1e9).default(0) });
export type OffsetQuery = z.infer<typeof offsetQuery>;
