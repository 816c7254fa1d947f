import type { Picture } from '@debei/core/schemas/picture';
import type { Instant } from '@debei/core/time';
import type { ReportKind, ReportReason } from '@debei/core/vocabulary';

export interface ReportRow {
  id: string;
  kind: ReportKind;
  /** No foreign key: deleting what was reported does not end the case. */
  targetId: string;
  reporterId: string;
  /** The host, author or person who is reported. */
  subjectId: string | null;
  reason: ReportReason;
  note: string | null;
  /** What the target said when it was reported. */
  text: string;
  /** An event's picture at that time. Its image is kept while the report is open. */
  picture: Picture | null;
  state: 'open' | 'upheld' | 'dismissed';
  /** Set while it is open, so that the same report sent twice counts once. */
  fingerprint: string | null;
  createdAt: Instant;
}

declare module '../../platform/db/database' {
  interface Database {
    reports: ReportRow;
  }
}
