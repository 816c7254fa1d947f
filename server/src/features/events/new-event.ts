import { UNKNOWN_ADMISSION } from '@debei/core/admission';
import type { Instant } from '@debei/core/time';
import { randomUUID } from 'node:crypto';
import type { EventRow } from './tables';
import { NOWHERE } from './whereabouts';

export const newEventRow = (
  fields: Pick<EventRow, 'title' | 'startAt'> & Partial<EventRow>,
  now: Instant,
): EventRow => ({
  id: randomUUID(),
  category: 'other',
  categoryInferred: false,
  description: null,
  endAt: null,
  allDay: false,
  recurrence: 'none',
  recurrenceUntil: null,
  skippedDates: [],
  ownDates: [],
  dateOptions: [],
  capacity: null,
  maxCompanions: 0,
  confirmEachDate: false,
  askedFor: null,
  nudgedAt: null,
  ...NOWHERE,
  visibility: 'private',
  review: null,
  originalId: null,
  hostId: null,
  groupId: null,
  status: 'active',
  cancelledAt: null,
  recommended: false,
  organiser: null,
  link: null,
  picture: null,
  ...UNKNOWN_ADMISSION,
  chatChannelId: randomUUID(),
  clientKey: null,
  createdAt: now,
  ...fields,
});
