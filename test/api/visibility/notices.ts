/** What leaves the app: who gets a push, a mail or news of the scene's event. */
import { HOUR, plus } from '@debei/core/time';
import { chatMailJob } from '@debei/server/features/chat/mail';
import { reminderJob } from '@debei/server/features/reminders/job';
import type { Member } from '../../support/arrange';
import { say } from '../../support/chat';
import { START } from '../../support/clock';
import { registerPhone } from '../../support/phones';
import { ROLES, type Role, type Scene } from './scene';

/** All try to come. Then the event moves, someone writes, a date passes, and it is cancelled. */
export async function whoIsTold(
  scene: Scene,
  way: 'push' | 'mail',
): Promise<Record<string, Role[]>> {
  const { server, people, editor, event, secret } = scene;
  const path = `/events/${event.id}`;
  for (const person of Object.values(people)) {
    if (way === 'push') await registerPhone(person);
    await person.request('POST', `${path}/rsvp`, { answer: 'going', openToMeet: true });
  }
  await editor.patch(path, { startAt: plus(event.startAt, HOUR) });
  await say(people.linkGuest, { channelId: event.chatChannelId }, 'Hi');
  for (const now of [START, plus(START, HOUR), event.startAt]) {
    server.clock.set(now);
    for (const chore of [reminderJob, chatMailJob]) await chore.run(server.ctx, null);
    await server.runJobs();
  }
  server.clock.advance(24 * HOUR);
  await editor.post(`${path}/cancel`);
  await server.runJobs();

  async function rolesWith(read: (person: Member) => unknown): Promise<Role[]> {
    const got = await Promise.all(ROLES.map((role) => read(people[role])));
    return ROLES.filter((_, index) => JSON.stringify(got[index]).includes(secret));
  }
  return {
    sent: await rolesWith(({ id, email }) =>
      way === 'push' ? server.push.to(id) : server.mailer.mails.filter(({ to }) => to === email),
    ),
    news: await rolesWith((person) =>
      Promise.all([person.get('/activity'), person.get('/activity/unseen')]),
    ),
    met: await rolesWith((person) => person.get('/friends/met')),
  };
}
