import { getClientIp } from '../http/client-ip.js';
import { requireSession } from '../http/require-principal.js';
import { createRouter } from '../http/router.js';
import { confirmSmsVerificationRoute, requestSmsVerificationRoute } from './routes.js';
import { confirmVerificationCode, sendVerificationCode } from './verification.js';

export const smsRouter = createRouter()
  .openapi(requestSmsVerificationRoute, async (c) => {
    const { accountId } = await requireSession(c);
    const request = { accountId, input: c.req.valid('json').phoneNumber, clientIp: getClientIp(c) };
    const { phoneNumber, expiresAt } = await sendVerificationCode(c.var.context, request);
    return c.json({ phoneNumber, expiresAt: expiresAt.toISOString() }, 202);
  })
  .openapi(confirmSmsVerificationRoute, async (c) => {
    const { accountId } = await requireSession(c);
    const request = { accountId, code: c.req.valid('json').code, clientIp: getClientIp(c) };
    return c.json(await confirmVerificationCode(c.var.context, request), 200);
  });
