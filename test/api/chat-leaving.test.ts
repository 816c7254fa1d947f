import { expect, test } from 'vitest';
import { chatAmong, say } from '../support/chat';
import { describeApi } from '../support/use-server';

describeApi('a chat that was muted and left', (server) => {
  test('stays left after a new answer, and comes back muted and as far read', async () => {
    const [host, guest] = [await server.member(), await server.member()];
    const chat = await chatAmong(server, host, [guest]);
    await say(host, chat, 'One', 'Two');
    await guest.put(`${chat.path}/chat/read`, { seq: 2 });
    await guest.patch(`${chat.path}/chat`, { muted: true });
    await guest.delete(`${chat.path}/chat/membership`);
    await say(host, chat, 'Three');

    await guest.post(`${chat.path}/rsvp`, { answer: 'maybe' });
    expect((await guest.get('/chats')).items).toEqual([]);
    expect(await guest.put(`${chat.path}/chat/membership`)).toMatchObject({
      joined: true,
      muted: true,
      unread: 1,
    });
  });
});
