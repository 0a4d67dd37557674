import type { FastifyRequest } from 'fastify';
import { parseClientAddress } from './identifyClient';
import type { LogEvent } from './Logger';

const PRIVATE_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];

/** Returns the reason why the address taken as the client's seems to be a proxy's, or null. */
export function findProxyMisconfiguration(request: FastifyRequest): LogEvent | null {
  const addressRange = parseClientAddress(request)?.range() ?? '';
  if (!PRIVATE_RANGES.includes(addressRange)) return null;

  const forwardedFor = request.headers['x-forwarded-for']?.toString() ?? '';
  const forwardedAddressCount = forwardedFor.split(',').filter((entry) => entry.trim() !== '').length;
  // `ips` lists the trusted proxies and then the client. It is undefined without TRUSTED_PROXIES.
  const trustedProxyCount = request.ips?.slice(1).length ?? 0;
  if (forwardedAddressCount > trustedProxyCount) return 'untrusted_proxy';

  // Health checks, which use GET, and the operator's calls on the same host have no user behind them.
  const isProxyExpected =
    request.ips !== undefined && request.method === 'POST' && addressRange !== 'loopback';
  return isProxyExpected && forwardedAddressCount === 0 ? 'forwarded_for_missing' : null;
}
