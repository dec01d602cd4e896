/** The hub's command line, as a process of its own that listens on loopback. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import manifest from '../../package.json';

const ROOT = join(import.meta.dirname, '../..');
/** Those of `npm run hub`. npm itself is left out, so that a signal reaches the hub. */
const NODE_FLAGS = manifest.scripts.hub
  .replace(/^.*node /, '')
  .split(' ')
  .slice(0, -1);

export function runHub(args: string[], preloads: string[] = []) {
  const execArgv = [...NODE_FLAGS, ...preloads.flatMap((name) => ['--import', name])];
  const child = fork('hub/src/main.ts', args, { cwd: ROOT, execArgv, silent: true });
  const exit = once(child, 'close').then(([code]) => code as number | null);
  let output = '';
  const invitation = new Promise<{ url: string; code: string } | null>((resolve) => {
    const hear = (chunk: Buffer) => {
      output += String(chunk);
      const [, url, code] = /Address +(\S+)\nPairing code +(\d{4} \d{4})/.exec(output) ?? [];
      if (url && code) resolve({ url, code: code.replace(' ', '') });
    };
    child.stdout?.on('data', hear);
    child.stderr?.on('data', hear);
    void exit.then(() => resolve(null));
  });

  return {
    child,
    exit,
    output: () => output,
    /** The address and code that it printed. */
    invitation: async () => (await invitation) ?? Promise.reject(new Error(output)),
    kill: (signal: NodeJS.Signals) => (child.kill(signal), exit),
  };
}

export const serveHub = (dataDir: string, port = '0', preloads: string[] = []) =>
  runHub(['serve', '--data', dataDir, '--host', '127.0.0.1', '--port', port], preloads);
