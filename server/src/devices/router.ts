import { getClientIp } from '../http/client-ip.js';
import { requirePrincipal, requireSession } from '../http/require-principal.js';
import { createRouter } from '../http/router.js';
import { listDevices, revokeDevice } from './devices.js';
import { claimDevice, createPairingCode } from './pairing.js';
import {
  claimDeviceRoute,
  createPairingCodeRoute,
  listDevicesRoute,
  revokeDeviceRoute,
} from './routes.js';

export const devicesRouter = createRouter()
  .openapi(createPairingCodeRoute, async (c) => {
    const { accountId } = await requireSession(c);
    const { code, expiresAt } = await createPairingCode(c.var.context, accountId, getClientIp(c));
    return c.json({ code, expiresAt: expiresAt.toISOString() }, 200);
  })
  .openapi(claimDeviceRoute, async (c) => {
    return c.json(await claimDevice(c.var.context, c.req.valid('json'), getClientIp(c)), 200);
  })
  .openapi(listDevicesRoute, async (c) => {
    const { context } = c.var;
    const { accountId } = await requireSession(c);
    const devices = await listDevices(context, accountId);
    return c.json({ devices, smsNumber: context.config.SMS_NUMBER ?? null }, 200);
  })
  .openapi(revokeDeviceRoute, async (c) => {
    await revokeDevice(c.var.context, await requirePrincipal(c), c.req.valid('param').id);
    return c.body(null, 204);
  });
