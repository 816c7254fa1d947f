/** Files as organisers send them, and the requests that import them. */
import { addDays } from '@debei/core/time';

export const entry = (uid: string, ...lines: string[]) =>
  ['BEGIN:VEVENT', `UID:${uid}`, ...lines, 'END:VEVENT'].join('\r\n');
export const calendar = (...entries: string[]) =>
  ['BEGIN:VCALENDAR', ...entries, 'END:VCALENDAR'].join('\r\n');

const TOWNS = ['Merzig', 'Saarlouis', 'Völklingen', 'St. Wendel', 'Homburg'];

const concerts = (count: number, firstDay: string) =>
  Array.from({ length: count }, (_, index) => ({
    title: `Konzert ${index + 1}`,
    day: addDays(firstDay, index % 50),
    address: `Hauptstraße ${(index % 400) + 1}, ${TOWNS[index % TOWNS.length]}`,
    description: 'Ein Abend mit Musik aus der Region. Einlass ist eine Stunde vor Beginn.',
  }));

export const concertTable = (count: number, firstDay: string) =>
  [
    'Titel;Datum;Uhrzeit;Adresse;Beschreibung',
    ...concerts(count, firstDay).map(({ title, day, address, description }) =>
      [title, day.split('-').reverse().join('.'), '19.30 Uhr', address, description].join(';'),
    ),
  ].join('\r\n');

export const concertCalendar = (count: number, firstDay: string) =>
  calendar(
    ...concerts(count, firstDay).map(({ title, day, address, description }) =>
      entry(
        title,
        `SUMMARY:${title}`,
        `DTSTART;TZID=Europe/Berlin:${day.replaceAll('-', '')}T193000`,
        `LOCATION:${address}`,
        `DESCRIPTION:<p>${description}</p>`,
      ),
    ),
  );

export const previewFile = (curator, file: string | Buffer, options: Record<string, string>) =>
  curator.post(
    `/imports?${new URLSearchParams({ kind: 'events', ...options })}`,
    Buffer.from(file),
  );
