import { toInstant, wallClockOf } from '@debei/core/time';
import ICAL from 'ical.js';

/** Reads a calendar with ical.js, which does not write ours. Endless series stop at `most` dates. */
export function readCalendar(text: string, most = 6) {
  const entries = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  const local = (time) =>
    wallClockOf(toInstant(time.toUnixTime() * 1000))
      .slice(5, 16)
      .replace('T', ' ');
  const dates = [];
  for (const entry of entries.map((component) => new ICAL.Event(component))) {
    const { uid, sequence, summary, location } = entry;
    const status = entry.component.getFirstPropertyValue('status');
    const starts = entry.iterator();
    for (let start, count = 0; count < most && (start = starts.next()); count++) {
      const end = local(entry.getOccurrenceDetails(start).endDate);
      dates.push({ uid, sequence, summary, location, status, start: local(start), end });
    }
  }
  return dates.sort((a, b) => a.start.localeCompare(b.start));
}
