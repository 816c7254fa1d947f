import type { PushWindow } from '@debei/core/chat/push-window';
import type { PushToken } from '@debei/core/schemas/push';
import type { Instant } from '@debei/core/time';

export interface DeviceRow extends PushToken {
  userId: string;
  sessionId: string;
}

export interface PushWindowRow extends PushWindow {
  eventId: string;
  userId: string;
}

/** The last reminder of an event that someone got. */
export interface ReminderRow {
  eventId: string;
  userId: string;
  dueAt: Instant;
  startAt: Instant;
}

export interface NoticeTables {
  devices: DeviceRow;
  /** Up to which message a chat's pushes have been sent or held back. */
  pushMarks: { eventId: string; seenSeq: number };
  pushWindows: PushWindowRow;
  reminders: ReminderRow;
}
