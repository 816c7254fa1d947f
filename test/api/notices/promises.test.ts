/** Where a screen says that people are told, they are: also by the less usual ways to a change. */
import { expect, it } from 'vitest';
import { at } from '../../support/clock';
import { report } from '../../support/curation';
import { calendar, clearSources, entry, eventsOf, importFile } from '../../support/imports';
import { describeApi } from '../../support/use-server';
import { kindsOf, newsOf, party } from './party';

const [SAT, SUN, MON] = ['05', '06', '07'].map((day) => at(`2027-06-${day} 18:00`));
const linesIn = async (member, path) =>
  (await member.get(`${path}/messages`)).items.map(({ line }) => line.en);

describeApi('promised notices', (server) => {
  it('tells of a poll’s new place once, of a new day everyone, and of its end the chat too', async () => {
    const { mara, jonas, samir, path, wait } = await party(server, { dateOptions: [SAT, SUN] });
    await mara.patch(path, { freeAddress: 'Homburg' });
    await mara.patch(path, { dateOptions: [SAT, MON] });
    expect(await kindsOf(jonas)).toEqual(['daysChanged', 'moved', 'invitation']);
    expect(await kindsOf(samir)).toEqual(['daysChanged', 'invitation']);
    await wait();
    await mara.patch(path, { dateOptions: [] });
    await wait();
    expect((await samir.get('/activity/unseen')).items[0]).toMatchObject({
      kind: 'datePicked',
      marksEvent: true,
    });
    expect(await linesIn(jonas, path)).toEqual([
      'New place\nMerzig → Homburg',
      'Other days to choose from\n5 Jun or 6 Jun → 5 Jun or 7 Jun',
      expect.stringMatching(/^The date is set\. .*5 Jun.*Homburg$/),
    ]);
  });

  it('tells of a new day for an event whose old one is over', async () => {
    const { mara, jonas, path, wait, subjects } = await party(server);
    server.clock.set(at('2027-06-06 10:00'));
    await mara.patch(path, { startAt: at('2027-06-12 18:00') });
    await wait();
    expect(subjects(jonas)).toEqual(['Party: New time']);
  });

  it('tells someone invited to one date that it is skipped, although they answered another', async () => {
    const { mara, lea, path } = await party(server, {
      recurrence: 'weekly',
      visibility: 'friends',
      inviteeIds: [],
    });
    await lea.post(`${path}/rsvp`, { answer: 'going', occurrenceDate: '2027-06-05' });
    await mara.post(`${path}/guests`, { inviteeIds: [lea.id], occurrenceDate: '2027-06-12' });
    await mara.put(`${path}/skipped-dates/2027-06-12`);
    expect(await kindsOf(lea)).toEqual(['skipped']);
  });

  it('invites the members when an edit makes it a plan for the whole group', async () => {
    const { mara, path } = await party(server);
    const theo = await server.member('Theo');
    await server.befriend(mara, theo);
    const group = await mara.post('/groups', {
      name: 'Team',
      color: '#2E7D32',
      memberIds: [theo.id],
    });
    await mara.patch(path, { groupId: group.id, wholeGroup: true });
    expect(await kindsOf(theo)).toContain('invitation');
  });

  it('tells an invitee and the chat what a source changes and drops', async () => {
    const quiz = ['SUMMARY:Quiz', 'DTSTART:20270605T180000', 'RRULE:FREQ=WEEKLY'];
    const list = (...lines: [string, ...string[]]) =>
      importFile(server, calendar(entry(...lines, ...quiz)), { source: 'Pub' });
    const { mara, lea, wait } = await party(server);
    await clearSources(server);
    await list('quiz');
    const path = `/events/${(await eventsOf(server, 'Pub'))[0].id}`;
    await mara.post(`${path}/rsvp`, { answer: 'going' });
    await mara.post(`${path}/guests`, { inviteeIds: [lea.id] });
    await list('quiz', 'EXDATE:20270612T180000,20270619T180000');
    await wait();
    expect((await kindsOf(lea))[0]).toBe('datesChanged');
    expect(await linesIn(mara, path)).toEqual([
      expect.stringMatching(/^Not taking place: .*12.*19/),
    ]);
    await list('darts', 'SUMMARY:Darts');
    expect((await kindsOf(lea))[0]).toBe('withdrawn');
  });

  it('cancels a paused event for its guests when a curator removes it', async () => {
    const { mara, jonas, id } = await party(server);
    const curator = await server.curator();
    await report(jonas, 'event', { id });
    await report(jonas, 'person', mara);
    await curator.post(`/curation/reports/${mara.id}/decision`, { remove: false, suspend: true });
    await curator.post(`/curation/reports/${id}/decision`, { remove: true, suspend: false });
    expect(await kindsOf(jonas)).toEqual(['cancelled', 'paused']);
  });

  it.each([
    [{ dateOptions: [SAT, SUN] }, { answer: 'no', occurrenceDate: '2027-06-06' }, 'Lea has voted.'],
    [{ capacity: 2 }, { answer: 'going' }, 'Lea is on the waiting list.'],
    [
      { recurrence: 'weekly' },
      { answer: 'maybe', occurrenceDate: '2027-06-12' },
      'Lea (12 Jun) said maybe.',
    ],
  ])('tells a host no more than a guest said: %j', async (fields, answer, sentence) => {
    const { mara, lea, path } = await party(server, fields);
    await lea.post(`${path}/rsvp`, answer);
    expect((await newsOf(mara))[0].body).toContain(sentence);
  });
});
