/** Runs Expo's command line with no account, telemetry, prompt or network. */
import { execFile, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = join(import.meta.dirname, '..');

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without this the dev server advertises itself on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Starts a command that keeps running. */
export const spawnExpo = (args: string[]) =>
  spawn(process.execPath, [CLI, ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...OFFLINE },
    stdio: ['ignore', 'pipe', 'pipe'],
  });

/** Runs a command to its end. A failure rejects with what the command printed. */
export const runExpo = (
  args: string[],
  settings: Record<string, string> = {},
  cwd = PROJECT_ROOT
) =>
  promisify(execFile)(process.execPath, [CLI, ...args], {
    cwd,
    env: { ...process.env, ...OFFLINE, ...settings },
  });
