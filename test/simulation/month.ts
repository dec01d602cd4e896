/** The stage for a month: six miners, chance from a seed, and what the owner should be told. */
import { HOUR_MS, MINUTE_MS } from '@pitlamp/core/time';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { createHousehold } from './household';

const SLOT_MS = 3 * HOUR_MS;
/** About as many steps as one round takes, so that a kill can fall on any of them. */
const ROUND_STEPS = 70;

export async function createMonth(seed: number) {
  const generator = mersenne(seed);
  const below = (limit: number) => uniformInt(generator, 0, limit - 1);
  const shuffled = <T>(items: T[]) =>
    items.reduce<T[]>((mixed, item) => mixed.toSpliced(below(mixed.length + 1), 0, item), []);

  const home = await createHousehold();
  const miners = {
    ultra: await home.add('bitaxe-ultra'),
    nano: await home.add('avalon-nano-3s'),
    gamma: await home.add('bitaxe-gamma'),
    outdated: await home.add('bitaxe-gamma-2.10', { hashrateThs: 0.9 }),
    nerd: await home.add('nerdqaxe-plusplus'),
    antminer: await home.add('antminer-s19'),
  };
  const fleet = Object.values(miners);
  const expected: string[] = [];
  /** Readings that are known to have been stored for a year. */
  const stored: { minerId: string; takenAt: number }[] = [];
  const maybeKill = (rounds: number) => (below(3) ? Infinity : below(rounds * ROUND_STEPS));

  const visit = (minutes: number, meanwhile?: (round: number) => unknown) =>
    home.visit(minutes * MINUTE_MS, maybeKill(minutes), meanwhile);

  async function backgroundRound(killAfter: number) {
    const state = await home.backgroundRound(killAfter);
    if (!state || home.phone.policy.retentionDays < 365) return;
    const readings = Object.values(state.vitals).flatMap(({ reading }) => reading ?? []);
    stored.push(...readings.filter(({ takenAt }) => home.clock.now() - takenAt < MINUTE_MS));
  }

  /** Loses up to two polls in a row, which is not yet an outage. */
  async function lookIn() {
    const { faults } = fleet[below(fleet.length)]!.machine;
    if (!below(8)) return visit(1, (round) => (faults.reply = round < 2 ? 'silent' : null));
    if (below(6)) return backgroundRound(maybeKill(1));
    faults.reply = (['silent', 'truncated', 'html'] as const)[below(3)]!;
    await backgroundRound(Infinity);
    faults.reply = null;
    await home.clock.advance(15 * MINUTE_MS);
    await backgroundRound(Infinity);
  }

  return {
    ...home,
    miners,
    fleet,
    expected,
    stored,
    below,
    shuffled,
    visit,
    /** Ordinary life. */
    async pass(forMs: number, beforeEachLook?: () => unknown) {
      const endMs = home.clock.elapsedMs() + forMs;
      while (home.clock.elapsedMs() < endMs) {
        await home.clock.advance(SLOT_MS);
        beforeEachLook?.();
        await lookIn();
      }
    },
  };
}

export type Month = Awaited<ReturnType<typeof createMonth>>;
