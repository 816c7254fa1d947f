import { LIMITS } from '../limits';
import { REPORT_KINDS, REPORT_REASONS } from '../vocabulary';
import { clientId, id, instant, optionalText } from './fields';
import { picture } from './picture';
import { person } from './user';
import * as z from 'zod';

const kind = z.enum(REPORT_KINDS);
const reason = z.enum(REPORT_REASONS, { error: ({ input }) => (input ? 'invalid' : 'required') });

const reportTarget = z.object({ kind, id });
export type ReportTarget = z.infer<typeof reportTarget>;

export const complaint = z.object({ reason, note: optionalText(LIMITS.reportNote).optional() });
export type Complaint = z.infer<typeof complaint>;

export const newReport = complaint.extend({ target: reportTarget, clientId: clientId.optional() });
export type NewReport = z.infer<typeof newReport>;

/** The open reports about one event, message or person, whose id it has. It names no reporter. */
export const reportCase = reportTarget.extend({
  /** The host, author or person. Null for a curator's event and for a deleted account. */
  subject: person
    .extend({
      /** False for curators and for those who are suspended already. */
      canSuspend: z.boolean(),
      /** How many earlier cases about them led to a removal or suspension. */
      upheld: z.int(),
    })
    .nullable(),
  count: z.int(),
  /** The first ones. `text` and `picture` are what the target showed at the time. */
  reports: z.array(
    z.object({
      id,
      reason,
      note: z.string().nullable(),
      text: z.string(),
      picture: picture.nullable(),
      createdAt: instant,
    }),
  ),
});
export type ReportCase = z.infer<typeof reportCase>;

/** With neither, the case is dismissed. */
export const decision = z.object({
  remove: z.boolean(),
  suspend: z.boolean(),
  /** For the suspended member to read, after the kind of offence that was reported. */
  reason: optionalText(LIMITS.reportNote).optional(),
});
export type Decision = z.infer<typeof decision>;

export const suspendedPerson = person.extend({ suspendedAt: instant });
export type SuspendedPerson = z.infer<typeof suspendedPerson>;
