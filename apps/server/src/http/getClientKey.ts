import ipaddr from 'ipaddr.js';

/** A /64 prefix. One subscriber can send from every address in it. */
const IPV6_PREFIX_BYTE_COUNT = 8;

/**
 * Identifies a request's client for rate limits. Fastify's `ip` follows X-Forwarded-For only through
 * TRUSTED_PROXIES, and is undefined once the client has reset the connection.
 */
export function getClientKey({ ip = '' }: { ip?: string }): string {
  // Some proxies forward the port too, as in 203.0.113.7:51234 and [2001:db8::1]:51234.
  const address = ip.replace(/^(?:([\d.]+)|\[(.+)\]):\d+$/, '$1$2');
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}
