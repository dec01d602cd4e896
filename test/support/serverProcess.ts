/** `npm run server` as a process of its own, to be stopped or killed. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

export function spawnServer(environment: Record<string, string>, entry = 'server/src/main.ts') {
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    env: { ...environment, LOG_LEVEL: 'info' },
  });
  const errors = text(child.stderr);
  const lines = createInterface(child.stdout);
  const address = new Promise<string | null>((resolve) => {
    lines.on('close', () => resolve(null));
    lines.on('line', (line) => {
      const { url } = JSON.parse(line) as { url?: string };
      if (url) resolve(url);
    });
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);

  return {
    errors,
    exitCode,
    async url() {
      const url = await address;
      if (url === null) throw new Error(await errors);
      return url;
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
