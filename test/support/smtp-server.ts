import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

/** A loopback SMTP server. It accepts each mail once `beforeAccepting` has finished. */
export async function startSmtpServer({ port = 0, beforeAccepting = async () => {} } = {}) {
  const mails: ParsedMail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      mails.push(await simpleParser(stream));
      await beforeAccepting();
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mails,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
