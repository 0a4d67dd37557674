import ipaddr from 'ipaddr.js';

const IPV6_SUBSCRIBER_PREFIX_BYTES = 64 / 8;
const IPV6_NETWORK_PREFIX_BYTES = 48 / 8;

/** The keys of a request's limits. For IPv4, both are the whole address. */
export interface Client {
  /** An IPv6 /64 prefix. One subscriber can send from every address in it. */
  subscriberKey: string;
  /** An IPv6 /48 prefix, which can belong to one person or to a carrier's many subscribers. */
  networkKey: string;
}

/**
 * Fastify's `ip` follows X-Forwarded-For only through TRUSTED_PROXIES, and is undefined once the client has
 * reset the connection.
 */
export function parseClientAddress({ ip = '' }: { ip?: string }): ipaddr.IPv4 | ipaddr.IPv6 | null {
  // Some proxies forward the port too, as in 203.0.113.7:51234 and [2001:db8::1]:51234.
  const address = ip.replace(/^(?:([\d.]+)|\[(.+)\]):\d+$/, '$1$2');
  return ipaddr.isValid(address) ? ipaddr.process(address) : null;
}

/** All requests without a valid address are one client. */
export function identifyClient(request: { ip?: string }): Client {
  const bytes = parseClientAddress(request)?.toByteArray() ?? [];
  return {
    subscriberKey: bytes.slice(0, IPV6_SUBSCRIBER_PREFIX_BYTES).join('.'),
    networkKey: bytes.slice(0, IPV6_NETWORK_PREFIX_BYTES).join('.'),
  };
}
