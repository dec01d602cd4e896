/** `probe`: reads one miner once. */
import { parseAddress } from '@pitlamp/core/discovery/address';
import { probe } from '@pitlamp/core/discovery/probe';
import type { NewMiner } from '@pitlamp/core/fleet/model';
import { oneLine } from '@pitlamp/core/oneLine';
import { Command } from 'commander';

import { ADDRESS_PROBLEMS, describeReport, FAILURES } from './probeWording';
import { client, socketPortOption } from './reaching';

interface Options {
  json?: boolean;
  user: string;
  socketPort?: number;
}

/** People paste this into bug reports, so it holds no worker, which names a wallet. */
function toJson({ host, port, report: { identity, measures, details } }: NewMiner) {
  return JSON.stringify({
    host,
    port,
    ...identity,
    idleCause: details.idleCause,
    reading: measures,
  });
}

async function run(typed: string, { json, user, socketPort }: Options, command: Command) {
  // A pasted URL may hold a login.
  const shown = typed.replace(/.*@/s, '').trim();
  const refuse = (cause: string) => command.error(oneLine(`${shown}: ${cause}`));
  const address = parseAddress(typed);
  if (!address.ok) return refuse(ADDRESS_PROBLEMS[address.error]);

  const password = process.env.PITLAMP_MINER_PASSWORD;
  const login = password === undefined ? null : { user, password };
  const where = socketPort ? { ...address.value, socketPort } : address.value;
  const miner = await probe(client, where, { login });
  if (!miner.ok) {
    const { reason, detail } = miner.error;
    return refuse(detail ? `${FAILURES[reason]} (${detail})` : FAILURES[reason]);
  }
  const lines = json ? [toJson(miner.value)] : describeReport(miner.value.report);
  console.log(lines.map(oneLine).join('\n'));
}

export const probeCommand = new Command('probe')
  .description('read one miner once')
  .argument('<address>', 'an IP address or hostname, with a port if it is not the usual one')
  .option('--json', 'print one JSON object')
  .option('--user <name>', 'whose password PITLAMP_MINER_PASSWORD holds', 'root')
  .addOption(socketPortOption())
  .addHelpText(
    'after',
    '\nWithout PITLAMP_MINER_PASSWORD, a miner that needs a login is offered its factory one, once.'
  )
  .action(run);
