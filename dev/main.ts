/** `npm run dev`: the app in a browser, with stand-in miners, the backend and a hub around it. */
import { join } from 'node:path';

import { startBundler } from './bundler';
import { PROJECT_ROOT } from './expo';
import type { StandInName } from './miners/standIns';
import { readSettings } from './settings';
import { startWorld } from './world/world';

const FLEET: StandInName[] = [
  'bitaxe-gamma',
  'bitaxe-supra',
  'bitaxe-ultra',
  'nerdqaxe-plusplus',
  'avalon-nano-3s',
  'antminer-s19',
  'elphapex-dg-home',
];

const { port, realMiners } = await readSettings(process.env).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
const interrupted = new Promise<number>((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(0));
});

console.log('Starting Pitlamp. The first bundle can take a minute or two.');
const bundler = await startBundler();
process.on('exit', bundler.stop);
const world = await startWorld({
  app: { devServer: bundler.url },
  runs: { backend: true, hub: true },
  dataDir: join(PROJECT_ROOT, '.cache', 'dev'),
  port,
  realMiners,
});
for (const model of FLEET) await world.miners.plug(model, { wobble: 0.03 });

void bundler.bundled().then(
  () =>
    console.log(`
  App        ${world.origin}
  Workbench  ${world.origin}/workbench

Ctrl-C stops everything.`),
  () => console.error('The app was not bundled.')
);

const exitCode = await Promise.race([interrupted, bundler.exited.then(() => 1)]);
await world.stop();
process.exit(exitCode);
