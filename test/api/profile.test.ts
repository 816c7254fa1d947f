import { LIMITS } from '@debei/core/limits';
import { townNamed } from '@debei/core/region/towns';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { at } from '../support/clock';
import { describeApi } from '../support/use-server';

const PRIVACY_URL = 'https://example.org/privacy';

describeApi(
  'the profile',
  (server) => {
    test('names are tidied, and what is not sent stays', async () => {
      const member = await server.member('Mara', { personalise: true });
      const saved = await member.patch('/me', {
        displayName: ' Mara K. ',
        username: ' @Mara.K ',
        interests: ['sport', 'sport'],
      });
      expect(saved).toMatchObject({
        displayName: 'Mara K.',
        username: 'mara.k',
        interests: ['sport'],
        personalise: true,
      });
      expect(await member.patch('/me', {})).toEqual(saved);
    });

    test.each([
      [{ displayName: ' ' }, { displayName: 'required' }],
      [{ displayName: '🎉'.repeat(41) }, { displayName: 'too_long:40' }],
      [{ username: 'ab' }, { username: 'too_short:3' }],
      [{ username: 'mara klein' }, { username: 'invalid_username' }],
      [{ username: 'jürgen' }, { username: 'accented_username' }],
      [{ username: '...' }, { username: 'needs_letter' }],
      [{ displayName: '\u200b' }, { displayName: 'required' }],
      [{ displayName: '\u3164 \u2800\ufe0f' }, { displayName: 'required' }],
      [{ interests: ['opera'] }, { interests: 'invalid' }],
      [{ homeTown: 'Trier' }, { homeTown: 'unknown_place' }],
      [{ homeLat: 49.2 }, { homeLng: 'required' }],
    ])('%j is refused', async (changes, fields) => {
      const member = await server.member();
      await expect(member.patch('/me', changes)).rejects.toMatchObject({ status: 400, fields });
    });

    test('nobody can change their role, address or id', async () => {
      const member = await server.member();
      const before = await member.get('/me');
      const after = await member.patch('/me', {
        role: 'curator',
        email: 'x@example.org',
        id: crypto.randomUUID(),
        passwordHash: 'x',
      });
      expect(after).toEqual(before);
    });

    test('of two who want one username, one gets it and the other changes nothing', async () => {
      const members = [await server.member('Ann'), await server.member('Ben')];
      const replies = await Promise.all(
        members.map((member) =>
          member.request('PATCH', '/me', { username: 'wanted', displayName: 'Winner' }),
        ),
      );
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
      const loser = replies.findIndex(({ status }) => status === 409);
      expect(replies[loser].body).toMatchObject({
        code: 'username_taken',
        fields: { username: 'taken' },
      });
      expect((await members[loser].get('/me')).displayName).toBe(members[loser].displayName);
    });

    test('home is a town or a position, and null clears it', async () => {
      const member = await server.member();
      const { lat, lng } = townNamed('St. Wendel');
      expect(await member.patch('/me', { homeTown: 'sankt wendel' })).toMatchObject({
        homeTown: 'St. Wendel',
        homeLat: lat,
        homeLng: lng,
      });
      const position = { homeLat: 49.235, homeLng: 6.997 };
      expect(await member.patch('/me', position)).toMatchObject({
        homeTown: 'Saarbrücken',
        ...position,
      });
      expect(await member.patch('/me', { homeTown: null })).toMatchObject({
        homeTown: null,
        homeLat: null,
        homeLng: null,
      });
    });

    test("the device's position is neither stored nor logged", async () => {
      const member = await server.member();
      await member.patch('/me', { locationMode: 'device' }, { 'geo-position': '49.31415;6.92653' });
      const traces = [await server.stores.users.byIds([member.id]), server.logs];
      expect(JSON.stringify(traces)).not.toContain('49.31');
    });

    test('notification switches changed at once both hold', async () => {
      const member = await server.member();
      await Promise.all(
        ['chat', 'reminders'].map((kind) =>
          member.patch('/me', { notifications: { [kind]: false } }),
        ),
      );
      expect((await member.get('/me')).notifications).toEqual({
        ...member.notifications,
        chat: false,
        reminders: false,
      });
    });

    test('a database fault is no 401', async () => {
      const member = await server.member();
      const outage = Object.assign(new Error('connect ECONNREFUSED'), { code: 'ECONNREFUSED' });
      vi.spyOn(server.ctx.stores.sessions, 'viewer').mockRejectedValueOnce(outage);
      await expect(member.get('/me')).rejects.toMatchObject({ status: 503 });
      expect((await member.get('/me')).id).toBe(member.id);
    });

    test("anyone gets the operator's legal links", async () => {
      expect(await server.anonymous.get('/legal')).toMatchObject({
        terms: null,
        privacy: PRIVACY_URL,
        imprint: null,
      });
    });
  },
  { env: { PRIVACY_URL } },
);

