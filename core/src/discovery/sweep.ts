/** Looks for miners at many addresses: a quick pass lists most, and a patient one finds the slow. */
import pLimit from 'p-limit';

import type { MinerClient } from '../firmware/client';
import { USUAL_PORTS } from './address';
import { PATIENCE_MS } from './interview';
import { recognise, type Sighting } from './recognise';

/** Android runs 64 requests at once and queues the rest. A few are left for the polls. */
const PHONE_HOSTS_AT_ONCE = 60;

const SIGN_OF_LIFE_MS = { quick: 700, patient: PATIENCE_MS };

export interface SweepProgress {
  /** The patient pass asks only the hosts that were silent in the quick one. */
  pass: keyof typeof SIGN_OF_LIFE_MS;
  asked: number;
  total: number;
}

interface SweepOptions {
  onFound?: (sighting: Sighting) => void;
  onProgress?: (progress: SweepProgress) => void;
  signal?: AbortSignal;
  /** Each host has one request in flight, so this limits requests too. */
  hostsAtOnce?: number;
  ports?: typeof USUAL_PORTS;
}

/** Resolves with what was found, also when it is cancelled. It sends no password. */
export async function sweep(
  client: MinerClient,
  hosts: readonly string[],
  options: SweepOptions = {}
): Promise<Sighting[]> {
  const { onFound, onProgress, signal, ports: { port, socketPort } = USUAL_PORTS } = options;
  const limit = pLimit(options.hostsAtOnce ?? PHONE_HOSTS_AT_ONCE);
  const found: Sighting[] = [];

  async function run(pass: SweepProgress['pass'], waiting: readonly string[]) {
    const patience = { signal, signOfLifeMs: SIGN_OF_LIFE_MS[pass] };
    const silent: string[] = [];
    let asked = 0;
    onProgress?.({ pass, asked, total: waiting.length });
    await limit.map(waiting, async (host) => {
      const outcome = await recognise(client, { host, port, socketPort }, patience);
      if (signal?.aborted) return;
      if (outcome.ok) {
        found.push(outcome.value);
        onFound?.(outcome.value);
      } else if (outcome.error.reason === 'timeout') silent.push(host);
      onProgress?.({ pass, asked: ++asked, total: waiting.length });
    });
    return silent;
  }

  // The quick pass only makes room sooner for the hosts that wait their turn.
  const silent = hosts.length > limit.concurrency ? await run('quick', hosts) : hosts;
  if (silent.length && !signal?.aborted) await run('patient', silent);
  return found;
}
