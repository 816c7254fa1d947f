import type { Day, Instant } from '@debei/core/time';

export type EventNotice = { eventId: string } & (
  | { kind: 'invitation'; actorId: string; occurrenceDate: Day | null }
  | { kind: 'moved'; time: boolean; place: boolean }
  | { kind: 'shortened' }
  | { kind: 'skipped' | 'restored' | 'reminder'; occurrenceDate: Day }
);

/** What members can switch off. It is worded when it goes out, from how things stand then. */
export type OptionalNotice = EventNotice | { kind: 'friendRequest'; actorId: string };

/** It carries its facts along, for the event may be deleted before it goes out. */
export interface Cancellation {
  kind: 'cancelled';
  eventId: string;
  title: string;
  startAt: Instant;
  allDay: boolean;
  series: boolean;
}

/** Something that people hear about outside the app. */
export type Notice = OptionalNotice | Cancellation;
