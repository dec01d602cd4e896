import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { createEngineRig, policyOf } from '../../../test/support/engineRig';
import { startPairedHouse } from '../../../test/support/hub';
import { openTestDatabase } from '../../../test/support/storage';
import { heatThresholdC, isAlertOn } from '../alerts/rules';
import { addSavedPresets, listSavedPresets } from '../control/savedPresets';
import { listPoolConfigs, savePools } from '../control/storedPools';
import { DEFAULT_PREFERENCES } from '../preferences';
import { MAX_BACKUP_BYTES, readBackup, writeBackup } from './file';
import { gatherBackup } from './gather';
import { previewRestore, restore } from './restore';

const PRESET = { name: 'Quiet', model: 'Bitaxe Gamma', tuning: { frequencyMhz: 400 } };

const read = (text: string) =>
  readBackup({ sizeBytes: Buffer.byteLength(text), readText: async () => text });
const partsOf = (rig) => ({ ...rig.parts, fleet: rig.engine });
const namesIn = (rig) => rig.state().miners.map(({ name }) => name);

/** A phone with four miners and some of everything else, and its backup. */
async function oldPhone() {
  const rig = await createEngineRig();
  const shed = await rig.add('Shed', { firmware: 'other', password: 'miner-secret' });
  const attic = await rig.add('Attic');
  await rig.add('Büro "2"');
  const cellar = await rig.add('Cellar');
  attic.machine.findShare(7e12);
  await rig.round();
  const { engine, parts } = rig;
  await engine.saveRule({ type: 'over-temp', enabled: true, thresholdC: 82, minerId: attic.id });
  await engine.saveRule({ type: 'new-best-diff', enabled: false, thresholdC: null, minerId: null });
  await savePools(parts, shed.id, shed.machine.pools);
  await addSavedPresets(parts.db, [{ ...PRESET, id: 'quiet' }]);
  const preferences = {
    ...DEFAULT_PREFERENCES,
    theme: 'amber' as const,
    historyRetentionDays: 2,
    widgetMinerIds: [cellar.id, attic.id, shed.id],
  };
  const text = writeBackup(await gatherBackup({ ...parts, engine }, preferences));
  return { rig, shed, text, backup: (await read(text)).value };
}

test('a new phone gets the miners, pools, records, rules, presets and preferences', async () => {
  const { rig, shed, backup } = await oldPhone();
  const phone = await createEngineRig({}, rig);
  const preferences = (await restore(partsOf(phone), backup)).value;
  await phone.round();

  const { miners, rules, vitals } = phone.state();
  const [newShed, attic, , cellar] = miners;
  const withoutIds = (list) => list.map(({ id, ...miner }) => miner);
  expect(withoutIds(miners)).toEqual(withoutIds(rig.state().miners));
  expect(await listPoolConfigs(phone.parts.db, newShed.id)).toMatchObject(
    shed.machine.pools.map(({ url, worker }, index) => ({ url, worker, priority: index + 1 }))
  );
  expect(phone.engine.exportRoster().baselines[attic.id].record.difficulty).toBe(7e12);
  expect(heatThresholdC(rules, attic.id)).toBe(82);
  expect(isAlertOn(rules, 'new-best-diff', null)).toBe(false);
  expect(await listSavedPresets(phone.parts.db)).toMatchObject([PRESET]);
  expect(preferences).toEqual({
    ...DEFAULT_PREFERENCES,
    theme: 'amber',
    historyRetentionDays: 2,
    widgetMinerIds: [cellar.id, attic.id, newShed.id],
  });
  expect(vitals[attic.id].status).toBe('online');
  expect(vitals[newShed.id].failure).toEqual({ reason: 'login-needed' });
  expect(phone.told()).toEqual([]);
});

test('the file holds no password, not even one inside a pool URL', async () => {
  const { rig, shed } = await oldPhone();
  shed.machine.pools[0].url = 'stratum+tcp://me:url-secret@pool.example:3333';
  await rig.round();
  const backup = await gatherBackup({ ...rig.parts, engine: rig.engine }, DEFAULT_PREFERENCES);
  expect([...rig.secrets.entries.values()].join()).toMatch(/miner-secret.*pool-secret/);
  expect(writeBackup(backup)).toContain('"stratum+tcp://pool.example:3333"');
  expect(writeBackup(backup)).not.toMatch(/secret|password/i);
});

test('the preview changes nothing, and the free tier takes the first three miners', async () => {
  const { backup } = await oldPhone();
  const phone = await createEngineRig({ policy: policyOf('free') });
  const { miners, ...counts } = (await previewRestore(partsOf(phone), backup)).value;
  expect(miners.map(({ fate }) => fate)).toEqual(['new', 'new', 'new', 'left-out']);
  expect(counts).toEqual({ poolCount: 6, ruleCount: 2, presetCount: 1 });
  expect([namesIn(phone), await listSavedPresets(phone.parts.db)]).toEqual([[], []]);

  const { widgetMinerIds } = (await restore(partsOf(phone), backup)).value;
  expect(namesIn(phone)).toEqual(['Shed', 'Attic', 'Büro "2"']);
  expect(await listPoolConfigs(phone.parts.db)).toHaveLength(6);
  expect(widgetMinerIds).toHaveLength(2);

  await phone.relaunch({ policy: policyOf('premium') });
  await restore(partsOf(phone), backup);
  expect(namesIn(phone)).toEqual(['Shed', 'Attic', 'Büro "2"', 'Cellar']);
});

