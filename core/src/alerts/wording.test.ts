import { expect, it } from 'vitest';

import type { AlertFacts, AlertType } from './model';
import { createAlertWording } from './wording';

const event = (ruleType: AlertType, facts: Partial<AlertFacts> = {}) => ({
  ruleType,
  facts: { minerName: 'Shed', phase: 'began' as const, ...facts },
});

it('gives figures in the reader’s unit and number style', () => {
  const heat = event('over-temp', { temperatureC: 75, thresholdC: 70 });
  expect(createAlertWording('en', 'F')([heat]).body).toContain('167°F, and the limit is 158°F');
  const record = event('new-best-diff', { difficulty: 5.5e9, previousDifficulty: 4.29e9 });
  expect(createAlertWording('de')([record]).body).toMatch(/5,50G.*4,29G/);
});

it('names the cause where there is one', () => {
  const word = createAlertWording('en');
  expect(word([event('not-hashing', { idleCause: 'no-pool' })]).body).toMatch(
    /cannot reach a pool/
  );
  expect(word([event('pool-changed', { poolChange: 'payout' })]).title).toMatch(/^Payout address/);
});

it('counts many miners and names the first few', () => {
  const events = [...'ABCDEFG'].map((minerName) => event('offline', { minerName }));
  expect(createAlertWording('en')(events)).toEqual({
    title: '7 miners are offline',
    body: 'A, B, C, D, E and 2 more',
  });
});

it.each(['<b>&', '{{threshold}}', '$t(andMore)', '$&'])(
  'keeps the name %s as text',
  (minerName) => {
    expect(createAlertWording('en')([event('offline', { minerName })]).title).toBe(
      `${minerName} is offline`
    );
  }
);
