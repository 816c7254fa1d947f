/** Files as organisers send them, and the requests that import them. */
import { comingOccurrences, horizonOf } from '@debei/core/recurrence';
import { addDays, wallClockOf } from '@debei/core/time';
import { applyImport } from '@debei/server/features/imports/service';
import type { TestServer } from './test-server';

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

export const table = (...rows: string[]) => ['Titel;Datum;Uhrzeit;Ort;Status', ...rows].join('\n');

export const nonZero = ({ counts }) =>
  Object.fromEntries(Object.entries(counts).filter(([, count]) => count));

/** As the admin command does it. */
export const importFile = (server: TestServer, file: string, options: object) =>
  applyImport(server.ctx, Buffer.from(file), { kind: 'events', ...options });

/** The stored events of the source with that name, in the order of their starts. */
export async function eventsOf({ stores }: TestServer, name: string) {
  const source = (await stores.sources.all()).find((each) => each.name === name);
  const events = await stores.events.byIds(
    source ? await stores.listings.eventIdsOf(source.id) : [],
  );
  return events.sort((a, b) => a.startAt.localeCompare(b.startAt));
}

/** A source's dates of the next twelve weeks, each with a `label` such as "06-11 19:00 Jazz". */
export async function datesOf(server: TestServer, name: string) {
  const now = server.clock.now();
  return (await eventsOf(server, name))
    .filter(({ status }) => status === 'active')
    .flatMap((event) => comingOccurrences(event, now).map((date) => ({ ...event, ...date })))
    .filter(({ startAt }) => startAt > now && startAt < horizonOf(now))
    .map((date) => ({
      ...date,
      label: `${wallClockOf(date.startAt).slice(5, 16).replace('T', ' ')} ${date.title}`,
    }))
    .sort((a, b) => a.label.localeCompare(b.label));
}

/** Sources find each other's events, so tests that share a server start without any. */
export async function clearSources({ stores }: TestServer) {
  for (const { id } of await stores.sources.all()) {
    await stores.events.remove(await stores.listings.eventIdsOf(id));
    await stores.sources.remove(id);
  }
}
