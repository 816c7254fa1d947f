import { expect, test } from 'vitest';
import { at } from '../support/clock';
import { describeApi } from '../support/use-server';

const gone = { status: 410, code: 'link_gone' };

describeApi('share links', (server) => {
  async function shared(input = {}) {
    const [host, guest] = [await server.member('Mara Klein'), await server.member()];
    const { id } = await host.post('/events', {
      title: 'Barbecue',
      startAt: at('2027-06-05 18:00'),
      ...input,
    });
    const link = await host.post(`/events/${id}/invite-link`);
    return {
      host,
      guest,
      id,
      link,
      preview: () => server.anonymous.get(`/invites/${link.token}`),
      accept: (person = guest, wish?) => person.post(`/invites/${link.token}/accept`, wish),
    };
  }

  test("the preview needs no session, gives the host's first name and changes nothing", async () => {
    const { guest, id, link, preview } = await shared();
    expect(link.url).toMatch(new RegExp(`^${server.url}/i/[A-Za-z0-9]{22}$`));
    expect(await preview()).toMatchObject({ title: 'Barbecue', hostFirstName: 'Mara' });
    await guest.get(`/invites/${link.token}`);
    await expect(guest.get(`/events/${id}`)).rejects.toMatchObject({ status: 404 });
  });

  test('accepting answers going, can be undone, and counts each person once', async () => {
    const { host, guest, id, accept } = await shared();
    expect(await accept()).toEqual({ eventId: id, changed: true, previousAnswer: null });
    expect(await accept()).toMatchObject({ changed: false });
    expect(await guest.get(`/events/${id}`)).toMatchObject({
      myAnswer: 'going',
      counts: { going: 2 },
    });
    expect(await guest.delete(`/events/${id}/rsvp`)).toMatchObject({ myAnswer: null });
    await guest.post(`/events/${id}/rsvp`, { answer: 'no' });
    expect(await accept()).toMatchObject({ changed: false, previousAnswer: 'no' });
    expect(await guest.get(`/events/${id}`)).toMatchObject({ myAnswer: 'no' });
    await accept(host);
    expect(await host.post(`/events/${id}/invite-link`)).toMatchObject({ uses: 1 });
  });

  test('a chosen answer needs no yes first, and replaces an earlier one unless asked not to', async () => {
    const { guest, id, accept } = await shared({ title: 'Bar\r\nbe\u2028cue\u202e' });
    const answerAfter = async (wish) => {
      await accept(guest, wish);
      return (await guest.get(`/events/${id}`)).myAnswer;
    };
    expect(await answerAfter({ answer: 'no', unlessAnswered: true })).toBe('no');
    expect(await answerAfter({ answer: 'going', unlessAnswered: true })).toBe('no');
    expect(await answerAfter({ answer: 'maybe' })).toBe('maybe');
    expect((await guest.get(`/events/${id}`)).title).toBe('Bar be cue');
  });

  test("a link expires at the event's current end, three hours in if it has none", async () => {
    const { host, id, preview } = await shared();
    server.clock.set(at('2027-06-05 20:59'));
    await expect(preview()).resolves.toBeDefined();
    server.clock.set(at('2027-06-05 21:00'));
    await expect(preview()).rejects.toMatchObject(gone);
    await host.patch(`/events/${id}`, { startAt: at('2027-06-12 18:00') });
    await expect(preview()).resolves.toBeDefined();
  });

  test("an endless series' link from 1 March works on 29 May, not on 31 May; sharing again gives a fresh one", async () => {
    server.clock.set(at('2027-03-01 12:00'));
    const { host, id, preview } = await shared({
      startAt: at('2027-03-02 19:00'),
      recurrence: 'weekly',
    });
    server.clock.set(at('2027-05-29 12:00'));
    expect(await preview()).toMatchObject({ startAt: at('2027-06-01 19:00') });
    server.clock.set(at('2027-05-31 12:00'));
    await expect(preview()).rejects.toMatchObject(gone);
    const fresh = await host.post(`/events/${id}/invite-link`);
    expect(await server.anonymous.get(`/invites/${fresh.token}`)).toMatchObject({ eventId: id });
  });

  test("a series' link ends with its last date", async () => {
    const { link } = await shared({ recurrence: 'weekly', recurrenceUntil: '2027-06-19' });
    expect(link.expiresAt).toBe(at('2027-06-12 21:00'));
  });

  test('cancelling or resetting ends a link', async () => {
    const cancelled = await shared();
    await cancelled.host.post(`/events/${cancelled.id}/cancel`);
    await expect(cancelled.accept()).rejects.toMatchObject(gone);

    const reset = await shared();
    await reset.accept();
    await reset.host.delete(`/events/${reset.id}/invite-link`);
    await expect(reset.preview()).rejects.toMatchObject(gone);
    expect(await reset.guest.get(`/events/${reset.id}`)).toMatchObject({ myAnswer: 'going' });
  });

  test('no link lets a removed guest back in, and the links they made end', async () => {
    const { host, guest, id, accept } = await shared();
    await accept();
    const theirs = await guest.post(`/events/${id}/invite-link`);
    expect(await host.delete(`/events/${id}/guests/${guest.id}`)).toMatchObject({
      counts: { going: 1 },
      unanswered: [],
    });
    await expect(accept()).rejects.toMatchObject(gone);
    await expect(guest.get(`/events/${id}`)).rejects.toMatchObject({ status: 404 });
    await expect(server.anonymous.get(`/invites/${theirs.token}`)).rejects.toMatchObject(gone);
  });

  test('no link lets in someone whom the host blocked', async () => {
    const { host, guest, accept } = await shared();
    await server.stores.blocks.add({
      blockerId: host.id,
      blockedId: guest.id,
      createdAt: server.clock.now(),
    });
    await expect(accept()).rejects.toMatchObject(gone);
  });
});
