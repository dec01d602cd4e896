/** The settings of `npm run dev`. It needs none. */
import { createServer } from 'node:net';

import { parseAddress } from '@pitlamp/core/discovery/address';

import { listen } from './listen';

/** A browser keeps the app's data by port, so the same one is tried first each time. */
const USUAL_PORTS = Array.from({ length: 10 }, (_, step) => 8081 + step);

async function firstFree(ports: number[]) {
  for (const port of ports) {
    const trial = await listen(createServer(), port).catch(() => null);
    await trial?.close();
    if (trial) return trial.port;
  }
  throw new Error(`Port ${ports.join(', ')} cannot be used. Set PITLAMP_DEV_PORT to a free one.`);
}

function hostOf(entry: string) {
  const address = parseAddress(entry);
  if (address.ok) return address.value.host;
  throw new Error(`"${entry}" in PITLAMP_DEV_MINERS is not an IPv4 address or a hostname.`);
}

export async function readSettings({
  PITLAMP_DEV_PORT,
  PITLAMP_DEV_MINERS = '',
}: NodeJS.ProcessEnv) {
  return {
    realMiners: PITLAMP_DEV_MINERS.split(/[\s,;]+/)
      .filter(Boolean)
      .map(hostOf),
    port: await firstFree(PITLAMP_DEV_PORT ? [Number(PITLAMP_DEV_PORT)] : USUAL_PORTS),
  };
}
