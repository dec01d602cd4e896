/** What happens in a month. Each episode notes the alerts that it should bring, if any. */
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pitlamp/core/time';

import { homeAddress } from '../../dev/miners/lan';
import { STAND_INS } from '../../dev/miners/standIns';
import { policyOf } from '../support/engineRig';
import type { Month } from './month';

const incident = (type: string, miners: { name: string }[]) =>
  miners.flatMap(({ name }) => [`${type} began ${name}`, `${type} over ${name}`]);

export const EPISODES: Record<string, (month: Month) => Promise<void>> = {
  async routerReboot({ lan, fleet, shuffled, below, visit }) {
    const hosts = shuffled([
      homeAddress(100 + below(150)),
      ...fleet.slice(1).map(({ host }) => host),
    ]);
    await visit(5, async (round) => {
      if (round === 1) lan.goTo('mobile-data');
      if (round !== 7) return;
      const standIns = fleet.map(({ host }) => lan.unplug(host));
      for (const [index, miner] of fleet.entries()) {
        miner.host = await lan.plug(standIns[index]!, hosts[index]);
      }
      lan.goTo('home');
    });
  },

  async blockDuringTrip({ lan, miners: { ultra }, expected, below, visit, pass }) {
    const places = ['mobile-data', 'other-wifi', 'same-subnet'] as const;
    await visit(2, (round) => round === 2 && lan.goTo('mobile-data'));
    ultra.machine.findBlock();
    await pass(2 * DAY_MS, () => lan.goTo(places[below(3)]!));
    lan.goTo('home');
    await visit(1);
    expected.push(`block-found began ${ultra.name}`);
  },

  async blockAtHome({
    miners: { nano, gamma, nerd },
    clock,
    expected,
    below,
    backgroundRound,
    visit,
  }) {
    const { machine, name } = [nano, gamma, nerd][below(3)]!;
    machine.findBlock();
    await backgroundRound(below(60));
    await visit(1);
    machine.reboot();
    await clock.advance(MINUTE_MS);
    expected.push(`block-found began ${name}`);
  },

  async record({ miners: { outdated }, expected, visit }) {
    outdated.machine.findShare(7_572_141_152);
    await visit(1);
    expected.push(`new-best-diff began ${outdated.name}`);
  },

  async firmwareUpdate({ miners: { outdated }, lan, clock, visit }) {
    const { serial, bestDiff, rating } = outdated.machine;
    const updated = STAND_INS['bitaxe-gamma']({ clock, serial, hashrateThs: rating.hashrateThs });
    outdated.machine = Object.assign(updated.machine, { bestDiff: bestDiff + 1152 });
    await visit(2, async (round) => {
      if (round !== 1) return;
      updated.machine.reboot();
      await lan.plug(updated, outdated.host);
    });
  },

  async heatWave({ miners: { gamma, nerd, nano }, expected, below, visit, pass }) {
    const waver = () =>
      [gamma, nerd].forEach(({ machine }) => (machine.pinned.chipTempC = 68 + below(6)));
    nano.machine.pinned.chipTempC = 92;
    await visit(6, waver);
    await pass(DAY_MS / 2, () =>
      [gamma, nerd].forEach(({ machine }) => (machine.pinned.chipTempC = 71))
    );
    for (const { machine } of [gamma, nerd, nano]) machine.pinned = {};
    await visit(1);
    expected.push(...incident('over-temp', [gamma, nerd]));
  },

  async poolOutage({ fleet, expected, visit }) {
    for (const { machine } of fleet) {
      machine.activePool = null;
      machine.pinned.sharesAccepted = machine.read().sharesAccepted;
    }
    await visit(8);
    for (const { machine } of fleet) Object.assign(machine, { activePool: 0, pinned: {} });
    await visit(1);
    expected.push(...incident('not-hashing', fleet));
  },

  async trippedBreaker({ lan, fleet, expected, shuffled, visit }) {
    const dark = shuffled(fleet).slice(0, 2);
    const standIns = dark.map(({ host }) => lan.unplug(host));
    await visit(2);
    for (const [index, { host }] of dark.entries()) await lan.plug(standIns[index]!, host);
    await visit(1);
    expected.push(...incident('offline', dark));
  },

  async lapseAndRenewal({ phone, pass }) {
    phone.policy = policyOf('free');
    await pass(2 * DAY_MS);
    phone.policy = policyOf('premium');
  },

  async clockChanges({ clock, visit, pass }) {
    for (const shiftMs of [-5 * HOUR_MS, 5 * HOUR_MS]) {
      await visit(2, (round) => round === 4 && clock.shiftWallTime(shiftMs));
      await pass(DAY_MS / 2);
    }
  },
};
