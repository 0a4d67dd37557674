import { networkInterfaces } from 'node:os';

/** Containers, virtual machines and VPNs add interfaces that a phone on the same Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE_NAME =
  /^(docker|br-|bridge|veth|virbr|vbox|virtualbox|vmnet|vmware|u?tun|wg|tailscale)/i;

/** Returns this computer's IPv4 address on the local network, or the loopback address when it has none. */
export function findLanAddress(interfaces = networkInterfaces()): string {
  const candidates = Object.entries(interfaces)
    .flatMap(([name, addresses = []]) => addresses.map((address) => ({ name, ...address })))
    .filter(
      ({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'),
    );
  const physicalCandidate = candidates.find(({ name }) => !VIRTUAL_INTERFACE_NAME.test(name));
  return (physicalCandidate ?? candidates.at(0))?.address ?? '127.0.0.1';
}
