import {isIPv6} from 'node:net';

/** What limits count by. One IPv6 subscriber holds a whole /64. */
export const networkOf = (address: string): string => {
  if (!isIPv6(address) || address.includes('.')) {
    return address;
  }
  const [head, tail = []] = address
    .split('::')
    .map(part => part.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
};
