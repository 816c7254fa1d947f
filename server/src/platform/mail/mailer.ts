export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects when the mail was not accepted. */
  send(mail: Mail): Promise<void>;
}
