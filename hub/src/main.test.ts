import { execFile } from 'node:child_process';

import { describe, expect, onTestFinished, test } from 'vitest';

import { serveStandIn } from '../../dev/miners/serve';
import { STAND_INS } from '../../dev/miners/standIns';

const MAIN = ['--import', 'tsx', `${import.meta.dirname}/main.ts`];

const hub = (words, settings = {}) =>
  new Promise((resolve) => {
    const env = { ...process.env, ...settings };
    execFile(process.execPath, [...MAIN, ...words], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr })
    );
  });

async function serve(model) {
  const standIn = STAND_INS[model]();
  const { endpoint, close } = await serveStandIn(standIn);
  onTestFinished(close);
  const { host, port, socketPort } = endpoint;
  const socket = ['--socket-port', String(socketPort)];
  return {
    ...standIn,
    host,
    port,
    socket,
    probe: ['probe', ` HTTP://${host}:${port}/#/ `, ...socket],
  };
}

describe('probe', () => {
  test('prints the readings for people, and as JSON without the wallet', async () => {
    const { probe } = await serve('bitaxe-ultra');
    const [plain, json] = await Promise.all([hub(probe), hub([...probe, '--json'])]);
    expect(plain.stdout).toMatch(/^Hashrate +430 GH\/s$/m);
    expect(plain.stdout).toMatch(/^VR temperature +not reported$/m);
    expect(JSON.parse(json.stdout)).toMatchObject({
      model: 'Bitaxe Ultra',
      firmwareVersion: 'v2.4.5',
      algorithm: 'sha256d',
      reading: { hashrateThs: 0.43, vrTempC: null, bestDiff: 4.29e9 },
    });
    expect(plain.stdout + json.stdout).not.toContain('bc1q');
  });

  test('fails with one line that names the cause', async () => {
    const { probe, machine } = await serve('bitaxe-gamma');
    machine.faults.reply = 'html';
    const failed = (line) => ({ code: 1, stdout: '', stderr: expect.stringMatching(line) });
    expect(await Promise.all([hub(probe), hub(['probe', 'root:hush@300.1.1.1'])])).toEqual([
      failed(/^.*not a miner.*\n$/),
      failed(/^300\.1\.1\.1: .*at most 255\n$/),
    ]);
  });

  test('takes a changed password from the environment', async () => {
    const { probe, login } = await serve('elphapex-dg-home');
    login.password = 'changed';
    expect((await hub(probe)).stderr).toContain('needs a login');
    expect((await hub(probe, { PITLAMP_MINER_PASSWORD: 'changed' })).stdout).toContain('2.10 GH/s');
  });
});

describe('scan', () => {
  test('prints a line for each miner', async () => {
    const { host, port, socket } = await serve('nerdqaxe-plusplus');
    const { stdout } = await hub([
      'scan',
      `${host}/32`,
      '--port',
      String(port),
      ...socket,
      '--json',
    ]);
    expect(JSON.parse(stdout)).toEqual({ host, port, model: 'NerdQAxe++' });
  });

  test('refuses what is not a subnet', async () => {
    const { code, stderr } = await hub(['scan', 'everything']);
    expect([code, stderr]).toEqual([1, 'everything: a subnet is written like 192.168.1.0/24\n']);
  });
});

test('--help lists every command', async () => {
  expect((await hub(['--help'])).stdout).toMatch(/probe.*scan.*serve.*pair/s);
});
