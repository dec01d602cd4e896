import { HOUR_MS } from '@pitlamp/core/time';
import { expect, it } from 'vitest';

import { createHousehold } from './household';

it('tells of a block exactly once, wherever in the round the app is killed', async () => {
  const home = await createHousehold();
  const { machine, name } = await home.add('bitaxe-gamma');
  let blocks = 0;
  for (let survived = false; !survived; blocks += 1) {
    await home.clock.advance(HOUR_MS);
    machine.findBlock();
    survived = (await home.backgroundRound(blocks)) !== null;
    await home.backgroundRound();
  }
  expect(blocks).toBeGreaterThan(20);
  expect(home.told()).toEqual(Array(blocks).fill(`block-found began ${name}`));
});
