/** The backend's dev entry: the real server, handed the local store and a clock that can skip. */
import { MINUTE_MS } from '@pitlamp/core/time';
import { startBackend } from '@pitlamp/server/backend';
import { createLedger } from '@pitlamp/server/purchases/ledger';
import type { Purchase, ReceiptVerifier } from '@pitlamp/server/purchases/purchase';

import type { WorldContext } from '../world/part';
import { startSurroundings } from './surroundings';

export async function startDevBackend(
  world: Pick<WorldContext, 'clock' | 'keepsData'>,
  environment: Record<string, string>,
  localStore: ReceiptVerifier
) {
  const { settings, mailbox, gateway, close } = await startSurroundings(
    { ...environment, ACCEPT_TEST_PURCHASES: 'true' },
    world.keepsData ? 'pitlamp_dev' : undefined
  );
  let skippedMs = 0;
  const clock = { now: () => world.clock.now() + skippedMs };
  const server = await startBackend({ settings, clock, verifiers: [localStore] }).catch(
    async (error: unknown) => {
      await close();
      throw error;
    }
  );

  return {
    ...server,
    mailbox,
    gateway,
    async hearStore(news: Purchase[]) {
      for (const purchase of news) await createLedger(server.db).record(purchase);
    },
    /** For the backend alone, so that a hub seems silent for that long unless it beats in between. */
    async skipMinutes(minutes: number) {
      await server.runJob('watch-silence');
      for (let minute = 0; minute < minutes; minute += 1) {
        skippedMs += MINUTE_MS;
        await server.runJob('watch-silence');
        await server.runJob('deliver-alerts');
      }
    },
    endSessions: () => server.db.deleteFrom('sessions').execute(),
    async stop() {
      await server.stop();
      await close();
    },
  };
}

export type DevBackend = Awaited<ReturnType<typeof startDevBackend>>;
