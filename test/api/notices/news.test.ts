import { expect, it } from 'vitest';
import { at } from '../../support/clock';
import { registerPhone } from '../../support/phones';
import { describeApi } from '../../support/use-server';
import { kindsOf, newsOf, party } from './party';

describeApi('news', (server) => {
  it('lists a change as old and new, at once and live, in the reader’s language', async () => {
    const { mara, jonas, id, path } = await party(server);
    const socket = await jonas.connect();
    await jonas.patch('/me', { locale: 'de' });
    await mara.patch(path, {
      startAt: at('2027-06-06 19:00'),
      endAt: at('2027-06-06 23:00'),
      freeAddress: 'Homburg',
    });
    expect((await newsOf(jonas))[0]).toMatchObject({
      kind: 'moved',
      eventId: id,
      read: false,
      path,
      body: 'Neue Zeit und neuer Ort',
      changes: [
        { label: 'Zeit', from: 'Sa., 5. Juni, 18:00', to: 'So., 6. Juni, 19:00–23:00' },
        { label: 'Ort', from: 'Merzig', to: 'Homburg' },
      ],
    });
    for (const list of ['/activity', '/activity/unseen'])
      expect((await jonas.get(`${list}?locale=en`)).items[0].body).toBe('New time and place');
    await expect.poll(() => socket.heard('stale')).toContainEqual({ topic: 'news' });
    socket.close();
  });

  it('tells invitees who have not answered, and those who said no only of a new day', async () => {
    const { mara, lea, samir, path } = await party(server);
    await mara.patch(path, { startAt: at('2027-06-05 20:00'), freeAddress: 'Homburg' });
    expect([await kindsOf(lea), await kindsOf(samir)]).toEqual([
      ['moved', 'invitation'],
      ['invitation'],
    ]);
    await mara.patch(path, { startAt: at('2027-06-06 20:00') });
    expect((await newsOf(samir))[0]).toMatchObject({ kind: 'moved', question: { myAnswer: 'no' } });
    await mara.post(`${path}/cancel`, { reason: ' Rain ' });
    expect(await newsOf(lea)).toMatchObject([{ kind: 'cancelled', quote: 'Rain' }]);
    expect(await lea.get(path)).toMatchObject({ cancelReason: 'Rain' });
  });

  it('keeps a change marked after the list was read, until the event is opened', async () => {
    const { mara, jonas, id: eventId, path } = await party(server);
    await mara.patch(path, { freeAddress: 'Homburg' });
    const [{ seq: upTo }] = await newsOf(jonas);
    await mara.patch(path, { freeAddress: 'Lebach' });
    expect(await jonas.get('/activity/unseen')).toMatchObject({ unread: 3 });
    await jonas.post('/activity/read', { upTo });
    const marked = { marksEvent: true };
    expect(await jonas.get('/activity/unseen')).toMatchObject({
      unread: 1,
      items: [marked, marked],
    });
    await jonas.post('/activity/read', { upTo, eventId });
    expect(await jonas.get('/activity/unseen')).toMatchObject({
      items: [{ changes: [{ to: 'Lebach' }] }],
    });
  });

  it('pages, and hides all about an event from a guest who was removed', async () => {
    const { mara, jonas, path } = await party(server);
    await mara.patch(path, { freeAddress: 'Homburg' });
    const { nextCursor } = await jonas.get('/activity?limit=1');
    expect(await jonas.get(`/activity?cursor=${nextCursor}`)).toMatchObject({
      items: [{ kind: 'invitation' }],
      nextCursor: null,
    });
    await mara.delete(`${path}/guests/${jonas.id}`);
    expect(await newsOf(jonas)).toEqual([]);
    expect(await jonas.get('/activity/unseen')).toEqual({ items: [], unread: 0 });
  });

  it('groups the answers for the host, and pushes the first after a quiet hour', async () => {
    const { mara, jonas, lea, path, wait } = await party(server);
    await registerPhone(mara);
    await lea.post(`${path}/rsvp`, { answer: 'going' });
    const news = await newsOf(mara);
    expect(news).toMatchObject([{ body: 'Jonas and Lea said yes. Samir can’t make it.' }]);
    await wait(60);
    await mara.post('/activity/read', { upTo: news[0].seq });
    await jonas.post(`${path}/rsvp`, { answer: 'maybe' });
    await wait();
    expect(await newsOf(mara)).toMatchObject([{ body: 'Jonas said maybe.', read: false }]);
    expect(server.push.to(mara.id)).toHaveLength(2);
  });

  it('gives the chat a line, which is not unread, and keeps a skipped date in the calendar', async () => {
    const { mara, jonas, path, wait } = await party(server, { recurrence: 'weekly' });
    await mara.put(`${path}/skipped-dates/2027-06-12`);
    await mara.patch(`${path}/dates/2027-06-19`, { freeAddress: 'Homburg' });
    await wait();
    expect((await jonas.get(`${path}/messages`)).items).toMatchObject([
      { author: null, line: { en: 'Not taking place on Saturday, 12 June.' } },
      { line: { de: 'Neuer Ort für den 19. Juni\nMerzig → Homburg' } },
    ]);
    expect(await jonas.get(`${path}/chat`)).toMatchObject({ unread: 0, lastMessage: null });
    const { items } = await jonas.get('/calendar?from=2027-06-12&to=2027-06-19');
    expect(items.map(({ status }) => status)).toEqual(['cancelled', 'active']);
  });

  it('tells of a series’ new weekday once', async () => {
    const { mara, jonas, path } = await party(server, { recurrence: 'weekly' });
    await mara.put(`${path}/skipped-dates/2027-06-12`);
    await mara.patch(path, { startAt: at('2027-06-06 18:00') });
    expect(await kindsOf(jonas)).toEqual(['moved', 'skipped', 'invitation']);
    expect((await newsOf(jonas))[0].body).toBe('New time from 6 Jun on');
  });

  it('says on which devices a push would arrive', async () => {
    const member = await server.member();
    expect(await member.get('/me/reach')).toEqual({ platforms: [] });
    await registerPhone(member);
    expect(await member.get('/me/reach')).toEqual({ platforms: ['ios'] });
  });
});
