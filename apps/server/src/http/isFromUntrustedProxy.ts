import type { FastifyRequest } from 'fastify';
import { parseClientAddress } from './identifyClient';

const PRIVATE_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];

/** True when the address taken as the client's is private and has forwarded the request for another one. */
export function isFromUntrustedProxy(request: FastifyRequest): boolean {
  const forwardedAddressCount = request.headers['x-forwarded-for']?.toString().split(',').length ?? 0;
  // `ips` lists the trusted proxies and then the client. It is undefined without TRUSTED_PROXIES.
  const trustedProxyCount = request.ips?.slice(1).length ?? 0;
  if (forwardedAddressCount <= trustedProxyCount) return false;
  return PRIVATE_RANGES.includes(parseClientAddress(request)?.range() ?? '');
}
