import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { at } from '../support/clock';
import { describeApi, useServer } from '../support/use-server';

const tonight = { from: at('2027-06-01 18:00'), to: at('2027-06-02 04:00') };
const seenBy = async (member) =>
  (await member.get('/friends')).items.map(({ displayName, availability }) => [
    displayName,
    availability?.mood,
  ]);

describeApi('availability', (server) => {
  async function friends() {
    const [jonas, mara] = [await server.member('Jonas'), await server.member('Mara')];
    await server.befriend(jonas, mara);
    return { jonas, mara };
  }

  it('shows to friends, first in their list, from saving until its end', async () => {
    const { jonas, mara } = await friends();
    await server.befriend(jonas, await server.member('Änne'), await server.member('ben'));
    const pending = await server.member('Lea');
    await pending.post('/friends/requests', { username: mara.username });
    const socket = await jonas.connect();

    const saved = await mara.put('/availability', { ...tonight, mood: 'games', note: ' Cards? ' });
    expect(saved).toEqual({ userId: mara.id, ...tonight, mood: 'games', note: 'Cards?' });
    await expect.poll(() => socket.heard('stale')).toEqual([{ topic: 'friends' }]);
    expect(await mara.get('/availability')).toEqual(saved);
    expect(await seenBy(jonas)).toEqual([
      ['Mara', 'games'],
      ['Änne', undefined],
      ['ben', undefined],
    ]);
    expect(await seenBy(pending)).toEqual([]);

    server.clock.set(tonight.to);
    expect((await seenBy(jonas)).at(-1)).toEqual(['Mara', undefined]);
    expect(await mara.get('/availability')).toBeNull();
    socket.close();
  });

  it('replaces the earlier one whole, and can be cleared', async () => {
    const { jonas, mara } = await friends();
    await mara.put('/availability', { ...tonight, mood: 'games', note: 'Cards?' });
    await mara.put('/availability', { ...tonight, mood: 'food' });
    expect((await jonas.get('/friends')).items[0].availability).toMatchObject({
      mood: 'food',
      note: null,
    });
    await mara.delete('/availability');
    expect((await jonas.get('/friends')).items[0].availability).toBeNull();
  });

  it('takes changes from two devices, but none once it has ended or was cleared', async () => {
    const { jonas, mara } = await friends();
    const patch = (changes) => mara.patch('/availability', changes);
    await mara.put('/availability', { ...tonight, mood: 'games', note: 'Cards?' });
    await Promise.all([patch({ mood: 'food' }), patch({ note: null })]);
    const changed = { userId: mara.id, ...tonight, mood: 'food', note: null };
    expect((await jonas.get('/friends')).items[0].availability).toEqual(changed);
    await expect(patch({ from: tonight.to })).rejects.toMatchObject({
      fields: { to: 'end_before_start' },
    });

    server.clock.set(tonight.to);
    await expect(patch({ to: at('2027-06-03 04:00') })).rejects.toMatchObject({ code: 'conflict' });
    await mara.delete('/availability');
    await expect(patch({ mood: 'sport' })).rejects.toMatchObject({ code: 'conflict' });
  });

  it('names what is wrong, and keeps what was saved', async () => {
    const mara = await server.member('Mara');
    const saved = await mara.put('/availability', { ...tonight, note: '🎲'.repeat(80) });
    const put = (fields) => expect(mara.put('/availability', { ...tonight, ...fields })).rejects;
    await put({ note: '🎲'.repeat(81) }).toMatchObject({ fields: { note: 'too_long:80' } });
    await put({ mood: 'sleep' }).toMatchObject({ fields: { mood: 'invalid' } });
    await put({ to: tonight.from }).toMatchObject({ fields: { to: 'end_before_start' } });
    await put({ from: at('2027-06-01 08:00'), to: at('2027-06-01 11:00') }).toMatchObject({
      fields: { to: 'in_the_past' },
    });
    expect(await mara.get('/availability')).toEqual(saved);
  });

  it("suggests up to three public events for a friend's time and mood, by score", async () => {
    const { jonas, mara } = await friends();
    const on = (title: string, time: string, fields = {}) => ({
      title,
      category: 'games' as const,
      startAt: at(`2027-06-${time}`),
      ...fields,
    });
    const [, pick] = await server.publicEvents([
      on('Early', '01 18:30'),
      on('Pick', '01 21:00', { recommended: true }),
      on('Later', '01 19:30'),
      on('Fourth', '01 22:00'),
      on('Afternoon', '01 14:00', { recommended: true }),
      on('Tomorrow', '02 19:00', { recommended: true }),
      on('Cancelled', '01 19:00', { recommended: true, status: 'cancelled' }),
      on('Match', '01 19:00', { recommended: true, category: 'sport' }),
    ]);
    const path = `/friends/${mara.id}/suggestions`;
    const suggested = async () =>
      (await jonas.get(path)).items.map(({ title, invited }) =>
        invited ? `${title} (invited)` : title,
      );
    expect(await suggested()).toEqual([]);

    await mara.put('/availability', { ...tonight, mood: 'games' });
    expect(await suggested()).toEqual(['Pick', 'Early', 'Later']);
    await expect((await server.member('Lea')).get(path)).rejects.toMatchObject({ status: 404 });

    await jonas.post(`/events/${pick.id}/guests`, { inviteeIds: [mara.id] });
    await mara.put('/availability', tonight);
    expect(await suggested()).toEqual(['Match', 'Pick (invited)', 'Early']);
    server.clock.set(at('2027-06-02 00:15'));
    expect(await suggested()).toEqual(['Fourth']);
  });
});

describe('the friend list', () => {
  const server = useServer();

  async function queriesAt(friendCount: number) {
    const [member, ...others] = await Promise.all(
      Array.from({ length: friendCount + 1 }, () => server.member()),
    );
    await server.befriend(member, ...others);
    await Promise.all(
      others.map(({ id }) =>
        server.stores.availability.put({ userId: id, ...tonight, mood: 'food', note: null }),
      ),
    );
    const query = vi.spyOn(pg.Client.prototype, 'query');
    expect(await seenBy(member)).toEqual(Array(friendCount).fill(['Member', 'food']));
    const count = query.mock.calls.length;
    query.mockRestore();
    return count;
  }

  it('takes as many queries at 300 friends as at 30', async () => {
    expect([await queriesAt(30), await queriesAt(300)]).toEqual([2, 2]);
  });

  it('shows at once what another process changed, in whatever order changes commit', async () => {
    const [nele, mara, jonas] = await Promise.all(
      ['Nele', 'Mara', 'Jonas'].map((name) => server.member(name)),
    );
    await server.befriend(nele, mara, jonas);
    const slow = new pg.Client(server.database.url);
    await slow.connect();
    onTestFinished(() => slow.end());
    await slow.query('begin');
    await slow.query('update users set "displayName" = $1 where id = $2', ['Jo', jonas.id]);
    expect((await seenBy(nele)).flat()).toEqual(['Jonas', undefined, 'Mara', undefined]);

    await mara.put('/availability', { ...tonight, mood: 'games' });
    expect((await seenBy(nele)).flat()).toEqual(['Mara', 'games', 'Jonas', undefined]);
    await slow.query('commit');
    await slow.query(`update availability set mood = 'food'`);
    expect((await seenBy(nele)).flat()).toEqual(['Mara', 'food', 'Jo', undefined]);
    await slow.query('delete from availability');
    expect((await seenBy(nele)).flat()).toEqual(['Jo', undefined, 'Mara', undefined]);
  });
});
