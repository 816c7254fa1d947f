/** What real catalogues are full of: exhibitions, a play with many showings, venues with no coordinates. */
import { inferCategory } from '@debei/core/categories/infer';
import { locateAddress } from '@debei/core/region/address';
import type { Place } from '@debei/core/schemas/place';
import { addDays, atLocal, dayOf, type Instant } from '@debei/core/time';
import { newEventRow } from '@debei/server/features/events/new-event';
import type { EventRow } from '@debei/server/features/events/tables';
import { atPlace } from '@debei/server/features/events/whereabouts';

const EXHIBITIONS = {
  'Glut und Grün: Fotografien vom Wandel': 'Alte Sinterhalle, Völklingen',
  'Hundert Jahre Fliesenkunst': 'Museum am Mühlbach, Mettlach',
  'Grenzgänge: Plakate von hüben und drüben': 'Galerie du Pont, Saargemünd',
  'Mit dem Skizzenbuch durch den Bliesgau': 'Orangerie am Hang, Blieskastel',
};
const OUTINGS = {
  'Sternschnuppen schauen': 'Liegewiese am Bostalsee',
  'Hofkonzert am geheimen Ort': 'Den Ort erfährst du am Vortag',
};

export function madeUpLongRuns(places: readonly Place[], now: Instant): EventRow[] {
  const inDays = (days: number, time?: string): Instant => atLocal(addDays(dayOf(now), days), time);
  const atAddress = (freeAddress: string): Partial<EventRow> => ({
    freeAddress,
    ...locateAddress(freeAddress, []),
  });
  const listed = (fields: Parameters<typeof newEventRow>[0]): EventRow =>
    newEventRow(
      { visibility: 'public', description: 'Erfundenes Beispiel (made-up example).', ...fields },
      now,
    );
  const stage = places.find(({ type }) => type === 'theatre');

  return [
    ...Object.entries(EXHIBITIONS).map(([title, address], index) =>
      listed({
        title,
        category: 'culture',
        startAt: inDays(-9 * (index + 1)),
        endAt: inDays(20 + 11 * index),
        allDay: true,
        free: index % 2 === 0,
        ...atAddress(address),
      }),
    ),
    ...[2, 3, 9, 10, 16, 17, 23].map((days) =>
      listed({
        title: 'Die Nacht der Steigerin',
        category: 'theatre',
        startAt: inDays(days, days % 7 === 2 ? '19:30' : '18:00'),
        soldOut: days === 3,
        ...(stage && atPlace(stage)),
      }),
    ),
    ...Object.entries(OUTINGS).map(([title, address], index) =>
      listed({
        title,
        category: inferCategory({ title }),
        categoryInferred: true,
        startAt: inDays(4 + index, '21:00'),
        free: true,
        ...atAddress(address),
      }),
    ),
  ];
}
