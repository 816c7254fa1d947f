import { RATES } from '@debei/core/limits';
import { storePicture } from '@debei/server/features/pictures/store-picture';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createClient } from '../support/client';
import { at } from '../support/clock';
import { startServer } from '../support/test-server';
import { describeApi } from '../support/use-server';

const startAt = at('2027-06-05 20:00');

describeApi("a public event's page", (server) => {
  async function load(path: string) {
    const reply = await fetch(server.url + path);
    const text = await reply.text();
    const json = /ld\+json">(.*?)<\/script>/s.exec(text)?.[1];
    return {
      status: reply.status,
      robots: reply.headers.get('x-robots-tag'),
      text,
      data: json && JSON.parse(json),
    };
  }

  test('reads without a session, with a preview picture and schema.org data, and is in the sitemap', async () => {
    const create = { width: 800, height: 600, channels: 3, background: 'teal' } as const;
    const picture = await storePicture(server.ctx, await sharp({ create }).jpeg().toBuffer(), {});
    const place = await server.place();
    const title = 'Jazz </script><b>$&';
    const [{ id }] = await server.publicEvents([{ title, startAt, place, picture, free: true }]);

    const { text, data, robots } = await load(`/events/${id}`);
    expect(text).toContain('<h1>Jazz &lt;/script&gt;&lt;b&gt;$&amp;</h1>');
    expect(text).toMatch(/Eintritt frei.*Samstag, 20:00/s);
    expect([robots, text.includes('noindex')]).toEqual([null, false]);
    expect(data).toMatchObject({
      '@type': 'Event',
      name: title,
      startDate: startAt,
      eventStatus: 'https://schema.org/EventScheduled',
      location: { name: place.name, address: { streetAddress: place.address } },
      offers: { price: 0 },
    });
    expect(text).toContain(`property="og:image" content="${data.image}"`);
    expect((await fetch(data.image)).headers.get('content-type')).toBe('image/jpeg');

    expect((await load('/robots.txt')).text).toContain(`Sitemap: ${server.url}/sitemap.xml\n`);
    expect((await load('/sitemap.xml')).text).toContain(`<loc>${data.url}</loc>`);
  });

  test('shows the date asked for, and says when it is cancelled', async () => {
    const [{ id }] = await server.publicEvents([{ startAt, recurrence: 'weekly' }]);
    const later = await load(`/events/${id}?date=2027-06-12`);
    expect(later.data.startDate).toBe(at('2027-06-12 20:00'));
    expect(later.text).toContain(`/sign-in?event=${id}&amp;date=2027-06-12&amp;answer=going`);
    expect((await load(`/events/${id}?date=soon&date=later`)).data.startDate).toBe(startAt);

    await (await server.member('Kim', { role: 'curator' })).post(`/events/${id}/cancel`);
    const { text, data } = await load(`/events/${id}`);
    expect([data.eventStatus, /Abgesagt/.test(text), /sign-in/.test(text)]).toEqual([
      'https://schema.org/EventCancelled',
      true,
      false,
    ]);
    expect((await load('/sitemap.xml')).text).not.toContain(id);
  });

  test("a member's approved event reads, but names nobody and is never indexed", async () => {
    const host = await server.member('Mara');
    const [{ id }] = await server.publicEvents([
      {
        title: 'Boules',
        startAt,
        hostId: host.id,
        review: 'approved',
        wasPublic: true,
        showHost: true,
      },
    ]);
    const page = await load(`/events/${id}`);
    expect(page).toMatchObject({
      robots: 'noindex',
      data: undefined,
      text: expect.stringContaining('Boules'),
    });
    expect(page.text + (await load(`/api/events/${id}`)).text).not.toMatch(
      new RegExp(`Mara|${host.id}`),
    );
    expect((await load('/sitemap.xml')).text).not.toContain(id);
  });

  test('a private event and a missing one get the same page', async () => {
    const { id } = await (await server.member()).post('/events', { title: 'Party', startAt });
    for (const other of [randomUUID(), 'new'])
      expect(await load(`/events/${id}`)).toEqual({
        ...(await load(`/events/${other}`)),
        robots: 'noindex',
      });
  });

  test('a token that is not valid is still refused', async () => {
    for (const path of ['/events', '/places'])
      await expect(createClient(server.url, 'stale').get(path)).rejects.toMatchObject({
        status: 401,
      });
  });
});

test("a network's anonymous requests are limited, but not its members' or another network's", async () => {
  const points = vi.spyOn(RATES.anonymousRequests, 'points', 'get').mockReturnValue(3);
  const server = await startServer({ backend: 'memory' });
  points.mockRestore();
  onTestFinished(server.close);
  const paths = ['/api/events', `/i/${'A'.repeat(22)}`, `/api/invites/${'A'.repeat(22)}`];
  const statuses = (headers = {}) =>
    Promise.all(paths.map(async (path) => (await fetch(server.url + path, { headers })).status));

  expect(await statuses()).toEqual([200, 404, 404]);
  expect(await statuses()).toEqual([429, 429, 429]);
  expect(await statuses({ 'x-forwarded-for': '192.0.2.1' })).toEqual([200, 404, 404]);
  expect(await (await server.member()).get('/events')).toMatchObject({ items: [] });
});
