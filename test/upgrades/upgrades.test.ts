/**
 * Version 1.0 wrote these fixtures, and each `.expected.json` is what it read back from one. Never
 * write a fixture again: when a stored shape changes, add a migration that makes these tests pass.
 */
import { cp, mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { readBackup, writeBackup } from '@pitlamp/core/backup/file';
import { gatherBackup } from '@pitlamp/core/backup/gather';
import { restore } from '@pitlamp/core/backup/restore';
import { createHistory } from '@pitlamp/core/history/history';
import { expect, it, onTestFinished, vi } from 'vitest';

import { createEngineRig, createHome } from '../support/engineRig';
import { temporaryFolder } from '../support/hub';
import { valueOf } from '../support/minerLan';
import { openTestDatabase } from '../support/storage';
import { readDatabase, readHubFolder } from './contents';

// A day of history starts at local midnight, and the fixtures were written in this zone.
vi.stubEnv('TZ', 'UTC');

const fixture = (name) => join(import.meta.dirname, '../fixtures', name);
const readJson = async (name) => JSON.parse(await readFile(fixture(name), 'utf8'));

async function copyOf(name) {
  const folder = await temporaryFolder();
  await mkdir(folder);
  await cp(fixture(name), join(folder, name), { recursive: true });
  return join(folder, name);
}

it('the app opens a database of version 1.0 whole, and carries on from it', async () => {
  const { now, contents } = await readJson('app-1.0.expected.json');
  const db = await openTestDatabase(await copyOf('app-1.0.sqlite'));
  onTestFinished(() => db.destroy());
  const home = createHome();
  home.clock.shiftWallTime(now - home.clock.now());
  await createHistory({ db, clock: home.clock }).prune(null);
  expect(await readDatabase(db, now)).toMatchObject(contents);

  const rig = await createEngineRig({ db }, home);
  await rig.round();
  expect(rig.told()).toEqual(['block-found began Shed']);
  expect(rig.state().storageFailed).toBe(false);
});

it('the hub opens a data folder of version 1.0 whole', async () => {
  const { contents, ...keys } = await readJson('hub-1.0.expected.json');
  expect(await readHubFolder(await copyOf('hub-1.0'), keys)).toMatchObject(contents);
});

it('a new phone restores all of a backup of version 1.0', async () => {
  const text = await readFile(fixture('backup-1.0.json'), 'utf8');
  const backup = valueOf(await readBackup({ sizeBytes: text.length, readText: async () => text }));
  const { parts, engine } = await createEngineRig();
  const preferences = valueOf(await restore({ ...parts, fleet: engine }, backup));

  const { version, createdAt, ...contents } = JSON.parse(text);
  const again = writeBackup(await gatherBackup({ ...parts, engine }, preferences));
  expect(JSON.parse(again)).toMatchObject(contents);
});