describeApi('the avatar', (server) => {
  const plain = (width, height, background = 'red') =>
    sharp({ create: { width, height, channels: 3, background } });

  function upload(member, bytes) {
    const form = new FormData();
    form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'me.jpg');
    return member.put('/me/avatar', form);
  }

  test('a photo is turned upright, cut square and loses its metadata', async () => {
    const photo = await plain(300, 400)
      .extend({ right: 300, background: 'blue' })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Mara Klein' } })
      .jpeg()
      .toBuffer();
    expect(photo.includes('Mara Klein')).toBe(true);

    const response = await fetch((await upload(await server.member(), photo)).avatarUrl);
    const served = Buffer.from(await response.arrayBuffer());
    const { format, width, height, exif } = await sharp(served).metadata();
    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 384, height: 384 });
    const [red, , blue] = await sharp(served)
      .extract({ left: 380, top: 0, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(red).toBeGreaterThan(blue);
  });

  test('a new picture or name reaches the open screens of friends and hosts', async () => {
    const [host, guest] = [await server.member(), await server.member()];
    await server.befriend(host, guest);
    const plan = { title: 'Barbecue', startAt: at('2027-06-05 18:00'), inviteeIds: [guest.id] };
    const { id } = await host.post('/events', plan);
    await guest.post(`/events/${id}/rsvp`, { answer: 'going' });
    const socket = await host.connect();
    await upload(guest, await plain(50, 50).png().toBuffer());
    await guest.patch('/me', { personalise: true });
    await guest.patch('/me', { displayName: 'Samir' });
    const news = [{ topic: 'event', id }, { topic: 'friends' }];
    await expect.poll(() => socket.heard('stale')).toEqual([...news, ...news]);
    socket.close();
  });

  test('a replaced or removed picture is gone', async () => {
    const member = await server.member();
    const first = await upload(member, await plain(50, 50).png().toBuffer());
    const second = await upload(member, await plain(50, 50).webp().toBuffer());
    expect((await fetch(first.avatarUrl)).status).toBe(404);
    expect((await fetch(second.avatarUrl)).status).toBe(200);
    expect((await member.delete('/me/avatar')).avatarUrl).toBeNull();
    expect((await fetch(second.avatarUrl)).status).toBe(404);
  });

  test.each([
    ['an empty file', 'unreadable_image', () => ''],
    [
      'an SVG',
      'unreadable_image',
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ],
    [
      'half a JPEG',
      'unreadable_image',
      async () => (await plain(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    ],
    ['over 10 MB', 'image_too_large', () => Buffer.alloc(LIMITS.avatarBytes + 1)],
    [
      'over 50 megapixels',
      'image_too_large',
      () => plain(7100, 7100).jpeg({ optimiseCoding: false }).toBuffer(),
    ],
  ])('%s is refused as %s, and the old picture stays', async (_name, code, make) => {
    const member = await server.member();
    const { avatarUrl } = await upload(member, await plain(50, 50).png().toBuffer());
    await expect(upload(member, await make())).rejects.toMatchObject({ code });
    expect((await member.get('/me')).avatarUrl).toBe(avatarUrl);
  });

  test('a request without a file says so', async () => {
    const member = await server.member();
    await expect(member.put('/me/avatar', {})).rejects.toMatchObject({
      fields: { file: 'required' },
    });
  });
});
