/** Proof that a caller reads an address's mail: a random code that works once. */
import { randomInt } from 'node:crypto';

import type { Language } from '@pitlamp/core/format';
import { Refusal } from '@pitlamp/core/http/refusal';
import { MINUTE_MS } from '@pitlamp/core/time';
import type { Context as Http } from 'hono';

import type { Context } from '../context';
import { TEXTS } from '../i18n/texts';
import { callerOf, createLimit } from '../limits';
import { keyedHash } from '../secrets';

const LIFE_MINUTES = 10;
const TRIES = 5;

export function createCodes(context: Context) {
  const { db, clock, mailer, settings } = context;
  const perAddress = [
    createLimit(context, 'codes for one address in an hour'),
    createLimit(context, 'codes for one address in a day'),
  ];
  const perCaller = createLimit(context, 'codes from one caller in an hour');
  const tries = createLimit(context, 'sign-in tries from one caller in an hour');

  const hashesOf = (email: string, code: string) => ({
    emailHash: keyedHash(settings.SERVER_SECRET, email),
    codeHash: keyedHash(settings.SERVER_SECRET, `${email} ${code}`),
  });

  async function mailCode(email: string, code: string, language: Language) {
    const { title, lead, note } = TEXTS[language].code;
    const text = [lead, code, note(LIFE_MINUTES)].join('\n\n');
    const sent = await mailer.send({ to: email, subject: title, text });
    if (sent.ok) return;
    if (sent.error === 'no-mailbox') {
      throw new Refusal(422, 'mail-refused', 'The mail server does not take this address.');
    }
    // An outage of ours must not lock the user out for the hour after it.
    for (const limit of perAddress) await limit.refund(email);
    throw new Refusal(503, 'mail-unavailable', 'The code could not be mailed. Try again later.');
  }

  return {
    /** A new code ends the one before it. */
    async send(http: Http, email: string, language: Language) {
      await perCaller.spend(callerOf(context, http));
      for (const limit of perAddress) await limit.spend(email);

      const code = String(randomInt(1_000_000)).padStart(6, '0');
      await mailCode(email, code, language);
      const expiresAt = clock.now() + LIFE_MINUTES * MINUTE_MS;
      const row = { ...hashesOf(email, code), language, triesLeft: TRIES, expiresAt };
      await db
        .insertInto('signInCodes')
        .values(row)
        .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(row))
        .execute();
    },

    /** Uses the code up and gives the language that it was mailed in, or refuses. */
    async redeem(http: Http, email: string, code: string) {
      await tries.spend(callerOf(context, http));
      const { emailHash, codeHash } = hashesOf(email, code);
      // One statement both counts the try and uses the code up, so parallel calls gain nothing.
      const tried = await db
        .updateTable('signInCodes')
        .set((eb) => ({
          triesLeft: eb
            .case()
            .when('codeHash', '=', codeHash)
            .then(0)
            .else(eb('triesLeft', '-', 1))
            .end(),
        }))
        .where('emailHash', '=', emailHash)
        .where('triesLeft', '>', 0)
        .where('expiresAt', '>', clock.now())
        .returning(['codeHash', 'language'])
        .executeTakeFirst();
      if (tried?.codeHash === codeHash) return tried.language;
      throw new Refusal(400, 'wrong-code', 'The code is wrong, expired, used or out of tries.');
    },
  };
}
