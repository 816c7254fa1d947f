import { DAY, HOUR, MINUTE } from '@debei/core/time';
import { chatMailJob } from '@debei/server/features/chat/mail';
import { expect, test } from 'vitest';
import { chatAmong, say, textsOf } from '../support/chat';
import { at } from '../support/clock';
import { publish, report } from '../support/curation';
import { askForMail } from '../support/mailbox';
import { registerPhone } from '../support/phones';
import { describeApi } from '../support/use-server';

describeApi('a block', (server) => {
  const startAt = at('2027-06-05 18:00');
  const trio = async () => [
    await server.member('Annika'),
    await server.member('Bruno'),
    await server.member('Third'),
  ];

  test("takes each out of the other's events and groups, and says so beforehand", async () => {
    const [a, b] = await trio();
    const [hers, his] = [
      await chatAmong(server, a, [b], { title: 'Hers' }),
      await chatAmong(server, b, [a], { title: 'His' }),
    ];
    const { token } = await a.post(`${hers.path}/invite-link`);
    await server.group(a, [b], { name: 'Her team' });
    await server.group(b, [a], { name: 'His team' });
    expect(await a.get(`/blocks/${b.id}/effects`)).toEqual({
      youLeave: ['His', 'His team'],
      theyLeave: ['Hers', 'Her team'],
    });
    await a.put(`/blocks/${b.id}`);
    await expect(server.anonymous.get(`/invites/${token}`)).rejects.toMatchObject({ status: 410 });

    await a.delete(`/blocks/${b.id}`);
    for (const [member, own, other] of [
      [a, hers, his],
      [b, his, hers],
    ] as const) {
      await expect(member.get(other.path)).rejects.toMatchObject({ status: 404 });
      expect((await member.get(own.path)).counts.going).toBe(1);
      expect((await member.get('/groups')).items).toMatchObject([{ memberIds: [member.id] }]);
    }
  });

  test.each(['with a phone', 'by mail'])(
    'hides each from the other on every route and socket, and %s',
    async (way) => {
      const [a, b, third] = await trio();
      if (way === 'with a phone') await Promise.all([registerPhone(a), registerPhone(b)]);
      await server.befriend(a, b);
      const group = await server.group(third, [a, b]);
      const concert = await server.publicEvent();
      const events = [
        await chatAmong(server, third, [a, b]),
        { id: concert.id, channelId: concert.chatChannelId },
      ];
      await third.post(`/events/${concert.id}/rsvp`, { answer: 'going' });
      const pairs = [
        [a, b],
        [b, a],
      ];
      for (const [one, other] of pairs) {
        await one.post(`/events/${concert.id}/guests`, { inviteeIds: [other.id] });
        await other.post(`/events/${concert.id}/rsvp`, { answer: 'going', openToMeet: true });
      }
      await a.put(`/blocks/${b.id}`);

      const sockets = { [a.id]: await a.connect(), [b.id]: await b.connect() };
      for (const author of [a, b, third])
        for (const event of events) await say(author, event, `From ${author.displayName}`);
      for (const pause of [0, MINUTE, 20 * MINUTE, 2 * DAY]) {
        server.clock.advance(pause);
        await chatMailJob.run(server.ctx, null);
        await server.runJobs();
      }

      const reads = server.routes.filter(
        ({ method, url }) => [method].flat().includes('GET') && /^\/api\/(?!openapi)/.test(url),
      );
      for (const [one, other] of pairs) {
        const pushes = server.push.pushes.filter(({ userId }) => userId === one.id);
        const mails = server.mailer.mails.filter(({ to }) => to === one.email);
        const told = { notices: [pushes, mails], socket: sockets[one.id].heard('message:new') };
        for (const channel of Object.values(told))
          expect(JSON.stringify(channel)).toContain('From Third');
        for (const { url } of reads)
          for (const { id } of [...events, group]) {
            const path = `${url.slice(4).replace(':id', id).replace(':username', other.username)}?from=2027-06-01&to=2027-06-30`;
            told[path] ??= (await one.request('GET', path)).body;
          }
        for (const [channel, content] of Object.entries(told)) {
          const text = JSON.stringify(content, (key, value) =>
            (key === 'blockedGuests' || key === 'blocked') && one === a ? undefined : value,
          );
          if (one !== a || !channel.startsWith('/blocks?'))
            expect.soft(text, channel).not.toMatch(new RegExp(`${other.id}|${other.displayName}`));
        }
        sockets[one.id].close();
      }
    },
  );

  test('tells her once, and never him, that they are guests of the same private event', async () => {
    const [a, b, third] = await trio();
    await a.put(`/blocks/${b.id}`);
    const { path } = await chatAmong(server, third, [a, b]);
    await b.post(`${path}/rsvp`, { answer: 'maybe' });
    expect((await a.get(path)).blockedGuests).toMatchObject([{ id: b.id }]);
    expect((await a.get('/activity')).items).toMatchObject([{ kind: 'blockedGuest' }]);
    expect((await b.get(path)).blockedGuests).toEqual([]);
    expect((await b.get('/activity')).items).toEqual([]);
    await b.post(`${path}/rsvp`, { answer: 'no' });
    expect((await a.get(path)).blockedGuests).toEqual([]);
  });

  test("warns her on a mail's answer page too, and him not", async () => {
    const [a, b, third] = await trio();
    await a.put(`/blocks/${b.id}`);
    for (const guest of [a, b]) await server.befriend(third, guest);
    await third.post('/events', { title: 'Party', startAt, inviteeIds: [a.id, b.id] });
    await server.runJobs();
    const isWarned = async ({ email }) => {
      const [path] = /\/mail\/[\w-]+\/answer/.exec(server.mailer.to(email).at(-1).text);
      return (await (await fetch(server.url + path)).text()).includes('Someone you blocked');
    };
    expect([await isWarned(a), await isWarned(b)]).toEqual([true, false]);
  });

  test("keeps him from following her link into a third person's event", async () => {
    const [a, b, third] = await trio();
    const { path } = await chatAmong(server, third, [a]);
    const { token } = await a.post(`${path}/invite-link`);
    await a.put(`/blocks/${b.id}`);
    await expect(b.post(`/invites/${token}/accept`)).rejects.toMatchObject({ status: 410 });
  });

  test('takes his words out of her news, though he has deleted the event', async () => {
    const [a, b] = await trio();
    const { path } = await chatAmong(server, b, [a]);
    await b.post(`${path}/cancel`, { reason: 'Because of you' });
    await b.delete(path);
    expect((await a.get('/activity')).items).toMatchObject([{ quote: 'Because of you' }]);
    await a.put(`/blocks/${b.id}`);
    await server.runJobs();
    expect((await a.get('/activity')).items).toEqual([]);
    expect(server.mailer.to(a.email)).toEqual([]);
  });

  test('keeps a group from passing to either of the two', async () => {
    const [a, b, owner] = await trio();
    const [{ id }, heir] = [await server.group(owner, [a, b]), await server.member()];
    server.clock.advance(DAY);
    await heir.post(`/group-links/${(await owner.post(`/groups/${id}/link`)).token}/accept`);
    await a.put(`/blocks/${b.id}`);
    await owner.delete(`/groups/${id}/members/${owner.id}`);
    for (const member of [a, b])
      expect((await member.get(`/groups/${id}`)).memberIds).toEqual([heir.id, member.id]);
  });

  test('once lifted, lets his new request arrive', async () => {
    const [a, b] = await trio();
    const ask = () =>
      b.post('/friends/requests', { username: `Add me! ${server.url}/u/${a.username}` });
    await ask();
    await a.put(`/blocks/${b.id}`);
    await expect(ask()).rejects.toMatchObject({ code: 'unknown_username' });
    await a.delete(`/blocks/${b.id}`);
    const notices = server.watchNotices();
    const { id } = await ask();
    expect(notices()).toMatchObject([{ userIds: [a.id] }]);

    await a.post(`/friends/requests/${id}/decline`);
    await a.delete(`/friends/requests/${id}/decline`);
    expect((await a.get('/friends/requests')).items).toMatchObject([{ id }]);
  });

  test('is not needed to end the link of a removed guest', async () => {
    const [host, guest, friend] = await trio();
    await server.befriend(host, friend);
    const { path } = await chatAmong(server, host, [guest], { inviteeIds: [friend.id] });
    const { token } = await host.post(`${path}/invite-link`);
    expect(await host.delete(`${path}/guests/${friend.id}`)).toMatchObject({ linkEnded: false });
    expect(await host.delete(`${path}/guests/${guest.id}`)).toMatchObject({ linkEnded: true });
    await expect(server.anonymous.get(`/invites/${token}`)).rejects.toMatchObject({ status: 410 });
  });

  test('is not needed against floods of requests or invitations', async () => {
    const [pest, friend, stranger] = await trio();
    await server.befriend(pest, friend);
    async function countUntil(code, act) {
      let count = 0;
      while (
        await act().then(
          () => true,
          (error) => void expect(error.code).toBe(code),
        )
      )
        count++;
      return count;
    }
    const { id } = await pest.post('/events', { title: 'Again', startAt });
    const inviteeIds = [friend.id];
    expect(
      await countUntil('too_many_invitations', async () => {
        await pest.post(`/events/${id}/guests`, { inviteeIds });
        await pest.delete(`/events/${id}/guests/${friend.id}`);
      }),
    ).toBe(3);
    expect(
      await countUntil('too_many_invitations', () =>
        pest.post('/events', { title: 'New', startAt, inviteeIds }),
      ),
    ).toBe(27);
    expect(
      await countUntil('too_many_requests', () =>
        pest.post('/friends/requests', { username: stranger.username }),
      ),
    ).toBe(30);
    server.clock.advance(HOUR);
    await pest.post(`/events/${id}/guests`, { inviteeIds });
  });
});

