import { addDays, atLocal, dayOf, MINUTE, msOf, plus, type Instant } from './time';

/** What it takes to get in. */
export interface Admission {
  free: boolean;
  /** As the organiser words it: "12 €, reduced 8 €". Null if it is free or unknown. */
  price: string | null;
  ticketLink: string | null;
  /** How long before the start the doors open, so that they follow each date and each move. */
  doorsMinutes: number | null;
  soldOut: boolean;
}

export const UNKNOWN_ADMISSION: Admission = {
  free: false,
  price: null,
  ticketLink: null,
  doorsMinutes: null,
  soldOut: false,
};

export const doorsAt = (startAt: Instant, doorsMinutes: number): Instant =>
  plus(startAt, -doorsMinutes * MINUTE);

/** From a time of day. Doors at 23:00 for a start at 00:30 are on the day before. */
export function doorsMinutesFor(startAt: Instant, time: string): number {
  const sameDay = atLocal(dayOf(startAt), time);
  const doors = sameDay <= startAt ? sameDay : atLocal(addDays(dayOf(startAt), -1), time);
  return Math.round((msOf(startAt) - msOf(doors)) / MINUTE);
}
