/** The curator's desk. */
import { LIMITS } from '../limits';
import { CATEGORIES, CURATION_FILTERS } from '../vocabulary';
import { eventDetail } from './event';
import { id, pageQuery, requiredText } from './fields';
import { omittable, searchQuery } from './query';
import { person } from './user';
import * as z from 'zod';

export const curationQuery = pageQuery.extend({
  /** Words of the title, venue, town or organiser, in any order. */
  q: searchQuery,
  only: omittable(z.enum(CURATION_FILTERS)),
  category: omittable(z.enum(CATEGORIES)),
  sourceId: omittable(id),
});
export type CurationQuery = z.infer<typeof curationQuery>;

export const waiting = z.object({
  requests: z.int(),
  reports: z.int(),
  /** Failing or silent, or with withdrawals that are held. */
  sources: z.int(),
  offers: z.int(),
  conflicts: z.int(),
  doubles: z.int(),
  /** Coming events with no position, and with no category. */
  unlocated: z.int(),
  uncategorised: z.int(),
});
export type Waiting = z.infer<typeof waiting>;

/** A member's event that asks to be published, with all that strangers would read. */
export const publicRequest = eventDetail
  .pick({
    id: true,
    title: true,
    category: true,
    description: true,
    organiser: true,
    link: true,
    occurrence: true,
    allDay: true,
    recurrence: true,
    recurrenceUntil: true,
    placeName: true,
    freeAddress: true,
    town: true,
    picture: true,
    price: true,
    ticketLink: true,
    showHost: true,
    wasPublic: true,
  })
  .extend({
    /** Those of single dates of a series. */
    otherAddresses: z.array(z.string()),
    host: person,
    /** Changes whenever the host edits any of this. */
    revision: z.string(),
  });
export type PublicRequest = z.infer<typeof publicRequest>;

/** Names the revision that the curator read. */
export const verdict = z.object({ revision: requiredText(64) });
export type Verdict = z.infer<typeof verdict>;

export const refusalToPublish = verdict.extend({
  /** For the host to read. */
  reason: requiredText(LIMITS.reportNote).optional(),
});
export type RefusalToPublish = z.infer<typeof refusalToPublish>;

/** The id of the public event, which is the request's own. */
export const approval = z.object({ copyId: id });
export type Approval = z.infer<typeof approval>;
