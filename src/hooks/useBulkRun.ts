/** One change on its way to many miners: each is previewed, then all are sent at once. */
import { prepareFor, type BulkRequest, type Prepared } from '@pitlamp/core/control/bulk';
import type { Written } from '@pitlamp/core/control/writePath';
import type { Miner } from '@pitlamp/core/fleet/model';
import { useQueries } from '@tanstack/react-query';
import { useCallback, useId, useState } from 'react';

import { useApply } from '@/hooks/useControl';
import { useRuntime } from '@/hooks/useRuntime';

export interface BulkOrder {
  request: BulkRequest;
  miners: Miner[];
}

export interface BulkRow {
  miner: Miner;
  prepared: Prepared | undefined;
  written: Written | undefined;
}

export function useBulkRun({ request, miners }: BulkOrder) {
  const { controls } = useRuntime();
  const apply = useApply();
  const runId = useId();
  const [results, setResults] = useState<Record<string, Written> | null>(null);
  const previews = useQueries({
    queries: miners.map(({ id }) => ({
      queryKey: ['bulk-preview', runId, id],
      queryFn: () => prepareFor(controls, id, request),
      staleTime: Infinity,
      gcTime: 0,
    })),
  });
  const rows = miners.map((miner, index): BulkRow => ({
    miner,
    prepared: previews[index]?.data,
    written: results?.[miner.id],
  }));
  const record = useCallback(
    (minerId: string, written: Written) =>
      setResults((others) => ({ ...others, [minerId]: written })),
    []
  );

  function send() {
    setResults({});
    for (const { miner, prepared } of rows) {
      if (prepared?.ok)
        void apply(miner.id, prepared.value.change).then((written) => record(miner.id, written));
    }
  }

  return { rows, isSent: results !== null, send, record };
}
