import { DAY, HOUR, MINUTE } from '@debei/core/time';
import { refreshDueSources } from '@debei/server/features/imports/sources/refresh';
import { createGuardedClient } from '@debei/server/platform/outgoing/guarded-client';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import {
  calendar,
  clearSources,
  concertCalendar,
  datesOf,
  entry,
  eventsOf,
} from '../../support/imports';
import { startOrganiserSite } from '../../support/organiser-site';
import { describeApi } from '../../support/use-server';

const client = createGuardedClient({ FETCH_ALLOW_HOSTS: ['127.0.0.1'] });
const FEED = '/programm.ics?key=geheim';
const impatient = (url, request) =>
  client(url, { ...request, ...(url.includes('slow') && { timeoutMs: 100 }) });
const concerts = (count) => concertCalendar(count, '2027-06-05');
const page = (fields) =>
  `<script type="application/ld+json">${JSON.stringify({ '@type': 'Event', name: 'Jazz', startDate: '2027-06-11T20:00Z', ...fields })}</script>`;

describeApi(
  'sources by address',
  (server) => {
    let site, curator;
    beforeEach(async () => {
      await clearSources(server);
      [site, curator] = [await startOrganiserSite(), await server.curator()];
      return site.close;
    });

    const preview = (path, options = {}) =>
      curator.post('/imports/fetched', { address: site.url + path, source: 'Halle', ...options });
    async function confirm({ id }) {
      await curator.post(`/imports/${id}/confirm`);
      await server.runJobs();
      return `/sources/${(await curator.get('/sources')).items[0].id}`;
    }
    async function add(file, path = FEED, options = {}) {
      site.files[path] = file;
      return confirm(await preview(path, options));
    }
    function serve(path, file) {
      site.files[FEED] = file;
      return curator.post(`${path}/refresh`);
    }
    const count = async () => (await datesOf(server, 'Halle')).length;

    test('an address is asked once an hour, and only for what is new', async () => {
      await add(concerts(2));
      async function later(ms) {
        server.clock.advance(ms);
        await Promise.all([1, 2].map(() => refreshDueSources.run(server.ctx, null)));
      }
      await later(30 * MINUTE);
      await later(30 * MINUTE);
      site.files[FEED] = concerts(3);
      await later(HOUR);
      expect(site.log).toEqual([200, 304, 200].map((status) => `${status} ${FEED}`));
      expect(await count()).toBe(3);
      expect(JSON.stringify(server.logs)).not.toContain('geheim');
      await expect((await server.member()).get('/sources')).rejects.toMatchObject({ status: 403 });
    });

    test.each([
      ['tooManyRedirects', (_, response) => response.writeHead(302, { location: FEED }).end()],
      ['fileTooLarge', (_, response) => response.end(Buffer.alloc(11 * 2 ** 20, 'a'))],
      ['pageInstead', '<html><h1>Wartungsarbeiten</h1></html>'],
      ['noEventHeader', 'Database error'],
      ['httpStatus', (_, response) => response.writeHead(503).end()],
      ['cutOff', concerts(3).slice(0, 400)],
      ['unreachable', (request) => request.socket.destroy()],
    ])(
      'a fetch that ends in %s loses nothing, and shows on the desk until one works',
      async (code, file) => {
        const path = await add(concerts(3));
        await serve(path, file);
        expect(await count()).toBe(3);
        expect((await curator.get('/curation/tasks')).sources).toMatchObject([
          { need: 'failing', failure: { code } },
        ]);
        expect(await serve(path, concerts(3))).toMatchObject({ need: null, failure: null });
      },
    );

    test('a server that hangs is given up on, and one that has moved is followed', async () => {
      const path = await add(concerts(3));
      Object.assign(site.files, {
        '/slow.ics': () => undefined,
        '/old.ics': (_, response) => response.writeHead(301, { location: '/new.ics' }).end(),
        '/new.ics': concerts(4),
      });
      expect(await curator.patch(path, { address: `${site.url}/slow.ics` })).toMatchObject({
        failure: { code: 'timeout' },
        eventCount: 3,
      });
      expect(await curator.patch(path, { address: `${site.url}/old.ics` })).toMatchObject({
        failure: null,
        eventCount: 4,
      });
    });

    test.each([
      ['is empty', 3, calendar(), 3],
      ['drops more than half and more than five', 9, concerts(3), 6],
    ])('a source that %s waits for a curator', async (_, before, file, heldCount) => {
      const path = await add(concerts(before));
      expect(await serve(path, file)).toMatchObject({ need: 'held', heldCount });
      expect(await count()).toBe(before);
      expect(await serve(path, concerts(before))).toMatchObject({ need: null });

      await serve(path, file);
      await curator.post(`${path}/decision`, { decision: 'keep' });
      expect(await serve(path, `${file}\n`)).toMatchObject({ need: null, eventCount: before });

      await serve(path, concerts(before));
      await serve(path, file);
      await curator.post(`${path}/decision`, { decision: 'withdraw' });
      expect(await count()).toBe(before - heldCount);
    });

    test('what falls off the end of a capped feed stays; what a shorter one drops does not', async () => {
      const path = await add(concerts(6));
      const earlier = entry('neu', 'SUMMARY:Lesung', 'DTSTART:20270603T190000');
      await serve(path, concerts(5).replace('END:VCALENDAR', `${earlier}\r\n$&`));
      expect(await count()).toBe(7);
      await serve(path, concerts(4));
      expect(await count()).toBe(4);
    });

    test('a source that has run out is silent, and removing one withdraws its events', async () => {
      const path = await add(concerts(1));
      server.clock.advance(5 * DAY);
      expect(await curator.get('/curation/waiting')).toMatchObject({ sources: 1 });
      expect(await curator.post(`${path}/decision`, { decision: 'wait' })).toMatchObject({
        need: null,
      });
      await serve(path, concerts(4));
      const last = (await eventsOf(server, 'Halle')).at(-1);
      await curator.delete(path);
      expect(await curator.get(`/events/${last.id}`)).toMatchObject({
        status: 'cancelled',
        withdrawn: true,
      });
    });

    test('a page is read only where robots.txt allows it, and its source remembers the switch for times', async () => {
      Object.assign(site.files, {
        '/robots.txt': 'User-agent: *\nDisallow: /intern',
        '/intern': page({}),
        '/programm': page({}),
      });
      await expect(preview('/intern')).rejects.toMatchObject({ status: 400 });
      expect(site.log).toEqual(['200 /robots.txt']);

      const run = await preview('/programm');
      expect(run.report.sample.startAt).toBe('2027-06-11T20:00:00.000Z');
      const path = await confirm(await curator.patch(`/imports/${run.id}`, { utcIsLocal: true }));
      site.files['/programm'] = page({ startDate: '2027-06-11T21:00Z' });
      await curator.post(`${path}/refresh`);
      expect(await datesOf(server, 'Halle')).toMatchObject([{ label: '06-11 21:00 Jazz' }]);
    });

    test('pictures are fetched only while a curator allows it', async () => {
      site.files['/jazz.png'] = await sharp({
        create: { width: 80, height: 60, channels: 3, background: 'red' },
      })
        .png()
        .toBuffer();
      const path = await add(page({ image: '/jazz.png' }), '/programm');
      async function pictureIf(mayUsePictures) {
        await curator.patch(path, { mayUsePictures });
        await server.runJobs();
        return (await eventsOf(server, 'Halle'))[0].picture;
      }
      expect(site.log).not.toContain('200 /jazz.png');
      expect(await pictureIf(true)).toMatchObject({ credit: 'Halle' });
      expect(await pictureIf(false)).toBeNull();
      expect(site.log.filter((line) => line.includes('jazz.png'))).toHaveLength(1);
    });

    test('a member’s offer is fetched once a curator opens it, and they hear the verdict', async () => {
      const mara = await server.member('Mara');
      site.files[FEED] = concerts(2);
      const offer = {
        name: 'Halle',
        contact: 'mara@example.org',
        address: site.url + FEED,
        clientId: 'one',
      };
      const { id } = await mara.post('/me/programme-offers', offer);
      await mara.post('/me/programme-offers', offer);
      const asFile = await mara.post(
        '/me/programme-offers/file?name=Chor&contact=0681&fileName=a.csv',
        Buffer.from('Titel;Datum\nProbe;9.6.27'),
      );
      const webcal = await mara.post('/me/programme-offers', {
        name: 'Club',
        contact: '0681',
        address: 'webcal://club.example/a.ics',
      });
      expect(webcal.address).toBe('https://club.example/a.ics');
      await expect(
        mara.post('/me/programme-offers', { ...offer, clientId: 'four' }),
      ).rejects.toMatchObject({ code: 'too_many_offers' });
      await server.runJobs();
      expect([(await curator.get('/curation/tasks')).offers.length, site.log]).toEqual([3, []]);

      for (const offerId of [id, asFile.id])
        await confirm(await curator.post('/imports/fetched', { offerId }));
      await curator.post(`/curation/offers/${webcal.id}/decline`, { reason: 'Nicht im Saarland' });
      expect([await count(), (await eventsOf(server, 'Chor')).length]).toEqual([2, 1]);
      expect((await mara.get('/activity')).items).toMatchObject([
        { title: 'Club', quote: 'Nicht im Saarland' },
        { title: 'Chor', body: expect.stringContaining('now on Debei') },
        { title: 'Halle' },
      ]);
    });
  },
  { parts: { http: impatient } },
);
