import { describe, expect, test } from 'vitest';
import type { Session } from '../../src/auth/schemas.js';
import { signInRequests } from '../../src/db/schema.js';
import { ApiClient } from '../support/api-client.js';
import { startMailTestServer, type MailTestServer } from '../support/mail.js';
import { findFreePort } from '../support/processes.js';
import { startTestServer } from '../support/server.js';

const EMAIL = 'user@satchel.test';
const INVALID_CODE_RESPONSE = { status: 400, body: { error: { code: 'invalid_code' } } };

function submitVerification(server: MailTestServer, body: object) {
  return server.api.sendRequest<Session>('POST /auth/verify', body);
}

describe('the mail', () => {
  test('contains the link and the 8-digit code in its text and HTML parts', async () => {
    const server = await startMailTestServer();

    const { code, link, html } = await server.requestMail(EMAIL);

    expect(code).toMatch(/^\d{8}$/);
    expect(link).toMatch(/^https:\/\/satchel\.test\/sign-in\?token=[\w-]{43}$/);
    expect(html).toContain(`href="${link}"`);
    expect(html).toContain(`>${code}<`);
  });

  test('has a link that opens the app without consuming the token', async () => {
    const server = await startMailTestServer();
    const { token } = await server.requestMail(EMAIL);

    const page = await (await fetch(`${server.url}/sign-in?token=${token}`)).text();

    expect(page).toContain(`href="satchel://sign-in?token=${token}"`);
    expect((await submitVerification(server, { token })).status).toBe(200);
  });

  test('has its token and code stored only as hashes', async () => {
    const server = await startMailTestServer();

    const { code, token } = await server.requestMail(EMAIL);

    const [row] = await server.context.db.select().from(signInRequests);
    expect(row?.email).toBe(EMAIL);
    expect(JSON.stringify(row)).not.toMatch(new RegExp(`${code}|${token}`));
  });

  test('is reported as unavailable without SMTP_URL', async () => {
    const { api } = await startTestServer();

    const { body } = await api.sendRequest('POST /auth/magic-link', { email: EMAIL });

    expect(body.error?.code).toBe('feature_unavailable');
  });

  test('is reported as unsent when the SMTP server is down', async () => {
    const SMTP_URL = `smtp://127.0.0.1:${await findFreePort()}`;
    const { api } = await startMailTestServer({ environment: { SMTP_URL } });

    const { body } = await api.sendRequest('POST /auth/magic-link', { email: EMAIL });

    expect(body.error?.code).toBe('service_unavailable');
  });
});

describe('verification', () => {
  test('creates a free account from a link token', async () => {
    const server = await startMailTestServer();
    const { token } = await server.requestMail(EMAIL);

    const { body } = await submitVerification(server, { token });

    const account = await new ApiClient(server.url, body.sessionToken).getAccount();
    expect(account).toMatchObject({ email: EMAIL, plan: 'free', planExpiresAt: null });
  });

  test('finds the existing account regardless of the case and whitespace of the address', async () => {
    const server = await startMailTestServer();
    const user = await server.createUser();
    const { code } = await server.requestMail(` ${user.email.toUpperCase()} `);

    const { body } = await submitVerification(server, { email: user.email.toUpperCase(), code });

    expect(body.account.id).toBe(user.id);
  });

  test('accepts one of ten concurrent uses of a token', async () => {
    const server = await startMailTestServer();
    const { token } = await server.requestMail(EMAIL);

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => submitVerification(server, { token })),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test('rejects the code after the link was used', async () => {
    const server = await startMailTestServer();
    const { code, token } = await server.requestMail(EMAIL);
    await submitVerification(server, { token });

    expect(await submitVerification(server, { email: EMAIL, code })).toMatchObject(
      INVALID_CODE_RESPONSE,
    );
  });

  test('rejects the link and the code after 15 minutes', async () => {
    const server = await startMailTestServer();
    const { code, token } = await server.requestMail(EMAIL);

    server.clock.advanceTime({ minutes: 15 });

    expect(await submitVerification(server, { token })).toMatchObject(INVALID_CODE_RESPONSE);
    expect(await submitVerification(server, { email: EMAIL, code })).toMatchObject(
      INVALID_CODE_RESPONSE,
    );
  });

  test.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong attempts responds to the correct code with status %i',
    async (attemptCount, status) => {
      const server = await startMailTestServer();
      const { code } = await server.requestMail(EMAIL);
      const submitWrongCode = () => submitVerification(server, { email: EMAIL, code: 'wrong' });
      await Promise.all(Array.from({ length: attemptCount }, submitWrongCode));

      expect((await submitVerification(server, { email: EMAIL, code })).status).toBe(status);
    },
  );

  test('rejects the code of another address', async () => {
    const server = await startMailTestServer();
    await server.requestMail(EMAIL);
    const { code } = await server.requestMail('other@satchel.test');

    expect(await submitVerification(server, { email: EMAIL, code })).toMatchObject(
      INVALID_CODE_RESPONSE,
    );
  });

  test('rejects a link that a newer mail replaced', async () => {
    const server = await startMailTestServer();
    const { token } = await server.requestMail(EMAIL);
    await server.requestMail(EMAIL);

    expect(await submitVerification(server, { token })).toMatchObject(INVALID_CODE_RESPONSE);
  });
});

describe('rate limits', () => {
  test('refuses a sixth mail to one address with a reset time', async () => {
    const server = await startMailTestServer();
    await Promise.all(Array.from({ length: 5 }, () => server.requestMail(EMAIL)));

    const { headers, body } = await server.api.sendRequest('POST /auth/magic-link', {
      email: EMAIL,
    });

    expect(body.error).toMatchObject({ code: 'rate_limited', resetAt: '2027-01-15T12:15:00.000Z' });
    expect(headers.get('retry-after')).toBe('900');
  });

  test('refuses an eleventh new account from one IP address in a day', async () => {
    const server = await startMailTestServer();
    const emails = Array.from({ length: 11 }, (_, index) => `user${index}@satchel.test`);
    const mails = await Promise.all(emails.map((email) => server.requestMail(email)));

    const responses = await Promise.all(
      mails.map(({ token }) => submitVerification(server, { token })),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});
