/** `scan`: lists the miners in a subnet as they are found. */
import { formatAddress, USUAL_PORTS } from '@pitlamp/core/discovery/address';
import type { Sighting } from '@pitlamp/core/discovery/recognise';
import { hostsOf, parseSubnet, type SubnetProblem } from '@pitlamp/core/discovery/subnet';
import { sweep } from '@pitlamp/core/discovery/sweep';
import { oneLine } from '@pitlamp/core/oneLine';
import { Command } from 'commander';

import { client, portOption, socketPortOption } from './reaching';

/** A whole /24. Four times as many would overflow the table in which Linux keeps its neighbours. */
const HOSTS_AT_ONCE = 256;

const SUBNET_PROBLEMS: Record<SubnetProblem, string> = {
  'bad-subnet': 'a subnet is written like 192.168.1.0/24',
  'too-wide': 'at most a /22 can be scanned',
  'not-local': 'only private networks can be scanned',
};

type Options = Partial<typeof USUAL_PORTS> & { json?: boolean };

function lineOf({ endpoint, model }: Sighting, json = false) {
  const { host, port } = endpoint;
  return json
    ? JSON.stringify({ host, port, model })
    : `${formatAddress(endpoint).padEnd(16)} ${model}`;
}

async function run(typed: string, { json, ...ports }: Options, command: Command) {
  const subnet = parseSubnet(typed);
  if (!subnet.ok) command.error(oneLine(`${typed.trim()}: ${SUBNET_PROBLEMS[subnet.error]}`));

  const found = await sweep(client, hostsOf(subnet.value), {
    hostsAtOnce: HOSTS_AT_ONCE,
    ports: { ...USUAL_PORTS, ...ports },
    onFound: (sighting) => console.log(oneLine(lineOf(sighting, json))),
  });
  if (!json) console.error(`Miners found in ${subnet.value}: ${found.length}`);
}

export const scanCommand = new Command('scan')
  .description('list the miners in a subnet, without sending any password')
  .argument('<cidr>', 'a private network such as 192.168.1.0/24; at most a /22')
  .option('--json', 'print one JSON object a line')
  .addOption(portOption('--port', `the port of the web API, if not ${USUAL_PORTS.port}`))
  .addOption(socketPortOption())
  .action(run);
