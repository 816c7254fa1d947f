/** Reports in English, for the admin command and for the API's messages. */
import {
  IMPORT_FIELDS,
  IMPORT_OUTCOMES,
  IMPORT_REASONS,
  type ImportOutcome,
  type ImportReason,
} from '@debei/core/import-reasons';
import type { ImportLine, ImportReport } from '@debei/core/schemas/imports';
import { dayOf, timeOf } from '@debei/core/time';

/** Control characters in a file must not reach a terminal. */
export const printable = (text: string): string => text.replace(/\p{Cc}+/gu, ' ');

export const wordReason = ({ code, field, value = '' }: ImportReason): string =>
  IMPORT_REASONS[code]
    .replace('{{field}}', field ? IMPORT_FIELDS[field] : '')
    .replace('{{value}}', () => printable(value));

const wordOutcome = (outcome: ImportOutcome): string =>
  outcome === 'left' ? 'left the file' : outcome;

function wordLine({
  row,
  outcome,
  title,
  startAt,
  allDay,
  weekly,
  where,
  reasons,
}: ImportLine): string {
  const when =
    startAt &&
    [weekly && 'weekly from', dayOf(startAt), !allDay && timeOf(startAt)].filter(Boolean).join(' ');
  const subject = [title && `“${printable(title)}”`, when, where].filter(Boolean).join(', ');
  const heading =
    row === null
      ? `Left the file, ${outcome !== 'left' ? 'in part' : reasons.length > 0 ? 'still listed' : 'withdrawn'}:`
      : `Row ${row} ${outcome}:`;
  return [heading, subject && `${subject}.`, ...reasons.map(wordReason)].filter(Boolean).join(' ');
}

/** Rows that need no comment are only counted, except that a dry run shows what it would create. */
export function wordReport({ counts, remarks, lines }: ImportReport, isDryRun: boolean): string {
  const isListed = ({ outcome, reasons }: ImportLine): boolean =>
    reasons.some(({ code }) => code !== 'inferred') ||
    outcome === 'left' ||
    (isDryRun && outcome === 'created');
  return [
    ...lines.filter(isListed).map(wordLine),
    ...remarks.map(wordReason),
    IMPORT_OUTCOMES.map((outcome) => `${counts[outcome]} ${wordOutcome(outcome)}`).join(', '),
    ...(isDryRun ? ['This was a dry run: nothing was saved.'] : []),
  ].join('\n');
}
