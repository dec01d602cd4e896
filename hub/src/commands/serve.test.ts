import { existsSync } from 'node:fs';
import { createServer } from 'node:http';

import { createMinerClient } from '@pitlamp/core/firmware/client';
import { probe } from '@pitlamp/core/discovery/probe';
import { DRIVERS } from '@pitlamp/core/firmware/drivers';
import { systemClock } from '@pitlamp/core/ports/clock';
import Sqlite from 'better-sqlite3';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';

import { listen } from '../../../dev/listen';
import { serveStandIn } from '../../../dev/miners/serve';
import { STAND_INS } from '../../../dev/miners/standIns';
import { requestAt, startTestBackend } from '../../../test/support/backend';
import { policyOf } from '../../../test/support/engineRig';
import { temporaryFolder } from '../../../test/support/hub';
import { runHub, serveHub } from '../../../test/support/hubProcess';
import { databasePath } from '../database';
import { nodeTransport } from '../transport';

const soon = (read) => expect.poll(read, { timeout: 30_000 });

async function serve(dataDir, port?) {
  const hub = serveHub(dataDir, port);
  onTestFinished(() => hub.kill('SIGKILL'));
  return { ...hub, ...(await hub.invitation()) };
}

async function pairWith({ url, code }) {
  const { token } = (await requestAt(url, 'POST', '/pair', { body: { code, name: 'A' } })).body;
  return (method, path, body?) => requestAt(url, method, path, { token, body });
}

/** Passes calls on to the backend, but loses its answer to the first batch of events. */
async function startLossyProxy(backend) {
  const batches = [];
  const server = createServer(async (request, response) => {
    const [body, headers] = [await text(request), { authorization: request.headers.authorization }];
    const answer = await backend.request(request.method, request.url, { headers, body });
    if (request.url === '/hub/events' && batches.push(JSON.parse(body).events) === 1) return;
    response.writeHead(answer.status).end(JSON.stringify(answer.body));
  });
  const { port, close } = await listen(server);
  onTestFinished(close);
  return { url: `http://127.0.0.1:${port}`, batches };
}

describe('hub serve', { timeout: 120_000 }, () => {
  it('prints a way in, takes a code from the pair command, and stops cleanly', async () => {
    const dataDir = await temporaryFolder();
    const hub = await serve(dataDir);
    expect(hub.output()).toContain('▄');

    const rival = serveHub(dataDir);
    const request = await pairWith(await runHub(['pair', '--data', dataDir]).invitation());
    expect((await request('GET', '/phones')).body).toHaveLength(1);
    expect([await rival.exit, rival.output()]).toEqual([1, expect.stringContaining('Another hub')]);

    expect(await hub.kill('SIGTERM')).toBe(0);
    expect(existsSync(`${databasePath(dataDir)}-wal`)).toBe(false);
  });

  it('says what is wrong with its arguments', async () => {
    const dataDir = await temporaryFolder();
    const [badPort, noHub] = [serveHub(dataDir, '80a'), runHub(['pair', '--data', dataDir])];
    expect([await badPort.exit, await noHub.exit]).toEqual([1, 1]);
    expect(badPort.output()).toContain('A port is a number');
    expect(noHub.output()).toContain(`There is no hub in ${dataDir}`);
    expect(existsSync(dataDir)).toBe(false);
  });

  it('killed in the middle of a delivery, comes back whole and repeats no alert', async () => {
    const backend = await startTestBackend();
    onTestFinished(backend.stop);
    const proxy = await startLossyProxy(backend);
    const standIn = STAND_INS['bitaxe-gamma']();
    const { endpoint, close } = await serveStandIn(standIn);
    onTestFinished(close);
    const dataDir = await temporaryFolder();
    const hub = await serve(dataDir);
    const request = await pairWith(hub);

    const { email, token } = await backend.signInPremium();
    const body = { hubId: 'one', url: hub.url };
    const { credential } = (await backend.request('PUT', '/me/hub', { token, body })).body;
    await request('PUT', '/relay', { email, backendUrl: proxy.url, credential });
    await request('PUT', '/policy', policyOf('premium'));
    const client = createMinerClient({
      transport: nodeTransport,
      clock: systemClock,
      drivers: DRIVERS,
    });
    const miner = (await request('POST', '/miners', (await probe(client, endpoint)).value)).body;

    standIn.machine.findBlock();
    await soon(() => proxy.batches).toHaveLength(1);
    await hub.kill('SIGKILL');
    const killedAt = Date.now();
    const revived = await serve(dataDir, new URL(hub.url).port);

    const read = async () => (await request('GET', '/fleet')).body;
    await soon(async () => (await read()).replica.vitals[miner.id].lastSeenAt).toBeGreaterThan(
      killedAt
    );
    await soon(async () => (await read()).status.relay.queuedCount).toBe(0);
    const { miners, events } = (await read()).replica;
    expect(miners).toEqual([miner]);
    expect(events.filter(({ silent }) => !silent)).toMatchObject([{ ruleType: 'block-found' }]);
    expect(proxy.batches).toEqual([proxy.batches[0], proxy.batches[0]]);
    await backend.runJob('deliver-alerts');
    expect(backend.mailbox.mails.filter(({ subject }) => /block/i.test(subject))).toHaveLength(1);

    await revived.kill('SIGTERM');
    const db = new Sqlite(databasePath(dataDir));
    expect(db.pragma('integrity_check', { simple: true })).toBe('ok');
    db.close();
  });
});
