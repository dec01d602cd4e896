import { hubFleetApi } from '@pitlamp/core/contracts/hub';
import { HUB_TOKEN_KEY } from '@pitlamp/core/hub/link';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { requestAt } from '../../../test/support/backend';
import { policyOf } from '../../../test/support/engineRig';
import { startPairedHouse } from '../../../test/support/hub';

const ODD_VALUES = [null, -1, 0.5, 9e15, 1e308, '', 'constructor', '\0', '\ud800', [], {}];

/** `value`, with one part of it, at any depth, replaced by `odd`. */
function spoilt(value, odd) {
  if (value === null || typeof value !== 'object') return [odd];
  // A spoilt host would be looked up on the real network.
  const parts = Object.entries(value).filter(([key]) => key !== 'host');
  const withPart = (key, part) => Object.assign(structuredClone(value), { [key]: part });
  return [
    odd,
    ...parts.flatMap(([key, part]) => spoilt(part, odd).map((one) => withPart(key, one))),
  ];
}

it('no odd value makes the hub fail, or leaves it data that it cannot read back', async () => {
  const { house, phone, shed } = await startPairedHouse();
  const token = await phone.secrets.get(HUB_TOKEN_KEY);
  const request = (method, path, body) => requestAt(house.hub.url, method, path, { token, body });
  const { miners, rules, baselines, vitals } = phone.engine.exportReplica();
  const { reading, details } = vitals[shed.id];
  const miner = { ...miners[0], id: 'new', hardwareId: null, port: 81 };
  const login = { user: 'root', password: 'root' };
  const roster = {
    miners: [miner],
    rules: [{ ...rules[3], minerId: 'new' }],
    baselines: { new: baselines[shed.id] },
  };
  const calls = [
    ['POST', '/fleet', { roster, source: 'pairing', logins: { new: login, toString: login } }],
    [
      'POST',
      '/miners',
      { ...miner, login, report: { identity: miner, measures: reading, details } },
    ],
    [
      'PATCH',
      `/miners/${shed.id}`,
      { name: 'A', coin: 'BTC', mutedUntil: 1, driverId: miner.driverId, login },
    ],
    ['POST', `/miners/${shed.id}/announcements`, { change: 'pools', pools: details.pools }],
    ['PUT', '/miners/order', { minerIds: [shed.id] }],
    ['PUT', '/rules', rules[3]],
    ['PUT', '/policy', policyOf('premium')],
  ].flatMap(([method, path, body]) =>
    ODD_VALUES.flatMap((odd) => spoilt(body, odd)).map((one) => [method, path, JSON.stringify(one)])
  );

  for (const call of fc.sample(fc.constantFrom(...calls), 150)) {
    expect((await request(...call)).status, call.join(' ')).toBeLessThan(500);
    const { replica } = hubFleetApi.read.reply.parse((await request('GET', '/fleet')).body);
    for (const { id } of replica.miners.slice(1)) await house.hub.engine.removeMiner(id);
  }
  await house.restartHub();
  await house.clock.advance(70_000);
  await phone.fleet.refresh();
  expect(phone.watch()).toMatchObject({
    watcher: 'hub',
    heard: { status: { storageFailed: false } },
  });
});
