import { expect, test } from 'vitest';
import { findLanAddress } from '../../dev/findLanAddress';

const createAddresses = (address, internal = false) => [
  { family: 'IPv6', address: 'fe80::1', internal },
  { family: 'IPv4', address, internal },
];

test('prefers a physical interface to loopback, virtual and unconfigured ones', () => {
  const interfaces = {
    lo: createAddresses('127.0.0.1', true),
    docker0: createAddresses('172.17.0.1'),
    eth0: createAddresses('169.254.3.4'),
    wlan0: createAddresses('192.168.1.20'),
  };

  expect(findLanAddress(interfaces)).toBe('192.168.1.20');
});

test('returns the loopback address without a network', () => {
  expect(findLanAddress({})).toBe('127.0.0.1');
});
