/** A mixed fleet behind its real drivers, and a phone that looks at it now and then. */
import type { AlertEvent } from '@pitlamp/core/alerts/model';
import { probe } from '@pitlamp/core/discovery/probe';
import { createMinerClient } from '@pitlamp/core/firmware/client';
import { DRIVERS } from '@pitlamp/core/firmware/drivers';
import { openDatabase } from '@pitlamp/core/storage/database';
import { openSqlite } from '@pitlamp/hub/sqlite';

import type { MachineOptions } from '../../dev/miners/machine';
import { STAND_INS, type StandInName } from '../../dev/miners/standIns';
import { createHome, policyOf, runOut } from '../support/engineRig';
import { createMemorySecrets } from '../support/storage';
import { launchApp, type Phone } from './mortalApp';

export async function createHousehold() {
  const { clock, lan } = createHome();
  const client = createMinerClient({ transport: lan.transport, clock, drivers: DRIVERS });
  /** By notification id: a phone shows a second one with the same id in place of the first. */
  const tray = new Map<string, AlertEvent[]>();
  let lastId = 0;
  const phone: Phone = {
    clock,
    lan,
    sql: openSqlite(':memory:'),
    secrets: createMemorySecrets(),
    newId: () => `id-${++lastId}`,
    policy: policyOf('premium'),
    notify: async (events) => !!tray.set(events[0]!.id, events),
  };
  await openDatabase(phone.sql);

  return {
    clock,
    lan,
    phone,
    tray,
    /** Each event in the tray as "type phase name". */
    told: () =>
      [...tray.values()]
        .flat()
        .map(({ ruleType, facts }) => `${ruleType} ${facts.phase} ${facts.minerName}`),

    async add(name: StandInName, options: MachineOptions = {}) {
      const standIn = STAND_INS[name]({ clock, ...options });
      const host = await lan.plug(standIn);
      const probed = await runOut(clock, probe(client, { host, port: 80 }));
      if (!probed.ok) throw new Error(probed.error.reason);
      const added = await (await launchApp(phone)).engine.addMiner({ ...probed.value, name });
      if (!added.ok) throw new Error(added.error.reason);
      const { hashrateThs } = probed.value.report.measures;
      return { id: added.value.id, name, host, hashrateThs, machine: standIn.machine };
    },

    /** One round in a new process. Gives the state that it stored, unless it was killed. */
    async backgroundRound(killAfter = Infinity) {
      const app = await launchApp(phone);
      app.killAfter(killAfter);
      let isDone = false;
      void app.engine.refresh().then(() => (isDone = true));
      while (!isDone && !app.isDead()) await clock.advance(500);
      await app.kill();
      return isDone ? app.engine.state.getState() : null;
    },

    /** Keeps the app open, and opens it again after a kill. `meanwhile` runs before each poll. */
    async visit(forMs: number, killAfter = Infinity, meanwhile?: (round: number) => unknown) {
      let app = await launchApp(phone);
      app.killAfter(killAfter);
      for (let round = 0; round < forMs / 10_000; round += 1) {
        if (app.isDead()) app = await launchApp(phone);
        app.engine.start();
        await clock.advance(9000);
        await meanwhile?.(round);
        await clock.advance(1000);
      }
      await app.kill();
    },
  };
}
