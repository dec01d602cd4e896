import { canDetectBlock } from '@pitlamp/core/alerts/blockDetection';
import { HOUR_MS, MINUTE_MS } from '@pitlamp/core/time';
import { expect, it } from 'vitest';

import { STAND_INS, type StandInName } from '../../dev/miners/standIns';
import { createHousehold } from './household';

it.each(Object.keys(STAND_INS) as StandInName[])(
  '%s raises no alert in good health or over reboots, and one for each block that it can show',
  async (model) => {
    const home = await createHousehold();
    const { id, machine } = await home.add(model);
    async function later() {
      await home.clock.advance(HOUR_MS);
      return (await home.backgroundRound())!;
    }

    for (let round = 0; round < 4; round += 1) await later();
    machine.reboot();
    const { vitals, events } = await later();
    expect([vitals[id]!.status, events]).toEqual(['online', []]);

    let detectableCount = 0;
    for (let block = 0; block < 2; block += 1) {
      const seen = await later();
      const { difficulties } = home.phone.policy;
      if (canDetectBlock(seen.miners[0]!, seen.vitals[id]!, difficulties)) detectableCount += 1;
      machine.findBlock();
      await later();
      await later();
      machine.reboot();
      await later();
    }
    const told = home.told().filter((line) => !line.startsWith('new-best-diff'));
    expect(told).toEqual(Array(detectableCount).fill(`block-found began ${model}`));
  }
);

it('an Avalon Nano at 92 °C is healthy, and a Bitaxe beside it is not', async () => {
  const home = await createHousehold();
  for (const model of ['avalon-nano-3s', 'bitaxe-gamma'] as const) {
    (await home.add(model)).machine.pinned.chipTempC = 92;
  }
  await home.visit(2 * MINUTE_MS);
  expect(home.told()).toEqual(['over-temp began bitaxe-gamma']);
});
