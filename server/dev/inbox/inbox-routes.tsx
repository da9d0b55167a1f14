import { Hono } from 'hono';
import { html, raw } from 'hono/html';
import type { InboxMessage, MailInbox } from './mail-inbox.js';

const STYLES = `
  :root { color-scheme: light dark; }
  body { max-width: 720px; margin: 0 auto; padding: 24px 16px; font: 15px/20px Inter, system-ui, sans-serif;
    background: light-dark(#F4F7FB, #0B1220); color: light-dark(#0F1725, #EDF3FB); }
  article { display: flex; flex-wrap: wrap; gap: 8px 16px; align-items: center; margin: 8px 0; padding: 14px 16px;
    border: 1px solid light-dark(#DAE2EE, #27354D); border-radius: 20px; background: light-dark(#FFFFFF, #151F31); }
  article div { flex: 1 1 200px; overflow-wrap: anywhere; }
  small, p { display: block; color: light-dark(#55657C, #9DAEC6); }
  code { font-size: 20px; font-weight: 700; letter-spacing: 2px; user-select: all; }
  a { color: light-dark(#2950D4, #93AEFF); font-weight: 600; }
`;

function InboxPage({ messages }: { messages: InboxMessage[] }) {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Mail inbox</title>
        <style>{raw(STYLES)}</style>
      </head>
      <body>
        <h1>Mail inbox</h1>
        <p>Mail from the dev server arrives here. Reload to see new messages.</p>
        {messages.map((message) => (
          <article>
            <div>
              <strong>{message.to}</strong>
              <small>{new Date(message.receivedAt).toLocaleString()}</small>
            </div>
            <code>{message.code}</code>
            <a href={`/dev/inbox/messages/${message.id}`}>{message.subject}</a>
          </article>
        ))}
      </body>
    </html>
  );
}

export function createInboxRoutes(inbox: MailInbox): Hono {
  return new Hono()
    .get('/', (c) =>
      c.html(html`<!doctype html>${(<InboxPage messages={inbox.listMessages()} />)}`),
    )
    .get('/messages', (c) => c.json({ messages: inbox.listMessages(c.req.query('to')) }))
    .get('/messages/:id', (c) => {
      const message = inbox.listMessages().find(({ id }) => id === c.req.param('id'));
      return message ? c.html(message.html) : c.notFound();
    });
}
