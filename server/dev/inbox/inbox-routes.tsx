import { Hono } from 'hono';
import { DevPage } from '../dev-page.js';
import type { InboxMessage, MailInbox } from './mail-inbox.js';

function InboxPage({ messages }: { messages: InboxMessage[] }) {
  return (
    <DevPage title="Mail inbox" description="Mail from the dev server. Reload to see new messages.">
      <ul class="card list">
        {messages.length === 0 && <li class="secondary">No mail yet.</li>}
        {messages.map((message) => (
          <li>
            <div class="grow">
              <strong>{message.to}</strong>
              <small>
                <a href={`/dev/inbox/messages/${message.id}`}>{message.subject}</a> ·{' '}
                {new Date(message.receivedAt).toLocaleTimeString()}
              </small>
            </div>
            <code>{message.code}</code>
          </li>
        ))}
      </ul>
    </DevPage>
  );
}

export function createInboxRoutes(inbox: MailInbox): Hono {
  return new Hono()
    .get('/', (c) => c.html(<InboxPage messages={inbox.listMessages()} />))
    .get('/messages', (c) => c.json({ messages: inbox.listMessages(c.req.query('to')) }))
    .get('/messages/:id', (c) => {
      const message = inbox.listMessages().find(({ id }) => id === c.req.param('id'));
      return message ? c.html(message.html) : c.notFound();
    });
}
