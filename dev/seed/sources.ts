import { addDays, dayOf, HOUR, plus } from '@debei/core/time';
import { write } from '@debei/server/features/accounts/write';
import { offerProgramme } from '@debei/server/features/imports/offers/service';
import { applyImport } from '@debei/server/features/imports/service';
import type { Actor, Context } from '@debei/server/platform/context';
import { organiserFeed } from '../stand-ins/organiser-feed';

/** Made-up sources, which leave one task of each kind on the desk. `site` serves the organiser's feed. */
export async function seedSources(ctx: Context, member: Actor, site: string): Promise<void> {
  const now = ctx.clock.now();
  const row = (title: string, days: number, time: string, place: string): string =>
    [title, addDays(dayOf(now), days), time, place].join(';');
  const from = (source: string, rows: string[], address?: string): Promise<unknown> =>
    applyImport(ctx, Buffer.from(['Titel;Datum;Uhrzeit;Ort', ...rows].join('\n')), {
      kind: 'events',
      source,
      address,
    });

  await applyImport(ctx, Buffer.from(organiserFeed(now)), {
    kind: 'events',
    source: 'Kulturverein Theeltal',
    address: `${site}/programme.ics`,
  });
  const town = [
    row('Die Saarschwalben', 9, '20:00', 'Festzelt, Merzig'),
    row('Tag der offenen Tür', 12, '11:00', 'Bauhof'),
  ];
  await from('Stadtkalender Merzig', town, `${site}/moved-away.csv`);
  await from('Musikverein Harmonie', [
    row('Die Saarschwalben und Gäste', 9, '19:00', 'Merzig'),
    row('VERLEGT: Platzkonzert', 16, '11:00', 'Merzig'),
  ]);

  const readings = [
    'Krimi',
    'Märchen',
    'Lyrik',
    'Reise',
    'Heimat',
    'Comic',
    'Liebes',
    'Grusel',
  ].map((kind, index) => row(`${kind}lesung`, 3 + index, '18:00', 'Stadtbücherei, Wadern'));
  await from('Stadtbücherei Wadern', readings);
  await from(
    'Stadtbücherei Wadern',
    readings.filter((_, index) => index % 7 === 0),
  );

  const title = 'Fackelwanderung zum Litermont';
  const hike = (days: number): Promise<unknown> =>
    applyImport(
      ctx,
      Buffer.from(`UID;Titel;Datum;Uhrzeit;Ort\nfackeln;${row(title, days, '18:00', 'Nalbach')}`),
      { kind: 'events', source: 'Wanderfreunde Primstal' },
    );
  await hike(6);
  await ctx.catalogue.refresh();
  await write(ctx, null, async ({ stores }) => {
    const hikes = await stores.events.lock(
      [...ctx.catalogue.events.values()].flatMap((event) =>
        event.title === title ? event.id : [],
      ),
    );
    await stores.events.replace(
      hikes.map((event) => ({ ...event, endAt: plus(event.startAt, 3 * HOUR) })),
    );
    for (const { id, address } of await stores.sources.all())
      if (address?.endsWith('.csv'))
        await stores.sources.update(id, {
          failure: { code: 'httpStatus', value: '404' },
          failingSince: now,
        });
  });
  await hike(7);

  const programme = Buffer.from(
    `Titel;Datum;Uhrzeit;Ort\n${row('Bouleturnier für alle', 15, '14:00', 'Blieskastel')}`,
  );
  await offerProgramme(
    ctx,
    member,
    { name: 'Boulefreunde Bliesgau', contact: 'boule@example.org', fileName: 'Termine.csv' },
    programme,
  );
}
