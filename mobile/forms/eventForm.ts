import { eventFields, pollErrors, scheduleErrors } from '@debei/core/schemas/event-input';
import { effectiveEnd, toInstant, type Timed } from '@debei/core/time';
import { SERIES_WEEKS } from '@debei/core/timing';
import * as z from 'zod';
import { draftPicture, typedLink } from './draftFields';

const draft = eventFields.extend({
  weeks: z.literal(SERIES_WEEKS).nullable(),
  link: typedLink,
  ticketLink: typedLink,
  picture: draftPicture,
});

const isOver = (timed: Timed): boolean => effectiveEnd(timed) <= toInstant(Date.now());

/** A past event may be corrected and a series may have begun, but nothing else lands in the past. */
const landsInPast = (event: Timed, stored?: Timed): boolean =>
  isOver(event) && !(stored && isOver(stored));

export const eventForm = (stored?: Timed) =>
  draft
    .superRefine((event, context) => {
      const errors =
        scheduleErrors(event) ??
        pollErrors(event) ??
        (landsInPast(event, stored) ? { startAt: 'in_the_past' } : {});
      for (const [field, message] of Object.entries(errors)) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    })
    .transform(({ weeks: _weeks, ...input }) => input);
