import { describe, expect, test } from 'vitest';
import type { Session } from '../../src/auth/schemas.js';
import { signInRequests } from '../../src/db/schema.js';
import { ApiClient } from '../support/api-client.js';
import { startMailTestServer, type MailTestServer } from '../support/mail.js';
import { findFreePort } from '../support/processes.js';
import { startTestServer } from '../support/server.js';

const EMAIL = 'user@satchel.test';
const INVALID_CODE = { status: 400, body: { error: { code: 'invalid_code' } } };

function verify(server: MailTestServer, proof: object) {
  return server.api.request<Session>('POST /auth/verify', proof);
}

describe('the mail', () => {
  test('holds the link and the 8-digit code in both its parts', async () => {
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
    expect((await verify(server, { token })).status).toBe(200);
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

    const { body } = await api.request('POST /auth/magic-link', { email: EMAIL });

    expect(body.error?.code).toBe('feature_unavailable');
  });

  test('is reported as unsent when the SMTP server is down', async () => {
    const SMTP_URL = `smtp://127.0.0.1:${await findFreePort()}`;
    const { api } = await startMailTestServer({ environment: { SMTP_URL } });

    const { body } = await api.request('POST /auth/magic-link', { email: EMAIL });

    expect(body.error?.code).toBe('service_unavailable');
  });
});

describe('verification', () => {
  test('creates a free account from a link token', async () => {
    const server = await startMailTestServer();
    const { token } = await server.requestMail(EMAIL);

    const { body } = await verify(server, { token });

    const account = await new ApiClient(server.url, body.sessionToken).getAccount();
    expect(account).toMatchObject({ email: EMAIL, plan: 'free', planExpiresAt: null });
  });

  test('finds the existing account whatever the case and spacing of the address', async () => {
    const server = await startMailTestServer();
    const user = await server.createUser();
    const { code } = await server.requestMail(` ${user.email.toUpperCase()} `);

    const { body } = await verify(server, { email: user.email.toUpperCase(), code });

    expect(body.account.id).toBe(user.id);
  });

  test('accepts one of ten concurrent uses of a token', async () => {
    const server = await startMailTestServer();
    const { token } = await server.requestMail(EMAIL);

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => verify(server, { token })),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test('rejects the code after the link was used', async () => {
    const server = await startMailTestServer();
    const { code, token } = await server.requestMail(EMAIL);
    await verify(server, { token });

    expect(await verify(server, { email: EMAIL, code })).toMatchObject(INVALID_CODE);
  });

  test('rejects the link and the code after 15 minutes', async () => {
    const server = await startMailTestServer();
    const { code, token } = await server.requestMail(EMAIL);

    server.clock.advanceTime({ minutes: 15 });

    expect(await verify(server, { token })).toMatchObject(INVALID_CODE);
    expect(await verify(server, { email: EMAIL, code })).toMatchObject(INVALID_CODE);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong attempts responds to the correct code with status %i',
    async (guessCount, status) => {
      const server = await startMailTestServer();
      const { code } = await server.requestMail(EMAIL);
      const guess = () => verify(server, { email: EMAIL, code: 'wrong' });
      await Promise.all(Array.from({ length: guessCount }, guess));

      expect((await verify(server, { email: EMAIL, code })).status).toBe(status);
    },
  );

  test('rejects the code of another address', async () => {
    const server = await startMailTestServer();
    await server.requestMail(EMAIL);
    const { code } = await server.requestMail('other@satchel.test');

    expect(await verify(server, { email: EMAIL, code })).toMatchObject(INVALID_CODE);
  });

  test('rejects a link that a newer mail replaced', async () => {
    const server = await startMailTestServer();
    const { token } = await server.requestMail(EMAIL);
    await server.requestMail(EMAIL);

    expect(await verify(server, { token })).toMatchObject(INVALID_CODE);
  });
});

describe('limits', () => {
  test('refuses a sixth mail to one address with a reset time', async () => {
    const server = await startMailTestServer();
    await Promise.all(Array.from({ length: 5 }, () => server.requestMail(EMAIL)));

    const { headers, body } = await server.api.request('POST /auth/magic-link', { email: EMAIL });

    expect(body.error).toMatchObject({ code: 'rate_limited', resetAt: '2027-01-15T12:15:00.000Z' });
    expect(headers.get('retry-after')).toBe('900');
  });

  test('refuses an eleventh new account from one IP address in a day', async () => {
    const server = await startMailTestServer();
    const emails = Array.from({ length: 11 }, (_, index) => `user${index}@satchel.test`);
    const mails = await Promise.all(emails.map((email) => server.requestMail(email)));

    const responses = await Promise.all(mails.map(({ token }) => verify(server, { token })));

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test.each([
    ['0', '192.0.2.1', '192.0.2.2', 429],
    ['1', '192.0.2.1', '192.0.2.2', 400],
    ['1', '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
    ['1', '2001:db8::1', '2001:db8::2', 429],
  ])(
    'with %s trusted proxies and the limit spent by %s, X-Forwarded-For %s gets %i',
    async (proxyCount, firstAddress, secondAddress, expectedStatus) => {
      const { api } = await startTestServer({ environment: { TRUSTED_PROXY_COUNT: proxyCount } });
      const claim = (address: string) =>
        api.request(
          'POST /devices/claim',
          { code: 'A', label: 'A' },
          { 'x-forwarded-for': address },
        );
      await Promise.all(Array.from({ length: 20 }, () => claim(firstAddress)));

      expect((await claim(secondAddress)).status).toBe(expectedStatus);
    },
  );
});
