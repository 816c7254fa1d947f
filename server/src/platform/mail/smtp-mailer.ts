import nodemailer from 'nodemailer';
import { isLoopback, type ServerSettings } from '../settings';
import type { Mailer } from './mailer';

const TIMEOUT_MS = 8000;

export function createSmtpMailer({
  SMTP_URL,
  MAIL_FROM,
}: Pick<ServerSettings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  // Given an address, nodemailer reads its other options from that address's query.
  const url = new URL(SMTP_URL);
  url.searchParams.set(isLoopback(SMTP_URL) ? 'ignoreTLS' : 'requireTLS', 'true');
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(TIMEOUT_MS));
  }
  const transport = nodemailer.createTransport(url.href);
  return {
    async send({ to, ...mail }) {
      await transport.sendMail({ ...mail, from: MAIL_FROM, to: { name: '', address: to } });
    },
  };
}
