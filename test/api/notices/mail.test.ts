import { MINUTE, plus } from '@debei/core/time';
import { deskMailJob } from '@debei/server/features/curation/desk-mail';
import { mailJob } from '@debei/server/features/notices/mail-queue';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { say } from '../../support/chat';
import { at } from '../../support/clock';
import { report } from '../../support/curation';
import { registerPhone } from '../../support/phones';
import { describeApi } from '../../support/use-server';
import { party } from './party';

describeApi('mails', (server) => {
  function stopSmtp() {
    const send = vi.spyOn(server.mailer, 'send').mockRejectedValue(new Error('ECONNREFUSED'));
    onTestFinished(() => send.mockRestore());
    return () => send.mockRestore();
  }

  it('sends the first change at once, and those of the next five minutes as one', async () => {
    const { mara, jonas, path, wait, mailsTo, subjects } = await party(server);
    for (const change of [
      { startAt: at('2027-06-05 19:00') },
      { startAt: at('2027-06-05 20:00') },
      { freeAddress: '<b>Homburg</b>' },
      { startAt: at('2027-06-05 21:00') },
    ]) {
      await mara.patch(path, change);
      await wait(1);
    }
    expect(subjects(jonas)).toEqual(['Party: New time']);
    await wait(1);
    expect(subjects(jonas)).toEqual(['Party: New time', 'Party: The plan has changed']);
    const { text, html } = mailsTo(jonas)[1];
    expect(text).toContain(
      'Time: Sat 5 Jun, 19:00 → Sat 5 Jun, 21:00\nPlace: Merzig → <b>Homburg</b>',
    );
    expect(html).not.toContain('<b>Homburg');

    for (const freeAddress of ['Lebach', '<b>Homburg</b>']) await mara.patch(path, { freeAddress });
    await wait(5);
    expect(subjects(jonas), 'a change that was taken back').toHaveLength(2);
  });

  it.each([
    ['a cancellation', {}, 'cancel'],
    ['a cancelled series', { recurrence: 'weekly' }, 'cancel'],
    ['a skipped date', { recurrence: 'weekly' }, 'skip'],
  ])('names the day of %s once', async (_, fields, action) => {
    const { mara, jonas, path, wait, mailsTo } = await party(server, fields);
    await (action === 'cancel'
      ? mara.post(`${path}/cancel`)
      : mara.put(`${path}/skipped-dates/2027-06-05`));
    await wait();
    expect(mailsTo(jonas)[0].text.match(/5 June/g)).toHaveLength(1);
  });

  it('stops at 20 a day, but never a change or a cancellation', async () => {
    const { mara, jonas, path, wait, subjects } = await party(server);
    const invite = () =>
      mara.post('/events', {
        title: 'More',
        startAt: at('2027-06-20 18:00'),
        inviteeIds: [jonas.id],
      });
    for (let count = 0; count < 21; count++) await invite();
    await mara.patch(path, { freeAddress: 'Homburg' });
    await wait();
    await mara.post(`${path}/cancel`);
    await wait(24 * 60);
    await invite();
    await wait();
    const invitation = 'More: Mara invites you';
    expect(subjects(jonas)).toEqual([
      ...Array(19).fill(invitation),
      'Party: New place',
      'Cancelled: Party',
      invitation,
    ]);
  });

  it('outlasts hours without SMTP, and drops what no longer matters', async () => {
    const [later, soon] = [
      await party(server),
      await party(server, { startAt: at('2027-06-01 13:00') }),
    ];
    const restart = stopSmtp();
    for (const { mara, path, wait } of [later, soon]) {
      await mara.patch(path, { freeAddress: 'Homburg' });
      await wait();
      await mara.post(`${path}/cancel`);
    }
    for (let hour = 0; hour < 12; hour++) await later.wait(60);
    restart();
    await later.wait(60);
    expect([later.subjects(later.jonas), soon.subjects(soon.jonas)]).toEqual([
      ['Cancelled: Party'],
      [],
    ]);
  });

  it('sends the changes that an outage held up as one, so that none overtakes another', async () => {
    const { mara, jonas, path, wait, mailsTo } = await party(server);
    const restart = stopSmtp();
    await mara.patch(path, { freeAddress: 'Homburg' });
    for (let tries = 0; tries < 6; tries++) await wait(5);
    restart();
    await mara.patch(path, { freeAddress: 'Lebach' });
    await wait(10);
    expect(mailsTo(jonas)).toMatchObject([{ text: expect.stringContaining('Merzig → Lebach') }]);
  });

  it('sends nothing twice to a mail server that takes minutes', async () => {
    const { mara, jonas, path, wait, subjects } = await party(server);
    const restart = stopSmtp();
    await mara.post(`${path}/cancel`);
    await wait();
    restart();
    server.clock.advance(MINUTE);

    let reply;
    const replied = new Promise<void>((resolve) => (reply = resolve));
    const deliver = server.mailer.send.bind(server.mailer);
    const send = vi
      .spyOn(server.mailer, 'send')
      .mockImplementation((mail) => deliver(mail).then(() => replied));
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void (vi.useRealTimers(), send.mockRestore()));
    const slowRun = mailJob.run(server.ctx, null);
    await expect.poll(() => subjects(jonas)).toHaveLength(1);

    server.clock.advance(2 * MINUTE);
    vi.advanceTimersByTime(MINUTE);
    await expect
      .poll(() => server.stores.mails.nextDue())
      .toBe(plus(server.clock.now(), 3 * MINUTE));
    server.clock.advance(2 * MINUTE);
    await mailJob.run(server.ctx, null);
    reply();
    await slowRun;
    await wait(10);
    expect(subjects(jonas)).toEqual(['Cancelled: Party']);
  });

  describe('a chat', () => {
    it('is mailed after 15 unread minutes, then not until it is read or a day has passed', async () => {
      const { mara, jonas, path, channelId, wait, subjects } = await party(server);
      async function writeAndWait(minutes: number) {
        const [{ seq }] = await say(mara, { channelId }, 'Hello');
        await wait(minutes);
        return seq;
      }
      await writeAndWait(14);
      expect(subjects(jonas)).toEqual([]);
      await writeAndWait(1);
      const seq = await writeAndWait(60);
      expect(subjects(jonas)).toEqual(['Party: 2 unread messages']);
      await jonas.put(`${path}/chat/read`, { seq });
      await writeAndWait(15);
      await writeAndWait(23 * 60);
      expect(subjects(jonas)).toHaveLength(2);
      await wait(60);
      await wait(24 * 60);
      expect(subjects(jonas).slice(1)).toEqual([
        'Party: One unread message',
        'Party: 2 unread messages',
      ]);
    });

    it('is not mailed if it is muted, was pushed, or belongs to an event with no host', async () => {
      const { mara, jonas, lea, samir, path, channelId, wait, subjects } = await party(server);
      const concert = await server.publicEvent({
        category: 'concert',
        place: await server.place(),
      });
      for (const member of [mara, samir])
        await member.post(`/events/${concert.id}/rsvp`, { answer: 'going' });
      await lea.post(`${path}/rsvp`, { answer: 'going' });
      await lea.patch(`${path}/chat`, { muted: true });
      await registerPhone(jonas);
      await say(mara, { channelId }, 'Hello');
      await say(mara, { channelId: concert.chatChannelId }, 'Hello');
      await wait(20);
      expect([jonas, lea, samir].flatMap(subjects)).toEqual([]);
    });
  });

  it('tells curators once a day at most, and only while something waits', async () => {
    const [curator, mara, theo] = [
      await server.curator(),
      await server.member(),
      await server.member(),
    ];
    async function countAt(time: string) {
      server.clock.set(at(time));
      await deskMailJob.run(server.ctx, null);
      await server.runJobs();
      return server.mailer.to(curator.email).length;
    }
    expect(await countAt('2027-06-01 13:00')).toBe(0);
    await report(mara, 'person', theo);
    expect(await countAt('2027-06-01 14:00')).toBe(1);
    expect(await countAt('2027-06-02 13:00')).toBe(1);
    expect(await countAt('2027-06-02 14:00')).toBe(2);
  });

  const post = (url: string, body?) => fetch(url, { method: 'POST', body });

  describe('the link to answer', () => {
    it('changes nothing by loading, and answers that one event by its buttons', async () => {
      const { lea, path, linkTo } = await party(server, { title: '<i>Party</i>' });
      const [link, going] = [linkTo('answer', lea), '?answer=going&day=2027-06-05'];
      const page = await fetch(link + going);
      expect(await page.text()).toContain('&lt;i&gt;Party');
      await post(`${link}?answer=going&day=2027-06-06`);
      expect(await lea.get(path)).toMatchObject({ myAnswer: null });

      const answered = await post(link + going, new URLSearchParams());
      expect(await answered.text()).toContain('You’re going');
      expect(answered.headers.has('set-cookie')).toBe(false);
      expect(await lea.get(path)).toMatchObject({ myAnswer: 'going' });
      const headers = { authorization: `Bearer ${link.split('/').at(-2)}` };
      expect((await fetch(`${server.url}/api/me`, { headers })).status).toBe(401);
    });

    it('offers a poll’s days, and takes a vote for each', async () => {
      const { lea, path, linkTo } = await party(server, {
        dateOptions: [at('2027-06-05 18:00'), at('2027-06-06 18:00')],
      });
      expect(server.mailer.to(lea.email)[0].text).toMatch(
        /Mara invites you.*Saturday, 5 June 2027, 18:00.*Merzig.*Sunday, 6 June 2027, 18:00.*Vote/s,
      );
      await post(`${linkTo('answer', lea)}?answer=maybe&day=2027-06-06`);
      expect((await lea.get(path)).occurrences).toMatchObject([
        { myAnswer: null },
        { myAnswer: 'maybe' },
      ]);
    });

    it('says when the event is full or cancelled, and shows a removed guest nothing', async () => {
      const { mara, jonas, lea, path, linkTo } = await party(server, { capacity: 2 });
      const sayYes = (member) => post(`${linkTo('answer', member)}?answer=going&day=2027-06-05`);
      expect(await (await sayYes(lea)).text()).toContain('waiting list');
      await mara.delete(`${path}/guests/${jonas.id}`);
      const refused = await sayYes(jonas);
      expect([refused.status, await refused.text()]).toEqual([
        404,
        expect.not.stringContaining('Party'),
      ]);
      await mara.post(`${path}/cancel`);
      expect(await (await sayYes(lea)).text()).toContain('This event is cancelled');
    });
  });

  it('unsubscribes with one click, or from one topic, and never from cancellations', async () => {
    const { mara, jonas, lea, path, wait, subjects, linkTo } = await party(server);
    const link = linkTo('unsubscribe', jonas);
    expect(server.mailer.to(jonas.email)[0].headers).toMatchObject({
      'List-Unsubscribe': `<${link}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    });
    await fetch(link);
    expect((await jonas.get('/me')).notifications.mail).toBe(true);

    const form = new FormData();
    form.set('List-Unsubscribe', 'One-Click');
    expect((await post(link, form)).status).toBe(200);
    await post(`${linkTo('unsubscribe', lea)}?only=topic`);
    expect((await lea.get('/me')).notifications).toMatchObject({ mail: true, invitations: false });
    await mara.patch(path, { freeAddress: 'Homburg' });
    await wait();
    await mara.post(`${path}/cancel`);
    await wait();
    expect([subjects(jonas), subjects(lea)]).toEqual([
      ['Cancelled: Party'],
      ['Party: New place', 'Cancelled: Party'],
    ]);
  });
});
