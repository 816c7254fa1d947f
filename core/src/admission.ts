import { MINUTE, plus, type Instant } from './time';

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
