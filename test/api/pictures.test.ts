import { PICTURE_SIZES, picturePath } from '@debei/core/pictures';
import { DAY } from '@debei/core/time';
import { removeUnusedPictures } from '@debei/server/features/pictures/removal';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import type { Member } from '../support/arrange';
import { at } from '../support/clock';
import { publish, report } from '../support/curation';
import { noisyImage, plainImage, uploadPicture } from '../support/pictures';
import { describeApi } from '../support/use-server';

describeApi('pictures and admission', (server) => {
  let mara: Member, jonas: Member, curator: Member;
  beforeEach(async () => {
    [mara, jonas, curator] = await Promise.all([
      server.member('Mara'),
      server.member('Jonas'),
      server.curator(),
    ]);
    await server.befriend(mara, jonas);
  });

  const load = (picture, { token = '' } = {}, size = 'screen', link = undefined) =>
    fetch(server.url + picturePath(picture, size, link), {
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
  const statuses = (picture, ...people) =>
    Promise.all(people.map(async (person) => (await load(picture, person)).status));
  const bytesOf = async (picture, size) =>
    Buffer.from(await (await load(picture, mara, size)).arrayBuffer());
  const plan = (host, fields) =>
    host.post('/events', { title: 'Party', startAt: at('2027-06-20 19:00'), ...fields });
  const pictured = async (host = mara, fields = {}) =>
    plan(host, { picture: await uploadPicture(host), ...fields });
  const isStored = async ({ id }) => (await server.stores.pictures.image(id, 'row')) !== undefined;
  const sweep = () => removeUnusedPictures.run(server.ctx, null);

  test('an upload is re-encoded upright, in three sizes and without its metadata', async () => {
    const photo = plainImage(3000, 1500)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Mara at home' } });
    const picture = await uploadPicture(mara, photo.jpeg().toBuffer());
    expect(picture).toMatchObject({
      width: 720,
      height: 1440,
      placeholder: expect.stringMatching(/^[\w+/=]{20,40}$/),
    });
    const images = await Promise.all(PICTURE_SIZES.map((size) => bytesOf(picture, size)));
    expect(await Promise.all(images.map((image) => sharp(image).metadata()))).toMatchObject([
      { format: 'webp', width: 240, height: 240 },
      { format: 'webp', width: 560, height: 280 },
      { format: 'jpeg', width: 720, height: 1440 },
    ]);
    expect(Buffer.concat(images).includes('Mara at home')).toBe(false);
  });

  test.each([
    ['transparent', plainImage(9, 9, '#0000')],
    ['grey', plainImage(9, 9, 'white').toColourspace('b-w')],
    ['16-bit', plainImage(9, 9, 'white').toColourspace('rgb16')],
    ['one pixel high', plainImage(900, 1, 'white')],
  ])('a PNG that is %s comes out white', async (_, image) => {
    const picture = await uploadPicture(mara, image.png().toBuffer());
    expect(
      Math.min(
        ...(await sharp(await bytesOf(picture, 'screen'))
          .raw()
          .toBuffer()),
      ),
    ).toBeGreaterThan(250);
  });

  test('thirty rows and ten tiles of pure noise weigh under 400 kB', async () => {
    const picture = await uploadPicture(mara, noisyImage().jpeg().toBuffer());
    const [row, tile, screen] = await Promise.all(
      PICTURE_SIZES.map((size) => bytesOf(picture, size)),
    );
    expect(30 * row.length + 10 * tile.length).toBeLessThan(400_000);
    expect(screen.length).toBeLessThan(300_000);
  });

  test.each(['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'Dear all', ''])(
    'refuses %j',
    async (text) => {
      await expect(uploadPicture(mara, text)).rejects.toMatchObject({ code: 'unreadable_image' });
    },
  );

  test('a repeated upload is stored once', async () => {
    const send = () => uploadPicture(mara, undefined, '?clientId=poster');
    expect(await send()).toEqual(await send());
    expect((await mara.get('/me/export')).uploadedPictures).toMatchObject([
      { image: expect.stringMatching(/^data:image\/jpeg;base64,\/9j/) },
    ]);
  });

  test("nobody sees or takes another's upload, nor takes the picture of an event they attend", async () => {
    const draft = await uploadPicture(mara);
    expect(await statuses(draft, mara, jonas, curator, {})).toEqual([200, 404, 404, 404]);
    const { picture: shared } = await pictured(mara, { inviteeIds: [jonas.id] });
    for (const picture of [draft, shared])
      for (const other of [jonas, curator])
        await expect(plan(other, { picture })).rejects.toMatchObject({
          fields: { picture: 'unknown_picture' },
        });
  });

  test('a removed guest and a reset link lose the picture with the event', async () => {
    const { id, picture } = await pictured(mara, { inviteeIds: [jonas.id] });
    const { token } = await mara.post(`/events/${id}/invite-link`);
    const byLink = async (wanted = picture) => (await load(wanted, {}, 'row', token)).status;
    expect([await byLink(), await byLink((await pictured()).picture)]).toEqual([200, 404]);
    const { headers } = await load(picture, jonas);
    expect([headers.get('cache-control'), headers.get('vary')]).toEqual([
      expect.stringMatching(/^private/),
      expect.stringContaining('authorization'),
    ]);
    await mara.delete(`/events/${id}/guests/${jonas.id}`);
    await mara.delete(`/events/${id}/invite-link`);
    expect([await byLink(), ...(await statuses(picture, jonas))]).toEqual([410, 404]);
  });

  test('an edit keeps the picture, changes its credit or replaces it', async () => {
    const { id, picture } = await pictured();
    const edit = async (changes) => (await mara.patch(`/events/${id}`, changes)).picture;
    const credited = { ...picture, credit: 'Photo: Lea' };
    expect(await edit({ picture: { id: picture.id, credit: ' Photo: Lea ' } })).toEqual(credited);
    expect(await edit({ title: 'Big party' })).toEqual(credited);
    const next = await uploadPicture(mara);
    expect(await edit({ picture: { id: next.id } })).toEqual(next);
    expect(await statuses(picture, mara)).toEqual([404]);
    expect(await edit({ picture: null })).toBeNull();
  });

  test('what nothing shows is swept, a draft only after a week', async () => {
    const [kept, deleted, draft] = [await pictured(), await pictured(), await uploadPicture(mara)];
    const copy = await plan(mara, { picture: kept.picture });
    for (const { id } of [deleted, copy]) await mara.delete(`/events/${id}`);
    const left = () =>
      sweep().then(() => Promise.all([kept.picture, deleted.picture, draft].map(isStored)));
    expect(await left()).toEqual([true, false, true]);
    server.clock.advance(7 * DAY);
    expect(await left()).toEqual([true, false, false]);
  });

  test("a report keeps the picture for curators, whatever the host does, until it's decided", async () => {
    const event = await pictured(mara, { inviteeIds: [jonas.id] });
    await report(jonas, 'event', event);
    await mara.patch(`/events/${event.id}`, { picture: null });
    await sweep();
    const { items } = await curator.get('/curation/reports');
    expect(items.find(({ id }) => id === event.id).reports).toMatchObject([
      { picture: event.picture },
    ]);
    expect(await statuses(event.picture, curator, jonas)).toEqual([200, 404]);
    await curator.post(`/curation/reports/${event.id}/decision`, { remove: true, suspend: false });
    await sweep();
    expect(await isStored(event.picture)).toBe(false);
  });

  test("a member's picture is public only as approved, and not while they are suspended", async () => {
    const event = await pictured(mara, { visibility: 'public-request' });
    await publish(curator, event);
    expect(await statuses(event.picture, {})).toEqual([200]);
    const picture = await uploadPicture(mara);
    await mara.patch(`/events/${event.id}`, { picture });
    expect(await statuses(picture, {}, curator)).toEqual([404, 200]);
    await publish(curator, event);
    await report(jonas, 'person', mara);
    await curator.post(`/curation/reports/${mara.id}/decision`, { remove: false, suspend: true });
    expect(await statuses(picture, {}, jonas)).toEqual([404, 404]);
  });

  test("deleting an account removes its pictures at once, but not the catalogue's", async () => {
    const [own, draft] = [await pictured(curator), await uploadPicture(curator)];
    const listed = await pictured(curator, { visibility: 'public' });
    await curator.delete('/me');
    expect(await Promise.all([own.picture, draft, listed.picture].map(isStored))).toEqual([
      false,
      false,
      true,
    ]);
    expect(await server.stores.events.byIds([own.id])).toMatchObject([{ picture: null }]);
    const again = await plan(await server.curator(), {
      visibility: 'public',
      picture: listed.picture,
    });
    expect((await mara.get('/events')).items).toContainEqual(
      expect.objectContaining({ id: again.id, picture: listed.picture }),
    );
  });

  test('a place has a picture and a website', async () => {
    const [{ id }, picture] = [await server.place(), await uploadPicture(curator)];
    const changes = { picture, website: 'https://werft.example' };
    await curator.patch(`/places/${id}`, changes);
    expect(await mara.get(`/places/${id}`)).toMatchObject(changes);
    expect(await statuses(picture, {})).toEqual([200]);
    await expect(
      curator.patch(`/places/${id}`, { website: 'javascript:alert(1)' }),
    ).rejects.toMatchObject({ fields: { website: 'invalid_link' } });
    await curator.delete(`/places/${id}`);
    expect(await statuses(picture, {})).toEqual([404]);
  });

  test('an event is free or has a price, never both', async () => {
    const admission = {
      price: '12 €',
      ticketLink: 'https://tickets.example',
      doorsMinutes: 60,
      soldOut: true,
    };
    const { id } = await plan(curator, { visibility: 'public', ...admission });
    const edit = (changes) => curator.patch(`/events/${id}`, changes);
    expect(await mara.get(`/events/${id}`)).toMatchObject({ ...admission, free: false });
    expect(await edit({ free: true })).toMatchObject({ free: true, price: null });
    expect(await edit({ soldOut: false })).toMatchObject({ free: true, soldOut: false });
    expect(await edit({ price: '5 €' })).toMatchObject({ free: false, price: '5 €' });
    await expect(
      edit({ ticketLink: 'javascript:alert(1)', doorsMinutes: 721 }),
    ).rejects.toMatchObject({
      fields: { ticketLink: 'invalid_link', doorsMinutes: 'too_many:720' },
    });
  });
});
