/** Moves the page's clock and the world's together, without outrunning an answer on its way. */
import { setTimeout } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import type { TestWorld } from './testWorld';

/** Well inside every deadline of the app. */
const STEP_MS = 2000;
/** A server that stalls on purpose must not stop the clock for good. */
const PATIENCE_MS = 3000;

const parse = ({ payload }: { payload: string | Buffer }) =>
  JSON.parse(String(payload)) as { id?: number; input?: { host?: string } | null };

/** Runs in the page. Its database is in a worker, which answers each message with one. */
function countQueries() {
  const queries = { open: 0 };
  class CountingWorker extends Worker {
    constructor(...given: ConstructorParameters<typeof Worker>) {
      super(...given);
      this.addEventListener('message', () => (queries.open -= 1));
    }
    override postMessage(message: unknown) {
      queries.open += 1;
      super.postMessage(message);
    }
  }
  Object.assign(window, { queries, Worker: CountingWorker });
}

export async function controlTime(page: Page, world: TestWorld) {
  await page.clock.install();
  await page.addInitScript(countQueries);
  const awaited = new Set<unknown>();
  let sentCount = 0;
  const expectAnswer = (to: unknown) => {
    awaited.add(to);
    sentCount += 1;
  };
  page.on('request', expectAnswer);
  page.on('requestfinished', (request) => awaited.delete(request));
  page.on('requestfailed', (request) => awaited.delete(request));
  page.on('websocket', (bridge) => {
    awaited.clear();
    bridge.on('framereceived', (frame) => awaited.delete(parse(frame).id));
    bridge.on('framesent', (frame) => {
      const { id, input } = parse(frame);
      if (id && (!input?.host || world.answersPromptly(input.host))) expectAnswer(id);
    });
  });

  async function settle() {
    const giveUpAt = performance.now() + PATIENCE_MS;
    while (performance.now() < giveUpAt) {
      const quietSince = awaited.size === 0 ? sentCount : null;
      await setTimeout(1);
      await world.minersSettled();
      // A trip through the page lets it send whatever the last answer led to.
      const isQuerying = await page.evaluate('window.queries?.open > 0');
      if (quietSince === sentCount && !isQuerying) return;
    }
    awaited.clear();
  }

  /** In one leap, as for a phone that slept: each timer that falls due fires once. */
  async function jump(byMs: number) {
    await settle();
    world.clock.skip(byMs);
    await page.clock.fastForward(byMs);
  }

  return {
    jump,
    /** In small steps, so that every poll on the way takes place. */
    async advance(byMs: number) {
      for (let leftMs = byMs; leftMs > 0; leftMs -= STEP_MS) await jump(Math.min(leftMs, STEP_MS));
      await settle();
    },
  };
}
