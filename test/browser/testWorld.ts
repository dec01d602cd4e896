/** A fresh dev world whose time can be skipped, and which knows when its miners are done answering. */
import type { WorldContext } from '../../dev/world/part';
import { startWorld } from '../../dev/world/world';
import { createWatchedWire, isPrompt } from '../support/watchedWire';
import { createSkippingClock } from './skippingClock';
import { webBuild } from './webBuild';

export async function startTestWorld(runs: Partial<WorldContext['runs']> = {}) {
  const clock = createSkippingClock();
  const { wire, settled } = createWatchedWire();
  const world = await startWorld({ app: { folder: await webBuild() }, clock, wire, runs });
  return {
    ...world,
    clock,
    answersPromptly(host: string) {
      const standIn = world.lan.at(host);
      return world.lan.place() === 'home' && standIn !== undefined && isPrompt(standIn);
    },
    minersSettled: settled,
  };
}

export type TestWorld = Awaited<ReturnType<typeof startTestWorld>>;
