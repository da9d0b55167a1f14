import { Hono } from 'hono';
import { z } from 'zod';
import { ApiError } from '../../src/http/errors.js';
import { Field } from '../../src/pages/components/field.js';
import { DevPage } from '../dev-page.js';
import { BRIDGE_NUMBER, type CenterMessage, type SmsCenter } from './sms-center.js';

/** Restores the plus sign, which a query string turns into a space. */
function normalizeNumber(phoneNumber: string): string {
  return `+${phoneNumber.replace(/\D/g, '')}`;
}

const textSchema = z.object({ from: z.string().transform(normalizeNumber), text: z.string() });

function SmsPage({ messages }: { messages: CenterMessage[] }) {
  const latestNumber = messages.find(({ from }) => from === BRIDGE_NUMBER)?.to;
  return (
    <DevPage
      title="SMS center"
      description="Text the bridge from any number. Reload to see answers."
    >
      <form class="card stack" method="post">
        <Field label="From" name="from" type="tel" value={latestNumber} />
        <Field label="Text" name="text" type="text" />
        <button class="button primary">Send to {BRIDGE_NUMBER}</button>
      </form>
      <ul class="card list">
        {messages.length === 0 && <li class="secondary">No texts yet.</li>}
        {messages.map(({ from, to, text, partCount }) => (
          <li>
            <div class="grow">
              <small>
                {from === BRIDGE_NUMBER ? `To ${to}` : `From ${from}`} · {partCount} SMS
              </small>
              {text}
            </div>
          </li>
        ))}
      </ul>
    </DevPage>
  );
}

export function createSmsRoutes(center: SmsCenter): Hono {
  function deliverText(body: unknown): Promise<void> {
    const message = textSchema.safeParse(body).data;
    if (!message) throw new ApiError('invalid_request', 'The body needs from and text');
    return center.deliverText(message.from, message.text);
  }

  return new Hono()
    .get('/', (c) => c.html(<SmsPage messages={center.listMessages()} />))
    .post('/', async (c) => {
      await deliverText(await c.req.parseBody());
      return c.redirect(c.req.path, 303);
    })
    .get('/messages', (c) => {
      const recipient = c.req.query('to');
      return c.json({ messages: center.listMessages(recipient && normalizeNumber(recipient)) });
    })
    .post('/messages', async (c) => {
      await deliverText(await c.req.json());
      return c.body(null, 204);
    });
}
