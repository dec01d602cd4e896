import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pitlamp/core/time';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { requestAt, startTestBackend } from '../../../test/support/backend';
import { createManualClock } from '../../../test/support/clock';
import { linkHome } from '../../../test/support/relay';
import { spawnServer } from '../../../test/support/serverProcess';

// Ahead of the system's clock, which a backend in another process goes by.
const clock = createManualClock(Date.now() + HOUR_MS);
const backend = await startTestBackend({ clock });
const { mailbox, gateway } = backend;
afterAll(backend.stop);

let home;
beforeEach(async () => void (home = await linkHome(backend)));

const times = (count, make) => Array.from({ length: count }, (_, at) => make(at));
const record = () => home.event('new-best-diff', { difficulty: 4.29e9, previousDifficulty: 1e9 });
const mailsSoFar = () => mailbox.mails.filter(({ to }) => to === home.email).slice(1);
const PATIENTLY = { timeout: 30_000 };

test('an alert goes out at once, its text is erased, and a resend makes no second one', async () => {
  const block = home.event('block-found', { minerName: 'Lucky one' });
  await home.send(block, block);
  await expect.poll(mailsSoFar, PATIENTLY).toHaveLength(1);
  await home.send(block);
  expect(await home.subjects()).toEqual(['Lucky one found a block!']);
  expect((await backend.dump()) + backend.logLines.join()).not.toContain('Lucky one');
});

test('mail uses the account’s language, unit and time zone', async () => {
  await home.ask('PATCH', '/me/alerts', {
    language: 'de',
    temperatureUnit: 'F',
    timeZone: 'Europe/Berlin',
  });
  const heat = home.event('over-temp', { temperatureC: 80, thresholdC: 70 });
  await home.send({ ...heat, occurredAt: '2027-01-04T12:00:00Z' });
  const [{ text }] = await home.mails();
  expect(text).toMatch(/04\.01\.2027, 13:00:00.*176°F.*Gesendet von Pitlamp/s);
});

test('a miner’s name stays text in the subject and the body', async () => {
  const minerName = '<b>Rig</b> {{name}} $t(andMore) =?utf-8?q?x?=\r\nBcc: eve@example.com\r\n.';
  await home.send(home.event('offline', { minerName }));
  const [mail] = await home.mails();
  const title = '<b>Rig</b> {{name}} $t(andMore) =?utf-8?q?x?= Bcc: eve@example.com . is offline';
  expect(mail.text).toContain(title);
  expect(mail.subject.replace('\u2060', '')).toBe(title);
  expect(mail.headerNames).not.toContain('bcc');
});

test('the same trouble on many miners is one message, and a backlog keeps its order', async () => {
  const flapping = ['began', 'over', 'began'].map((phase) =>
    home.event('offline', { phase }, 'shed')
  );
  await home.send(...times(20, () => home.event('offline')));
  await home.send(...flapping);
  expect(await home.subjects()).toEqual([
    '20 miners are offline',
    'Shed is offline',
    'Shed is back online',
    'Shed is offline',
  ]);
});

test('past the hourly limit other alerts wait, and a block still goes', async () => {
  await home.send(...times(50, record));
  const late = times(12, record);
  const { deferred } = (await home.send(...late, home.event('block-found'))).body;
  expect(deferred).toEqual(late.slice(10).map(({ id }) => id));
  expect(await home.subjects()).toContain('Shed found a block!');
  expect(await home.mails()).toHaveLength(61);

  await clock.advance(HOUR_MS);
  expect((await home.send(...late)).body.deferred).toEqual([]);
  expect(await home.mails()).toHaveLength(63);
});

describe('faults', () => {
  test.each([
    ['SMTP', mailbox, [0, 2]],
    ['the gateway', gateway, [2, 0]],
  ])(
    'with %s down for an hour, the other channel goes on and nothing is lost',
    async (_, part, during) => {
      const phone = await home.addPhone();
      part.condition = 'down';
      for (const phase of ['began', 'over']) await home.send(home.event('offline', { phase }));
      for (let step = 0; step < 4; step += 1) {
        expect([(await home.mails()).length, (await phone.pushes()).length]).toEqual(during);
        await clock.advance(15 * MINUTE_MS);
      }
      part.condition = 'up';
      const expected = ['Shed is offline', 'Shed is back online'];
      expect(await home.subjects()).toEqual(expected);
      expect((await phone.pushes()).map(({ title }) => title)).toEqual(expected);
    }
  );

  test('a mail server that refuses to relay for an hour loses no block', async () => {
    mailbox.condition = 'not-relaying';
    await home.send(home.event('block-found'));
    expect(await home.mails()).toEqual([]);
    await clock.advance(HOUR_MS);
    mailbox.condition = 'up';
    expect(await home.subjects()).toEqual(['Shed found a block!']);
  });

  test('"back online" never overtakes an "offline" that waits for its retry', async () => {
    mailbox.condition = 'down';
    for (const phase of ['began', 'over']) await home.send(home.event('offline', { phase }));
    await home.mails();
    // As when the mail server comes back between the tries of the two.
    await backend.db
      .updateTable('outbox')
      .set({ dueAt: clock.now() })
      .where('title', '=', 'Shed is back online')
      .execute();
    mailbox.condition = 'up';
    await home.mails();
    await clock.advance(MINUTE_MS);
    expect(await home.subjects()).toEqual(['Shed is offline', 'Shed is back online']);
  });

  test('a backend that was down for an hour sends what it held as it starts', async () => {
    mailbox.condition = 'down';
    await home.send(home.event('block-found'));
    await backend.halt();
    mailbox.condition = 'up';
    await clock.advance(HOUR_MS);
    await backend.resume();
    await expect.poll(mailsSoFar, PATIENTLY).toHaveLength(1);
  });

  test('a backend that is killed in the middle of a mail loses nothing', async ({
    onTestFinished,
  }) => {
    const doomed = spawnServer(backend.environment);
    onTestFinished(() => doomed.stop('SIGKILL'));
    const block = home.event('block-found');
    mailbox.condition = 'stalling';
    await requestAt(await doomed.url(), 'POST', '/hub/events', {
      token: home.credential,
      body: { events: [block] },
    });
    await expect.poll(() => mailbox.stalled, PATIENTLY).toBe(1);
    mailbox.condition = 'up';
    expect(await home.mails()).toEqual([]);

    await doomed.stop('SIGKILL');
    await home.send(block);
    await expect.poll(() => home.subjects(), PATIENTLY).toEqual(['Shed found a block!']);
  });

  test('two copies that are sent the same events deliver each once', async () => {
    const copy = await backend.startCopy();
    const events = times(12, (at) => home.event('block-found', { minerName: `Rig ${at}` }));
    await Promise.all([
      home.send(...events),
      requestAt(copy.url, 'POST', '/hub/events', { token: home.credential, body: { events } }),
    ]);
    await Promise.all([copy, backend].map((one) => one.runJob('deliver-alerts')));
    await copy.stop();
    const expected = events.map(({ facts }) => `${facts.minerName} found a block!`);
    expect((await home.subjects()).sort()).toEqual(expected.sort());
  });

  test.each([
    ['is refused for good', 'refusing', 0],
    ['cannot be sent for a week', 'down', 7 * DAY_MS + 1],
  ])('mail that %s is erased', async (_, condition, waitMs) => {
    mailbox.condition = condition;
    await home.send(home.event('offline', { minerName: 'Hopeless' }));
    await home.mails();
    await clock.advance(waitMs);
    await backend.runJob('tidy-relay');
    mailbox.condition = 'up';
    expect(await backend.dump()).not.toContain('Hopeless');
  });
});
