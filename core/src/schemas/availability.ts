import * as z from 'zod';
import { LIMITS } from '../limits';
import { MOODS } from '../vocabulary';
import { eventCard } from './event';
import { id, instant, optionalText } from './fields';

const mood = z.enum(MOODS).nullable();
const note = optionalText(LIMITS.availabilityNote);

export const availability = z.object({
  userId: id,
  from: instant,
  to: instant,
  mood,
  note: z.string().nullable(),
});
export type Availability = z.infer<typeof availability>;

export const availabilityInput = z
  .object({
    from: instant,
    to: instant,
    mood: mood.default(null),
    note: note.default(null),
  })
  .refine(({ from, to }) => from < to, { path: ['to'], message: 'end_before_start' });
export type AvailabilityInput = z.infer<typeof availabilityInput>;

export const availabilityChanges = z.object({ from: instant, to: instant, mood, note }).partial();
export type AvailabilityChanges = z.infer<typeof availabilityChanges>;

/** A public event that suits a free friend, and whether the viewer has invited them to it. */
export const suggestion = eventCard.extend({ invited: z.boolean() });
export type Suggestion = z.infer<typeof suggestion>;
