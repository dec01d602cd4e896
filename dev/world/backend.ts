/** The backend behind the front server, and the store, which works without it. */
import { once } from 'node:events';

import { Hono } from 'hono';
import { proxyFetch } from 'httpxy';

import type { DevBackend } from '../backend/devBackend';
import { BACKEND_PATH } from '../protocol';
import { backendPanels, type Line } from './backendPanels';
import type { CoinsPart } from './coins';
import type { Panel, WorldContext } from './part';
import { startStore } from './store';

export async function startBackend(context: WorldContext, coins: CoinsPart) {
  let server: DevBackend | null = null;
  let trouble = 'This world runs no backend.';
  const line: Line = { condition: 'up' };
  const store = startStore(context, async (news) => server?.hearStore(news));

  async function launch() {
    const { startDevBackend } = await import('../backend/devBackend');
    const started = await startDevBackend(context, coins.environment, store.verifier);
    server = started;
    coins.readBy(() => started.runJob('refresh-coins'));
    await coins.change();
  }

  if (context.runs.backend) {
    await launch().catch((error: unknown) => {
      // `npm run dev` goes on without a backend, but a test that asked for one must not.
      if (!context.keepsData || !(error instanceof Error)) throw error;
      trouble = `${error.message}\nThe app runs without sign-in, coin data and remote alerts.`;
      context.log(trouble);
    });
  }

  async function forward(request: Request) {
    if (line.condition === 'slow') await once(request.signal, 'abort');
    if (!server || line.condition !== 'up') return new Response('Unavailable', { status: 503 });
    return proxyFetch(server.url, request);
  }

  const troublePanel = (): Panel => ({
    title: 'Backend',
    rows: [{ title: 'Not running', tone: 'danger', text: trouble }],
  });

  return {
    store,
    setTier: store.setTier,
    setCondition: (condition: Line['condition']) => void (line.condition = condition),
    /** The running backend, with its mailbox and gateway. */
    server() {
      if (!server) throw new Error(trouble);
      return server;
    },
    calls: store.calls,
    routes: new Hono().mount(BACKEND_PATH, forward),
    panels: () => [store.panel(), ...(server ? backendPanels(server, line) : [troublePanel()])],
    stop: async () => server?.stop(),
  };
}
