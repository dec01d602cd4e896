import { expect, it } from 'vitest';

import { judging } from '../../../../test/support/judging';
import { HOUR_MS } from '../../time';

const at = (chipTempC: number | null) => ({ chipTempC });

it('needs two readings in a row at the threshold', () => {
  const miner = judging(at(60));
  expect([90, 60, 70].flatMap((one) => miner.read(at(one)))).toEqual([]);
  expect(miner.read(at(70))).toEqual(['over-temp']);
});

it('alerts once on a miner that wavers around 70 °C for an hour', () => {
  const miner = judging(at(60));
  expect(miner.readFor(60, (step) => at(70 + 4 * Math.sin(step / 20)))).toEqual(['over-temp']);
  expect(miner.readFor(1, at(null))).toEqual([]);
  expect(miner.readFor(1, at(60))).toEqual(['over-temp over']);
});

it('is over once a miner has stayed just under the threshold for half an hour', () => {
  const miner = judging(at(75));
  miner.read();
  expect(miner.readFor(29, at(68))).toEqual([]);
  expect(miner.readFor(1)).toEqual(['over-temp over']);
});

it('holds a relapse back for 10 minutes, but does not leave "cooled down" as the last word', () => {
  const miner = judging(at(75));
  miner.read();
  miner.readFor(1, at(50));
  expect(miner.readFor(8, at(75))).toEqual([]);
  expect(miner.readFor(60)).toEqual(['over-temp']);
});

it('tells of heat that outlasts a mute, and of none that ends within it', () => {
  const miner = judging(at(50));
  miner.scene.miner.mutedUntil = miner.scene.now + HOUR_MS;
  expect([75, 50, 75].flatMap((one) => miner.readFor(15, at(one)))).toEqual([]);
  expect(miner.events).toHaveLength(3);
  expect(miner.readFor(30)).toEqual(['over-temp']);
});

it('raises nothing where the policy leaves the type out', () => {
  const miner = judging(at(50));
  miner.scene.policy.alertTypes = ['block-found'];
  miner.readFor(1, at(90));
  expect(miner.events).toEqual([]);
});
