/** Draws the workbench's panels. The `html` tag escapes every value. */
import { html } from 'hono/html';

import type { Action, Panel, Row } from '../world/part';

/** Names an action by where it is, so that a click on a page a second old still finds it. */
export const actionKey = (panel: Panel, row: Row | null, { label }: Action) =>
  JSON.stringify([panel.title, row?.title, label]);

function buttons(panel: Panel, row: Row | null) {
  const drawn = (row ?? panel).actions?.map(
    (action) =>
      html`<button
        value="${actionKey(panel, row, action)}"
        aria-pressed="${String(action.pressed)}"
      >
        ${action.label}
      </button>`
  );
  return drawn && html`<div class="actions">${drawn}</div>`;
}

const rowView = (panel: Panel, row: Row) =>
  html`<li>
    <p><strong class="${row.tone}">${row.title}</strong> <span>${row.detail}</span></p>
    ${row.text && html`<pre>${row.text}</pre>`}
    ${row.image && html`<img src="${row.image}" alt="${row.title}" />`} ${buttons(panel, row)}
  </li>`;

export const panelView = (panel: Panel) =>
  html`<section aria-label="${panel.title}">
    <h2>${panel.title}</h2>
    ${panel.note && html`<p class="note">${panel.note}</p>`} ${buttons(panel, null)}
    <ul>
      ${panel.rows?.map((row) => rowView(panel, row))}
    </ul>
  </section>`;
