/** Expo's dev server for the dev entry, on a port that only the front server is told of. */
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';

import { spawnExpo } from './expo';
import { listen } from './listen';

const RETRY_MS = 250;
const CHATTER = /^\s*$|\[expo-iap\]|EXPO_NO_WEB_SETUP/;

export async function startBundler() {
  const { port, close } = await listen(createServer());
  await close();
  const url = `http://localhost:${port}`;
  const expo = spawnExpo(['start', 'dev', '--web', '--localhost', '--port', String(port)]);
  const exited = once(expo, 'exit');
  for (const output of [expo.stdout, expo.stderr]) {
    createInterface(output).on('line', (line) => {
      // Its own address would only mislead: the app does not work there, without the bridge.
      if (!CHATTER.test(line) && !line.includes(`:${port}`)) console.log(line);
    });
  }

  async function page(): Promise<string> {
    const reply = await fetch(url).catch(() => null);
    return reply ? reply.text() : setTimeout(RETRY_MS).then(page);
  }

  return {
    url,
    exited,
    /** Resolves once the app has been bundled, so that the first visit is not a blank page. */
    async bundled() {
      const [, script = ''] = /<script src="([^"]+)"/.exec(await page()) ?? [];
      const bundle = new URL(script, url);
      // Takes in the screens that the app loads later, too.
      bundle.searchParams.set('lazy', 'false');
      await (await fetch(bundle)).arrayBuffer();
    },
    stop: () => expo.kill(),
  };
}
