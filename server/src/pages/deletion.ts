/** Deletes an account without the app, as Google Play requires: an address, then its mailed code. */
import { emailSchema, signInCodeSchema } from '@pitlamp/core/contracts/account';
import { limitBody } from '@pitlamp/core/http/api';
import { Refusal } from '@pitlamp/core/http/refusal';
import { Hono, type Context as Http } from 'hono';
import { html } from 'hono/html';

import { createCodes } from '../accounts/codes';
import type { Context } from '../context';
import { page } from './layout';

const TITLE = 'Delete your account';
const MAX_FORM_BYTES = 2000;

const CONSEQUENCES = html`<p>
    This erases your e-mail address, sessions, push tokens, hub pairing and unsent alerts, at once
    and for good. The miners and history on your phone and hub stay. A record of each purchase stays
    too, with no link to you, so that you can restore it.
  </p>
  <p>
    <strong>It does not cancel a subscription.</strong> Do that in the App Store or Google Play.
  </p>`;

const warning = (problem?: string) => problem && html`<p role="alert">${problem}</p>`;

const addressStep = (email: string, problem?: string) =>
  page(
    TITLE,
    html`${CONSEQUENCES} ${warning(problem)}
      <form method="post">
        <label
          >E-mail address
          <input name="email" type="email" autocomplete="email" value="${email}" required
        /></label>
        <button>Mail me a code</button>
      </form>`
  );

const codeStep = (email: string, problem?: string) =>
  page(
    TITLE,
    html`<p>We mailed a code to ${email}.</p>
      ${warning(problem)}
      <form method="post">
        <input name="email" type="hidden" value="${email}" />
        <label
          >Six-digit code
          <input name="code" inputmode="numeric" autocomplete="one-time-code" required
        /></label>
        <button>Delete my account for good</button>
      </form>`
  );

export function deletionPages(context: Context) {
  const codes = createCodes(context);

  async function advance(http: Http, typedEmail: string, typedCode: string | null) {
    const email = emailSchema.safeParse(typedEmail).data;
    if (!email) throw new Refusal(400, 'bad-request', 'That is not an e-mail address.');
    if (typedCode === null) {
      await codes.send(http, email, 'en');
      return codeStep(email);
    }
    const code = signInCodeSchema.safeParse(typedCode).data;
    if (!code) throw new Refusal(400, 'bad-request', 'A code has six digits.');
    await codes.redeem(http, email, code);
    await context.db.deleteFrom('accounts').where('email', '=', email).execute();
    return page('Account deleted', html`<p>Pitlamp now holds no account for ${email}.</p>`);
  }

  return new Hono()
    .get('/', (http) => http.html(addressStep('')))
    .post('/', limitBody(MAX_FORM_BYTES), async (http) => {
      const form = new URLSearchParams(await http.req.text());
      const [email, code] = [form.get('email') ?? '', form.get('code')];
      try {
        return http.html(await advance(http, email, code));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const step = code === null ? addressStep : codeStep;
        return http.html(step(email, error.message), error.status);
      }
    });
}
