/** Values as a query string carries them. */
import { LIMITS } from '../limits';
import { text } from './fields';
import * as z from 'zod';

const split = (value: unknown): unknown[] =>
  [value]
    .flat()
    .flatMap((part) => (typeof part === 'string' ? part.split(/[\s,]+/).filter(Boolean) : part));

/** Comma-separated, repeated, or both. */
export const listOf = <Item extends z.ZodType>(item: Item) => z.preprocess(split, z.array(item));

/** A parameter that may be missing or left empty. */
export const omittable = <Value extends z.ZodType>(value: Value) =>
  z.preprocess((given) => (given === '' ? undefined : given), value.optional()).optional();

export const searchQuery = text(LIMITS.search).optional();
/** In a reply: what was searched for instead, because nothing has `q` as it was typed. */
export const corrected = z.string().optional();
export const maxKm = omittable(z.coerce.number().positive());
