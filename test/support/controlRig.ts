/** The controls beside the real engine, with real drivers, sockets and SQLite, on a manual clock. */
import { onTestFinished } from 'vitest';

import { listChanges } from '@pitlamp/core/control/changeLog';
import { createControl, type Change } from '@pitlamp/core/control/control';
import { draftsOf, type PoolDraft } from '@pitlamp/core/control/poolDrafts';
import { presetKey } from '@pitlamp/core/control/presets';
import type { Credentials } from '@pitlamp/core/control/visits';
import { probe } from '@pitlamp/core/discovery/probe';
import { createMinerClient } from '@pitlamp/core/firmware/client';
import type { Settings } from '@pitlamp/core/firmware/control';
import { DRIVERS } from '@pitlamp/core/firmware/drivers';
import { sleep } from '@pitlamp/core/ports/clock';
import type { HttpReply, Transport } from '@pitlamp/core/ports/transport';
import type { Result } from '@pitlamp/core/result';

import { createLan } from '../../dev/miners/lan';
import type { MachineOptions } from '../../dev/miners/machine';
import { STAND_INS, type StandInName } from '../../dev/miners/standIns';
import { createManualClock } from './clock';
import { createEngineRig } from './engineRig';
import { createWatchedWire } from './watchedWire';

const STEP_MS = 250;

function valueOf<T>(result: Result<T, unknown>) {
  if (!result.ok) throw new Error(`It failed with ${JSON.stringify(result.error)}.`);
  return result.value;
}

/** What a write resolves with, for `toMatchObject`. */
export const ended = (status: string, rest = {}) => ({ ok: true, value: { status, ...rest } });
export const stopped = (reason: string, rest = {}) => ({ ok: false, error: { reason, ...rest } });
export const stoppedByMiner = (reason: string) => stopped('miner', { failure: { reason } });

export async function createControlRig() {
  const clock = createManualClock();
  const { wire, settled } = createWatchedWire();
  const lan = createLan({ clock, wire });
  const transport: Transport = {
    socket: lan.transport.socket,
    http(request): Promise<HttpReply> {
      const send = () => lan.transport.http(request);
      return request.method === 'GET' ? send() : rig.carryWrite(send);
    },
  };
  const client = createMinerClient({ transport, clock, drivers: DRIVERS });
  const home = await createEngineRig({ client }, { clock, lan });
  const { engine, parts } = home;
  const launch = (fleet = engine) => createControl({ ...parts, fleet });

  /** Moves the clock on until `work` is done. */
  async function run<T>(work: Promise<T>) {
    let isDone = false;
    void Promise.allSettled([work]).then(() => (isDone = true));
    for (let stepMs = 0; !isDone; stepMs = STEP_MS) {
      await clock.advance(stepMs);
      await settled();
    }
    return work;
  }

  async function add(model: StandInName, options: MachineOptions = {}) {
    const standIn = STAND_INS[model]({ clock, ...options });
    const host = await lan.plug(standIn);
    const { id } = valueOf(await engine.addMiner(valueOf(await probe(client, { host, port: 80 }))));
    const apply = (change: Change, credentials?: Credentials) =>
      run(rig.control.apply(id, change, credentials));
    const settings = async () => valueOf(await run(rig.control.readSettings(id)));
    const pools = async () => valueOf(await run(rig.control.readPools(id)));
    return {
      id,
      host,
      standIn,
      machine: standIn.machine,
      apply,
      settings,
      pools,
      log: () => listChanges(parts.db, id),
      trial: () => rig.control.trials.state.getState()[id],
      preview: (wanted: Settings) =>
        run(rig.control.preview(id, { kind: 'settings', settings: wanted })),
      set: (wanted: Settings, credentials?: Credentials) =>
        apply({ kind: 'settings', settings: wanted }, credentials),
      restart: () => apply({ kind: 'restart' }),
      async editPools(edit: (drafts: PoolDraft[]) => PoolDraft[], credentials?: Credentials) {
        const basis = await pools();
        return apply({ kind: 'pools', drafts: edit(draftsOf(basis.pools)), basis }, credentials);
      },
      async tryPreset(key: string) {
        const preset = (await settings()).presets.find(({ label }) => presetKey(label) === key)!;
        return apply({ kind: 'trial', preset });
      },
    };
  }

  const rig = {
    control: launch(),
    /** Carries each HTTP write. Replace it to lose or delay one. */
    carryWrite: (send: () => Promise<HttpReply>) => send(),
  };
  onTestFinished(async () => {
    rig.control.close();
    await run(engine.stop());
    await lan.close();
  });

  return Object.assign(rig, {
    clock,
    lan,
    engine,
    db: parts.db,
    secrets: home.secrets,
    told: home.told,
    run,
    add,
    pass: (ms: number) => run(sleep(clock, ms)),
    /** Closes the controls and opens them again on the same storage. */
    relaunch(fleet = engine) {
      rig.control.close();
      rig.control = launch(fleet);
      return run(rig.control.trials.resume());
    },
  });
}

export type ControlRig = Awaited<ReturnType<typeof createControlRig>>;
