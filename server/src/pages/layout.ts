/** The frame of the public pages. They load nothing from elsewhere and run no script. */
import { html, raw } from 'hono/html';

export type Markup = ReturnType<typeof html>;

const STYLE = `
  :root { color-scheme: dark light; }
  * { box-sizing: border-box; }
  body {
    max-width: 42rem; margin: 0 auto; padding: 1rem 1.25rem 4rem;
    font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: break-word;
    background: light-dark(#fafafa, #0a0a0a); color: light-dark(#171717, #ededed);
  }
  a { color: inherit; }
  nav { display: flex; flex-wrap: wrap; column-gap: 1rem; font-size: 0.875rem; border-bottom: 1px solid #8886; }
  nav > * { padding: 0.6rem 0; }
  nav strong { margin-right: auto; }
  h1 { font-size: 1.5rem; }
  h2 { margin-top: 2rem; font-size: 1.15rem; }
  table { border-collapse: collapse; font-size: 0.9rem; }
  th, td { padding: 0.5rem 0.75rem 0.5rem 0; border-bottom: 1px solid #8886; text-align: left; vertical-align: top; }
  input, button { display: block; width: 100%; min-height: 44px; margin: 0.25rem 0 1rem; padding: 0 0.75rem; font: inherit; }
  input, button { border: 1px solid #888; border-radius: 8px; }
  button { background: light-dark(#171717, #ededed); color: light-dark(#fafafa, #0a0a0a); font-weight: 600; }
  [role='alert'] { padding: 0.75rem; border: 1px solid #ef4444; }
`;

export const page = (title: string, content: Markup) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Pitlamp</title>
        <style>
          ${raw(STYLE)}
        </style>
      </head>
      <body>
        <nav>
          <strong>Pitlamp</strong>
          <a href="privacy">Privacy</a>
          <a href="terms">Terms</a>
          <a href="delete-account">Delete account</a>
        </nav>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
