import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listenOnPort } from '../../src/lib/listen-on-port.js';

const MAX_MESSAGE_COUNT = 500;

export interface InboxMessage {
  id: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The sign-in code, link and link token found in `text`, or empty strings. */
  code: string;
  link: string;
  token: string;
  receivedAt: string;
}

export interface MailInbox {
  smtpUrl: string;
  /** Newest first. */
  listMessages(recipient?: string): InboxMessage[];
  close(): Promise<void>;
}

async function parseMessage(to: string, source: Buffer): Promise<InboxMessage> {
  const { subject = '', text = '', html = '' } = await PostalMime.parse(source);
  const code = /code: (\d+)/.exec(text)?.[1] ?? '';
  const [link = '', token = ''] = /http\S+[?]token=(\S+)/.exec(text) ?? [];
  const receivedAt = new Date().toISOString();
  return { id: randomUUID(), to, subject, text, html, code, link, token, receivedAt };
}

/** An SMTP server on a free loopback port that keeps the latest messages in memory. */
export async function startMailInbox(): Promise<MailInbox> {
  let messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      buffer(stream)
        .then((source) => parseMessage(session.envelope.rcptTo[0]?.address ?? '', source))
        .then((message) => {
          messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
          callback();
        }, callback);
    },
  });
  const port = await listenOnPort(smtpServer.server, '127.0.0.1', 0);

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    listMessages: (recipient) =>
      messages.filter(({ to }) => !recipient || to === recipient.trim().toLowerCase()),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
