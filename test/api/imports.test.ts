import { DAY, HOUR } from '@debei/core/time';
import { forgetRuns } from '@debei/server/features/imports/runs';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { at } from '../support/clock';
import {
  calendar,
  clearSources,
  concertTable,
  entry,
  eventsOf,
  nonZero,
  previewFile,
} from '../support/imports';
import { describeApi } from '../support/use-server';

const jazz = (...lines) =>
  entry('jazz', ...lines, 'SUMMARY:Jazz', 'DTSTART:20270611T190000', 'LOCATION:Merzig');
const weekly = (...lines) => jazz(...lines, 'RRULE:FREQ=WEEKLY;COUNT=4');

describeApi('imports', (server) => {
  let curator, source, queued;
  beforeEach(async () => {
    await clearSources(server);
    curator = await server.curator();
    source = `Stadt ${randomUUID()}`;
    queued = server.watchNotices();
    return () => vi.restoreAllMocks();
  });

  async function run(file, options = {}) {
    const { id } = await previewFile(curator, file, { source, ...options });
    await curator.post(`/imports/${id}/confirm`);
    await server.runJobs();
    return (await curator.get(`/imports/${id}`)).report;
  }
  const events = () => eventsOf(server, source);
  async function attend(file, answer = {}) {
    await run(file);
    const [[event], mara] = [await events(), await server.member('Mara')];
    await mara.post(`/events/${event.id}/rsvp`, { answer: 'going', ...answer });
    return { event, mara, path: `/events/${event.id}` };
  }
  const notices = () => queued().map(({ notice }) => notice);

  describe('of events', () => {
    test('300 events imported twice, one moved by an hour: 300 events, one updated', async () => {
      const table = concertTable(300, '2027-06-02');
      expect(nonZero((await previewFile(curator, table, { source })).report)).toEqual({
        created: 300,
      });
      expect(await events()).toEqual([]);
      const socket = await curator.connect();
      expect(nonZero(await run(table))).toEqual({ created: 300 });
      await expect.poll(() => socket.heard('stale')).toEqual([{ topic: 'catalogue' }]);
      const again = await run(table.replace('19.30', '20.30'), { source: source.toUpperCase() });
      expect(nonZero(again)).toEqual({ updated: 1, unchanged: 299 });
      expect(await events()).toHaveLength(300);
      expect((await curator.get('/imports/sources')).items).toContain(source);
    });

    test('a move keeps answers, chat, the pick and a curator’s edits, and notifies', async () => {
      const { event, mara, path } = await attend(calendar(jazz()));
      await curator.patch(path, { title: 'Jazznacht', recommended: true });
      const newer = calendar(jazz('DTSTART:20270612T200000', 'SUMMARY:JAZZ!', 'DESCRIPTION:Neu'));
      const { lines } = await run(newer);
      expect(lines[0].reasons).toContainEqual({ code: 'keptEdit', field: 'title' });
      expect(nonZero(await run(newer))).toEqual({ unchanged: 1 });
      expect(await mara.get(path)).toMatchObject({
        title: 'Jazznacht',
        description: 'Neu',
        startAt: at('2027-06-12 20:00'),
        visibility: 'public',
        hostId: null,
        recommended: true,
        myAnswer: 'going',
        chatChannelId: event.chatChannelId,
      });
      expect(notices()).toMatchObject([
        { kind: 'moved', eventId: event.id, time: true, place: false },
      ]);
    });

    test('what a curator deleted or cancelled does not come back', async () => {
      const table = concertTable(2, '2027-06-02');
      await run(table);
      const [deleted, cancelled] = await events();
      await curator.delete(`/events/${deleted.id}`);
      await curator.post(`/events/${cancelled.id}/cancel`);
      expect(nonZero(await run(table))).toEqual({ skipped: 1, unchanged: 1 });
      expect(await events()).toMatchObject([{ status: 'cancelled' }]);
    });

    test('a cancelled entry cancels its event and notifies once', async () => {
      const { mara, path } = await attend(calendar(jazz()));
      const bare = entry('jazz', 'DTSTART:20270611T190000', 'STATUS:CANCELLED');
      expect(nonZero(await run(calendar(bare)))).toEqual({ cancelled: 1 });
      expect(nonZero(await run(calendar(jazz('STATUS:CANCELLED'))))).toEqual({ unchanged: 1 });
      expect(await mara.get(path)).toMatchObject({
        status: 'cancelled',
        title: 'Jazz',
        town: 'Merzig',
      });
      expect(notices()).toMatchObject([{ kind: 'cancelled' }]);
    });

    test('an event that left the file is withdrawn; past and private ones are skipped', async () => {
      await run(calendar(jazz()));
      const report = await run(
        calendar(
          entry('old', 'SUMMARY:Frühstück', 'DTSTART:20270601T060000'),
          entry('own', 'SUMMARY:Intern', 'DTSTART:20270701', 'CLASS:PRIVATE'),
        ),
      );
      expect(nonZero(report)).toEqual({ skipped: 2, left: 1 });
      expect(await events()).toMatchObject([
        { id: report.lines.at(-1).eventId, status: 'cancelled', withdrawn: true },
      ]);
    });

    test('shows on one day are told apart by their start, and a repeated row is skipped', async () => {
      const shows = (...times) =>
        ['Titel;Datum;Beginn', ...times.map((time) => `Krug;5.6.27;${time}`)].join('\n');
      const { event } = await attend(shows('20:00'));
      expect(nonZero(await run(shows('15:00', '20:00', '20 Uhr')))).toEqual({
        created: 1,
        unchanged: 1,
        skipped: 1,
      });
      expect((await events())[1]).toEqual(event);
    });

    test('a date that gets a title of its own leaves its series, with its answers', async () => {
      const { mara } = await attend(calendar(weekly()), { occurrenceDate: '2027-06-18' });
      await run(
        calendar(
          weekly(),
          jazz(
            'RECURRENCE-ID:20270618T190000',
            'DTSTART:20270619T190000',
            'SUMMARY:Jazz mit Gästen',
          ),
        ),
      );
      const [series, moved] = await events();
      expect(series.skippedDates).toEqual(['2027-06-18']);
      expect(await mara.get(`/events/${moved.id}`)).toMatchObject({
        startAt: at('2027-06-19 19:00'),
        myAnswer: 'going',
      });
      expect(notices()).toMatchObject([
        { kind: 'moved', eventId: moved.id, time: true, place: false },
      ]);
    });

    test('a date that the file excludes is skipped beside the one that a curator skipped', async () => {
      const { event } = await attend(calendar(weekly()));
      await server.stores.events.replace([{ ...event, skippedDates: ['2027-06-25'] }]);
      await run(calendar(weekly('EXDATE:20270618T190000')));
      expect((await events())[0].skippedDates).toEqual(['2027-06-18', '2027-06-25']);
      expect(notices()).toMatchObject([{ kind: 'skipped', occurrenceDate: '2027-06-18' }]);
    });

    test('the same calendar a month later adds only the dates that came into reach', async () => {
      const monthly = calendar(jazz('RRULE:FREQ=MONTHLY'));
      expect(nonZero(await run(monthly))).toEqual({ created: 3 });
      server.clock.advance(30 * DAY);
      expect(nonZero((await previewFile(curator, monthly, { source })).report)).toEqual({
        created: 1,
        unchanged: 2,
      });
    });

    test('a row is at our place of that name, at its address, or at the default place', async () => {
      const [hall, stage] = [
        await server.place({ name: 'Stadthalle' }),
        await server.place({ name: 'Kleine Bühne' }),
      ];
      const table =
        'Titel;Datum;Ort;Kategorie\nA;2.6.27;KLEINE BUEHNE;Theater\nB;3.6.27;Markt, 66663 Merzig;\nC;4.6.27;;\nD;5.6.27;Foyer;\nE;6.6.27;Arena Trier;\nF;7.6.27;Alte Schmelz;';
      await run(table, { placeId: hall.id, category: 'food' });
      expect(await events()).toMatchObject([
        { placeId: stage.id, category: 'theatre', allDay: true },
        { placeId: null, town: 'Merzig', approximate: true, category: 'food' },
        { placeId: hall.id, lat: hall.lat },
        { placeId: hall.id, description: 'Foyer' },
        { placeId: null, freeAddress: 'Arena Trier' },
        { placeId: null, freeAddress: 'Alte Schmelz' },
      ]);
      expect(nonZero(await run(table))).toEqual({ unchanged: 6 });
    });
  });

  test('places match by name and position, and keep what a curator did', async () => {
    const { places, imported } = server.stores;
    const table = [
      'Name;Art;Adresse;Breite;Länge;Hinweis',
      'Bolzplatz;Sportplatz;Merzig;49,44;6,64;',
      'Bolzplatz;Sportplatz;Homburg;49,32;7,34;ab 8 Uhr',
      'BOLZPLATZ;;Homburg;49,3201;7,34;',
      'Kinowerk;KINO;66740 Saarlouis;;;',
      'Fernbar;Kneipe;;52,5;13,4;',
      'Nirgends;;im Garten;;;',
      'Schief;;Merzig;4944;6,64;',
    ].join('\n');
    const { lines } = await run(table, { kind: 'places' });
    expect(
      lines
        .sort((a, b) => a.row - b.row)
        .map(({ outcome, reasons }) => [outcome, ...reasons.map(({ code }) => code)].join(' ')),
    ).toEqual([
      'created',
      'created',
      'skipped duplicate',
      'created townCentre',
      'created farAway',
      'refused noPosition',
      'refused badPosition',
    ]);
    const placeIn = async (town) =>
      (await imported.currentPlaces()).find((place) => place.town === town);
    await places.remove((await placeIn('Merzig')).id);
    await places.put([{ ...(await placeIn('Homburg')), name: 'Waldplatz', partner: true }]);

    expect(nonZero(await run(table.replace('8 Uhr', '9 Uhr'), { kind: 'places' }))).toEqual({
      updated: 1,
      unchanged: 2,
      skipped: 2,
      refused: 2,
    });
    expect(await placeIn('Merzig')).toBeUndefined();
    expect(await placeIn('Homburg')).toMatchObject({
      name: 'Waldplatz',
      type: 'sports_field',
      partner: true,
      note: 'ab 9 Uhr',
    });
  });

  test('a place that gains coordinates, or whose street is shortened, stays one place', async () => {
    const kegelbahn = (cells) =>
      run(`Name;Adresse;Breite;Länge;Webseite\nKegelbahn;${cells}`, { kind: 'places' });
    const stored = async () =>
      (await server.stores.imported.currentPlaces()).filter(({ name }) => name === 'Kegelbahn');
    await kegelbahn('Hauptstraße 2, Wadern;;;');
    await kegelbahn('Hauptstr. 2, 66687 Wadern;;;');
    expect(await stored()).toMatchObject([{ approximate: true }]);
    await kegelbahn('Hauptstr. 2, 66687 Wadern;49,535;6,89;kegeln.example');
    expect(await stored()).toMatchObject([
      { approximate: false, lat: 49.535, website: 'https://kegeln.example' },
    ]);
    expect(nonZero(await kegelbahn('Am Markt 7, Wadern;;;'))).toEqual({ created: 1 });
  });

  describe('as a whole', () => {
    test('a failure saves nothing, and the import can be confirmed again', async () => {
      const { transaction } = server.ctx;
      const { id } = await previewFile(curator, concertTable(600, '2027-06-02'), { source });
      await server.runJobs();
      const failing = vi.spyOn(server.ctx, 'transaction').mockImplementation((work) =>
        transaction((inner) =>
          work({
            ...inner,
            listings: { ...inner.listings, put: () => Promise.reject(new Error('Disk full')) },
          }),
        ),
      );
      const listed = server.ctx.catalogue.events.size;
      for (const [state, added] of [
        ['failed', 0],
        ['done', 600],
        ['done', 600],
      ]) {
        await curator.post(`/imports/${id}/confirm`);
        await server.runJobs();
        expect((await curator.get(`/imports/${id}`)).state).toBe(state);
        await server.ctx.catalogue.refresh();
        expect(server.ctx.catalogue.events.size).toBe(listed + added);
        failing.mockRestore();
      }
    });

    test.each([
      ['PK\x03\x04', 400, 'workbook', /Save As, CSV/],
      ['a'.repeat(10 * 2 ** 20 + 1), 413, 'fileTooLarge', /10 MB/],
      ['', 400, 'emptyFile', /no entries/],
      [concertTable(20_001, '2027-06-02'), 413, 'tooManyRows', /20000/],
    ])('an unusable file is refused with the cause (%#)', async (file, status, code, message) => {
      expect(
        await curator.request('POST', '/imports?kind=events&source=Stadt', Buffer.from(file)),
      ).toMatchObject({
        status,
        body: { reason: { code }, message: expect.stringMatching(message) },
      });
    });

    test('an import is its curator’s alone, and is forgotten after a day', async () => {
      const { id } = await previewFile(curator, calendar(jazz()), { source });
      const [member, colleague] = [await server.member(), await server.curator()];
      for (const route of [
        'POST /imports',
        'GET /imports/sources',
        `GET /imports/${id}`,
        `POST /imports/${id}/confirm`,
      ]) {
        expect((await member.request(...route.split(' '))).status).toBe(403);
      }
      await expect(colleague.post(`/imports/${id}/confirm`)).rejects.toMatchObject({ status: 404 });
      await expect(
        previewFile(curator, calendar(jazz()), { source, placeId: id }),
      ).rejects.toMatchObject({ fields: { placeId: 'unknown_place' } });
      server.clock.advance(DAY + HOUR);
      await forgetRuns.run(server.ctx, null);
      await expect(curator.get(`/imports/${id}`)).rejects.toMatchObject({ status: 404 });
    });
  });
});
