import { RATES } from '@debei/core/limits';
import { DAY } from '@debei/core/time';
import { forgetOldReports } from '@debei/server/features/moderation/cases';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { chatAmong, say, textsOf } from '../support/chat';
import { at } from '../support/clock';
import { publish, report } from '../support/curation';
import { signIn } from '../support/mailbox';
import { describeApi } from '../support/use-server';

describeApi('reports', (server) => {
  async function scene(fields = {}) {
    const [troll, mara, curator] = [
      await server.member('Troll'),
      await server.member('Mara'),
      await server.curator(),
    ];
    const event = await chatAmong(server, troll, [mara], fields);
    const [, message] = await say(troll, event, 'Hello', 'Send me money');
    const caseOf = async ({ id }) =>
      (await curator.get('/curation/reports?limit=100')).items.find((item) => item.id === id);
    const decide = ({ id }, measures = {}) =>
      curator.post(`/curation/reports/${id}/decision`, {
        remove: false,
        suspend: false,
        ...measures,
      });
    return { troll, mara, curator, event, message, caseOf, decide };
  }

  test('a report keeps what was said, names no reporter and opens nothing else', async () => {
    const { troll, mara, curator, event, caseOf } = await scene({
      title: 'Rude',
      description: 'Words',
    });
    await report(mara, 'event', event, { reason: 'harassment', note: ' About me ' });
    await troll.patch(event.path, { title: 'Harmless', description: null });

    const found = await caseOf(event);
    expect(found).toMatchObject({
      kind: 'event',
      subject: { id: troll.id, canSuspend: true, upheld: 0 },
      reports: [{ reason: 'harassment', note: 'About me', text: 'Rude\nWords' }],
    });
    expect(JSON.stringify(found)).not.toContain(mara.id);
    await expect(curator.get(event.path)).rejects.toMatchObject({ status: 404 });
    await troll.delete(event.path);
    expect(await caseOf(event)).toEqual(found);
  });

  test('only what one can see, and not oneself', async () => {
    const { troll, event, message, caseOf } = await scene({ visibility: 'friends' });
    const [stranger, onlooker] = [await server.member(), await server.member()];
    await server.befriend(troll, onlooker);
    for (const [kind, target] of [
      ['event', event],
      ['message', message],
      ['person', { id: randomUUID() }],
    ])
      await expect(report(stranger, kind, target)).rejects.toMatchObject({ status: 404 });
    await expect(report(onlooker, 'message', message)).rejects.toMatchObject({ status: 403 });
    for (const [kind, target] of [
      ['event', event],
      ['message', message],
      ['person', troll],
    ]) {
      await expect(report(troll, kind, target)).rejects.toMatchObject({ code: 'thats_you' });
      expect(await caseOf(target)).toBeUndefined();
    }
  });

  test('a repeated report counts once, and reporting has a limit', async () => {
    const { troll, mara, curator, caseOf } = await scene();
    const { reports } = await curator.get('/curation/waiting');
    await expect(report(mara, 'person', troll, { note: 'x'.repeat(501) })).rejects.toMatchObject({
      fields: { note: 'too_long:500' },
    });
    for (let sent = 0; sent < RATES.reports.points; sent++) await report(mara, 'person', troll);
    await expect(report(mara, 'person', troll)).rejects.toMatchObject({ code: 'too_many_reports' });
    await report(await server.member(), 'person', troll);
    expect(await caseOf(troll)).toMatchObject({ count: 2 });
    expect(await curator.get('/curation/waiting')).toMatchObject({ reports: reports + 1 });
  });

  test('dismissing leaves a message; removing takes it out and counts against its author for a while', async () => {
    const { troll, mara, event, message, caseOf, decide } = await scene();
    const chat = async () => textsOf((await mara.get(`${event.path}/messages`)).items);
    await report(mara, 'message', message);
    await decide(message);
    expect(await caseOf(message)).toBeUndefined();
    await expect(decide(message, { remove: true })).rejects.toMatchObject({
      code: 'already_decided',
    });
    expect(await chat()).toEqual(['Hello', 'Send me money']);

    await report(mara, 'message', message);
    await decide(message, { remove: true });
    expect(await chat()).toEqual(['Hello']);
    await report(mara, 'person', troll);
    expect((await caseOf(troll)).subject.upheld).toBe(1);
    server.clock.advance(181 * DAY);
    await forgetOldReports.run(server.ctx, null);
    expect((await caseOf(troll)).subject.upheld).toBe(0);
  });

  test('removing a meetup tells host and guests', async () => {
    const { troll, mara, curator, event, decide } = await scene({
      title: 'Pyramid evening',
      visibility: 'public-request',
    });
    await publish(curator, event);
    await report(mara, 'event', event);
    await decide(event, { remove: true });
    await expect(mara.get(event.path)).rejects.toMatchObject({ status: 404 });
    for (const member of [troll, mara])
      await member.put('/me/push-token', { token: member.id, platform: 'ios' });
    await server.runJobs();
    for (const { id } of [troll, mara])
      expect(JSON.stringify(server.push.to(id))).toMatch(/cancelled/i);
  });

  test('a meetup is held against its unnamed host, a curator’s event against nobody', async () => {
    const { troll, mara, curator, event, caseOf, decide } = await scene({
      visibility: 'public-request',
    });
    const [meetup, listed] = [{ id: await publish(curator, event) }, await server.publicEvent()];
    for (const target of [meetup, listed]) await report(mara, 'event', target);
    expect((await caseOf(meetup)).subject.id).toBe(troll.id);
    await expect(decide(listed, { suspend: true })).rejects.toMatchObject({ status: 404 });
    expect((await caseOf(listed)).subject).toBeNull();
  });

  test('removing a profile gives it neutral names', async () => {
    const { troll, mara, decide } = await scene();
    await report(mara, 'person', troll);
    await decide(troll, { remove: true });
    expect(await troll.get('/me')).toMatchObject({
      displayName: expect.stringMatching(/^Guest \d+$/),
      username: expect.stringMatching(/^gast\d+$/),
    });
  });

  test('a suspension shuts a member out and hides them from friends, until it is lifted', async () => {
    const { troll, mara, curator, event, message, decide } = await scene({
      visibility: 'public-request',
    });
    const idsOf = async (path) =>
      (await curator.get(`/curation/${path}`)).items.map(({ id }) => id);
    await server.befriend(troll, mara);
    await troll.put('/availability', {
      from: server.clock.now(),
      to: at('2027-06-01 22:00'),
      note: 'Rude',
    });
    const [asked, asking] = [await server.member(), await server.member()];
    await troll.post('/friends/requests', { username: asked.username });
    await asking.post('/friends/requests', { username: troll.username });
    const traces = async () => [
      ...(await mara.get('/friends')).items,
      ...(await asked.get('/friends/requests')).items,
      ...(await asking.get('/friends/requests')).items,
    ];
    expect(await traces()).toHaveLength(3);
    const socket = await troll.connect();
    await report(mara, 'message', message);
    await decide(message, { suspend: true });

    await expect.poll(() => socket.connected).toBe(false);
    await expect(troll.get('/me')).rejects.toMatchObject({ status: 401 });
    await expect(signIn(server, troll.email)).rejects.toMatchObject({ code: 'account_suspended' });
    expect(await traces()).toEqual([]);
    expect(await idsOf('suspensions')).toEqual([troll.id]);
    expect(await idsOf('requests')).not.toContain(event.id);

    await curator.delete(`/curation/suspensions/${troll.id}`);
    expect(await idsOf('suspensions')).toEqual([]);
    expect((await signIn(server, troll.email)).user.id).toBe(troll.id);
    expect(await traces()).toMatchObject([
      { id: troll.id, availability: null },
      { direction: 'incoming' },
      { direction: 'outgoing' },
    ]);
  });

  test('a curator cannot be suspended', async () => {
    const { mara, caseOf, decide } = await scene();
    const colleague = await server.curator();
    await report(mara, 'person', colleague);
    await expect(decide(colleague, { suspend: true, remove: true })).rejects.toMatchObject({
      status: 403,
    });
    expect((await caseOf(colleague)).subject).toMatchObject({
      displayName: 'Curator',
      canSuspend: false,
    });
  });
});