describeApi(
  'a suspension',
  (server) => {
    async function suspend(reporter, member) {
      await report(reporter, 'person', member);
      const curator = await server.curator();
      await curator.post(`/curation/reports/${member.id}/decision`, {
        remove: false,
        suspend: true,
      });
    }

    test("leaves no name or word of theirs on other people's plans, in the news or the export", async () => {
      const [troll, guest] = [await server.member('Pest'), await server.member()];
      await server.befriend(troll, guest);
      const group = await server.group(troll, [guest], { name: 'Junk team' });
      const plan = await chatAmong(server, guest, [], { groupId: group.id });
      const [concert, advertised] = [await server.publicEvent(), await server.publicEvent()];
      for (const fan of [troll, guest])
        await fan.post(`/events/${concert.id}/rsvp`, { answer: 'going' });
      await troll.post(`/events/${advertised.id}/guests`, { inviteeIds: [guest.id] });
      await troll.delete((await chatAmong(server, troll, [guest], { title: 'Junk party' })).path);
      const traces = () =>
        Promise.all(
          [plan.path, '/calendar?from=2027-06-01&to=2027-06-30', '/activity', '/me/export'].map(
            async (path) => /Junk|Pest/.test(JSON.stringify(await guest.get(path))),
          ),
        );
      expect(await traces()).toEqual([true, true, true, true]);
      await suspend(guest, troll);
      expect(await traces()).toEqual([false, false, false, false]);
      expect((await guest.get('/activity')).items).toMatchObject([
        { title: 'Cancelled: one of your plans' },
      ]);
      expect((await guest.get('/calendar?from=2027-06-01&to=2027-06-30')).items).toHaveLength(2);
    });

    test('gives their place to the next in line', async () => {
      const [host, troll, waiting] = [
        await server.member(),
        await server.member(),
        await server.member(),
      ];
      const { path } = await chatAmong(server, host, [troll, waiting], { capacity: 2 });
      await suspend(host, troll);
      expect(await waiting.get(path)).toMatchObject({ myWaitingPlace: null, counts: { going: 2 } });
      expect((await waiting.get('/activity')).items).toMatchObject([{ kind: 'movedUp' }]);
    });

    test('leaves their yes to a date that ended earlier that day', async () => {
      const [host, troll] = [await server.member(), await server.member()];
      const day = '2027-06-08';
      const { path } = await chatAmong(server, host, [troll], {
        capacity: 2,
        recurrence: 'weekly',
        startAt: at(`${day} 09:00`),
      });
      await troll.post(`${path}/rsvp`, { answer: 'going', occurrenceDate: day });
      server.clock.set(at(`${day} 20:00`));
      await suspend(host, troll);
      expect((await host.get(`${path}?occurrenceDate=${day}`)).counts.going).toBe(2);
    });

    test('hides what the member wrote and pauses their events until it is lifted', async () => {
      const [troll, guest, curator] = [
        await server.member('Troll'),
        await server.member(),
        await server.curator(),
      ];
      await server.befriend(troll, guest);
      await server.group(troll, [guest], { name: 'Spam team' });
      const [chat, concert] = [await chatAmong(server, guest, [troll]), await server.publicEvent()];
      const own = await chatAmong(server, troll, [guest], {
        title: 'Spam party',
        visibility: 'public-request',
      });
      await publish(curator, own);
      await troll.post(`/events/${concert.id}/guests`, { inviteeIds: [guest.id] });
      const links = await Promise.all(
        [own, concert].map(({ id }) => troll.post(`/events/${id}/invite-link`)),
      );
      const [reported] = await say(troll, chat, 'Spam 1', 'Spam 2');
      const traces = async () =>
        Promise.all(
          [
            own.path,
            chat.path,
            `${chat.path}/messages`,
            '/chats',
            '/events',
            '/groups',
            '/calendar/invitations',
            '/activity',
            '/calendar?from=2027-06-01&to=2027-06-09',
          ]
            .map(async (path) =>
              /Spam|Troll/.test(JSON.stringify((await guest.request('GET', path)).body)),
            )
            .concat(
              links.map(
                async ({ token }) =>
                  (await guest.request('GET', `/invites/${token}`)).status === 200,
              ),
            ),
        );

      await report(guest, 'message', reported);
      await curator.post(`/curation/reports/${reported.id}/decision`, {
        remove: true,
        suspend: true,
        reason: 'No adverts',
      });
      expect(await traces()).toEqual(Array(11).fill(false));
      expect((await guest.get('/activity')).items[0].kind).toBe('paused');
      await server.runJobs();
      const why = /spam.*No adverts.*help@example\.org/;
      expect(
        server.mailer.mails.filter(({ to }) => to === troll.email).map(({ text }) => text),
      ).toContainEqual(expect.stringMatching(why));
      const { code } = await askForMail(server, troll.email);
      await expect(
        server.anonymous.post('/auth/verify', { email: troll.email, code }),
      ).rejects.toThrow(why);

      await curator.delete(`/curation/suspensions/${troll.id}`);
      expect(await traces()).toEqual(Array(11).fill(true));
      expect(textsOf((await guest.get(`${chat.path}/messages`)).items)).toEqual(['Spam 2']);
    });
  },
  { env: { CONTACT_EMAIL: 'help@example.org' } },
);
