import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

/**
 * A loopback SMTP server. It accepts each mail once `beforeAccepting` has finished. Given a
 * `password`, it asks for that after STARTTLS.
 */
export async function startSmtpServer({
  port = 0,
  password = '',
  beforeAccepting = async () => {},
} = {}) {
  const mails: ParsedMail[] = [];
  /** The name that each connection gave. */
  const greetings = new Map<string, string>();
  const smtp = new SMTPServer({
    authOptional: !password,
    disabledCommands: password ? [] : ['STARTTLS'],
    onAuth: (login, _session, done) =>
      done(null, { user: login.password === password ? login.username : undefined }),
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, done) {
      greetings.set(session.id, session.hostNameAppearsAs);
      mails.push(await simpleParser(stream));
      await beforeAccepting();
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mails,
    greetings,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
