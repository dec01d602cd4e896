/** One sweep of a subnet at a time, which ends with the screen. */
import type { Sighting } from '@pitlamp/core/discovery/recognise';
import { hostsOf } from '@pitlamp/core/discovery/subnet';
import { sweep, type SweepProgress } from '@pitlamp/core/discovery/sweep';
import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

const HOSTS_PER_REDRAW = 10;

export interface Scan {
  subnet: string;
  status: 'running' | 'finished' | 'stopped';
  progress: SweepProgress;
  /** In the order found, so that no row moves under a finger. */
  sightings: Sighting[];
}

export function useScan() {
  const { client } = useRuntime();
  const [scan, setScan] = useState<Scan | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const update = (change: (scan: Scan) => Partial<Scan>) =>
    setScan((before) => before && { ...before, ...change(before) });

  async function start(subnet: string) {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    const hosts = hostsOf(subnet);
    const atStart = { pass: 'quick', asked: 0, total: hosts.length } as const;
    setScan({ subnet, status: 'running', progress: atStart, sightings: [] });

    await sweep(client, hosts, {
      signal,
      onFound: (sighting) => update(({ sightings }) => ({ sightings: [...sightings, sighting] })),
      onProgress(progress) {
        const { asked, total } = progress;
        if (asked % HOSTS_PER_REDRAW === 0 || asked === total) update(() => ({ progress }));
      },
    });
    if (!signal.aborted) update(() => ({ status: 'finished' }));
  }

  function stop() {
    running.current?.abort();
    update(() => ({ status: 'stopped' }));
  }

  return { scan, start, stop };
}
