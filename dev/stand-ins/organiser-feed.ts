import { addDays, dayOf, mondayOf, type Instant } from '@debei/core/time';

const EVENINGS = [
  ['Orgelkonzert bei Kerzenschein', 'Lichtspiele Luna', 'FREQ=MONTHLY;BYDAY=2SA'],
  ['Offene Brettspielrunde', 'Dorfgemeinschaftshaus, Lebach', 'FREQ=WEEKLY'],
  ['Mundartlesung', 'Alte Dorfschmiede', 'FREQ=MONTHLY;BYDAY=-1TH'],
];

/** A made-up club's calendar, as its web server would send it. */
export function organiserFeed(now: Instant): string {
  const start = `${addDays(mondayOf(dayOf(now)), -5).replaceAll('-', '')}T193000`;
  const entries = EVENINGS.map(([title, location, rule]) =>
    [
      'BEGIN:VEVENT',
      `UID:${title}`,
      `SUMMARY:${title}`,
      `LOCATION:${location}`,
      `DTSTART:${start}`,
      `RRULE:${rule}`,
      'END:VEVENT',
    ].join('\r\n'),
  );
  return ['BEGIN:VCALENDAR', ...entries, 'END:VCALENDAR'].join('\r\n');
}
