import { Hono, type Context } from 'hono';
import { deleteAccount, loadAccount, toAccount } from '../account/accounts.js';
import type { Account } from '../account/schemas.js';
import { signOut } from '../auth/authenticate.js';
import { emailSchema } from '../auth/schemas.js';
import { listDevices, revokeDevice } from '../devices/devices.js';
import { createPairingCode } from '../devices/pairing.js';
import { getClientIp } from '../http/client-ip.js';
import { ApiError } from '../http/errors.js';
import type { AppEnv } from '../http/router.js';
import { getDailyUsage } from '../usage/daily-usage.js';
import { deleteSessionCookie, requireCookieSession } from './session-cookie.js';
import { AccountPage, DeleteAccountPage } from './views/account.js';
import { DevicesPage, LockedDevicesPage, RevokeDevicePage } from './views/devices.js';
import { MessagePage } from './views/message.js';
import { PlanPage } from './views/plan.js';

const CHART_RANGE = { dayCount: 30, utcOffsetMinutes: 0 };

async function requireAccount(c: Context<AppEnv>): Promise<Account> {
  const { accountId } = await requireCookieSession(c);
  return toAccount(await loadAccount(c.var.context, accountId));
}

async function requireDevice(c: Context<AppEnv>) {
  const principal = await requireCookieSession(c);
  const devices = await listDevices(c.var.context, principal.accountId);
  const device = devices.find(({ id }) => id === c.req.param('id'));
  if (!device) throw new ApiError('not_found', 'The device does not exist');
  return { principal, device };
}

export const accountPagesRouter = new Hono<AppEnv>()
  .get('/plan', async (c) => {
    const account = await requireAccount(c);
    const days = await getDailyUsage(c.var.context, account.id, CHART_RANGE);
    return c.html(<PlanPage account={account} days={days} />);
  })
  .get('/devices', async (c) => {
    const account = await requireAccount(c);
    if (account.plan === 'free') return c.html(<LockedDevicesPage />);
    return c.html(<DevicesPage devices={await listDevices(c.var.context, account.id)} />);
  })
  .post('/devices', async (c) => {
    const { context } = c.var;
    const { accountId } = await requireCookieSession(c);
    const { code } = await createPairingCode(context, accountId, getClientIp(c));
    const command = `satchel login ${code} --server ${context.config.PUBLIC_URL}`;
    const devices = await listDevices(context, accountId);
    return c.html(<DevicesPage devices={devices} pairingCommand={command} />);
  })
  .get('/devices/:id/revoke', async (c) => {
    const { device } = await requireDevice(c);
    return c.html(<RevokeDevicePage device={device} />);
  })
  .post('/devices/:id/revoke', async (c) => {
    const { principal, device } = await requireDevice(c);
    await revokeDevice(c.var.context, principal, device.id);
    return c.redirect('/my/devices', 303);
  })
  .get('/account', async (c) => c.html(<AccountPage account={await requireAccount(c)} />))
  .get('/account/delete', async (c) =>
    c.html(<DeleteAccountPage account={await requireAccount(c)} />),
  )
  .post('/account/delete', async (c) => {
    const account = await requireAccount(c);
    const email = emailSchema.safeParse((await c.req.parseBody()).email).data;
    if (email !== account.email) {
      const error = 'That isn’t this account’s address.';
      return c.html(<DeleteAccountPage account={account} email={email} error={error} />, 400);
    }
    await deleteAccount(c.var.context, account.id);
    deleteSessionCookie(c);
    return c.html(
      <MessagePage
        title="Your account is deleted"
        description="Chats and files on your devices stay there until you remove them."
        action={{ label: 'Back to sign-in', href: '/sign-in' }}
      />,
    );
  })
  .post('/sign-out', async (c) => {
    await signOut(c.var.context, await requireCookieSession(c));
    deleteSessionCookie(c);
    return c.redirect('/sign-in', 303);
  });
