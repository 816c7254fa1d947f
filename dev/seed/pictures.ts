import type { Admission } from '@debei/core/admission';
import type { Picture } from '@debei/core/schemas/picture';
import type { Category } from '@debei/core/vocabulary';
import { write } from '@debei/server/features/accounts/write';
import type { EventRow } from '@debei/server/features/events/tables';
import { storePicture } from '@debei/server/features/pictures/store-picture';
import type { Context } from '@debei/server/platform/context';
import { SCENES } from './scenes';

/** Events by their title, and partners' places by their type. The rest keep their artwork. */
const SHOWN_ON: [keyof typeof SCENES, string[]][] = [
  ['concert', ['Jazznacht am Fluss', 'Die Grubenponys live', 'Soul im Saal']],
  ['club', ['Techno unter Tage', 'Semesterparty', 'Haldenklang Open Air', 'club']],
  ['lanterns', ['Lichterfest im Park', 'Feierabendmarkt', 'bar']],
  ['pitch', ['Derby der Kreisliga', 'sports_field']],
  ['poster', ['Der zerbrochne Krug']],
  ['table', ['Dibbelabbes-Kochkurs', 'Lange Tafel', 'Kochabend bei Lea', 'restaurant']],
  ['hills', ['Fotospaziergang', 'Lauftreff für alle', 'other']],
];

const ticketLink = 'https://tickets.example.org';
const ADMISSION: Partial<Record<Category, Partial<Admission>>> = {
  concert: { price: '18 €, ermäßigt 12 €', ticketLink, doorsMinutes: 60 },
  theatre: { price: '14 bis 32 €', ticketLink, doorsMinutes: 30 },
  nightlife: { price: '8 € an der Abendkasse' },
  culture: { price: '7 €' },
  festival: { free: true },
  other: { free: true },
};
const SOLD_OUT = ['Streichquartett bei Kerzenlicht', 'Poetry Slam', 'Lange Tafel'];

/** Gives the made-up events their prices, and some events and places a picture. */
export async function seedPictures(ctx: Context, hostIds: string[]): Promise<void> {
  const pictures = new Map<string, Picture>();
  for (const [scene, subjects] of SHOWN_ON) {
    const picture = await storePicture(ctx, await SCENES[scene]().toJpeg(), {
      credit: 'Erfundenes Beispielbild',
    });
    for (const subject of subjects) pictures.set(subject, picture);
  }

  const dressed = (event: EventRow): EventRow => ({
    ...event,
    ...(!event.hostId && ADMISSION[event.category]),
    soldOut: SOLD_OUT.includes(event.title),
    picture: pictures.get(event.title) ?? null,
  });
  const partners = [...ctx.catalogue.places.values()].filter(({ partner }) => partner);
  await write(ctx, null, async ({ stores: { events, places } }) => {
    const hosted = await events.byKey('hostId', hostIds);
    const all = await events.lock([...ctx.catalogue.events.keys(), ...hosted.map(({ id }) => id)]);
    await events.replace(all.map(dressed));
    await places.put(
      partners.map((place) => ({
        ...place,
        website: 'https://example.org',
        picture: pictures.get(place.type) ?? null,
      })),
    );
  });
  await ctx.catalogue.refresh();
}
