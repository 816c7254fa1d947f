/** Values as a query string carries them. */
import * as z from 'zod';
import { LIMITS } from '../limits';
import { text } from './fields';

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
export const maxKm = omittable(z.coerce.number().positive());
