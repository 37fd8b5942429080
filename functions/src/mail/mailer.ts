import {createTransport} from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  html: string;
  text: string;
  headers?: Record<string, string>;
  attachments?: {filename: string; content: Buffer}[];
}

export interface Mailer {
  /** Rejects when the SMTP server refuses the message or cannot be reached. */
  send(message: MailMessage): Promise<void>;
}

const SMTP_TIMEOUT_MS = 15_000;

/** `smtpUrl` has the form `smtps://user:password@host:465`. */
export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({to, ...message}) {
      // An address object is one recipient; a string would be parsed as a list.
      await transport.sendMail({
        ...message,
        from: {name: 'Fieldwatt', address: senderAddress},
        to: {name: '', address: to},
      });
    },
  };
}
