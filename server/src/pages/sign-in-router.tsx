import { Hono, type Context } from 'hono';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { z } from 'zod';
import { sendMagicLink, verifySignIn } from '../auth/magic-link.js';
import { signInWithPassword } from '../auth/passwords.js';
import { emailSchema, passwordSignInSchema, type Session } from '../auth/schemas.js';
import { getClientIp } from '../http/client-ip.js';
import { ApiError, STATUS_BY_ERROR_CODE } from '../http/errors.js';
import { logFailure } from '../http/handle-error.js';
import type { AppEnv } from '../http/router.js';
import { formatFailure } from './format.js';
import { setSessionCookie } from './session-cookie.js';
import { MessagePage } from './views/message.js';
import { CodePage, EmailSignInPage, LinkLandingPage, PasswordSignInPage } from './views/sign-in.js';

const formField = z.string().max(1000).catch('');
const formSchema = z.object({
  email: formField,
  password: formField,
  code: formField,
  token: formField,
});

async function readForm(c: Context<AppEnv>): Promise<z.infer<typeof formSchema>> {
  return formSchema.parse(await c.req.parseBody());
}

/** Shows the form again with the text for an ApiError. Any other error is rethrown. */
function renderFailure(
  c: Context<AppEnv>,
  error: unknown,
  renderPage: (text: string) => JSX.Element,
) {
  if (!(error instanceof ApiError)) throw error;
  logFailure(error, c);
  const text = formatFailure(error, c.var.context.getNow());
  return c.html(renderPage(text), STATUS_BY_ERROR_CODE[error.code]);
}

function completeSignIn(c: Context<AppEnv>, { sessionToken }: Session): Response {
  setSessionCookie(c, sessionToken);
  return c.redirect('/my/plan', 303);
}

export const signInRouter = new Hono<AppEnv>()
  .get('/', (c) => {
    const token = c.req.query('token');
    return c.html(token ? <LinkLandingPage token={token} /> : <EmailSignInPage />);
  })
  .post('/', async (c) => {
    const form = await readForm(c);
    const email = emailSchema.safeParse(form.email).data;
    if (!email) {
      return c.html(
        <EmailSignInPage email={form.email} error="Enter a valid e-mail address." />,
        400,
      );
    }
    try {
      await sendMagicLink(c.var.context, email, getClientIp(c));
      return c.html(<CodePage email={email} />);
    } catch (error) {
      return renderFailure(c, error, (text) => <EmailSignInPage email={email} error={text} />);
    }
  })
  .post('/code', async (c) => {
    const form = await readForm(c);
    const proof = { email: emailSchema.catch('').parse(form.email), code: form.code };
    try {
      return completeSignIn(c, await verifySignIn(c.var.context, proof, getClientIp(c)));
    } catch (error) {
      return renderFailure(c, error, (text) => <CodePage email={proof.email} error={text} />);
    }
  })
  .post('/link', async (c) => {
    const { token } = await readForm(c);
    try {
      return completeSignIn(c, await verifySignIn(c.var.context, { token }, getClientIp(c)));
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'invalid_code')) throw error;
      const description = 'It has expired, was already used, or was replaced by a newer e-mail.';
      const action = { label: 'Get a new link', href: '/sign-in' };
      return c.html(
        <MessagePage title="This link no longer works" description={description} action={action} />,
        400,
      );
    }
  })
  .get('/password', (c) => c.html(<PasswordSignInPage />))
  .post('/password', async (c) => {
    const form = await readForm(c);
    try {
      const credentials = passwordSignInSchema.safeParse(form).data;
      if (!credentials) throw new ApiError('invalid_credentials', 'email or password is malformed');
      return completeSignIn(
        c,
        await signInWithPassword(c.var.context, credentials, getClientIp(c)),
      );
    } catch (error) {
      return renderFailure(c, error, (text) => (
        <PasswordSignInPage email={form.email} error={text} />
      ));
    }
  });