test('a phone that has it all keeps its own edits and its history', async () => {
  const { rig, shed, backup } = await oldPhone();
  await restore(partsOf(rig), backup);
  await rig.engine.editMiner(shed.id, { name: 'Garage' });

  const { miners, ...counts } = (await previewRestore(partsOf(rig), backup)).value;
  expect(miners.map(({ fate }) => fate)).toEqual(Array(4).fill('known'));
  expect(counts).toEqual({ poolCount: 0, ruleCount: 0, presetCount: 0 });
  expect((await restore(partsOf(rig), backup)).value).not.toHaveProperty('historyRetentionDays');
  expect(namesIn(rig)).toEqual(['Garage', 'Attic', 'Büro "2"', 'Cellar']);
});

test('nothing is restored if a part cannot be stored', async () => {
  const { backup } = await oldPhone();
  const phone = await createEngineRig();
  const { db } = phone.parts;
  await sql`create trigger full before insert on presets begin select raise(abort, 'full'); end`.execute(
    db
  );
  expect(await restore(partsOf(phone), backup)).toEqual({
    ok: false,
    error: { reason: 'storage' },
  });
  expect([namesIn(phone), await listPoolConfigs(db)]).toEqual([[], []]);
});

describe('on a phone that is paired with a hub', () => {
  async function pairedPhone() {
    const { backup } = await oldPhone();
    const { house, phone } = await startPairedHouse();
    const parts = { fleet: phone.fleet, db: await openTestDatabase(), newId: randomUUID };
    return { backup, house, phone, parts };
  }

  test('the hub takes the miners', async () => {
    const { backup, house, phone, parts } = await pairedPhone();
    expect((await restore(parts, backup)).ok).toBe(true);
    const other = await house.newPhone();
    await house.pair(other);
    expect(other.names()).toEqual(['Shed', 'Shed', 'Attic', 'Büro "2"', 'Cellar']);
    expect(await listPoolConfigs(parts.db, phone.state().miners[4].id)).toHaveLength(2);
  });

  test('nothing is restored while the hub is down', async () => {
    const { backup, house, phone, parts } = await pairedPhone();
    await house.hub.stop();
    expect((await restore(parts, backup)).error).toEqual({ reason: 'hub-unreachable' });
    expect(phone.names()).toEqual(['Shed']);
    expect([await listPoolConfigs(parts.db), await listSavedPresets(parts.db)]).toEqual([[], []]);
  });
});

describe('the file', async () => {
  const { text, backup } = await oldPhone();

  test.each([
    ['a byte-order mark', `\uFEFF${text}`],
    ['Windows line ends', text.replaceAll('\n', '\r\n')],
    ['old Mac line ends', text.replaceAll('\n', '\r')],
    ['a host typed with spaces and zeros', text.replace('"127.0.10.11"', '" 127.000.010.011 "')],
  ])('reads the same with %s', async (_, resaved) => {
    expect(resaved).not.toBe(text);
    expect(await read(resaved)).toEqual({ ok: true, value: backup });
  });

  test.each([
    ['empty', '', { reason: 'not-a-backup' }],
    ['other JSON', '{"miners":[]}', { reason: 'not-a-backup' }],
    ['half there', text.slice(0, 900), { reason: 'cut-short' }],
    ['from a later app', text.replace('"version": 1', '"version": 2'), { reason: 'newer-version' }],
    ['wrong in a port', text.replace('"port": 80', '"port": 0'), { where: 'miners[0].port' }],
    ['wrong in a host', text.replace('127.0.10.12', 'my miner'), { where: 'miners[1].host' }],
    [
      'wrong in a threshold',
      text.replace('"thresholdC": 82', '"thresholdC": 500'),
      { reason: 'damaged', where: 'miners[1].rules[0].thresholdC' },
    ],
  ])('is refused if it is %s', async (_, broken, error) => {
    expect(await read(broken)).toMatchObject({ ok: false, error });
  });

  test('is refused unread above 1 MB, which a hundred miners stay far below', async () => {
    const huge = { sizeBytes: MAX_BACKUP_BYTES + 1, readText: () => expect.unreachable() };
    expect(await readBackup(huge)).toEqual({ ok: false, error: { reason: 'too-large' } });
    const hundred = writeBackup({ ...backup, miners: Array(100).fill(backup.miners[1]) });
    expect(hundred.length).toBeLessThan(MAX_BACKUP_BYTES / 4);
  });

  test('is restored or refused, whatever an edit did to it', async () => {
    const parts = partsOf(await createEngineRig());
    await fc.assert(
      fc.asyncProperty(fc.nat(text.length), fc.nat(12), fc.string(), async (at, length, typed) => {
        const edited = await read(text.slice(0, at) + typed + text.slice(at + length));
        if (edited.ok) expect((await previewRestore(parts, edited.value)).ok).toBe(true);
        else expect(edited.error.reason).toMatch(/not-a-backup|cut-short|newer-version|damaged/);
      })
    );
  });
});
