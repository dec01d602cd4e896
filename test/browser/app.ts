/** Sets a scene in the app without tapping through it. Tests and benchmarks share it. */
import { USUAL_PORTS } from '@pitlamp/core/discovery/address';
import { probe } from '@pitlamp/core/discovery/probe';
import { createMinerClient } from '@pitlamp/core/firmware/client';
import { DRIVERS } from '@pitlamp/core/firmware/drivers';
import type { Fleet } from '@pitlamp/core/fleet/fleet';
import type { Preferences } from '@pitlamp/core/preferences';
import type { Tier } from '@pitlamp/core/tiers';
import { expect, type Page } from '@playwright/test';

import type { MachineOptions } from '../../dev/miners/machine';
import type { StandInName } from '../../dev/miners/standIns';
import type { PluggedMiner } from '../../dev/world/miners';
import type { World } from '../../dev/world/world';

/** The dev entry puts this in the page. */
declare const pitlamp: () => Promise<{ fleet: Fleet }>;

type Wanted = StandInName | (MachineOptions & { model: StandInName; name?: string });

interface Scene {
  /** `false` is a fresh install, which begins with Onboarding. */
  onboarded?: boolean;
  preferences?: Partial<Preferences>;
  tier?: Tier;
}

function seedPreferences(state: object) {
  const key = 'pitlamp.preferences';
  if (location.protocol !== 'http:' || localStorage.getItem(key)) return;
  localStorage.setItem(key, JSON.stringify({ state, version: 1 }));
}

function hideIfAsked() {
  if (location.search !== '?hidden') return;
  Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
}

export function driveApp(page: Page, world: World) {
  const { transport } = world.lan.atHome;
  const client = createMinerClient({ transport, clock: world.clock, drivers: DRIVERS });

  /** The page reloads itself if the one before it still had the database. */
  const started = () =>
    expect(() => page.evaluate(async () => void (await pitlamp()))).toPass({ timeout: 60_000 });

  /** Adds a miner that is already plugged in. */
  async function addMiner(plugged: PluggedMiner, name?: string) {
    const found = await probe(client, { host: plugged.host, ...USUAL_PORTS });
    if (!found.ok) throw new Error(`${plugged.model} could not be read: ${found.error.reason}`);
    const probed = { ...found.value, name };
    const add = () => page.evaluate(async (one) => (await pitlamp()).fleet.addMiner(one), probed);
    let added = await add();
    // A tier that was just switched may still be on its way to the app.
    if (!added.ok) await expect.poll(async () => (added = await add())).toMatchObject({ ok: true });
    if (!added.ok) throw new Error(added.error.reason);
    return Object.assign(plugged, { id: added.value.id, name: added.value.name });
  }

  return {
    addMiner,
    setTier: world.backend.setTier,
    /** Loads the app at a path. The scene counts only the first time, so it also reloads. */
    async open(path = '/', { onboarded = true, preferences, tier }: Scene = {}) {
      if (onboarded) await page.addInitScript(seedPreferences, { ...preferences, onboarded });
      await page.goto(world.origin + path);
      await started();
      if (tier) await world.backend.setTier(tier);
    },
    /** Plugs in new stand-ins and adds them, in order. */
    async addMiners(...wanted: Wanted[]) {
      const added = [];
      for (const one of wanted) {
        const { model, name, ...options } =
          typeof one === 'string' ? { model: one, name: undefined } : one;
        added.push(await addMiner(await world.miners.plug(model, options), name));
      }
      return added;
    },
    /** Starts the app anew with no foreground work, as the system does, and runs its task. */
    async wakeInBackground() {
      await page.addInitScript(hideIfAsked);
      await page.goto(`${world.origin}/settings?hidden`);
      await started();
      await page.evaluate('pitlampBackgroundTask()');
    },
    /** One round of polls now, stored and alerted on. */
    poll: () => page.evaluate(async () => (await pitlamp()).fleet.refresh()),
  };
}
