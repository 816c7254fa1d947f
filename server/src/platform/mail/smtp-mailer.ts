import { MINUTE, SECOND } from '@debei/core/time';
import { isIPv4 } from 'node:net';
import nodemailer from 'nodemailer';
import { isLoopback, type ServerSettings } from '../settings';
import type { Mailer } from './mailer';

const TIMEOUTS = {
  connectionTimeout: 8 * SECOND,
  greetingTimeout: 8 * SECOND,
  // A server may check a mail at length and deliver it although we have hung up.
  socketTimeout: 5 * MINUTE,
};
/** Mail servers allow a sender few connections at once. */
const POOL = { pool: true, maxConnections: 4, idleTimeout: 5 * SECOND };

/** SMTP greets with a name, or with an address in brackets. */
function greetingName(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  return isIPv4(hostname) ? `[${hostname}]` : hostname.replace('[', '[IPv6:');
}

/**
 * Nobody listens in on loopback, and a server there rarely has a certificate for that name. It may
 * still take a password only after STARTTLS.
 */
function encryptionFor(url: URL): [option: string, value: string] {
  const isAskedFor = url.protocol === 'smtps:' || url.searchParams.get('requireTLS') === 'true';
  if (isAskedFor || !isLoopback(url.href)) return ['requireTLS', 'true'];
  return url.password ? ['tls.rejectUnauthorized', 'false'] : ['ignoreTLS', 'true'];
}

interface SmtpMailer extends Mailer {
  /** Connects and signs in, and sends nothing. */
  verify(): Promise<unknown>;
}

export function createSmtpMailer({
  SMTP_URL,
  MAIL_FROM,
  PUBLIC_URL,
}: Pick<ServerSettings, 'SMTP_URL' | 'MAIL_FROM' | 'PUBLIC_URL'>): SmtpMailer {
  function transportWith(defaults: Record<string, string | number | boolean>) {
    // Given an address, nodemailer reads its other options from that address's query.
    const url = new URL(SMTP_URL);
    for (const [option, value] of Object.entries(defaults))
      if (!url.searchParams.has(option)) url.searchParams.set(option, String(value));
    url.searchParams.set(...encryptionFor(url));
    return nodemailer.createTransport(url.href);
  }
  const options = { ...TIMEOUTS, name: greetingName(PUBLIC_URL) };
  const [direct, pooled] = [transportWith(options), transportWith({ ...options, ...POOL })];

  return {
    verify: () => direct.verify(),
    async send({ to, urgent, ...mail }) {
      const addressed = { ...mail, from: MAIL_FROM, to: { name: '', address: to } };
      await (urgent ? direct : pooled).sendMail(addressed);
    },
  };
}
