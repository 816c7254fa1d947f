import type { Mail, Mailer } from '@debei/server/platform/mail/mailer';

/** Keeps mails instead of sending them. */
export class MailInbox implements Mailer {
  readonly mails: Mail[] = [];

  async send(mail: Mail): Promise<void> {
    this.mails.push(mail);
  }

  to(address: string): Mail[] {
    return this.mails.filter((mail) => mail.to === address);
  }
}
