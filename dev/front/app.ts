/** Serves the app, with the token of this run in its page. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { proxyFetch } from 'httpxy';

import type { Guard } from './guard';

/** The address of Expo's dev server, or the folder of a web export. */
export type AppSource = { devServer: string } | { folder: string };

const pageOf = async (source: AppSource) =>
  'folder' in source
    ? readFile(join(source.folder, 'index.html'), 'utf8')
    : (await fetch(source.devServer)).text();

export function appRoutes(source: AppSource, guard: Guard) {
  const routes = new Hono().get('*', async (c, next) =>
    // Every screen has a path of its own, and all of them are the one page.
    c.req.path === '/' || c.req.header('accept')?.includes('text/html')
      ? c.html(guard.withToken(await pageOf(source)), 200, { 'Cache-Control': 'no-store' })
      : next()
  );
  return 'folder' in source
    ? routes.get('*', serveStatic({ root: source.folder }))
    : routes.all('*', (c) => proxyFetch(source.devServer, c.req.raw));
}
