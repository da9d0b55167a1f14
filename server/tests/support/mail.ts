import { onTestFinished } from 'vitest';
import { startMailInbox, type InboxMessage, type MailInbox } from '../../dev/inbox/mail-inbox.js';
import { startTestServer, type TestServer, type TestServerOptions } from './server.js';

export interface MailTestServer extends TestServer {
  inbox: MailInbox;
  /** Requests a magic link and returns the mail. */
  requestMail(email: string): Promise<InboxMessage>;
}

export async function startMailTestServer(
  options: TestServerOptions = {},
): Promise<MailTestServer> {
  const inbox = await startMailInbox();
  onTestFinished(() => inbox.close());
  const mailEnvironment = { SMTP_URL: inbox.smtpUrl, MAIL_FROM: 'sign-in@satchel.test' };
  const environment = { ...mailEnvironment, ...options.environment };
  const server = await startTestServer({ ...options, environment });

  async function requestMail(email: string): Promise<InboxMessage> {
    const { status } = await server.api.sendRequest('POST /auth/magic-link', { email });
    const [message] = inbox.listMessages(email);
    if (!message) throw new Error(`No mail for ${email}; the status was ${status}`);
    return message;
  }
  return { ...server, inbox, requestMail };
}
