/** The one server that a browser talks to: the app, the bridge, the workbench and each part. */
import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { proxyUpgrade } from 'httpxy';

import { listen, LOOPBACK } from '../listen';
import { BRIDGE_PATH } from '../protocol';
import { workbenchRoutes } from '../workbench/routes';
import type { Part } from '../world/part';
import { appRoutes, type AppSource } from './app';
import { createBridge } from './bridge';
import { createGuard, type Guard } from './guard';

const REFUSAL = 'HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n';

function routesOf(parts: Part[], app: AppSource, guard: Guard) {
  const routes = new Hono().use(async (c, next) =>
    guard.isOwnHost(c.req.header()) ? next() : c.text('Forbidden', 403)
  );
  for (const part of parts) if (part.routes) routes.route('/', part.routes);
  return routes
    .route('/workbench', workbenchRoutes(parts, guard))
    .route('/', appRoutes(app, guard));
}

/** Takes its port first, since the parts that it will serve need to know their origin. */
export async function openFront(wantedPort?: number) {
  const server = createServer();
  const { port, close } = await listen(server, wantedPort);
  const guard = createGuard(port);
  const bridge = createBridge();
  let routes: Pick<Hono, 'fetch'> = new Hono().all('*', (c) => c.text('Starting', 503));
  const respond = getRequestListener((request, env) => routes.fetch(request, env));
  server.on('request', (request, response) => void respond(request, response));

  function serve(parts: Part[], app: AppSource) {
    routes = routesOf(parts, app, guard);
    for (const part of parts) bridge.offer(part.calls ?? {});
    server.on('upgrade', (request, socket, head) => {
      const [path, query] = (request.url ?? '').split('?');
      const token = new URLSearchParams(query).get('token');
      if (path === BRIDGE_PATH && guard.isOwnPage(request.headers, token)) {
        bridge.accept(request, socket, head);
      } else if (path !== BRIDGE_PATH && 'devServer' in app && guard.isOwnHost(request.headers)) {
        proxyUpgrade(app.devServer, request, socket, head).catch(() => socket.destroy());
      } else {
        socket.end(REFUSAL);
      }
    });
  }

  return { origin: `http://${LOOPBACK}:${port}`, emit: bridge.emit, serve, close };
}
