import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import proxyAddr from 'proxy-addr';
import type { AppEnv } from './router.js';

const IPV6_NETWORK_PART_COUNT = 4;

/**
 * Returns the subject of per-IP limits: an IPv4 address or an IPv6 /64 network. X-Forwarded-For
 * is read only as far as TRUSTED_PROXY_COUNT hops.
 */
export function getClientIp(c: Context<AppEnv>): string {
  const trustedProxyCount = c.var.context.config.TRUSTED_PROXY_COUNT;
  const address = proxyAddr(c.env.incoming, (_address, hopIndex) => hopIndex < trustedProxyCount);
  if (!ipaddr.isValid(address)) return String(address);

  const ip = ipaddr.process(address);
  if (ip instanceof ipaddr.IPv4) return ip.toString();
  const networkParts = ip.parts.slice(0, IPV6_NETWORK_PART_COUNT);
  return `${networkParts.map((part) => part.toString(16)).join(':')}::/64`;
}
