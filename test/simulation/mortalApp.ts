/** An engine whose process can be killed between any two of its effects. */
import { createMinerClient } from '@pitlamp/core/firmware/client';
import { DRIVERS } from '@pitlamp/core/firmware/drivers';
import { createEngine, type EngineParts } from '@pitlamp/core/fleet/engine';
import type { Clock } from '@pitlamp/core/ports/clock';
import type { SqlPort } from '@pitlamp/core/ports/sql';
import type { Tables } from '@pitlamp/core/storage/database';
import { portDialect } from '@pitlamp/core/storage/dialect';
import { Kysely } from 'kysely';

import type { Lan } from '../../dev/miners/lan';

/** What outlives a process. */
export interface Phone extends Pick<
  EngineParts,
  'clock' | 'secrets' | 'newId' | 'policy' | 'notify'
> {
  sql: SqlPort;
  lan: Lan;
}

export async function launchApp({ sql, lan, ...phone }: Phone) {
  let isDead = false;
  let stepsLeft = Infinity;

  async function kill() {
    if (isDead) return;
    isDead = true;
    // As SQLite does at the next start. It fails where no transaction was open.
    await sql.run('rollback', []).catch(() => undefined);
  }

  async function step() {
    if (stepsLeft-- === 0) await kill();
    if (isDead) await new Promise(() => undefined);
  }

  const mortal =
    <Input extends unknown[], Output>(effect: (...input: Input) => Promise<Output>) =>
    async (...input: Input) => {
      await step();
      const output = await effect(...input);
      await step();
      return output;
    };
  const whileAlive = (task: () => void) => () => isDead || task();

  const clock: Clock = {
    ...phone.clock,
    after: (ms, task) => phone.clock.after(ms, whileAlive(task)),
  };
  const port = { ...sql, all: mortal(sql.all), run: mortal(sql.run) };
  const engine = await createEngine({
    ...phone,
    clock,
    db: new Kysely<Tables>({ dialect: portDialect(port) }),
    client: createMinerClient({ transport: lan.transport, clock, drivers: DRIVERS }),
    network: { ...lan.network, onChange: (listener) => lan.network.onChange(whileAlive(listener)) },
    notify: mortal(phone.notify),
  });

  return {
    engine,
    kill,
    isDead: () => isDead,
    killAfter: (steps: number) => void (stepsLeft = steps),
  };
}
