import { Banner } from '../components/banner.js';
import { Field } from '../components/field.js';
import { NarrowPage } from '../components/narrow-page.js';

interface FormProps {
  email?: string;
  error?: string;
}

const DESCRIPTION = 'See your plan and usage, and manage your devices.';

function EmailField({ email, error }: FormProps) {
  return (
    <Field
      label="E-mail address"
      name="email"
      type="email"
      autocomplete="email"
      value={email}
      error={error}
    />
  );
}

export function EmailSignInPage({ email, error }: FormProps) {
  return (
    <NarrowPage title="Sign in to Satchel" description={DESCRIPTION}>
      <form class="stack" method="post" action="/sign-in">
        <EmailField email={email} error={error} />
        <button class="button primary">Send me a sign-in link</button>
      </form>
      <a class="button plain" href="/sign-in/password">
        Use a password instead
      </a>
    </NarrowPage>
  );
}

export function PasswordSignInPage({ email, error }: FormProps) {
  return (
    <NarrowPage title="Sign in to Satchel" description={DESCRIPTION}>
      <form class="stack" method="post" action="/sign-in/password">
        <EmailField email={email} />
        <Field
          label="Password"
          name="password"
          type="password"
          autocomplete="current-password"
          error={error}
        />
        <button class="button primary">Sign in</button>
      </form>
      <a class="button plain" href="/sign-in">
        E-mail me a link instead
      </a>
    </NarrowPage>
  );
}

export function CodePage({ email, error }: FormProps) {
  const description = (
    <>
      We sent a link and an 8-digit code to <strong>{email}</strong>.
    </>
  );
  return (
    <NarrowPage title="Check your e-mail" description={description}>
      <form class="stack" method="post" action="/sign-in/code">
        <input type="hidden" name="email" value={email} />
        <Field
          label="Code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          autofocus
          error={error}
        />
        <button class="button primary">Sign in</button>
      </form>
      <form method="post" action="/sign-in">
        <input type="hidden" name="email" value={email} />
        <button class="button">Send a new code</button>
      </form>
      <a class="button plain" href="/sign-in">
        Use another address
      </a>
    </NarrowPage>
  );
}

/** Mail scanners open links, so showing this page must not consume the token. */
export function LinkLandingPage({ token }: { token: string }) {
  return (
    <NarrowPage
      title="Finish signing in"
      description="Choose where to use this link. It works once."
    >
      <a class="button primary" href={`satchel://sign-in?token=${encodeURIComponent(token)}`}>
        Open the Satchel app
      </a>
      <form method="post" action="/sign-in/link">
        <input type="hidden" name="token" value={token} />
        <button class="button">Continue in this browser</button>
      </form>
      <Banner>Is the app on another device? Enter the code from the e-mail there.</Banner>
    </NarrowPage>
  );
}
