import { DAY_MS } from '@pitlamp/core/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { EPISODES } from './episodes';
import { createMonth } from './month';
import { launchApp } from './mortalApp';

const { seed = 0 } = fc.readConfigureGlobal();

it.each([seed, seed + 1, seed + 2])('gets a month of faults right, with seed %i', async (one) => {
  const month = await createMonth(one);
  const episodes = month.shuffled(Object.values(EPISODES));
  for (const [index, episode] of episodes.entries()) {
    await episode(month);
    await month.pass(((index + 1) / episodes.length) * 30 * DAY_MS - month.clock.elapsedMs());
  }
  await month.backgroundRound();
  const { engine } = await launchApp(month.phone);
  const { miners, events } = engine.state.getState();

  expect(month.told().sort(), 'every true alert, once').toEqual(month.expected.sort());
  expect(events.filter(({ delivered }) => delivered)).toHaveLength(month.expected.length);
  expect(miners).toMatchObject(month.fleet.map(({ id, host }) => ({ id, host })));

  for (const { id, name, hashrateThs } of month.fleet) {
    const series = await engine.readHistory({ minerId: id, metric: 'hashrateThs', range: '30d' });
    if (!series.ok) throw new Error(series.error.reason);
    const { points, from, stepMs } = series.value;
    const foreign = points
      .flatMap(({ min, max }) => [min, max])
      .filter((rate) => rate !== 0 && Math.abs(rate / hashrateThs! - 1) > 0.01);
    expect(foreign, `readings under ${name} that are not its own`).toEqual([]);

    const stored = month.stored.filter(
      ({ minerId, takenAt }) => minerId === id && takenAt >= from + stepMs
    );
    const lost = stored.filter(
      ({ takenAt }) => !points.some(({ at }) => at <= takenAt && takenAt < at + stepMs)
    );
    expect(stored.length).toBeGreaterThan(100);
    expect(lost, `readings of ${name} that were lost`).toEqual([]);
  }
});
