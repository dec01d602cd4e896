/** The workbench: a page outside the app that shows each part's panel and runs its actions. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { html } from 'hono/html';

import type { Guard } from '../front/guard';
import type { Panel, Part } from '../world/part';
import { actionKey, panelView } from './view';

const fileOf = (name: string) => join(import.meta.dirname, name);

const keyedActions = (panel: Panel) =>
  [null, ...(panel.rows ?? [])].flatMap((row) =>
    ((row ?? panel).actions ?? []).map((action) => [actionKey(panel, row, action), action] as const)
  );

const panelsOf = async (parts: Part[]) =>
  (await Promise.all(parts.map(async (part) => part.panels?.() ?? []))).flat();

const columnView = async (parts: Part[]) =>
  html`<div>${(await panelsOf(parts)).map(panelView)}</div>`;

export function workbenchRoutes(parts: Part[], guard: Guard) {
  const half = Math.ceil(parts.length / 2);
  const columns = [parts.slice(0, half), parts.slice(half)];

  return new Hono()
    .get('/', async (c) => c.html(guard.withToken(await readFile(fileOf('page.html'), 'utf8'))))
    .get('/page.css', serveStatic({ path: fileOf('page.css') }))
    .get('/panels', async (c) => c.html(html`${await Promise.all(columns.map(columnView))}`))
    .post('/actions', async (c) => {
      if (!guard.isOwnPage(c.req.header(), c.req.query('token'))) {
        return c.text('This page is from an earlier run. Reload it.', 403);
      }
      const action = new Map((await panelsOf(parts)).flatMap(keyedActions)).get(await c.req.text());
      if (!action) return c.text('That action is no longer on offer.', 404);
      await action.run();
      return c.body(null, 204);
    })
    .onError((error, c) => c.text(error.message, 500));
}
