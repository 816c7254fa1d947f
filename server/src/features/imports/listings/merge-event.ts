/** What becomes of a stored event when its source says something new. */
import { UNKNOWN_ADMISSION } from '@debei/core/admission';
import type { Instant } from '@debei/core/time';
import { isSamePlace, whereaboutsOf } from '@debei/core/whereabouts';
import type { EventRow } from '../../events/tables';
import { agree, merge, type FieldGroups, type Merged } from '../merge';
import { reason } from '../rows';
import type { ListingRow } from '../tables';
import type { EventValues } from './event-values';
import { mergeSeries } from './merge-series';
import { parentOf, type Step } from './reconcile';

const DETAILS: FieldGroups<EventValues> = [
  ['title', ['title']],
  ['category', ['category', 'categoryInferred']],
  ['description', ['description']],
  ['organiser', ['organiser']],
  ['link', ['link']],
  ['price', ['free', 'price']],
  ['ticketLink', ['ticketLink']],
  ['doors', ['doorsMinutes']],
  ['soldOut', ['soldOut']],
  ['status', ['status']],
];
const OF_A_SINGLE_EVENT: FieldGroups<EventValues> = [
  ['time', ['startAt', 'endAt', 'allDay', 'recurrence']],
  ['place', ['placeId', 'freeAddress']],
];

/** As if a second source had so far said nothing but what the event lacks, so that it fills only that. */
function asIfBlank(stored: EventRow, incoming: EventValues): EventValues {
  const { category, categoryInferred, endAt } = stored;
  return {
    ...incoming,
    ...UNKNOWN_ADMISSION,
    description: null,
    organiser: null,
    link: null,
    status: 'active',
    ...(!endAt && { endAt }),
    ...(!stored.placeId && incoming.placeId && whereaboutsOf(stored)),
    ...(categoryInferred &&
      (category === 'other' || !incoming.categoryInferred) && { category, categoryInferred }),
  };
}

export function mergeEvent(
  event: EventRow,
  earlier: EventValues | undefined,
  { values: incoming, renamed = new Map() }: Pick<Step, 'values' | 'renamed'>,
  now: Instant,
): Merged<EventRow> {
  const stored: EventRow = event.withdrawn
    ? { ...event, status: 'active', withdrawn: false }
    : event;
  const imported = earlier ?? asIfBlank(stored, incoming);
  const dated =
    incoming.recurrence === 'weekly'
      ? mergeSeries(stored, imported, incoming, renamed, now)
      : merge(OF_A_SINGLE_EVENT, stored, imported, incoming);
  const { values, reasons } = merge(DETAILS, dated.values, imported, incoming);
  reasons.unshift(...dated.reasons);
  if (event.withdrawn) reasons.push(reason('changed', undefined, 'status'));

  // Coordinates are derived on every save, so they follow the place and never count as an edit.
  const hasNewPosition = [stored, imported].every(
    (version) => !agree(version, incoming, ['lat', 'lng']),
  );
  if ((hasNewPosition || !isSamePlace(stored, values)) && isSamePlace(values, incoming)) {
    if (isSamePlace(stored, values)) reasons.push(reason('changed', undefined, 'position'));
    Object.assign(values, whereaboutsOf(incoming));
  }
  return { values, reasons };
}

/** A date that leaves its series keeps what curators gave that. A fetched picture is fetched anew. */
export function curatedLike(
  series: EventRow,
  step: Step,
): EventValues & Pick<EventRow, 'recommended' | 'picture'> {
  const { values: imported = series, fetched } = parentOf(step) ?? {};
  const values = { ...step.values };
  const edited = series.withdrawn ? { ...series, status: imported.status } : series;
  for (const [, keys] of DETAILS)
    if (!agree<EventValues>(edited, imported, keys) && agree(step.values, imported, keys))
      for (const key of keys) Object.assign(values, { [key]: edited[key] });
  const { recommended, picture } = series;
  return { ...values, recommended, picture: picture?.id === fetched?.pictureId ? null : picture };
}

/** Settles a listing's conflicts for its source, as if nobody else had touched those fields. */
export function takeOffered(
  event: EventRow,
  { values, conflicts }: ListingRow,
  now: Instant,
): Merged<EventRow> {
  const { startAt, endAt, allDay, recurrence, recurrenceUntil, skippedDates, ownDates } = event;
  const timing = { startAt, endAt, allDay, recurrence, recurrenceUntil, skippedDates, ownDates };
  const earlier = {
    ...values,
    ...(conflicts.some((field) => field !== 'place') && timing),
    ...(conflicts.includes('place') && whereaboutsOf(event)),
  };
  return mergeEvent(event, earlier, { values }, now);
}
