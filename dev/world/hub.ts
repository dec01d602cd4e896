/** The real hub on the stand-in network, behind the front server as if behind a reverse proxy. */
import { join } from 'node:path';

import { spacedCode, writeInvitation } from '@pitlamp/core/hub/address';
import { MINUTE_MS } from '@pitlamp/core/time';
import type { Hub } from '@pitlamp/hub/hub';
import { Hono } from 'hono';
import { proxyFetch } from 'httpxy';
import { pino } from 'pino';
import QRCode from 'qrcode';

import { LOOPBACK } from '../listen';
import type { Panel, WorldContext } from './part';

const HUB_PATH = '/hub';
/** Sooner than a code expires, so that the workbench always shows a live one. */
const RENEW_AFTER_MS = 10 * MINUTE_MS;

export async function startDevHub({ origin, clock, lan, dataDir, runs }: WorldContext) {
  const url = origin + HUB_PATH;
  let hub: Hub | null = null;
  let issued: { code: Promise<string>; at: number } | null = null;
  let isCameraAllowed = true;

  async function start() {
    const { startHub } = await import('@pitlamp/hub/hub');
    hub ??= await startHub({
      dataDir: join(dataDir, 'hub'),
      host: LOOPBACK,
      port: 0,
      transport: lan.atHome.transport,
      clock,
      log: pino({ name: 'hub', level: 'error' }),
    });
  }

  async function stop() {
    const running = hub;
    hub = null;
    await running?.stop();
  }

  async function invitation() {
    if (!hub) throw new Error('The hub is not running.');
    if (!issued || clock.now() - issued.at > RENEW_AFTER_MS) {
      issued = { code: hub.issueCode(), at: clock.now() };
    }
    return { url, code: await issued.code };
  }

  async function forward(request: Request) {
    const response = await (hub && proxyFetch(hub.url, request).catch(() => null));
    if (response?.ok && request.url.endsWith('/pair')) issued = null;
    return response ?? new Response('The hub is not running.', { status: 502 });
  }

  async function pairingRow() {
    const current = await invitation();
    return {
      title: 'Pairing code',
      detail: `In the app, open Settings → Hub. The address is ${url}`,
      text: spacedCode(current.code),
      image: await QRCode.toDataURL(writeInvitation(current)),
      actions: [{ label: 'New code', run: () => (issued = null) }],
    };
  }

  const allowCamera = (allowed: boolean) => void (isCameraAllowed = allowed);

  const panel = async (): Promise<Panel> => ({
    title: 'Hub',
    actions: [
      { label: 'Running', pressed: hub !== null, run: hub ? stop : start },
      {
        label: 'Camera allowed',
        pressed: isCameraAllowed,
        run: () => allowCamera(!isCameraAllowed),
      },
    ],
    rows: hub ? [await pairingRow()] : [],
  });

  if (runs.hub) await start();
  return {
    start,
    stop,
    invitation,
    allowCamera,
    engine: () => hub?.engine,
    routes: new Hono().mount(HUB_PATH, forward),
    panels: async () => [await panel()],
    calls: {
      'hub.cameraAllowed': () => isCameraAllowed,
      'hub.invitation': async () => (hub ? writeInvitation(await invitation()) : ''),
    },
  };
}
