import type { ImportReport } from '@debei/core/schemas/imports';
import { DAY, HOUR, MINUTE, plus } from '@debei/core/time';
import type { Write } from '../../../platform/write';
import { entryCountOf } from '../listings/coverage';
import type { Delivery } from '../listings/plan-events';
import { queuePictures } from './pictures';

/** A little under an hour, so that it is due when the same job runs an hour later. */
export const FETCH_EVERY = HOUR - MINUTE;
const REFUSED_ROWS_KEPT = 10;

/** Saves the source with what this import tells about it. */
export async function recordImport(
  tx: Write,
  { source, content, onlyAdds }: Delivery,
  report: ImportReport,
): Promise<void> {
  const { stores, now } = tx;
  const { counts, remarks, lines } = report;
  const { id: sourceId, address } = source;
  if (!onlyAdds)
    await stores.sources.put({
      ...source,
      format: content.format,
      // A feed that stays shrunken must not pass for a capped one.
      entryCount: remarks.some(({ code }) => code === 'heldCount')
        ? source.entryCount
        : entryCountOf(content),
      failure: null,
      failingSince: null,
      report: {
        ...report,
        lines: lines.filter(({ outcome }) => outcome === 'refused').slice(0, REFUSED_ROWS_KEPT),
      },
      readAt: now,
      checkedAt: now,
      changedAt: counts.created + counts.updated + counts.cancelled > 0 ? now : source.changedAt,
      dueAt: address ? plus(now, FETCH_EVERY) : content.openRules ? plus(now, DAY) : source.dueAt,
    });
  if (address || content.format === 'calendar')
    await stores.sources.keepRules(
      sourceId,
      !address && content.openRules ? { calendar: content.openRules, readAt: now } : null,
    );
  if (content.rows.some(({ picture }) => picture)) queuePictures(tx, sourceId);
}
