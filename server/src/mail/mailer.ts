import { createTransport } from 'nodemailer';
import type { Config } from '../config.js';

// Below the app's 10 s request timeout, so that the app receives the error response.
const SMTP_TIMEOUT_MS = 8000;

export interface Mail {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(recipient: string, mail: Mail): Promise<void>;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer | undefined {
  if (!SMTP_URL) return undefined;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient, mail) {
      await transport.sendMail({ ...mail, from: MAIL_FROM, to: { name: '', address: recipient } });
    },
  };
}
