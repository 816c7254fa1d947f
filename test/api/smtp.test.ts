import { createSmtpMailer } from '@debei/server/platform/mail/smtp-mailer';
import { expect, onTestFinished, test } from 'vitest';
import { startSmtpServer } from '../support/smtp-server';

const MAIL = { to: 'mara@example.org', subject: 'Moved', text: 'Sunday', html: '<p>Sunday</p>' };

async function connect(PUBLIC_URL: string, options = {}) {
  const smtp = await startSmtpServer(options);
  onTestFinished(smtp.close);
  return {
    smtp,
    mailer: createSmtpMailer({ SMTP_URL: smtp.url, MAIL_FROM: 'a@example.org', PUBLIC_URL }),
  };
}

test.each([
  ['https://debei.example.org', 'debei.example.org'],
  ['http://127.0.0.1:3000', '[127.0.0.1]'],
])('at %s it greets as %s, and passes headers on', async (address, name) => {
  const { smtp, mailer } = await connect(address);
  await mailer.send({ ...MAIL, headers: { 'Auto-Submitted': 'auto-generated' } });
  expect([...smtp.greetings.values()]).toEqual([name]);
  expect(smtp.mails[0].headers.get('auto-submitted')).toBe('auto-generated');
});

test('a crowd of mails shares four connections, and an urgent one passes them', async () => {
  let accept;
  const accepting = new Promise((resolve) => (accept = resolve));
  const { smtp, mailer } = await connect('https://example.org', {
    beforeAccepting: () => accepting,
  });
  const sent = Array.from({ length: 30 }, () => mailer.send(MAIL));
  sent.push(mailer.send({ ...MAIL, subject: 'Sign in', urgent: true }));
  await expect
    .poll(() => smtp.mails.map(({ subject }) => subject), { timeout: 15_000 })
    .toContain('Sign in');
  accept();
  await Promise.all(sent);
  expect([smtp.mails.length, smtp.greetings.size]).toEqual([31, 5]);
});
