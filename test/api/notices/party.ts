import { MINUTE } from '@debei/core/time';
import { chatMailJob } from '@debei/server/features/chat/mail';
import { at } from '../../support/clock';
import type { TestServer } from '../../support/test-server';

/** Mara hosts. Jonas is going, Lea has not answered, Samir said no. None of them has a device. */
export async function party(server: TestServer, fields = {}) {
  const [mara, jonas, lea, samir] = await Promise.all(
    ['Mara', 'Jonas', 'Lea', 'Samir'].map((name) => server.member(name)),
  );
  await server.befriend(mara, jonas, lea, samir);
  const { id, chatChannelId: channelId } = await mara.post('/events', {
    title: 'Party',
    startAt: at('2027-06-05 18:00'),
    freeAddress: 'Merzig',
    inviteeIds: [jonas.id, lea.id, samir.id],
    ...fields,
  });
  const path = `/events/${id}`;
  await server.runJobs();
  await jonas.post(`${path}/rsvp`, { answer: 'going' });
  await samir.post(`${path}/rsvp`, { answer: 'no' });

  async function wait(minutes = 0) {
    await server.runJobs();
    server.clock.advance(minutes * MINUTE);
    await chatMailJob.run(server.ctx, null);
    await server.runJobs();
  }
  /** After the invitation. */
  const mailsTo = ({ email }) => server.mailer.to(email).slice(1);
  const subjects = (member) => mailsTo(member).map(({ subject }) => subject);
  /** Of the invitation's mail. */
  const linkTo = (page: string, { email }) =>
    new RegExp(`http\\S+/${page}`).exec(server.mailer.to(email)[0].text)[0];
  return { mara, jonas, lea, samir, id, path, channelId, wait, mailsTo, subjects, linkTo };
}

export const newsOf = async (member) => (await member.get('/activity')).items;
export const kindsOf = async (member) => (await newsOf(member)).map(({ kind }) => kind);
