/** Reads all that a database or a hub's folder holds, through the code that the product uses. */
import { join } from 'node:path';

import { listChanges } from '@pitlamp/core/control/changeLog';
import { listSavedPresets } from '@pitlamp/core/control/savedPresets';
import { listPoolConfigs } from '@pitlamp/core/control/storedPools';
import { createTrialStore } from '@pitlamp/core/control/trial/store';
import { readSnapshot } from '@pitlamp/core/fleet/documents';
import { readLogin } from '@pitlamp/core/fleet/logins';
import { historyRangeSchema, metricSchema } from '@pitlamp/core/history/model';
import { readSeries } from '@pitlamp/core/history/read';
import { summarize } from '@pitlamp/core/history/series';
import { openHubDatabase } from '@pitlamp/hub/database';
import { createPhones } from '@pitlamp/hub/phones';
import { createPolicies } from '@pitlamp/hub/policies';
import { openGrants } from '@pitlamp/hub/relay/grants';
import { createOutbox } from '@pitlamp/hub/relay/outbox';
import { openSecretFile } from '@pitlamp/hub/secretFile';
import { createSettings } from '@pitlamp/hub/settings';

import { createManualClock } from '../support/clock';
import { policyOf } from '../support/engineRig';

/** Every series, each as its number of points, its minimum, its mean and its maximum. */
async function readHistory(db, miners, now) {
  const history = {};
  for (const { id: minerId, name } of [...miners, { id: null, name: 'Fleet' }]) {
    for (const range of historyRangeSchema.options) {
      for (const metric of metricSchema.options) {
        const series = await readSeries(db, { minerId, range, metric }, now, Infinity);
        const { min, mean, max } = summarize(series) ?? {};
        const figures = [min, mean, max].map((figure) => figure?.toFixed(3) ?? '-');
        history[`${name} ${range} ${metric}`] = [series.points.length, ...figures].join(' ');
      }
    }
  }
  return history;
}

export async function readDatabase(db, now) {
  const { dossiers, rules, log, homeSubnets } = await readSnapshot(db, policyOf('premium'));
  const miners = [...dossiers.values()].map(({ miner }) => miner);
  return {
    dossiers: [...dossiers.values()],
    rules,
    log,
    homeSubnets,
    history: await readHistory(db, miners, now),
    changes: await Promise.all(miners.map(({ id }) => listChanges(db, id))),
    pools: await listPoolConfigs(db),
    presets: await listSavedPresets(db),
    trials: await createTrialStore(db).stored(),
  };
}

export async function readHubFolder(dataDir, { now, token, code }) {
  const { db, engineDb } = await openHubDatabase(dataDir);
  const secrets = await openSecretFile(join(dataDir, 'secrets.json'));
  const [settings, phones] = [createSettings(db), createPhones(db, createManualClock(now))];
  const fleet = await readDatabase(engineDb, now);
  const contents = {
    ...fleet,
    logins: await Promise.all(fleet.dossiers.map(({ miner }) => readLogin(secrets, miner.id))),
    hubId: await settings.read('hubId'),
    listening: await settings.read('listening'),
    policy: await createPolicies(settings, phones).inForce(),
    phones: await phones.list(),
    tokenOwner: await phones.identify(token),
    takesCode: (await phones.pair(code, 'Another phone')).ok,
    grant: (await openGrants(secrets)).current(),
    outbox: await createOutbox(db).nextBatch(),
  };
  await db.destroy();
  return contents;
}
