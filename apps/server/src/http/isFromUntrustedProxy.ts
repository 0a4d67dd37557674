import type { FastifyRequest } from 'fastify';
import { parseClientAddress } from './identifyClient';

const PRIVATE_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];

/** True when the address taken as the client's is private and has forwarded the request for another one. */
export function isFromUntrustedProxy(request: FastifyRequest): boolean {
  const forwardedFor = request.headers['x-forwarded-for']?.toString() ?? '';
  const forwardedAddressCount = forwardedFor.split(',').filter((entry) => entry.trim() !== '').length;
  // `ips` lists the trusted proxies and then the client. It is undefined without TRUSTED_PROXIES.
  const trustedProxyCount = request.ips?.slice(1).length ?? 0;
  if (forwardedAddressCount <= trustedProxyCount) return false;
  return PRIVATE_RANGES.includes(parseClientAddress(request)?.range() ?? '');
}
