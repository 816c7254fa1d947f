export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
  /** Someone is waiting for it, so it queues behind no other mail. */
  urgent?: boolean;
}

export interface Mailer {
  /** Takes any number at once. Rejects when the mail was not accepted. */
  send(mail: Mail): Promise<void>;
}
