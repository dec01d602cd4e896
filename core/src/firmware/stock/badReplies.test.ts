import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { StandIn } from '../../../../dev/miners/standIn';
import { STOCK_STAND_INS } from '../../../../dev/miners/stock/standIns';
import { createManualClock } from '../../../../test/support/clock';
import { STOCK_NAMES } from '../../../../test/support/stockMiners';
import type { Login, MinerLink } from '../driver';
import { MinerError } from '../failure';
import { reportSchema } from '../report';
import { STOCK_DRIVERS } from './drivers';
import { refusal } from '../refusal';

/** Talks straight to a stand-in, with `spoil` between its replies and the driver. */
const linkTo = (
  standIn: StandIn & { login?: Login },
  spoil: (reply: string) => string
): MinerLink => ({
  async http(path, { method = 'GET', headers, body = '' } = {}) {
    const authorization = headers?.Authorization ?? '';
    const reply = standIn.http({ method, path, body, headers: { authorization } });
    return { headers: {}, ...reply, body: spoil(reply.body ?? '') };
  },
  async socket(text, { port = 4028 } = {}) {
    const reply = standIn.sockets?.find((api) => api.port === port)?.answer(text);
    if (!reply) throw new MinerError('unreachable');
    return spoil(reply);
  },
  login: standIn.login ?? null,
  oneTimeCode: null,
  memory: new Map(),
  now: () => 0,
});

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom('', '-', 'NaN', 'Infinity', '1e999', -273, 1e308, 5e-324, 'constructor', [null])
);

/** Replaces each match of `pattern` with a chance of one in `rarity`. */
const replacing = (pattern: RegExp, write: (value: unknown) => string) =>
  fc.tuple(fc.infiniteStream(fc.nat()), fc.integer({ min: 2, max: 20 }), junk).map(
    ([dice, rarity, value]) =>
      (reply: string) =>
        reply.replace(pattern, (match) => (dice.next().value % rarity ? match : write(value)))
  );

const spoilers = fc.oneof(
  // A value, a whole section, a token's contents, and any character.
  replacing(/(?<=":)("[^"]*"|[\w.+-]+)/g, (value) => JSON.stringify(value)),
  replacing(/(?<=":)(?=[[{])/g, (value) => `${JSON.stringify(value)},"was":`),
  replacing(/(?<=\w\[)[^\]]*/g, (value) => JSON.stringify(value).replace(/["\\]/g, '')),
  fc.tuple(fc.nat(600), fc.nat(600), fc.string()).map(
    ([at, length, text]) =>
      (reply: string) =>
        reply.slice(0, at) + text + reply.slice(at + length)
  )
);

test.each(STOCK_NAMES)(
  'any reply from %s gives a sound report or a plain failure',
  async (name) => {
    const driver = STOCK_DRIVERS.find(({ id }) => name.startsWith(id));
    const standIn = STOCK_STAND_INS[name]({ clock: createManualClock(), serial: 1 });
    let reports = 0;
    await fc.assert(
      fc.asyncProperty(spoilers, async (spoil) => {
        const outcome = await driver.read(linkTo(standIn, spoil)).catch((error) => error);
        if (outcome instanceof MinerError) {
          expect(JSON.stringify(outcome.failure)).not.toMatch(/bc1q|secret/);
        } else {
          expect(reportSchema.parse(outcome)).toEqual(outcome);
          reports += 1;
        }
      }),
      { numRuns: 200 }
    );
    expect(reports).toBeGreaterThan(40);
  }
);

test('a refusal repeats neither the passwords that were sent nor any wallet', () => {
  const words = 'bad pool me.rig (hunter2), kept bc1qexampleexampleexampleexample0000.attic as x';
  expect(refusal(words, ['me.rig', 'hunter2', 'x']).failure.detail).toBe(
    'bad pool … (…), kept … as x'
  );
});
