/** Puts the app's parts together. It needs no screen, so the background task uses it too. */
import { createMinerClient } from '@pitlamp/core/firmware/client';
import { DRIVERS } from '@pitlamp/core/firmware/drivers';
import { createEngine } from '@pitlamp/core/fleet/engine';
import { openDatabase } from '@pitlamp/core/storage/database';

import { applyLocale } from '@/i18n/locale';
import { createAccount } from '@/runtime/account';
import { createCoinFeed } from '@/runtime/coins';
import { createControls } from '@/runtime/control';
import { createHubLink } from '@/runtime/hub';
import { createNotifier } from '@/runtime/notifications';
import { currentPolicy, followPolicy } from '@/runtime/policy';
import { showFleet, showLastKnownFleet } from '@/runtime/shownFleet';
import { createWidgetFeed } from '@/runtime/widget';
import type { Services } from '@/services/services';
import { useAccount } from '@/store/account';
import { useCoins } from '@/store/coins';
import { useLaunchView } from '@/store/fleet';
import { useHub } from '@/store/hub';
import { usePreferences } from '@/store/preferences';

async function rehydrateStores() {
  const stores = [usePreferences, useAccount, useCoins, useHub, useLaunchView];
  await Promise.all(stores.map(async ({ persist }) => persist.rehydrate()));
  showLastKnownFleet();
  usePreferences.subscribe(({ language, temperatureUnit }, before) => {
    if (language === before.language && temperatureUnit === before.temperatureUnit) return;
    void applyLocale(language, temperatureUnit);
  });
  const { language, temperatureUnit } = usePreferences.getState();
  await applyLocale(language, temperatureUnit);
  return true;
}

let storesLoaded: Promise<boolean> | undefined;

/** Resolves once the saved stores and the language are in place, well before the runtime is. */
export const loadStores = () => (storesLoaded ??= rehydrateStores());

async function createRuntime(services: Services) {
  const { clock, network, newId, transport, secureStorage: secrets } = services;
  const opening = Promise.all([services.openSql().then(openDatabase), loadStores()]);
  const client = createMinerClient({ transport, clock, drivers: DRIVERS });
  const [db] = await opening;
  const account = createAccount(services);
  const notifier = createNotifier(services);
  const engine = await createEngine({
    db,
    client,
    clock,
    network,
    secrets,
    newId,
    notify: notifier.notify,
    policy: currentPolicy(),
  });
  followPolicy(engine.setPolicy);
  const hub = createHubLink({ services, engine, account });
  const { fleet } = hub;
  showFleet(fleet, clock);
  const parts = {
    account,
    notifier,
    hub,
    coins: createCoinFeed({ services }),
    controls: createControls({ services, db, client, fleet }),
    widget: createWidgetFeed({ services, fleet }),
  };

  return {
    services,
    db,
    client,
    /** The phone's own engine. Screens use `fleet`, which may be a hub. */
    engine,
    fleet,
    ...parts,
    /** Starts all foreground work, and returns what ends it. */
    start() {
      fleet.start();
      const stops = [...Object.values(parts).map((part) => part.start()), fleet.stop];
      return () => stops.forEach((stop) => stop());
    },
  };
}

export type Runtime = Awaited<ReturnType<typeof createRuntime>>;

const runtimes = new WeakMap<Services, Promise<Runtime>>();

/** The screens and the background task share one runtime, so that no alert is raised twice. */
export function runtimeFor(services: Services) {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  runtime.catch(() => runtimes.delete(services));
  return runtime;
}
