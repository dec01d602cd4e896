/** This computer's own place on the home network. */
import { networkInterfaces } from 'node:os';

import ipaddr from 'ipaddr.js';

/** Bridges to containers and virtual machines, where no phone or miner is. */
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vboxnet|podman|cni)/;

export const ownAddresses = () =>
  Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address)
    .filter((address) => ipaddr.parse(address).range() === 'private');
