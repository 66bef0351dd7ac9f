import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** The address that limits count by. An IPv6 subscriber holds a whole /64, so that is one address. */
export function getClientAddress({ ip = '' }: FastifyRequest): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, 4).join(':');
}
