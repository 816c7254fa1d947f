import { eventFields, scheduleErrors } from '@debei/core/schemas/event-input';
import { effectiveEnd, toInstant } from '@debei/core/time';
import { SERIES_WEEKS } from '@debei/core/timing';
import * as z from 'zod';

const BARE_HOST = /^\s*(?=[\p{L}\d-]+(\.[\p{L}\d-]+)+([/?#]|\s*$))/u;

const draft = eventFields.extend({
  weeks: z.literal(SERIES_WEEKS).nullable(),
  // People type an address as it stands on a poster.
  link: z
    .string()
    .nullable()
    .overwrite((link) => link && link.replace(BARE_HOST, 'https://'))
    .pipe(eventFields.shape.link),
});

/** An event that is over may still be corrected, but not made. */
export const eventForm = (isNew: boolean) =>
  draft
    .superRefine((event, context) => {
      const isOver = isNew && effectiveEnd(event) <= toInstant(Date.now());
      const errors = scheduleErrors(event) ?? (isOver ? { startAt: 'in_the_past' } : {});
      for (const [field, message] of Object.entries(errors)) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    })
    .transform(({ weeks: _weeks, ...input }) => input);
