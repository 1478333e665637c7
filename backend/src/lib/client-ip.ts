import { createHmac } from 'node:crypto';
import { isIPv6 } from 'node:net';

/** 20 bits. About 4,000 IPv4 addresses share each value, so even the secret cannot reverse it. */
const HASH_HEX_DIGIT_COUNT = 5;
const IPV4_MAPPED_PREFIX_PATTERN = /^::ffff:(?=\d+\.)/i;
const IPV6_GROUP_COUNT = 8;
const IPV6_NETWORK_GROUP_COUNT = 4;

export function hashClientIp(clientIp: string, secret: string): string {
  const digest = createHmac('sha256', secret).update(getClientNetwork(clientIp)).digest('hex');
  return digest.slice(0, HASH_HEX_DIGIT_COUNT);
}

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address, as one client has a whole /64. */
function getClientNetwork(clientIp: string): string {
  const address = clientIp.replace(IPV4_MAPPED_PREFIX_PATTERN, '');
  if (!isIPv6(address)) return address;

  const [head = [], tail = []] = address.split('::').map(parseIpv6Groups);
  const omittedGroups = new Array<number>(IPV6_GROUP_COUNT - head.length - tail.length).fill(0);
  return [...head, ...omittedGroups, ...tail].slice(0, IPV6_NETWORK_GROUP_COUNT).join(':');
}

function parseIpv6Groups(text: string): number[] {
  return text === '' ? [] : text.split(':').map((group) => parseInt(group, 16));
}
