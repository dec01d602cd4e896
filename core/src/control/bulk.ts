/** One change for many miners. It is fitted to each, and each then takes the usual write path. */
import type { Capability } from '../firmware/report';
import { fail, ok, type Result } from '../result';
import type { Change, Control } from './control';
import type { Obstacle } from './model';
import type { Preview } from './plan';
import type { PoolDraft, PoolsView } from './poolDrafts';
import { isTunable, presetKey, type PresetLabel } from './presets';

export type BulkRequest =
  | { kind: 'restart' }
  | { kind: 'preset'; label: PresetLabel }
  | { kind: 'pools'; pools: PoolDraft[] };

export const canTake = (kind: BulkRequest['kind'], capabilities: Capability[]) =>
  kind === 'preset' ? isTunable(capabilities) : capabilities.includes(kind);

/** A wallet or user name, or an e-mail address. What follows it names the single miner. */
const ACCOUNT = /^(?:[^@.]*(?:\.[^@.]*)?@[^.]+\.[^.]+|[^.]*)/;

/** The account of `typed` with the suffix of `own`: `wallet.garage`, on a miner that was `old.garage`. */
function withOwnSuffix(typed: string, own: string) {
  const suffix = own.replace(ACCOUNT, '');
  return suffix ? `${ACCOUNT.exec(typed)?.[0] ?? ''}${suffix}` : typed;
}

/** A miner with fewer slots takes the first pools. One that has a pool already keeps its password. */
function fitPools(wanted: PoolDraft[], { pools, rules }: PoolsView) {
  const unclaimed = new Set(pools);
  return wanted.slice(0, rules.maxPools).map(({ url, worker, password }, index): PoolDraft => {
    const origin = [...unclaimed].find((pool) => pool.url.toLowerCase() === url);
    if (origin) unclaimed.delete(origin);
    return {
      fromSlot: origin?.slot ?? null,
      url,
      worker: withOwnSuffix(worker, (origin ?? pools[index] ?? pools[0])?.worker ?? ''),
      password: password || (origin ? null : ''),
    };
  });
}

async function fit(
  control: Control,
  minerId: string,
  request: BulkRequest
): Promise<Result<Change, Obstacle>> {
  if (request.kind === 'restart') return ok(request);
  if (request.kind === 'pools') {
    const view = await control.readPools(minerId);
    if (!view.ok) return view;
    return ok({ kind: 'pools', drafts: fitPools(request.pools, view.value), basis: view.value });
  }
  const view = await control.readSettings(minerId);
  if (!view.ok) return view;
  const preset = view.value.presets.find(
    ({ label }) => presetKey(label) === presetKey(request.label)
  );
  return preset ? ok({ kind: 'trial', preset }) : fail({ reason: 'unsupported' });
}

export type Prepared = Result<Preview & { change: Change }, Obstacle>;

/** What the request comes to on one miner. It sends nothing. */
export async function prepareFor(
  control: Control,
  minerId: string,
  request: BulkRequest
): Promise<Prepared> {
  const change = await fit(control, minerId, request);
  if (!change.ok) return change;
  const preview = await control.preview(minerId, change.value);
  return preview.ok ? ok({ ...preview.value, change: change.value }) : preview;
}
